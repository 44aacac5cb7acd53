import type { StoreApi } from 'zustand/vanilla';
import type { Upload } from '../../types/uploads';
import type { ApiClient } from '../api/apiClient';
import type { paths } from '../api/schema';
import type { SyncState } from '../sync/syncEngine';
import type { SyncScheduler } from '../sync/syncScheduler';

export type ProcessRequest =
  paths['/items/{id}/process']['post']['requestBody']['content']['application/json'];

export type SubmissionDependencies = {
  apiClient: ApiClient;
  recordStore: StoreApi<SyncState>;
  scheduler: SyncScheduler;
  signal: AbortSignal;
};

/** Syncs unless `isSatisfied` already holds, and throws the sync's error if it still does not. */
async function syncUnless(scheduler: SyncScheduler, isSatisfied: () => boolean): Promise<void> {
  if (isSatisfied()) return;
  await scheduler.syncNow();
  const { error } = scheduler.store.getState();
  if (error !== null && !isSatisfied()) throw error;
}

/** Asks the server to process an uploaded photo, and resolves once the item has arrived on the device. */
export async function submitUpload(
  { apiClient, recordStore, scheduler, signal }: SubmissionDependencies,
  { id, itemId, closetId, processingMode, fullBodyImageKey, boundingBox }: Upload,
  originalImageKey: string,
): Promise<void> {
  // The server must know a closet created offline, and apply the item's earlier edits before this request.
  await syncUnless(scheduler, () =>
    recordStore
      .getState()
      .edits.every((edit) => edit.isAcknowledged || ![closetId, itemId].includes(edit.id)),
  );
  if (signal.aborted) return;
  await apiClient.POST('/items/{id}/process', {
    params: { path: { id: itemId } },
    body: { requestId: id, closetId, originalImageKey, processingMode, fullBodyImageKey, boundingBox },
  });
  await syncUnless(
    scheduler,
    () => recordStore.getState().serverRecords.item.get(itemId)?.processingRequestId === id,
  );
}
