import { createApiClient } from '../src/services/api/apiClient';
import { createAppStores, type AppStores } from '../src/stores/createAppStores';
import type { UserStores } from '../src/stores/createUserStores';
import { SESSION_STORAGE_KEY } from '../src/stores/sessionStore';
import { createFakeApi, FAKE_API_URL, type FakeApi } from './createFakeApi';
import { createFakeDeviceServices, type FakeDeviceServices } from './createFakeDeviceServices';
import type { RecordLists } from './recordFactories';

export type TestOptions = {
  records?: RecordLists;
  isSignedIn?: boolean;
  /** Runs before the app starts, to add API handlers or change what the device answers. */
  arrange?: (fakes: { api: FakeApi; services: FakeDeviceServices }) => void;
  /** The fakes of an earlier start, to restart the app on the same device and server. */
  fakes?: { api: FakeApi; services: FakeDeviceServices };
};

export type TestStores = {
  api: FakeApi;
  services: FakeDeviceServices;
  stores: AppStores;
  getUserStores: () => UserStores;
  setOnline: (isOnline: boolean) => void;
};

const startedStores: AppStores[] = [];

afterEach(() => startedStores.splice(0).forEach((stores) => stores.dispose()));

/** Starts the real stores on fakes, and resolves once the session is restored. */
export async function startAppStores(options: TestOptions = {}): Promise<TestStores> {
  const { records, isSignedIn = true, arrange, fakes } = options;
  const api = fakes?.api ?? createFakeApi(records);
  const services = fakes?.services ?? createFakeDeviceServices(api);
  if (isSignedIn && !fakes) {
    const session = { sessionToken: 'token', user: api.getRecords('user')[0] };
    await services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }
  arrange?.({ api, services });

  const stores = createAppStores(services, createApiClient(FAKE_API_URL, api.fetch));
  startedStores.push(stores);
  await new Promise((resolve) => stores.sessionStore.subscribe(resolve));

  return {
    api,
    services,
    stores,
    getUserStores: () => {
      const { userStores } = stores.sessionStore.getState();
      if (!userStores) throw new Error('userStores is null; expected a signed-in user');
      return userStores;
    },
    setOnline: (isOnline) => {
      api.isReachable = isOnline;
      stores.deviceStatusStore.setState({ isOnline });
    },
  };
}
