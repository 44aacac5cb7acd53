import type { Database } from '../database/pool.ts';
import type { Entity } from '../sync/recordSchemas.ts';
import { getRecordTable } from '../sync/recordTables.ts';

export async function markDeletionRequested(database: Database, userId: string, now: Date): Promise<void> {
  await database.query('update users set deletion_requested_at = $2 where id = $1', [userId, now]);
}

export async function revokeAllShareLinks(database: Database, userId: string, now: Date): Promise<void> {
  await database.query('update share_links set revoked_at = $2 where user_id = $1 and revoked_at is null', [
    userId,
    now,
  ]);
}

/** These rows hold the user's address but no reference to the user, so no cascade reaches them. */
export async function deleteSignInTokensOfUser(database: Database, userId: string): Promise<void> {
  await database.query('delete from sign_in_tokens where email = (select email from users where id = $1)', [
    userId,
  ]);
}

export async function listUserIdsPendingDeletion(database: Database): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    'select id from users where deletion_requested_at is not null order by deletion_requested_at',
  );
  return rows.map((row) => row.id);
}

/** Every other row of the user goes with it, by cascade. */
export async function deleteUserRow(database: Database, userId: string): Promise<void> {
  await database.query('delete from users where id = $1', [userId]);
}

export async function listRecordIds(
  database: Database,
  userId: string,
  entity: Entity,
  sortColumn: 'created_at' | 'date',
): Promise<string[]> {
  const { name, ownerColumn } = getRecordTable(entity);
  const { rows } = await database.query<{ id: string }>(
    `select id from ${name} where ${ownerColumn} = $1 order by ${sortColumn}, created_at, id`,
    [userId],
  );
  return rows.map((row) => row.id);
}

export async function getNamesById(
  database: Database,
  userId: string,
  entity: 'closet' | 'label' | 'item',
): Promise<Map<string, string>> {
  const { rows } = await database.query<{ id: string; name: string }>(
    `select id, name from ${getRecordTable(entity).name} where user_id = $1`,
    [userId],
  );
  return new Map(rows.map((row) => [row.id, row.name]));
}
