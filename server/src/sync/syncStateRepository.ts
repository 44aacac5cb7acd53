import type { Database } from '../database/pool.ts';
import type { Entity } from './recordSchemas.ts';
import type { UserTransaction } from './userTransaction.ts';

/** What the server remembers about the device edits to one record. */
export type EditHistory = { fieldUpdatedAt: Record<string, number>; recentEditHashes: string[] };

export type SyncState = EditHistory & { isDeleted: boolean };

export type ChangedRecord = { entity: Entity; id: string; version: number };

/** Gives the record the user's next version, so that every device pulls it again. */
export async function markRecordChanged(
  transaction: UserTransaction,
  entity: Entity,
  id: string,
  { isDeleted } = { isDeleted: false },
): Promise<void> {
  await transaction.client.query(
    `insert into sync_states (user_id, entity, record_id, version, is_deleted) values ($1, $2, $3, $4, $5)
     on conflict (user_id, entity, record_id) do update set version = $4, is_deleted = $5`,
    [transaction.userId, entity, id, transaction.takeNextVersion(), isDeleted],
  );
}

/** Null when the user has never had this record. */
export async function findSyncState(
  { client, userId }: UserTransaction,
  entity: Entity,
  id: string,
): Promise<SyncState | null> {
  const { rows } = await client.query<SyncState>(
    `select is_deleted as "isDeleted", field_updated_at as "fieldUpdatedAt",
            recent_edit_hashes as "recentEditHashes"
     from sync_states where user_id = $1 and entity = $2 and record_id = $3`,
    [userId, entity, id],
  );
  return rows[0] ?? null;
}

export async function saveEditHistory(
  { client, userId }: UserTransaction,
  entity: Entity,
  id: string,
  history: EditHistory,
): Promise<void> {
  await client.query(
    `update sync_states set field_updated_at = $4, recent_edit_hashes = $5
     where user_id = $1 and entity = $2 and record_id = $3`,
    [userId, entity, id, history.fieldUpdatedAt, history.recentEditHashes],
  );
}

/** Maps each of `ids` that the user has or had to whether it is deleted. */
export async function findDeletionFlags(
  { client, userId }: UserTransaction,
  entity: Entity,
  ids: string[],
): Promise<Map<string, boolean>> {
  const { rows } = await client.query<{ id: string; isDeleted: boolean }>(
    `select record_id as id, is_deleted as "isDeleted" from sync_states
     where user_id = $1 and entity = $2 and record_id = any($3)`,
    [userId, entity, ids],
  );
  return new Map(rows.map(({ id, isDeleted }) => [id, isDeleted]));
}

export async function listChangedRecords(
  database: Database,
  userId: string,
  sinceVersion: number,
  maxCount: number,
): Promise<ChangedRecord[]> {
  const { rows } = await database.query<ChangedRecord>(
    `select entity, record_id as id, version from sync_states
     where user_id = $1 and version > $2 order by version limit $3`,
    [userId, sinceVersion, maxCount],
  );
  return rows;
}
