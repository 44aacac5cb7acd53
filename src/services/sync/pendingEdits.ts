import type { Schemas } from '../../types/records';
import {
  createTablesDraft,
  sortClosets,
  type AnyRecord,
  type RecordTables,
  type TablesDraft,
} from './recordTables';

export type LocalEdit = Schemas['Edit'] & {
  /** Only a creation adds a record; an update of a record that was deleted meanwhile has no effect. */
  isCreation?: boolean;
  /** The user did not make this edit, so it is neither counted as unsent nor reported when it is rejected. */
  isAutomatic?: boolean;
};

export type QueuedEdit = LocalEdit & {
  sequenceNumber: number;
  /**
   * The latest server time known when the edit was made. It is removed when `updatedAt` is converted from
   * the device's clock to the server's.
   */
  lowerBoundMs?: number;
  /** The server has applied the edit, and the next pull delivers its effect. */
  isAcknowledged?: boolean;
};

function removeItemFromOutfits(draft: TablesDraft, itemId: string): void {
  for (const outfit of draft.getTables().outfit.values()) {
    if (!outfit.itemIds.includes(itemId)) continue;
    const layout = outfit.collageLayout;
    draft.setRecord('outfit', outfit.id, {
      ...outfit,
      itemIds: outfit.itemIds.filter((id) => id !== itemId),
      collageLayout: layout && {
        ...layout,
        placements: layout.placements.filter((placement) => placement.itemId !== itemId),
      },
    });
  }
}

function removeLabelFromItems(draft: TablesDraft, labelId: string): void {
  for (const item of draft.getTables().item.values()) {
    if (!item.labelIds.includes(labelId)) continue;
    draft.setRecord('item', item.id, { ...item, labelIds: item.labelIds.filter((id) => id !== labelId) });
  }
}

function moveItemsToFirstCloset(draft: TablesDraft, deletedClosetId: string): void {
  const [firstCloset] = sortClosets(draft.getTables().closet.values());
  if (!firstCloset) return;
  for (const item of draft.getTables().item.values()) {
    if (item.closetId !== deletedClosetId) continue;
    draft.setRecord('item', item.id, { ...item, closetId: firstCloset.id });
  }
}

/** Mirrors the server's cascades, so that screens show the same result before and after the sync. */
function applyDeletion(draft: TablesDraft, { entity, id }: LocalEdit): void {
  const table = draft.getTables()[entity];
  const isLastCloset = entity === 'closet' && table.size === 1;
  if (!table.has(id) || isLastCloset) return;
  draft.setRecord(entity, id, null);
  if (entity === 'item') removeItemFromOutfits(draft, id);
  if (entity === 'label') removeLabelFromItems(draft, id);
  if (entity === 'closet') moveItemsToFirstCloset(draft, id);
}

function applyUpsert(draft: TablesDraft, { entity, id, fields, updatedAt, isCreation }: LocalEdit): void {
  const record = draft.getTables()[entity].get(id);
  if (!record && !isCreation) return;
  // A creation carries every writable field, which with these three make a complete record.
  draft.setRecord(entity, id, { id, createdAt: updatedAt, ...record, ...fields, updatedAt } as AnyRecord);
}

/** The records as they will be once the server has applied `edits`. */
export function applyPendingEdits(tables: RecordTables, edits: readonly LocalEdit[]): RecordTables {
  const draft = createTablesDraft(tables);
  for (const edit of edits) {
    if (edit.operation === 'delete') applyDeletion(draft, edit);
    else applyUpsert(draft, edit);
  }
  return draft.getTables();
}

export function listDeletedItemIds(edits: readonly LocalEdit[]): Set<string> {
  return new Set(
    edits.filter((edit) => edit.entity === 'item' && edit.operation === 'delete').map(({ id }) => id),
  );
}
