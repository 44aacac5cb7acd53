import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Upload, UploadPhoto } from '../../types/uploads';
import { UNSENT_KEY_PREFIX, type UserStorage } from '../cache/userStorage';
import type { PhotoFiles } from '../device/deviceServices';

const UPLOAD_KEY_PREFIX = `${UNSENT_KEY_PREFIX}uploads:`;

export type UploadState = {
  /** Oldest first. */
  uploads: readonly Upload[];
  /** The upload that is being sent, and the fraction of its bytes that have left. */
  progress: { uploadId: string; fraction: number } | null;
  /** The latest attempt failed in a way that is retried automatically. */
  isRetrying: boolean;
};

/** The queue's entries, each persisted under its own key, together with the files that they own. */
export type UploadList = {
  store: StoreApi<UploadState>;
  addUploads: (uploads: Upload[]) => void;
  /** Resolves to false if the upload was removed meanwhile. */
  updateUpload: (id: string, update: Pick<Partial<Upload>, 'photo' | 'errorCode'>) => Promise<boolean>;
  removeUploads: (predicate: (upload: Upload) => boolean) => void;
};

export function getPhotoPath(photo: UploadPhoto): string | undefined {
  return photo.step === 'picked' ? undefined : photo.path;
}

export function loadUploadList(
  storage: UserStorage,
  photoFiles: PhotoFiles,
  reportError: (error: unknown) => void,
): UploadList {
  const store = createStore<UploadState>(() => ({
    uploads: storage
      .readAll<Upload>(UPLOAD_KEY_PREFIX)
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber),
    progress: null,
    isRetrying: false,
  }));

  async function deletePhoto(photo: UploadPhoto): Promise<void> {
    if (photo.step === 'picked') await photoFiles.deleteCachedFile(photo.uri);
    else if (photo.path) await photoFiles.deleteFile(photo.path);
  }

  async function eraseUpload({ id, photo }: Upload): Promise<void> {
    // The entry goes first, so that no stored entry ever names a deleted file.
    const isErased = await storage.write(UPLOAD_KEY_PREFIX + id, undefined);
    if (isErased) await deletePhoto(photo);
  }

  return {
    store,
    addUploads: (newUploads) => {
      newUploads.forEach((upload) => void storage.write(UPLOAD_KEY_PREFIX + upload.id, upload));
      store.setState(({ uploads }) => ({ uploads: [...uploads, ...newUploads] }));
    },
    updateUpload: async (id, update) => {
      const { uploads } = store.getState();
      const previousUpload = uploads.find((upload) => upload.id === id);
      if (!previousUpload) return false;
      const nextUpload = { ...previousUpload, ...update };
      store.setState({ uploads: uploads.map((upload) => (upload === previousUpload ? nextUpload : upload)) });
      const isStored = await storage.write(UPLOAD_KEY_PREFIX + id, nextUpload);
      const isResized = previousUpload.photo.step === 'picked' && nextUpload.photo.step !== 'picked';
      if (isStored && isResized) deletePhoto(previousUpload.photo).catch(reportError);
      return true;
    },
    removeUploads: (predicate) => {
      const { uploads } = store.getState();
      const removedUploads = uploads.filter(predicate);
      if (removedUploads.length === 0) return;
      store.setState({ uploads: uploads.filter((upload) => !predicate(upload)) });
      Promise.all(removedUploads.map(eraseUpload)).catch(reportError);
    },
  };
}
