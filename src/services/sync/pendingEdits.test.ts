import {
  createCloset,
  createItem,
  createLabel,
  createOutfit,
  createWearLog,
  type RecordLists,
} from '../../../test/recordFactories';
import type { Entity } from '../../types/records';
import { applyPendingEdits } from './pendingEdits';
import { createRecordTables, type RecordTables } from './recordTables';

const updatedAt = '2027-01-10T12:00:00.000Z';

const createTables = (records: RecordLists): RecordTables =>
  createRecordTables((entity) => records[entity] ?? []);

function applyDeletion(records: RecordLists, entity: Entity, id: string): RecordTables {
  return applyPendingEdits(createTables(records), [{ entity, id, operation: 'delete', updatedAt }]);
}

it('removes a deleted item from outfits and their collage layouts', () => {
  const item = createItem();
  const placements = [{ itemId: item.id, x: 0.5, y: 0.5, width: 0.5, rotation: 0 }];
  const outfit = createOutfit({
    itemIds: [item.id],
    collageLayout: { backgroundColor: '#FFFFFF', placements },
  });

  const tables = applyDeletion({ item: [item], outfit: [outfit] }, 'item', item.id);

  expect(tables.outfit.get(outfit.id)).toMatchObject({ itemIds: [], collageLayout: { placements: [] } });
});

it('keeps a deleted item in wear logs', () => {
  const item = createItem();
  const wearLog = createWearLog({ date: '2027-01-09', itemIds: [item.id] });

  const tables = applyDeletion({ item: [item], wearLog: [wearLog] }, 'item', item.id);

  expect(tables.wearLog.get(wearLog.id)?.itemIds).toEqual([item.id]);
});

it('removes a deleted label from items', () => {
  const label = createLabel();
  const item = createItem({ labelIds: [label.id] });

  const tables = applyDeletion({ item: [item], label: [label] }, 'label', label.id);

  expect(tables.item.get(item.id)?.labelIds).toEqual([]);
});

it('moves the items of a deleted closet to the first remaining one', () => {
  const deletedCloset = createCloset({ sortOrder: 0 });
  const lastCloset = createCloset({ sortOrder: 2 });
  const firstCloset = createCloset({ sortOrder: 1 });
  const item = createItem({ closetId: deletedCloset.id });

  const tables = applyDeletion(
    { item: [item], closet: [deletedCloset, lastCloset, firstCloset] },
    'closet',
    deletedCloset.id,
  );

  expect(tables.item.get(item.id)?.closetId).toBe(firstCloset.id);
});

it('keeps the last closet', () => {
  const closet = createCloset();

  expect(applyDeletion({ closet: [closet] }, 'closet', closet.id).closet.size).toBe(1);
});

it('does not restore a deleted record for a pending update', () => {
  const tables = applyPendingEdits(createTables({}), [
    { entity: 'item', id: createItem().id, operation: 'upsert', fields: { brand: 'Arket' }, updatedAt },
  ]);

  expect(tables.item.size).toBe(0);
});

it('keeps the identity of the tables that no edit touches', () => {
  const label = createLabel();
  const tables = createTables({ item: [createItem()], label: [label] });

  const nextTables = applyPendingEdits(tables, [
    { entity: 'label', id: label.id, operation: 'delete', updatedAt },
  ]);

  expect(nextTables.item).toBe(tables.item);
});
