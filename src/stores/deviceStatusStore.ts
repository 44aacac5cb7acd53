import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceStatus } from '../services/sync/syncScheduler';

export type DeviceStatusStore = StoreApi<DeviceStatus>;

export function createDeviceStatusStore(signal: AbortSignal): DeviceStatusStore {
  const store = createStore<DeviceStatus>(() => ({ isOnline: true, isForeground: true }));

  // NetInfo's reachability probe calls a third-party host; the sync itself shows whether the API answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
    store.setState({ isOnline: isConnected !== false }),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    store.setState({ isForeground: appState !== 'background' }),
  );
  signal.addEventListener('abort', () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  });
  return store;
}
