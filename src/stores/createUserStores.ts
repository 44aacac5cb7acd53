import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError } from '../services/api/apiError';
import { getErrorCodeMessage } from '../services/api/errorMessages';
import { startImageCache, type ImageCache } from '../services/cache/imageCache';
import { getUserDirectories } from '../services/cache/userDirectories';
import type { UserStorage } from '../services/cache/userStorage';
import { createSyncEngine } from '../services/sync/syncEngine';
import { startSyncScheduler, type SyncScheduler } from '../services/sync/syncScheduler';
import { uploadPhoto } from '../services/uploads/photoUpload';
import { startUploadQueue, type UploadQueue } from '../services/uploads/uploadQueue';
import type { ErrorCode, User } from '../types/records';
import { createChatStore, type ChatStore } from './chatStore';
import { followDeviceTimeZone } from './deviceTimeZone';
import { createNotificationStore, type NotificationStore } from './notificationStore';
import { createPhotoIntakeStore, type PhotoIntakeStore } from './photoIntakeStore';
import { createRecordActions } from './recordActions';
import { createShareStore, type ShareStore } from './shareStore';
import type { AppDependencies, UserDependencies } from './storeDependencies';
import { createTryOnStore, type TryOnStore } from './tryOnStore';
import { createWeatherStore, type WeatherStore } from './weatherStore';

const SELECTED_CLOSET_KEY = 'selectedClosetId';

export type UserStores = UserDependencies & {
  syncErrorStore: SyncScheduler['store'];
  closetSelectionStore: StoreApi<{ closetId: string | undefined }>;
  imageCache: ImageCache;
  uploadQueue: UploadQueue;
  photoIntakeStore: PhotoIntakeStore;
  weatherStore: WeatherStore;
  chatStore: ChatStore;
  tryOnStore: TryOnStore;
  shareStore: ShareStore;
  notificationStore: NotificationStore;
};

type UserSession = { user: User; storage: UserStorage; signal: AbortSignal };

function describeRejections([firstCode = 'invalid_request', ...otherCodes]: ErrorCode[]): string {
  const subject = otherCodes.length === 0 ? 'A change wasn’t' : `${otherCodes.length + 1} changes weren’t`;
  return `${subject} saved. ${getErrorCodeMessage(firstCode)}`;
}

function createImageUploader(
  { apiClient, services: { photoFiles }, reportError }: AppDependencies,
  directory: string,
  signal: AbortSignal,
): UserDependencies['uploadImage'] {
  return async (photoUri, mediaType) => {
    const { path } = await photoFiles.preparePhoto(photoUri, directory).catch((error: unknown) => {
      throw new ApiError({ code: 'unreadable_image', message: `${error}` });
    });
    try {
      return await uploadPhoto(apiClient, photoFiles, { id: randomUUID(), path, mediaType, signal });
    } finally {
      photoFiles.deleteFile(path).catch(reportError);
    }
  };
}

export function createUserStores(app: AppDependencies, { user, storage, signal }: UserSession): UserStores {
  const { apiClient, deviceStatusStore, services, toastActions } = app;
  const directories = getUserDirectories(user.id);
  const engine = createSyncEngine({
    apiClient,
    storage,
    user,
    signal,
    onEditsRejected: (errorCodes) => toastActions.showToast({ message: describeRejections(errorCodes) }),
  });
  const scheduler = startSyncScheduler(engine, deviceStatusStore, signal);
  const closetSelectionStore = createStore(() => ({ closetId: storage.read<string>(SELECTED_CLOSET_KEY) }));

  const dependencies: UserDependencies = {
    ...app,
    userId: user.id,
    storage,
    signal,
    recordStore: engine.store,
    recordActions: createRecordActions(engine, toastActions.showToast, (closetId) => {
      closetSelectionStore.setState({ closetId });
      void storage.write(SELECTED_CLOSET_KEY, closetId);
    }),
    syncNow: scheduler.syncNow,
    uploadImage: createImageUploader(app, directories.temporary, signal),
  };
  followDeviceTimeZone(dependencies, engine);
  const uploadQueue = startUploadQueue({
    ...dependencies,
    photoFiles: services.photoFiles,
    directory: directories.uploads,
    scheduler,
    createId: randomUUID,
  });

  return {
    ...dependencies,
    syncErrorStore: scheduler.store,
    closetSelectionStore,
    uploadQueue,
    photoIntakeStore: createPhotoIntakeStore(dependencies, uploadQueue),
    imageCache: startImageCache({
      apiClient,
      photoFiles: services.photoFiles,
      directory: directories.images,
      recordStore: engine.store,
      deviceStatusStore,
      signal,
      onError: app.reportError,
    }),
    weatherStore: createWeatherStore(dependencies),
    chatStore: createChatStore(dependencies),
    tryOnStore: createTryOnStore(dependencies),
    shareStore: createShareStore(dependencies),
    notificationStore: createNotificationStore(dependencies),
  };
}
