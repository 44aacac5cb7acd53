import { createNavigationContainerRef } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';
import { AppRoot } from '../src/AppRoot';
import type { StackParamList } from '../src/types/navigation';
import { startAppStores, type TestOptions, type TestStores } from './startAppStores';

type Route = {
  [Name in keyof StackParamList]: { name: Name; params?: StackParamList[Name] };
}[keyof StackParamList];

export type TestApp = TestStores & {
  navigate: (route: Route) => Promise<void>;
  /** Sends the queued edits and pulls what `api.putRecords` wrote. */
  syncNow: () => Promise<void>;
};

afterEach(() => jest.useRealTimers());

/** Renders the whole app on fakes, signed in and synced by default, with `route` opened over the tabs. */
export async function renderApp({
  route,
  ...options
}: TestOptions & { route?: Route } = {}): Promise<TestApp> {
  // The navigator, the lists and the toast update from timers. A real timer would fire between two steps of a
  // test, outside act(); a fake one fires only while `findBy` or `waitFor` advances it.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const testStores = await startAppStores(options);
  const navigationRef = createNavigationContainerRef<StackParamList>();
  await testStores.stores.sessionStore.getState().userStores?.syncNow();
  render(<AppRoot stores={testStores.stores} navigationRef={navigationRef} />);
  await act(async () => {});

  const app: TestApp = {
    ...testStores,
    setOnline: (isOnline) => act(() => testStores.setOnline(isOnline)),
    syncNow: () => act(() => testStores.getUserStores().syncNow()),
    navigate: async ({ name, params }) => {
      await waitFor(() => expect(navigationRef.isReady()).toBe(true));
      await act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
    },
  };
  if (route) await app.navigate(route);
  return app;
}
