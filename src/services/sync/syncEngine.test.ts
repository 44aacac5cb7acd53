import { generateWardrobe } from '../../../benchmarks/generateWardrobe';
import { createErrorResponse, createFakeApi, FAKE_API_URL } from '../../../test/createFakeApi';
import { createMemoryStorage } from '../../../test/createMemoryStorage';
import { openSyncEngine } from '../../../test/openSyncEngine';
import { createItem, USER_ID, type RecordLists } from '../../../test/recordFactories';
import { createApiClient } from '../api/apiClient';
import type { EditRequest, SyncEngine } from './syncEngine';

const item = createItem();

const createBrandEdit = (brand: string): EditRequest => ({
  entity: 'item',
  id: item.id,
  operation: 'upsert',
  fields: { brand },
});
const getBrand = (engine: SyncEngine) => engine.store.getState().records.item.get(item.id)?.brand;

async function startSyncedEngine(records: RecordLists = { item: [item] }) {
  const api = createFakeApi(records);
  const storage = createMemoryStorage();
  const onEditsRejected = jest.fn();
  const startEngine = async () => {
    // Lets the previous engine's writes finish, as they would before the app is closed.
    await new Promise(setImmediate);
    return openSyncEngine(createApiClient(FAKE_API_URL, api.fetch), storage, { onEditsRejected });
  };
  const engine = await startEngine();
  await engine.runSync();
  return { api, storage, engine, startEngine, onEditsRejected };
}

it('shows cached records and unsent edits after a restart', async () => {
  const { engine, startEngine } = await startSyncedEngine();
  engine.enqueueEdits([createBrandEdit('Arket')]);

  const restartedEngine = await startEngine();

  expect(getBrand(restartedEngine)).toBe('Arket');
  expect(restartedEngine.store.getState().hasSynced).toBe(true);
});

it('never shows the old value while an edit is being synced', async () => {
  const { engine } = await startSyncedEngine();
  engine.enqueueEdits([createBrandEdit('Arket')]);
  const shownBrands = new Set<unknown>();
  engine.store.subscribe(() => shownBrands.add(getBrand(engine)));

  await engine.runSync();

  expect([...shownBrands]).toEqual(['Arket']);
  expect(engine.store.getState().edits).toEqual([]);
});

it('resends the identical edit after a failed push and a restart', async () => {
  const { api, engine, startEngine } = await startSyncedEngine();
  const removeHandler = api.handle('POST /sync', () => createErrorResponse(500, 'internal_error'));
  engine.enqueueEdits([createBrandEdit('Arket')]);
  await expect(engine.runSync()).rejects.toMatchObject({ code: 'internal_error' });
  removeHandler();

  await (await startEngine()).runSync();

  const [firstPush, secondPush] = api.requests.filter(({ route }) => route === 'POST /sync');
  expect(secondPush?.body).toEqual(firstPush?.body);
});

it('keeps an edit that is made during a push', async () => {
  const { api, engine } = await startSyncedEngine();
  api.handle('POST /sync', () => {
    engine.enqueueEdits([createBrandEdit('Second')]);
    return { body: { results: [{ status: 'applied' }] } };
  });
  engine.enqueueEdits([createBrandEdit('First')]);

  await engine.runSync();

  expect(engine.store.getState().edits).toMatchObject([{ fields: { brand: 'Second' } }]);
});

it('drops and reports a rejected edit', async () => {
  const { api, engine, onEditsRejected } = await startSyncedEngine();
  const result = { status: 'rejected', error: { code: 'item_processing', message: '' } };
  api.handle('POST /sync', () => ({ body: { results: [result] } }));
  engine.enqueueEdits([createBrandEdit('Arket')]);

  await engine.runSync();

  expect(getBrand(engine)).toBeNull();
  expect(onEditsRejected).toHaveBeenCalledWith(['item_processing']);
});

it('sends more edits than one request holds', async () => {
  const { api, engine } = await startSyncedEngine();
  engine.enqueueEdits(Array.from({ length: 1200 }, (_, index) => createBrandEdit(`Brand ${index}`)));

  await engine.runSync();

  expect(api.getRecords('item')[0]?.brand).toBe('Brand 1199');
});

it('has not synced until the last page has arrived', async () => {
  const api = createFakeApi();
  api.handle('GET /sync', ({ query }) =>
    query.get('since') === '0'
      ? { body: { cursor: 1, hasMore: true, serverTime: new Date(), changes: [] } }
      : createErrorResponse(503, 'service_unavailable'),
  );
  const engine = await openSyncEngine(createApiClient(FAKE_API_URL, api.fetch), createMemoryStorage());

  await expect(engine.runSync()).rejects.toMatchObject({ code: 'service_unavailable' });

  expect(engine.store.getState().hasSynced).toBe(false);
});

describe('cache', () => {
  it('keeps every value far below 2 MB with 2,000 items and 5 years of wear logs', async () => {
    const { storage } = await startSyncedEngine(generateWardrobe(2000));

    const sizes = [...storage.values.values()].map((value) => Buffer.byteLength(value));

    expect(Math.max(...sizes)).toBeLessThan(100_000);
  });

  it('pulls a change again when writing it failed', async () => {
    const { api, storage, engine, startEngine } = await startSyncedEngine();
    jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    api.putRecords({ item: [{ ...item, brand: 'Arket' }] });
    await engine.runSync();

    const restartedEngine = await startEngine();
    await restartedEngine.runSync();

    expect(getBrand(restartedEngine)).toBe('Arket');
  });

  it('pulls everything again when a stored value is corrupt', async () => {
    const { storage, startEngine } = await startSyncedEngine();
    const itemShardKey = [...storage.values.keys()].find((key) => key.includes('records:item:'));
    storage.values.set(itemShardKey ?? '', '[{"id":');

    const restartedEngine = await startEngine();
    await restartedEngine.runSync();

    expect(restartedEngine.store.getState().records.item.get(item.id)).toEqual(item);
  });

  it('pulls everything again when the app restarts between dropping a corrupt value and the pull', async () => {
    const { storage, startEngine } = await startSyncedEngine();
    const itemShardKey = [...storage.values.keys()].find((key) => key.includes('records:item:'));
    storage.values.set(itemShardKey ?? '', '[{"id":');
    const offlineEngine = await startEngine();
    offlineEngine.enqueueEdits([
      { entity: 'user', id: USER_ID, operation: 'upsert', fields: { units: 'F' } },
    ]);

    const restartedEngine = await startEngine();
    await restartedEngine.runSync();

    expect(restartedEngine.store.getState().records.item.get(item.id)).toEqual(item);
  });
});
