import { createStore, type StoreApi } from 'zustand/vanilla';
import { UNSENT_KEY_PREFIX } from '../services/cache/userStorage';
import type { PickResult } from '../services/device/deviceServices';
import type { UploadQueue } from '../services/uploads/uploadQueue';
import type { UploadTarget } from '../types/uploads';
import type { UserDependencies } from './storeDependencies';

export const MAX_BATCH_PHOTO_COUNT = 20;

const PICKER_TARGET_KEY = `${UNSENT_KEY_PREFIX}pickerTarget`;

export type PhotoSource = 'camera' | 'gallery';

/** The photos that were added last, which Review scrolls to and follows up on. */
export type PhotoBatch = {
  source: PhotoSource;
  target: UploadTarget;
  itemIds: string[];
  /** How many picked photos were beyond the limit. */
  skippedCount: number;
};

export type PhotoIntakeStore = StoreApi<{ lastBatch: PhotoBatch | null }> & {
  actions: {
    /** Opens the camera or the gallery and queues the photos. Resolves to whether any were picked. */
    pickPhotos: (source: PhotoSource, target: UploadTarget) => Promise<boolean>;
    clearLastBatch: () => void;
  };
};

function getPhotoLimit({ itemId, processingMode }: UploadTarget): number {
  return itemId === undefined && processingMode === 'single' ? MAX_BATCH_PHOTO_COUNT : 1;
}

export function createPhotoIntakeStore(
  { services, storage, signal, toastActions, reportError }: UserDependencies,
  uploadQueue: UploadQueue,
): PhotoIntakeStore {
  const { photoPicker } = services;
  const store = createStore<{ lastBatch: PhotoBatch | null }>(() => ({ lastBatch: null }));

  function queuePhotos(uris: string[], source: PhotoSource, target: UploadTarget): boolean {
    if (uris.length === 0 || signal.aborted) return false;
    const photos = uris.slice(0, getPhotoLimit(target)).map((uri) => ({ step: 'picked' as const, uri }));
    const itemIds = uploadQueue.addPhotos(photos, target);
    if (target.itemId === undefined) {
      store.setState({ lastBatch: { source, target, itemIds, skippedCount: uris.length - photos.length } });
    }
    return true;
  }

  function openPicker(source: PhotoSource, target: UploadTarget): Promise<PickResult> {
    return source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickFromGallery(getPhotoLimit(target));
  }

  async function pickAndQueuePhotos(source: PhotoSource, target: UploadTarget): Promise<boolean> {
    const result = await openPicker(source, target);
    if (result.status === 'picked') return queuePhotos(result.uris, source, target);
    if (result.status === 'canceled' || source === 'gallery') return false;

    const hasPhotos = await pickAndQueuePhotos('gallery', target);
    toastActions.showToast({
      message: 'Camera access is off, so we opened your gallery.',
      actionLabel: 'Settings',
      onAction: () => void services.openSystemSettings().catch(reportError),
    });
    return hasPhotos;
  }

  async function pickPhotos(source: PhotoSource, target: UploadTarget): Promise<boolean> {
    // Android may kill the app behind the picker; the next start then needs to know what the photo was for.
    await storage.write(PICKER_TARGET_KEY, { source, target });
    try {
      return await pickAndQueuePhotos(source, target);
    } catch (error) {
      reportError(error);
      toastActions.showToast({ message: 'We couldn’t open those photos. Try again.' });
      return false;
    } finally {
      void storage.write(PICKER_TARGET_KEY, undefined);
    }
  }

  async function recoverPendingPhotos(): Promise<void> {
    const interruptedPick = storage.read<Pick<PhotoBatch, 'source' | 'target'>>(PICKER_TARGET_KEY);
    if (!interruptedPick) return;
    queuePhotos(await photoPicker.getPendingPhotoUris(), interruptedPick.source, interruptedPick.target);
    await storage.write(PICKER_TARGET_KEY, undefined);
  }

  recoverPendingPhotos().catch(reportError);
  return { ...store, actions: { pickPhotos, clearLastBatch: () => store.setState({ lastBatch: null }) } };
}
