import { subDays } from 'date-fns';
import { z } from 'zod';
import { deleteExpiredSessions } from '../auth/sessionRepository.ts';
import { deleteExpiredSignInTokens } from '../auth/signInTokenRepository.ts';
import type { Database } from '../database/pool.ts';
import type { AppDependencies } from '../dependencies.ts';
import { defineJob } from '../jobs/job.ts';
import { deleteImage } from '../media/imageStore.ts';
import { markUnreferencedMedia, retireMediaUnreferencedBefore } from '../media/mediaRepository.ts';

/** Long enough for a phone that uploaded a photo and then stayed offline to still use it. */
const UNREFERENCED_MEDIA_RETENTION_DAYS = 30;

async function deleteUnreferencedImages(dependencies: AppDependencies, now: Date): Promise<void> {
  await markUnreferencedMedia(dependencies.pool, now);
  const cutoff = subDays(now, UNREFERENCED_MEDIA_RETENTION_DAYS);
  for (const key of await retireMediaUnreferencedBefore(dependencies.pool, cutoff)) {
    await deleteImage(dependencies, key);
  }
}

/** Their errors are in the log, and their payloads hold user ids. */
async function deleteExhaustedJobs(database: Database): Promise<void> {
  await database.query(
    `select from graphile_worker.complete_jobs(array(
       select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`,
  );
}

export const cleanUpJob = defineJob({
  name: 'clean_up',
  payloadSchema: z.object({}),
  maxAttempts: 3,
  schedule: '17 3 * * *',
  async run(dependencies) {
    const { pool, clock } = dependencies;
    const now = clock.now();
    await deleteExpiredSignInTokens(pool, now);
    await deleteExpiredSessions(pool, now);
    await deleteExhaustedJobs(pool);
    await deleteUnreferencedImages(dependencies, now);
  },
});
