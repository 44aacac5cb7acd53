import { getCalendars } from 'expo-localization';
import { createUser } from '../../test/recordFactories';
import { startAppStores, type TestStores } from '../../test/startAppStores';

const [calendar] = getCalendars();

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  setDeviceTimeZone('UTC');
});

function setDeviceTimeZone(timeZone: string): void {
  jest.mocked(getCalendars).mockReturnValue([{ ...calendar, timeZone }]);
}

async function startSyncedApp(): Promise<TestStores> {
  const app = await startAppStores();
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

async function returnToForeground({ stores }: TestStores): Promise<void> {
  stores.deviceStatusStore.setState({ isForeground: false });
  stores.deviceStatusStore.setState({ isForeground: true });
  await jest.advanceTimersByTimeAsync(0);
}

it('sends a new time zone on returning to the foreground', async () => {
  const app = await startSyncedApp();
  setDeviceTimeZone('Asia/Kathmandu');

  await returnToForeground(app);

  expect(app.api.getRecords('user')[0]?.timeZone).toBe('Asia/Kathmandu');
});

it('replaces a time zone that another device set since the last pull', async () => {
  const app = await startSyncedApp();
  app.api.putRecords({ user: [createUser({ timeZone: 'Asia/Tokyo' })] });

  await returnToForeground(app);

  expect(app.api.getRecords('user')[0]?.timeZone).toBe('UTC');
});

it('shows no toast when the server refuses the time zone', async () => {
  const app = await startSyncedApp();
  const result = { status: 'rejected', error: { code: 'invalid_request', message: '' } };
  const handlePush = jest.fn(() => ({ body: { results: [result] } }));
  app.api.handle('POST /sync', handlePush);
  setDeviceTimeZone('GMT+05:45');

  await returnToForeground(app);

  expect(handlePush).toHaveBeenCalledTimes(1);
  expect(app.stores.toastStore.getState().toast).toBeNull();
});
