import { ApiError } from '../../http/apiError.ts';
import { deleteRecord, insertRecord, listRecords, updateRecord } from '../recordRepository.ts';
import { checkReferences } from '../references.ts';
import type { UserTransaction } from '../userTransaction.ts';
import { WRITABLE_FIELD_SCHEMAS } from '../writableFieldSchemas.ts';
import type { EditRules } from './editRules.ts';

function normalizeName(name: string): string {
  return name.normalize().toLowerCase();
}

async function findLabelIdByName({ client, userId }: UserTransaction, name: string): Promise<string | null> {
  const labels = await listRecords(client, userId, 'label');
  return labels.find((label) => normalizeName(label.name) === normalizeName(name))?.id ?? null;
}

async function insertAlias(
  { client, userId }: UserTransaction,
  aliasId: string,
  labelId: string,
): Promise<void> {
  await client.query('insert into label_aliases (user_id, alias_id, label_id) values ($1, $2, $3)', [
    userId,
    aliasId,
    labelId,
  ]);
}

async function findAliasTarget({ client, userId }: UserTransaction, aliasId: string): Promise<string | null> {
  const { rows } = await client.query<{ labelId: string }>(
    'select label_id as "labelId" from label_aliases where user_id = $1 and alias_id = $2',
    [userId, aliasId],
  );
  return rows[0]?.labelId ?? null;
}

/** Replaces aliases by their labels, and drops deleted labels. */
export async function resolveLabelIds(transaction: UserTransaction, labelIds: string[]): Promise<string[]> {
  const { deletedIds } = await checkReferences(transaction, 'label', labelIds);
  const resolvedIds = new Set<string>();
  for (const labelId of labelIds) {
    const resolvedId = deletedIds.has(labelId) ? await findAliasTarget(transaction, labelId) : labelId;
    if (resolvedId) resolvedIds.add(resolvedId);
  }
  return [...resolvedIds];
}

export const labelRules: EditRules<'label'> = {
  findMergedId: findAliasTarget,

  async create(transaction, id, fields, createdAt) {
    const { name } = WRITABLE_FIELD_SCHEMAS.label.parse(fields);
    const existingId = await findLabelIdByName(transaction, name);
    if (!existingId) {
      await insertRecord(transaction, 'label', id, { name, createdAt });
      return;
    }
    // Two devices created the same label. The tombstone removes the second one from its device.
    await insertAlias(transaction, id, existingId);
    await deleteRecord(transaction, 'label', id);
  },

  async update(transaction, { id }, fields, updatedAt) {
    const existingId = fields.name && (await findLabelIdByName(transaction, fields.name));
    if (existingId && existingId !== id) {
      throw new ApiError('label_name_taken', `name is already used by label ${existingId}`);
    }
    await updateRecord(transaction, 'label', id, { ...fields, updatedAt });
  },

  async delete(transaction, { id }) {
    const { client, userId } = transaction;
    for (const item of await listRecords(client, userId, 'item', '$2 = any(label_ids)', [id])) {
      const labelIds = item.labelIds.filter((labelId) => labelId !== id);
      await updateRecord(transaction, 'item', item.id, { labelIds });
    }
    await deleteRecord(transaction, 'label', id);
  },
};
