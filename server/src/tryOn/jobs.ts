import sharp from 'sharp';
import { z } from 'zod';
import type { WorkerDependencies } from '../dependencies.ts';
import { defineJob, enqueueJob, type Job } from '../jobs/job.ts';
import { encodeImage } from '../media/imageEncoding.ts';
import { deleteImage, readImage, storeImage } from '../media/imageStore.ts';
import { enqueueNotification } from '../notifications/delivery.ts';
import { idSchema } from '../openapi/commonSchemas.ts';
import { releaseQuota } from '../quotas/dailyQuota.ts';
import { findRecord, findRecords, updateRecord } from '../sync/recordRepository.ts';
import { type UserTransaction, withUserLock } from '../sync/userTransaction.ts';
import type { TryOnJob } from './schemas.ts';
import { TRY_ON_QUOTA } from './tryOnQuota.ts';

export const TRY_ON_TIMEOUT_MS = 120_000;

const payloadSchema = z.object({ userId: idSchema, jobId: idSchema });
type Payload = z.infer<typeof payloadSchema>;

/** A running job is not written again until it ends, so `updatedAt` is its start. */
function getDeadline(runningJob: TryOnJob): Date {
  return new Date(Date.parse(runningJob.updatedAt) + TRY_ON_TIMEOUT_MS);
}

/** Null once the job has ended or has been discarded. */
async function findRunningJob({ client, userId }: UserTransaction, jobId: string): Promise<TryOnJob | null> {
  const job = await findRecord(client, userId, 'tryOnJob', jobId);
  return job?.status === 'running' ? job : null;
}

/** Also resolves to a job that is already running, because a killed worker's job is run again. */
function startJob(dependencies: WorkerDependencies, payload: Payload): Promise<TryOnJob | null> {
  return withUserLock(dependencies, payload.userId, async (transaction) => {
    const job = await findRecord(transaction.client, payload.userId, 'tryOnJob', payload.jobId);
    if (job?.status !== 'queued') return job?.status === 'running' ? job : null;
    const runningJob = await updateRecord(transaction, 'tryOnJob', job.id, { status: 'running' });
    await enqueueJob(transaction.client, expireTryOnJob, payload, { runAt: getDeadline(runningJob) });
    return runningJob;
  });
}

async function failJob(transaction: UserTransaction, jobId: string, error: TryOnJob['error']): Promise<void> {
  const job = await findRunningJob(transaction, jobId);
  if (!job) return;
  await updateRecord(transaction, 'tryOnJob', jobId, { status: 'failed', error });
  await releaseQuota(transaction, TRY_ON_QUOTA, new Date(job.createdAt));
}

/** Returns false when the result came too late to be used. */
async function completeJob(
  transaction: UserTransaction,
  jobId: string,
  resultImageKey: string,
): Promise<boolean> {
  const job = await findRunningJob(transaction, jobId);
  if (!job) return false;
  // A model that blocks the event loop past the deadline also delays the expiry job.
  if (transaction.now > getDeadline(job)) {
    await failJob(transaction, jobId, 'timeout');
    return false;
  }
  await updateRecord(transaction, 'tryOnJob', jobId, { status: 'done', resultImageKey });
  await enqueueNotification(transaction.client, transaction.userId, {
    type: 'tryon_ready',
    title: 'Your try-on is ready',
    body: 'See how the look comes together on you.',
    appPath: `try-on/${jobId}`,
  });
  return true;
}

/** Resolves to the stored result's key, or to null when the photo shows no person. */
async function renderResult(
  dependencies: WorkerDependencies,
  userId: string,
  job: TryOnJob,
): Promise<string | null> {
  const { pool, mediaStorage, tryOnRenderer } = dependencies;
  const items = await findRecords(pool, userId, 'item', job.itemIds);
  if (items.length === 0) throw new Error(`Every item of try-on job ${job.id} has been deleted`);
  items.sort((first, second) => job.itemIds.indexOf(first.id) - job.itemIds.indexOf(second.id));
  const garments = await Promise.all(
    items.map(async ({ cutoutImageKey, originalImageKey, category, garmentType }) => ({
      image: await readImage(mediaStorage, cutoutImageKey ?? originalImageKey),
      category,
      garmentType,
    })),
  );
  const result = await tryOnRenderer.render(await readImage(mediaStorage, job.personImageKey), garments);
  if (!result) return null;
  return (await storeImage(dependencies, userId, 'try_on', await encodeImage(sharp(result)))).key;
}

export const renderTryOnJob = defineJob({
  name: 'render_try_on',
  payloadSchema,
  maxAttempts: 3,
  usesModels: true,
  async run(dependencies, payload, { isLastAttempt }) {
    const { userId, jobId } = payload;
    const job = await startJob(dependencies, payload);
    if (!job) return;
    const failWithError = (error: TryOnJob['error']): Promise<void> =>
      withUserLock(dependencies, userId, (transaction) => failJob(transaction, jobId, error));

    try {
      const resultImageKey = await renderResult(dependencies, userId, job);
      if (!resultImageKey) return await failWithError('no_person');
      const isCompleted = await withUserLock(dependencies, userId, (transaction) =>
        completeJob(transaction, jobId, resultImageKey),
      );
      if (!isCompleted) await deleteImage(dependencies, resultImageKey);
    } catch (error) {
      if (!isLastAttempt) throw error;
      dependencies.logger.error({ err: error, jobId }, 'Try-on rendering failed');
      await failWithError('rendering_error');
    }
  },
});

/** Runs at the deadline, so that a job ends even if its renderer never returns. */
export const expireTryOnJob = defineJob({
  name: 'expire_try_on',
  payloadSchema,
  maxAttempts: 10,
  run: (dependencies, { userId, jobId }) =>
    withUserLock(dependencies, userId, (transaction) => failJob(transaction, jobId, 'timeout')),
});

export const tryOnJobs: Job[] = [renderTryOnJob, expireTryOnJob];
