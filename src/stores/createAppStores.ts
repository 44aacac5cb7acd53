import type { ApiClient } from '../services/api/apiClient';
import type { DeviceServices } from '../services/device/deviceServices';
import { createDeviceStatusStore } from './deviceStatusStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import type { AppDependencies } from './storeDependencies';
import { createToastStore, type ToastStore } from './toastStore';

export type AppStores = AppDependencies & {
  toastStore: ToastStore;
  sessionStore: SessionStore;
  /** Stops every timer and subscription, as ending the process would. */
  dispose: () => void;
};

/** Builds the app's stores and starts restoring the saved session. */
export function createAppStores(services: DeviceServices, apiClient: ApiClient): AppStores {
  const controller = new AbortController();
  const toastStore = createToastStore();
  const deviceStatusStore = createDeviceStatusStore(controller.signal);
  const dependencies: AppDependencies = {
    services,
    apiClient,
    deviceStatusStore,
    toastActions: toastStore.actions,
    reportError: (error) =>
      services.crashReporter.recordError(error instanceof Error ? error : new Error(`${error}`)),
  };

  // The system may end a background app, so a deletion that waits for its Undo is queued now.
  deviceStatusStore.subscribe(({ isForeground }) => {
    if (!isForeground) toastStore.actions.dismissToast();
  });

  return {
    ...dependencies,
    toastStore,
    sessionStore: createSessionStore(dependencies, controller.signal),
    dispose: () => {
      controller.abort();
      toastStore.actions.dismissToast();
    },
  };
}
