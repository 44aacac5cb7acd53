import type { Database } from '../database/pool.ts';
import type { Entity } from './recordSchemas.ts';
import type { UserTransaction } from './userTransaction.ts';

const RECENT_EDIT_COUNT = 20;

export type SyncState = {
  isDeleted: boolean;
  /** Per field, the time in milliseconds that an edit must reach to change it. */
  fieldUpdatedAt: Record<string, number>;
  recentEditHashes: string[];
};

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

/** Makes edits that are older than `time` lose for `fieldNames`, and remembers `editHash` if there is one. */
export async function saveFieldTimes(
  { client, userId }: UserTransaction,
  entity: Entity,
  id: string,
  fieldNames: string[],
  time: Date,
  editHash?: string,
): Promise<void> {
  const fieldTimes = Object.fromEntries(fieldNames.map((name) => [name, time.getTime()]));
  await client.query(
    `update sync_states
     set field_updated_at = field_updated_at || $4, recent_edit_hashes = ($5 || recent_edit_hashes)[:$6]
     where user_id = $1 and entity = $2 and record_id = $3`,
    [userId, entity, id, fieldTimes, editHash ? [editHash] : [], RECENT_EDIT_COUNT],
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
