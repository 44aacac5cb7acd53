import { createErrorResponse } from '../../../test/createFakeApi';
import { createItem, createTryOnJob } from '../../../test/recordFactories';
import { startAppStores, type TestOptions, type TestStores } from '../../../test/startAppStores';
import { IDLE_SYNC_INTERVAL_MS, JOB_SYNC_INTERVAL_MS } from './syncScheduler';

const item = createItem();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startIdleApp(options: TestOptions = { records: { item: [item] } }): Promise<TestStores> {
  const app = await startAppStores(options);
  await jest.advanceTimersByTimeAsync(0);
  app.api.requests.length = 0;
  return app;
}

it('sends an edit made offline on reconnect', async () => {
  const app = await startIdleApp();
  app.setOnline(false);
  app.getUserStores().recordActions.updateRecord('item', item.id, { brand: 'Arket' });

  app.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.api.getRecords('item')[0]?.brand).toBe('Arket');
});

it('pulls once a minute while idle', async () => {
  const app = await startIdleApp();

  await jest.advanceTimersByTimeAsync(2 * IDLE_SYNC_INTERVAL_MS);

  expect(app.api.requests).toHaveLength(2);
});

it.each([
  ['an item is processing', { item: [createItem({ status: 'processing', isProcessing: true })] }],
  ['a try-on is running', { tryOnJob: [createTryOnJob({ itemIds: [], status: 'running' })] }],
])('pulls every second while %s', async (_description, records) => {
  const app = await startIdleApp({ records });

  await jest.advanceTimersByTimeAsync(3 * JOB_SYNC_INTERVAL_MS);

  expect(app.api.requests).toHaveLength(3);
});

it('pulls on returning to the foreground', async () => {
  const app = await startIdleApp();
  app.stores.deviceStatusStore.setState({ isForeground: false });

  app.stores.deviceStatusStore.setState({ isForeground: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(app.api.requests).toHaveLength(1);
});

it('backs off while the server answers 500, then delivers the edit', async () => {
  const app = await startIdleApp();
  const removeHandler = app.api.handle('GET /sync', () => createErrorResponse(500, 'internal_error'));
  app.getUserStores().recordActions.updateRecord('item', item.id, { brand: 'Arket' });

  await jest.advanceTimersByTimeAsync(20_000);
  expect(app.api.requests).toHaveLength(5);
  removeHandler();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(app.api.getRecords('item')[0]?.brand).toBe('Arket');
});

it('sends nothing after sign-out', async () => {
  const app = await startIdleApp();
  await app.stores.sessionStore.actions.signOut();

  await jest.advanceTimersByTimeAsync(2 * IDLE_SYNC_INTERVAL_MS);

  expect(app.api.requests.map(({ route }) => route)).toEqual(['POST /auth/sign-out']);
});
