import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../services/api/apiClient';
import type { UserStorage } from '../services/cache/userStorage';
import type { DeviceServices } from '../services/device/deviceServices';
import type { SyncState } from '../services/sync/syncEngine';
import type { MediaType } from '../services/uploads/photoUpload';
import type { DeviceStatusStore } from './deviceStatusStore';
import type { RecordActions } from './recordActions';
import type { ToastActions } from './toastStore';

export type AppDependencies = {
  services: DeviceServices;
  apiClient: ApiClient;
  deviceStatusStore: DeviceStatusStore;
  toastActions: ToastActions;
  /** Sends an unexpected failure to the crash reporter. */
  reportError: (error: unknown) => void;
};

/** What a feature store receives. Feature stores are created at sign-in and discarded at sign-out. */
export type UserDependencies = AppDependencies & {
  userId: string;
  storage: UserStorage;
  /** Aborted at sign-out; stop timers and subscriptions on it. */
  signal: AbortSignal;
  recordStore: StoreApi<SyncState>;
  recordActions: RecordActions;
  syncNow: () => Promise<void>;
  /** Resizes and uploads the local image `photoUri`. Resolves to its media key, or rejects with an ApiError. */
  uploadImage: (photoUri: string, mediaType: MediaType) => Promise<string>;
};
