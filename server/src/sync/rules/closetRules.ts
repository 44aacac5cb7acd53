import { ApiError } from '../../http/apiError.ts';
import { deleteRecord, insertRecord, listRecords, updateRecord } from '../recordRepository.ts';
import { checkReferences } from '../references.ts';
import type { UserTransaction } from '../userTransaction.ts';
import { WRITABLE_FIELD_SCHEMAS } from '../writableFieldSchemas.ts';
import type { EditRules } from './editRules.ts';

async function getFirstOtherClosetId({ client, userId }: UserTransaction, closetId: string): Promise<string> {
  const otherClosets = await listRecords(client, userId, 'closet', 'id <> $2', [closetId]);
  const [firstCloset] = otherClosets.sort((left, right) => left.sortOrder - right.sortOrder);
  if (!firstCloset)
    throw new ApiError('last_closet', `closet ${closetId} is the last one and cannot be deleted`);
  return firstCloset.id;
}

/** An item sent to a deleted closet goes to the first remaining one. */
export async function resolveClosetId(transaction: UserTransaction, closetId: string): Promise<string> {
  const { deletedIds } = await checkReferences(transaction, 'closet', [closetId]);
  return deletedIds.has(closetId) ? getFirstOtherClosetId(transaction, closetId) : closetId;
}

export const closetRules: EditRules<'closet'> = {
  async create(transaction, id, fields, createdAt) {
    const closet = WRITABLE_FIELD_SCHEMAS.closet.parse({ sortOrder: 0, ...fields });
    await insertRecord(transaction, 'closet', id, { ...closet, createdAt });
  },

  async update(transaction, { id }, fields, updatedAt) {
    await updateRecord(transaction, 'closet', id, { ...fields, updatedAt });
  },

  async delete(transaction, { id }) {
    const { client, userId } = transaction;
    const closetId = await getFirstOtherClosetId(transaction, id);
    // The app deletes only an empty closet, but another device may have added items since.
    for (const item of await listRecords(client, userId, 'item', 'closet_id = $2', [id])) {
      await updateRecord(transaction, 'item', item.id, { closetId });
    }
    await deleteRecord(transaction, 'closet', id);
  },
};
