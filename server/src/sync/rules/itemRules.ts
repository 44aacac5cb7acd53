import { ApiError } from '../../http/apiError.ts';
import { releaseResolvedFullBodyPhoto } from '../../items/fullBodyGroup.ts';
import { dropMismatchedGarmentType } from '../../items/itemFields.ts';
import { deleteRecord, listRecords, updateRecord, type RecordFields } from '../recordRepository.ts';
import type { EntityRecord } from '../recordSchemas.ts';
import type { UserTransaction } from '../userTransaction.ts';
import { resolveClosetId } from './closetRules.ts';
import type { EditedFields, EditRules } from './editRules.ts';
import { resolveLabelIds } from './labelRules.ts';
import { updateOutfitsOfItem } from './outfitRules.ts';

type Item = EntityRecord<'item'>;

function checkEditIsAllowed(item: Item, fields: EditedFields<'item'>): void {
  if (item.status === 'processing') {
    throw new ApiError('item_processing', `item ${item.id} is processing and can only be deleted`);
  }
  if (fields.status && item.originalImageKey === item.fullBodyImageKey) {
    throw new ApiError(
      'invalid_request',
      `item ${item.id} has a full-body photo; process a crop of it instead`,
    );
  }
}

async function resolveFields(
  transaction: UserTransaction,
  item: Item,
  fields: EditedFields<'item'>,
): Promise<Partial<RecordFields<'item'>>> {
  const resolved: Partial<RecordFields<'item'>> = { ...fields };
  if (fields.closetId) resolved.closetId = await resolveClosetId(transaction, fields.closetId);
  if (fields.labelIds) resolved.labelIds = await resolveLabelIds(transaction, fields.labelIds);
  if (fields.cutoutImageKey === null) resolved.cutoutAspectRatio = null;
  // A failed item has a reason for exactly as long as it stays failed.
  if (item.status === 'failed') resolved.failureReason = fields.status ? null : item.failureReason;
  return { ...resolved, ...dropMismatchedGarmentType({ ...item, ...fields }) };
}

/** Items are created by `POST /items/:id/process` only. */
export const itemRules: EditRules<'item'> = {
  async update(transaction, item, fields, updatedAt) {
    checkEditIsAllowed(item, fields);
    const resolvedFields = await resolveFields(transaction, item, fields);
    const updatedItem = await updateRecord(transaction, 'item', item.id, { ...resolvedFields, updatedAt });

    if (updatedItem.cutoutImageKey !== item.cutoutImageKey) {
      await updateOutfitsOfItem(transaction, item.id, 'imageChanged');
    }
    if (fields.status) await releaseResolvedFullBodyPhoto(transaction, item.fullBodyImageKey);
  },

  async delete(transaction, item) {
    const { client, userId } = transaction;
    await deleteRecord(transaction, 'item', item.id);
    await updateOutfitsOfItem(transaction, item.id, 'deleted');
    await releaseResolvedFullBodyPhoto(transaction, item.fullBodyImageKey);
    for (const { id } of await listRecords(client, userId, 'item', 'duplicate_of_item_id = $2', [item.id])) {
      await updateRecord(transaction, 'item', id, { duplicateOfItemId: null });
    }
  },
};
