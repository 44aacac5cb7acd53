import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import type { WorkerDependencies } from '../../src/dependencies.ts';
import { ApiError } from '../../src/http/apiError.ts';
import { processItemJob } from '../../src/items/jobs.ts';
import { requestProcessing } from '../../src/items/processingRequest.ts';
import { createQueueLogger, createTaskList } from '../../src/jobs/taskList.ts';
import { uploadImage } from '../../src/media/uploadService.ts';
import { StartupError } from '../../src/startupError.ts';
import { getRecord, listRecords } from '../../src/sync/recordRepository.ts';

const PHOTO_FILE_PATTERN = /\.(jpe?g|png|webp|heic|avif)$/i;

export async function listPhotoPaths(directory: string): Promise<string[]> {
  const fileNames = await readdir(directory).catch((error: unknown) => {
    throw new StartupError(`Cannot read the photo directory ${directory}`, { cause: error });
  });
  const photoNames = fileNames.filter((fileName) => PHOTO_FILE_PATTERN.test(fileName)).sort();
  if (photoNames.length === 0)
    throw new StartupError(`${directory} has no JPEG, PNG, WebP, HEIC or AVIF file`);
  return photoNames.map((fileName) => path.join(directory, fileName));
}

/** Uploads and processes one photo as the app would, and resolves to a description of the outcome. */
export async function importPhoto(
  dependencies: WorkerDependencies,
  userId: string,
  photoPath: string,
): Promise<string> {
  const { config, logger, pool } = dependencies;
  const [closet] = await listRecords(pool, userId, 'closet');
  if (!closet) throw new Error(`user ${userId} has no closet`);

  const itemId = randomUUID();
  try {
    const file = await readFile(photoPath);
    const originalImageKey = await uploadImage(dependencies, userId, {
      id: randomUUID(),
      mediaType: 'garment',
      file,
    });
    await requestProcessing(dependencies, userId, itemId, {
      requestId: randomUUID(),
      closetId: closet.id,
      originalImageKey,
      processingMode: 'single',
    });
  } catch (error) {
    if (error instanceof ApiError) return `skipped (${error.message})`;
    throw error;
  }

  await runOnce({
    connectionString: config.databaseUrl,
    taskList: createTaskList(dependencies, [processItemJob]),
    logger: createQueueLogger(logger),
    noHandleSignals: true,
  });
  const item = await getRecord(pool, userId, 'item', itemId);
  // A running dev server's worker may have taken the job first.
  if (item.status === 'processing') return 'left to the dev server’s worker';
  return item.status === 'failed' ? `failed (${item.failureReason})` : `${item.name}, ready to review`;
}
