import { createMemoryStorage } from '../../../test/createMemoryStorage';
import { createItem, USER_ID } from '../../../test/recordFactories';
import { readCheckpoint, readEdits, readRecords } from './recordCache';
import { openUserStorage } from './userStorage';

it('opens the format that version 1.0.0 stores', async () => {
  const item = createItem({ id: '00000000-0000-4000-8000-000000000041' });
  const checkpoint = { cursor: 7, hasSynced: true, serverTimeMs: 1000 };
  const edit = {
    entity: 'item',
    id: item.id,
    operation: 'upsert',
    fields: { brand: 'Arket' },
    updatedAt: '2027-01-10T09:00:00.000Z',
    sequenceNumber: 1,
    lowerBoundMs: 1000,
  };
  const keyValueStorage = createMemoryStorage();
  await keyValueStorage.multiSet([
    [`user:${USER_ID}:records:item:1`, JSON.stringify([item])],
    [`user:${USER_ID}:checkpoint`, JSON.stringify(checkpoint)],
    [`user:${USER_ID}:unsent:edits:0`, JSON.stringify([edit])],
  ]);

  const storage = await openUserStorage(keyValueStorage, USER_ID, () => {});

  expect(readRecords(storage).item.get(item.id)).toEqual(item);
  expect(readCheckpoint(storage)).toEqual(checkpoint);
  expect(readEdits(storage)).toEqual([edit]);
});
