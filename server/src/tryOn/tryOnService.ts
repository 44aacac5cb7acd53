import type { AppDependencies } from '../dependencies.ts';
import { createNotFoundError } from '../http/apiError.ts';
import { isSaved } from '../items/itemFields.ts';
import { enqueueJob } from '../jobs/job.ts';
import { referenceMedia } from '../media/mediaRepository.ts';
import { getQuotaStatus, reserveQuota } from '../quotas/dailyQuota.ts';
import { findRecord, findRecords, insertRecord } from '../sync/recordRepository.ts';
import { findSyncState } from '../sync/syncStateRepository.ts';
import { type UserTransaction, withUserLock } from '../sync/userTransaction.ts';
import { renderTryOnJob } from './jobs.ts';
import type { TryOnJob, TryOnQuota, TryOnRequest } from './schemas.ts';
import { TRY_ON_QUOTA } from './tryOnQuota.ts';

async function assertItemsAreSaved({ client, userId }: UserTransaction, itemIds: string[]): Promise<void> {
  const items = await findRecords(client, userId, 'item', itemIds);
  const savedIds = items.filter(isSaved).map(({ id }) => id);
  const missingId = itemIds.find((itemId) => !savedIds.includes(itemId));
  if (missingId) throw createNotFoundError('item', missingId);
}

export function requestTryOn(
  dependencies: AppDependencies,
  userId: string,
  { id, personImageKey, itemIds }: TryOnRequest,
): Promise<TryOnJob> {
  return withUserLock(dependencies, userId, async (transaction) => {
    const { client } = transaction;
    const existingJob = await findRecord(client, userId, 'tryOnJob', id);
    if (existingJob) return existingJob;
    const syncState = await findSyncState(transaction, 'tryOnJob', id);
    if (syncState?.isDeleted) throw createNotFoundError('tryOnJob', id);

    await referenceMedia(client, userId, personImageKey, ['person']);
    await assertItemsAreSaved(transaction, itemIds);
    await reserveQuota(transaction, TRY_ON_QUOTA);
    await enqueueJob(client, renderTryOnJob, { userId, jobId: id });
    return insertRecord(transaction, 'tryOnJob', id, {
      personImageKey,
      itemIds,
      status: 'queued',
      resultImageKey: null,
      error: null,
    });
  });
}

export async function getTryOnQuota(dependencies: AppDependencies, userId: string): Promise<TryOnQuota> {
  const { remainingCount, resetsAt } = await withUserLock(dependencies, userId, (transaction) =>
    getQuotaStatus(transaction, TRY_ON_QUOTA),
  );
  return { remainingCount, resetsAt: resetsAt.toISOString() };
}
