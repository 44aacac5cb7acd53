import pg from 'pg';
import type { Database } from '../database/pool.ts';
import { createNotFoundError } from '../http/apiError.ts';
import type { Entity, EntityRecord } from './recordSchemas.ts';
import { getColumnName, getRecordTable } from './recordTables.ts';
import { markRecordChanged } from './syncStateRepository.ts';
import type { UserTransaction } from './userTransaction.ts';

export type RecordFields<E extends Entity> = Omit<EntityRecord<E>, 'id' | 'createdAt' | 'updatedAt'>;

/** Both default to the transaction's time. */
type Timestamps = { createdAt?: string; updatedAt?: string };

/** Parses columns into the types of the API's records, whose dates and timestamps are ISO strings. */
const recordTypes = new pg.TypeOverrides();
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);
recordTypes.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text: string) =>
  parseTimestamp(text).toISOString(),
);
recordTypes.setTypeParser(pg.types.builtins.DATE, (text: string) => text);

async function queryRecords<E extends Entity>(
  database: Database,
  text: string,
  values: unknown[],
): Promise<EntityRecord<E>[]> {
  const { rows } = await database.query<EntityRecord<E>>({ text, values, types: recordTypes });
  return rows;
}

function toColumns(entity: Entity, fields: object): { names: string[]; values: unknown[] } {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return {
    names: entries.map(([field]) => getColumnName(entity, field)),
    values: entries.map(([, value]) => value),
  };
}

/**
 * The user's records, oldest first. `condition` is constant SQL over the table's columns, and its parameters
 * start at $2: `listRecords(pool, userId, 'item', 'closet_id = $2', [closetId])`.
 */
export function listRecords<E extends Entity>(
  database: Database,
  userId: string,
  entity: E,
  condition = 'true',
  parameters: unknown[] = [],
): Promise<EntityRecord<E>[]> {
  const { name, ownerColumn, selectList } = getRecordTable(entity);
  return queryRecords(
    database,
    `select ${selectList} from ${name} where ${ownerColumn} = $1 and (${condition}) order by created_at, id`,
    [userId, ...parameters],
  );
}

/** Those of `ids` that exist and belong to the user, oldest first. */
export function findRecords<E extends Entity>(
  database: Database,
  userId: string,
  entity: E,
  ids: string[],
): Promise<EntityRecord<E>[]> {
  return listRecords(database, userId, entity, 'id = any($2)', [ids]);
}

export async function findRecord<E extends Entity>(
  database: Database,
  userId: string,
  entity: E,
  id: string,
): Promise<EntityRecord<E> | null> {
  const [record] = await listRecords(database, userId, entity, 'id = $2', [id]);
  return record ?? null;
}

/** Throws `not_found` unless the record exists and belongs to the user. */
export async function getRecord<E extends Entity>(
  database: Database,
  userId: string,
  entity: E,
  id: string,
): Promise<EntityRecord<E>> {
  const record = await findRecord(database, userId, entity, id);
  if (!record) throw createNotFoundError(entity, id);
  return record;
}

/** Whether any user has a record with this id. */
export async function isRecordIdTaken(database: Database, entity: Entity, id: string): Promise<boolean> {
  const { rowCount } = await database.query(`select from ${getRecordTable(entity).name} where id = $1`, [id]);
  return rowCount === 1;
}

/** Throws `not_found` when `id` is taken, because a client can send the id of another user's record. */
export async function insertRecord<E extends Exclude<Entity, 'user'>>(
  transaction: UserTransaction,
  entity: E,
  id: string,
  fields: RecordFields<E> & Timestamps,
): Promise<EntityRecord<E>> {
  const { name, selectList } = getRecordTable(entity);
  const createdAt = fields.createdAt ?? transaction.now;
  const columns = toColumns(entity, { updatedAt: createdAt, ...fields, id, createdAt });
  const placeholders = columns.names.map((_, index) => `$${index + 2}`);
  const [record] = await queryRecords<E>(
    transaction.client,
    `insert into ${name} (user_id, ${columns.names.join(', ')}) values ($1, ${placeholders.join(', ')})
     on conflict (id) do nothing returning ${selectList}`,
    [transaction.userId, ...columns.values],
  );
  if (!record) throw createNotFoundError(entity, id);
  await markRecordChanged(transaction, entity, id);
  return record;
}

/** Throws `not_found` unless the record exists and belongs to the user. */
export async function updateRecord<E extends Entity>(
  transaction: UserTransaction,
  entity: E,
  id: string,
  fields: Partial<RecordFields<E>> & Timestamps,
): Promise<EntityRecord<E>> {
  const { name, ownerColumn, selectList } = getRecordTable(entity);
  const columns = toColumns(entity, { updatedAt: transaction.now, ...fields });
  const assignments = columns.names.map((column, index) => `${column} = $${index + 3}`);
  const [record] = await queryRecords<E>(
    transaction.client,
    `update ${name} set ${assignments.join(', ')} where ${ownerColumn} = $1 and id = $2 returning ${selectList}`,
    [transaction.userId, id, ...columns.values],
  );
  if (!record) throw createNotFoundError(entity, id);
  await markRecordChanged(transaction, entity, id);
  return record;
}

/** Leaves a tombstone, also for an id that the server has not seen. */
export async function deleteRecord(
  transaction: UserTransaction,
  entity: Exclude<Entity, 'user'>,
  id: string,
): Promise<void> {
  const { name } = getRecordTable(entity);
  await transaction.client.query(`delete from ${name} where user_id = $1 and id = $2`, [
    transaction.userId,
    id,
  ]);
  await markRecordChanged(transaction, entity, id, { isDeleted: true });
}
