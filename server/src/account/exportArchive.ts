import { once } from 'node:events';
import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipArchive } from 'archiver';
import type { AppDependencies } from '../dependencies.ts';
import { readImage } from '../media/imageStore.ts';
import { listMedia, type Media } from '../media/mediaRepository.ts';
import { listPushTokens } from '../notifications/notificationRepository.ts';
import { RECORD_SCHEMAS, type Entity } from '../sync/recordSchemas.ts';
import { generateItemsCsv, generateRecordsJson, generateWearHistoryCsv } from './exportDocuments.ts';

type ArchiveEntry = { name: string; content: Buffer | AsyncIterable<string> };

// Object.keys widens the keys to string.
const ENTITIES = Object.keys(RECORD_SCHEMAS) as Entity[];

function getImagePath({ key, mediaType, contentType }: Media): string {
  return `images/${mediaType}/${key}.${contentType === 'image/jpeg' ? 'jpg' : 'webp'}`;
}

async function* generateEntries(
  { pool, mediaStorage }: AppDependencies,
  userId: string,
): AsyncGenerator<ArchiveEntry> {
  const imagePathsByKey = new Map(
    (await listMedia(pool, userId)).map((media) => [media.key, getImagePath(media)]),
  );

  yield { name: 'items.csv', content: generateItemsCsv(pool, userId, imagePathsByKey) };
  yield { name: 'wear-history.csv', content: generateWearHistoryCsv(pool, userId) };
  for (const entity of ENTITIES) {
    yield { name: `records/${entity}s.json`, content: generateRecordsJson(pool, userId, entity) };
  }
  const pushTokensJson = JSON.stringify(await listPushTokens(pool, userId), null, 2);
  yield { name: 'records/pushTokens.json', content: Buffer.from(pushTokensJson) };
  for (const [key, name] of imagePathsByKey) {
    yield { name, content: await readImage(mediaStorage, key) };
  }
}

/** archiver queues entries without a limit and ignores backpressure, so each entry waits for the previous one. */
async function appendEntries(
  archive: ZipArchive,
  entries: AsyncIterable<ArchiveEntry>,
  destination: Writable,
  signal: AbortSignal,
): Promise<void> {
  for await (const { name, content } of entries) {
    const entryWritten = once(archive, 'entry', { signal });
    if (Buffer.isBuffer(content)) {
      // Images are already compressed.
      archive.append(content, { name, store: true });
    } else {
      const stream = Readable.from(content, { objectMode: false }).on('error', (error) =>
        archive.destroy(error),
      );
      archive.append(stream, { name });
    }
    await entryWritten;
    while (destination.writableNeedDrain) await once(destination, 'drain', { signal });
  }
  await archive.finalize();
}

/** A failure destroys `destination`, so that the client never takes a truncated archive for a complete one. */
export async function writeExportArchive(
  dependencies: AppDependencies,
  userId: string,
  destination: Writable,
): Promise<void> {
  const archive = new ZipArchive();
  const controller = new AbortController();
  try {
    await Promise.all([
      pipeline(archive, destination),
      appendEntries(archive, generateEntries(dependencies, userId), destination, controller.signal),
    ]);
  } catch (error) {
    controller.abort();
    archive.destroy();
    const hasClientDisconnected =
      error instanceof Error && 'code' in error && error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!hasClientDisconnected) dependencies.logger.error({ err: error }, 'Export failed');
  }
}
