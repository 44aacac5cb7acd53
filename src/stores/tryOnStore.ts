import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getResponseData } from '../services/api/apiClient';
import { hasErrorCode, isTransientError } from '../services/api/apiError';
import type { RecordTables } from '../services/sync/recordTables';
import type { Schemas } from '../types/records';
import type { UserDependencies } from './storeDependencies';

export type TryOnState = {
  /** Null until the server has answered. */
  quota: Schemas['TryOnQuota'] | null;
  /** Null selects the newest photo. */
  selectedPhotoId: string | null;
  isUploadingPhoto: boolean;
  isStarting: boolean;
  refreshQuota: () => Promise<void>;
  selectPhoto: (photoId: string) => void;
  /** Uploads and selects a person photo. Rejects with an ApiError. */
  addPhoto: (photoUri: string) => Promise<void>;
  /** Resolves to the job's id. Rejects with an ApiError. */
  startTryOn: (personImageKey: string, itemIds: string[]) => Promise<string>;
};

export type TryOnStore = StoreApi<TryOnState>;

function hasDeletedPersonalImage(tables: RecordTables, previousTables: RecordTables): boolean {
  return (['personPhoto', 'tryOnJob'] as const).some((entity) =>
    [...previousTables[entity].keys()].some((id) => !tables[entity].has(id)),
  );
}

/** expo-image keeps person photos and previews on disk, and cannot remove a single image. */
function clearDiskCacheOnDeletion({ recordStore, reportError, signal }: UserDependencies): void {
  const unsubscribe = recordStore.subscribe(({ serverRecords }, previousState) => {
    if (hasDeletedPersonalImage(serverRecords, previousState.serverRecords)) {
      Image.clearDiskCache().catch(reportError);
    }
  });
  signal.addEventListener('abort', unsubscribe);
}

export function createTryOnStore(dependencies: UserDependencies): TryOnStore {
  const { apiClient, recordActions, services, syncNow, uploadImage, reportError } = dependencies;
  clearDiskCacheOnDeletion(dependencies);

  // A request whose response was lost is repeated under its id, so that it is counted once.
  const unconfirmedIdsBySelection = new Map<string, string>();

  return createStore<TryOnState>((setState) => ({
    quota: null,
    selectedPhotoId: null,
    isUploadingPhoto: false,
    isStarting: false,

    async refreshQuota() {
      try {
        setState({ quota: await getResponseData(apiClient.GET('/tryon/quota')) });
      } catch (error) {
        // The count is informative; the server enforces the limit.
        if (!isTransientError(error) && !hasErrorCode(error, 'unauthorized', 'account_deleted'))
          reportError(error);
      }
    },

    selectPhoto: (selectedPhotoId) => setState({ selectedPhotoId }),

    async addPhoto(photoUri) {
      setState({ isUploadingPhoto: true });
      try {
        const imageKey = await uploadImage(photoUri, 'person');
        setState({ selectedPhotoId: recordActions.createRecord('personPhoto', { imageKey }) });
        services.photoFiles.deleteCachedFile(photoUri).catch(reportError);
      } finally {
        setState({ isUploadingPhoto: false });
      }
    },

    async startTryOn(personImageKey, itemIds) {
      const selection = [personImageKey, ...itemIds].join();
      const id = unconfirmedIdsBySelection.get(selection) ?? randomUUID();
      setState({ isStarting: true });
      try {
        // An item that was saved from Review a moment ago may not have reached the server yet.
        await syncNow();
        await getResponseData(apiClient.POST('/tryon', { body: { id, personImageKey, itemIds } }));
        unconfirmedIdsBySelection.delete(selection);
        await syncNow();
        return id;
      } catch (error) {
        if (isTransientError(error)) unconfirmedIdsBySelection.set(selection, id);
        else unconfirmedIdsBySelection.delete(selection);
        if (hasErrorCode(error, 'try_on_limit_reached') && error.resetsAt) {
          setState({ quota: { remainingCount: 0, resetsAt: error.resetsAt } });
        }
        throw error;
      } finally {
        setState({ isStarting: false });
      }
    },
  }));
}
