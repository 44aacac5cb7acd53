import { createHash } from 'node:crypto';
import { clamp, max } from 'date-fns';
import type { z } from 'zod';
import { ApiError, createNotFoundError } from '../http/apiError.ts';
import { getRecord, isRecordIdTaken } from './recordRepository.ts';
import type { Entity } from './recordSchemas.ts';
import { RULES_BY_ENTITY } from './rules/allRules.ts';
import type { EditedFields, EditRules } from './rules/editRules.ts';
import type { editSchema } from './schemas.ts';
import { findSyncState, markRecordChanged, saveFieldTimes, type SyncState } from './syncStateRepository.ts';
import type { UserTransaction } from './userTransaction.ts';
import { WRITABLE_FIELD_SCHEMAS } from './writableFieldSchemas.ts';

export type Edit = z.infer<typeof editSchema>;

type Fields = EditedFields<Entity>;

const EDITED_FIELD_SCHEMAS = new Map<string, z.ZodType<Fields>>(
  Object.entries(WRITABLE_FIELD_SCHEMAS).map(([entity, schema]) => [entity, schema.partial().strict()]),
);

function getRules(entity: Entity): EditRules<Entity> {
  return RULES_BY_ENTITY[entity];
}

function createUnsupportedError({ entity, operation }: Edit): ApiError {
  return new ApiError('invalid_request', `entity ${entity} does not support the operation ${operation}`);
}

/** Every writable list is a set, so repeated entries are dropped. */
function parseFields(edit: Edit): Fields {
  const schema = EDITED_FIELD_SCHEMAS.get(edit.entity);
  if (!schema) throw createUnsupportedError(edit);
  return Object.fromEntries(
    Object.entries(schema.parse(edit.fields ?? {})).map(([name, value]) => [
      name,
      Array.isArray(value) ? [...new Set<unknown>(value)] : value,
    ]),
  );
}

function hashEdit({ updatedAt }: Edit, fields: Fields): string {
  return createHash('sha256')
    .update(JSON.stringify([updatedAt, fields]))
    .digest('base64')
    .slice(0, 12);
}

/** Last write wins per field. Of two edits with the same time, the one that arrives later wins. */
function selectWinningFields(fields: Fields, editTime: Date, { fieldUpdatedAt }: SyncState): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => editTime.getTime() >= (fieldUpdatedAt[name] ?? 0)),
  );
}

async function checkIdIsUnused({ client }: UserTransaction, { entity, id }: Edit): Promise<void> {
  if (await isRecordIdTaken(client, entity, id)) throw createNotFoundError(entity, id);
}

/** A deleted record is never restored, but an id that was merged stands for another record. */
async function applyEditToDeletedRecord(transaction: UserTransaction, edit: Edit): Promise<void> {
  const mergedId = await getRules(edit.entity).findMergedId?.(transaction, edit.id);
  if (mergedId) await applyEdit(transaction, { ...edit, id: mergedId });
}

async function applyUpsert(transaction: UserTransaction, edit: Edit, state: SyncState | null): Promise<void> {
  const { entity, id } = edit;
  const rules = getRules(entity);
  const fields = parseFields(edit);
  const editHash = hashEdit(edit, fields);
  if (state?.recentEditHashes.includes(editHash)) return;
  if (state?.isDeleted) return applyEditToDeletedRecord(transaction, edit);

  const editTime = clamp(new Date(edit.updatedAt), { start: new Date(0), end: transaction.now });
  const winningFields = state ? selectWinningFields(fields, editTime, state) : fields;
  if (!state) {
    if (!rules.create) throw createNotFoundError(entity, id);
    await checkIdIsUnused(transaction, edit);
    await rules.create(transaction, id, fields, editTime.toISOString());
  } else if (Object.keys(winningFields).length > 0) {
    if (!rules.update) throw createUnsupportedError(edit);
    const record = await getRecord(transaction.client, transaction.userId, entity, id);
    await rules.update(transaction, record, winningFields, max([editTime, record.updatedAt]).toISOString());
  }
  await saveFieldTimes(transaction, entity, id, Object.keys(winningFields), editTime, editHash);
}

async function applyDeletion(
  transaction: UserTransaction,
  edit: Edit,
  state: SyncState | null,
): Promise<void> {
  const { entity, id } = edit;
  const rules = getRules(entity);
  if (!rules.delete) throw createUnsupportedError(edit);
  if (state?.isDeleted) return applyEditToDeletedRecord(transaction, edit);
  if (state)
    return rules.delete(transaction, await getRecord(transaction.client, transaction.userId, entity, id));

  // The record's creation may still be on its way, and must find this tombstone.
  await checkIdIsUnused(transaction, edit);
  await markRecordChanged(transaction, entity, id, { isDeleted: true });
}

/** Throws an `ApiError` or a `ZodError` to reject the edit. */
export async function applyEdit(transaction: UserTransaction, edit: Edit): Promise<void> {
  const state = await findSyncState(transaction, edit.entity, edit.id);
  await (edit.operation === 'upsert' ? applyUpsert : applyDeletion)(transaction, edit, state);
}
