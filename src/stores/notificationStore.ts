import { createStore, type StoreApi } from 'zustand/vanilla';
import { isTryOnPending } from '../domain/tryOn';
import type { PermissionStatus } from '../services/device/deviceServices';
import type { SyncState } from '../services/sync/syncEngine';
import type { UserDependencies } from './storeDependencies';

const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

export type NotificationStore = StoreApi<{ permissionStatus: PermissionStatus | null }> & {
  /** Shows the system prompt if it can be shown, and registers this device when it is granted. */
  requestPermission: () => Promise<void>;
};

function hasPendingTryOn({ records }: SyncState): boolean {
  return [...records.tryOnJob.values()].some(isTryOnPending);
}

/** Keeps this device registered for push while the permission is granted. It never prompts at launch. */
export function createNotificationStore(dependencies: UserDependencies): NotificationStore {
  const { apiClient, deviceStatusStore, recordStore, reportError, services, signal, storage } = dependencies;
  const { notifications } = services;
  const store = createStore<{ permissionStatus: PermissionStatus | null }>(() => ({
    permissionStatus: null,
  }));
  let registeredToken: string | undefined;

  async function registerToken(): Promise<void> {
    const pushToken = await notifications.getPushToken();
    if (pushToken.token === registeredToken || signal.aborted) return;
    await apiClient.PUT('/notifications/push-token', { body: pushToken });
    registeredToken = pushToken.token;
  }

  function applyStatus(permissionStatus: PermissionStatus): void {
    store.setState({ permissionStatus });
    // A failure is a missing connection; the next foreground or reconnect tries again.
    if (permissionStatus === 'granted') registerToken().catch(() => undefined);
  }

  function refreshStatus(): void {
    notifications.getPermissionStatus().then(applyStatus, reportError);
  }

  async function requestPermission(): Promise<void> {
    if (store.getState().permissionStatus !== 'undetermined') return;
    void storage.write(HAS_PROMPTED_KEY, true);
    await notifications.requestPermission().then(applyStatus, reportError);
  }

  // The user can change the permission in system settings while the app is in the background.
  const unsubscribeFromDevice = deviceStatusStore.subscribe(({ isForeground }) => {
    if (isForeground) refreshStatus();
  });

  // Waiting for a try-on is the moment at which a notification is worth a prompt.
  const unsubscribeFromRecords = recordStore.subscribe((state, previousState) => {
    const hasStartedTryOn = previousState.hasSynced && hasPendingTryOn(state);
    if (hasStartedTryOn && !storage.read(HAS_PROMPTED_KEY)) void requestPermission();
  });

  signal.addEventListener('abort', () => {
    unsubscribeFromDevice();
    unsubscribeFromRecords();
    // After an offline sign-out the server still holds the token. Offline, Android's deletion fails too.
    if (store.getState().permissionStatus === 'granted')
      notifications.deletePushToken().catch(() => undefined);
  });

  refreshStatus();
  return { ...store, requestPermission };
}
