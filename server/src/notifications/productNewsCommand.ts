import { parseArgs } from 'node:util';
import { z } from 'zod';
import { parseDatabaseUrl } from '../config.ts';
import { createPool } from '../database/pool.ts';
import { createLogger } from '../logger.ts';
import { runMain, StartupError } from '../startupError.ts';
import { enqueueProductNews } from './productNews.ts';
import { notificationSchema } from './schemas.ts';

const USAGE = 'Usage: npm run send:news -- --title <text> --body <text> [--path <screen path>]';

await runMain(async () => {
  const { values } = parseArgs({
    options: {
      title: { type: 'string' },
      body: { type: 'string' },
      path: { type: 'string', default: 'closet' },
    },
  });
  const news = notificationSchema.omit({ type: true }).safeParse({ ...values, appPath: values.path });
  if (!news.success) throw new StartupError(`${z.prettifyError(news.error)}\n${USAGE}`);

  const pool = createPool(parseDatabaseUrl(process.env), 1, createLogger('warn'));
  const subscriberCount = await enqueueProductNews(pool, news.data);
  await pool.end();
  console.log(`Subscribers enqueued: ${subscriberCount}`);
});
