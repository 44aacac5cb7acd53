import { deleteRecord, findRecord, insertRecord, updateRecord } from '../recordRepository.ts';
import { checkReferences } from '../references.ts';
import type { UserTransaction } from '../userTransaction.ts';
import { WRITABLE_FIELD_SCHEMAS } from '../writableFieldSchemas.ts';
import type { EditedFields, EditRules } from './editRules.ts';

type CalendarEntity = 'wearLog' | 'outfitPlan';

/** An entry keeps the ids of deleted items and outfits, so only their owner is checked. */
async function checkEntryReferences(
  transaction: UserTransaction,
  { itemIds, outfitId }: EditedFields<CalendarEntity>,
): Promise<void> {
  if (itemIds) await checkReferences(transaction, 'item', itemIds);
  if (outfitId) await checkReferences(transaction, 'outfit', [outfitId]);
}

export function createCalendarEntryRules(entity: CalendarEntity): EditRules<CalendarEntity> {
  return {
    async create(transaction, id, fields, createdAt) {
      const { client, userId } = transaction;
      // An entry that names only its outfit takes the outfit's items and name as they are now.
      const outfit = fields.outfitId ? await findRecord(client, userId, 'outfit', fields.outfitId) : null;
      const entry = WRITABLE_FIELD_SCHEMAS[entity].parse({
        outfitId: null,
        outfitName: outfit?.name ?? null,
        itemIds: outfit?.itemIds,
        note: '',
        ...fields,
      });
      await checkEntryReferences(transaction, entry);
      await insertRecord(transaction, entity, id, { ...entry, createdAt });
    },

    async update(transaction, { id }, fields, updatedAt) {
      await checkEntryReferences(transaction, fields);
      await updateRecord(transaction, entity, id, { ...fields, updatedAt });
    },

    delete: (transaction, { id }) => deleteRecord(transaction, entity, id),
  };
}
