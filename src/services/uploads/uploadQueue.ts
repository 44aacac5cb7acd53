import type { StoreApi } from 'zustand/vanilla';
import type { Upload, UploadPhoto, UploadTarget } from '../../types/uploads';
import { ApiError, isTransientError } from '../api/apiError';
import { getBackoffDelayMs } from '../api/backoff';
import type { UserStorage } from '../cache/userStorage';
import type { PhotoFiles } from '../device/deviceServices';
import { listDeletedItemIds } from '../sync/pendingEdits';
import type { DeviceStatus } from '../sync/syncScheduler';
import { uploadPhoto } from './photoUpload';
import { getPhotoPath, loadUploadList, type UploadState } from './uploadList';
import { submitUpload, type SubmissionDependencies } from './uploadSubmission';

export type UploadQueue = {
  store: StoreApi<UploadState>;
  /** Returns the ids of the items that the photos are for. A new photo supersedes an item's unsent one. */
  addPhotos: (photos: UploadPhoto[], target: UploadTarget) => string[];
  retryUpload: (uploadId: string) => void;
  cancelUpload: (uploadId: string) => void;
};

type UploadQueueOptions = SubmissionDependencies & {
  photoFiles: PhotoFiles;
  directory: string;
  storage: UserStorage;
  deviceStatusStore: StoreApi<DeviceStatus>;
  createId: () => string;
  reportError: (error: unknown) => void;
};

/** Resizes one photo at a time, to bound memory, and meanwhile sends one at a time, oldest first. */
export function startUploadQueue(options: UploadQueueOptions): UploadQueue {
  const { apiClient, photoFiles, directory, recordStore, deviceStatusStore, signal, createId, reportError } =
    options;
  const { store, addUploads, updateUpload, removeUploads } = loadUploadList(
    options.storage,
    photoFiles,
    reportError,
  );
  const attemptCounts = new Map<string, number>();
  let consecutiveFailureCount = 0;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;
  let isPreparing = false;
  let isSending = false;

  const listWaitingUploads = (): Upload[] => store.getState().uploads.filter((upload) => !upload.errorCode);

  async function preparePhoto({ id, photo }: Upload): Promise<void> {
    if (photo.step !== 'picked') return;
    try {
      const { path } = await photoFiles.preparePhoto(photo.uri, directory, photo.edit);
      const isQueued = !signal.aborted && (await updateUpload(id, { photo: { step: 'prepared', path } }));
      if (!isQueued) await photoFiles.deleteFile(path);
    } catch {
      await updateUpload(id, { errorCode: 'unreadable_image' });
    }
  }

  async function getMediaKey({ id, photo }: Upload): Promise<string> {
    if (photo.step === 'uploaded') return photo.mediaKey;
    const path = getPhotoPath(photo);
    if (!path || !photoFiles.hasFile(path)) {
      throw new ApiError({ code: 'unreadable_image', message: `Upload ${id} has no file at ${path}` });
    }
    const mediaKey = await uploadPhoto(apiClient, photoFiles, {
      id,
      path,
      signal,
      mediaType: 'garment',
      onProgress: (fraction) => store.setState({ progress: { uploadId: id, fraction } }),
    });
    await updateUpload(id, { photo: { step: 'uploaded', mediaKey, path } });
    return mediaKey;
  }

  async function handleSendError({ id }: Upload, error: unknown): Promise<void> {
    if (signal.aborted) return;
    // After a 401 the photo stays queued for the next sign-in.
    if (error instanceof ApiError && !isTransientError(error) && error.status !== 401) {
      await updateUpload(id, { errorCode: error.code });
      return;
    }
    attemptCounts.set(id, (attemptCounts.get(id) ?? 0) + 1);
    backoffTimer = setTimeout(endBackoff, getBackoffDelayMs(++consecutiveFailureCount));
    store.setState({ isRetrying: true });
  }

  async function sendUpload(upload: Upload): Promise<void> {
    store.setState({ progress: { uploadId: upload.id, fraction: upload.photo.step === 'uploaded' ? 1 : 0 } });
    try {
      const mediaKey = await getMediaKey(upload);
      const isQueued = store.getState().uploads.some(({ id }) => id === upload.id);
      if (isQueued) await submitUpload(options, upload, mediaKey);
      if (signal.aborted) return;
      removeUploads(({ id }) => id === upload.id);
      consecutiveFailureCount = 0;
      store.setState({ isRetrying: false });
    } catch (error) {
      await handleSendError(upload, error);
    } finally {
      store.setState({ progress: null });
    }
  }

  /** The least-attempted upload goes first, so a photo that keeps failing does not hold up the others. */
  function findUploadToSend(): Upload | undefined {
    const discardedItemIds = listDeletedItemIds(recordStore.getState().stagedEdits);
    const getAttemptCount = ({ id }: Upload): number => attemptCounts.get(id) ?? 0;
    return listWaitingUploads()
      .filter(({ photo, itemId }) => photo.step !== 'picked' && !discardedItemIds.has(itemId))
      .sort((first, second) => getAttemptCount(first) - getAttemptCount(second))[0];
  }

  function advanceQueue(): void {
    if (signal.aborted || store.getState().uploads.length === 0) return;
    // Discarding a card is a deletion of its item, whether or not the server has created that item yet.
    const deletedItemIds = listDeletedItemIds(recordStore.getState().edits);
    removeUploads(({ itemId }) => deletedItemIds.has(itemId));

    const pickedUpload = listWaitingUploads().find(({ photo }) => photo.step === 'picked');
    if (pickedUpload && !isPreparing) {
      isPreparing = true;
      void preparePhoto(pickedUpload).finally(() => {
        isPreparing = false;
        advanceQueue();
      });
    }
    const canSend = !isSending && backoffTimer === undefined && deviceStatusStore.getState().isOnline;
    const nextUpload = canSend ? findUploadToSend() : undefined;
    if (nextUpload) {
      isSending = true;
      void sendUpload(nextUpload).finally(() => {
        isSending = false;
        advanceQueue();
      });
    }
  }

  function endBackoff(): void {
    clearTimeout(backoffTimer);
    backoffTimer = undefined;
    advanceQueue();
  }

  /** Sends the file again if there is one, because the server deletes media that no item references. */
  function retryUpload(uploadId: string): void {
    const upload = store.getState().uploads.find(({ id }) => id === uploadId);
    if (!upload) return;
    const path = getPhotoPath(upload.photo);
    const photo: UploadPhoto = path ? { step: 'prepared', path } : upload.photo;
    void updateUpload(uploadId, { photo, errorCode: undefined }).then(endBackoff);
  }

  const unsubscribeFromRecords = recordStore.subscribe(advanceQueue);
  const unsubscribeFromDevice = deviceStatusStore.subscribe(endBackoff);
  signal.addEventListener('abort', () => {
    clearTimeout(backoffTimer);
    unsubscribeFromRecords();
    unsubscribeFromDevice();
  });
  advanceQueue();

  return {
    store,
    addPhotos: (photos, target) => {
      removeUploads(({ itemId }) => itemId === target.itemId);
      const lastSequenceNumber = store.getState().uploads.at(-1)?.sequenceNumber ?? 0;
      const uploads = photos.map((photo, index) => ({
        ...target,
        photo,
        id: createId(),
        itemId: target.itemId ?? createId(),
        sequenceNumber: lastSequenceNumber + index + 1,
      }));
      addUploads(uploads);
      advanceQueue();
      return uploads.map(({ itemId }) => itemId);
    },
    retryUpload,
    cancelUpload: (uploadId) => removeUploads(({ id }) => id === uploadId),
  };
}
