import type pg from 'pg';
import type { Clock } from '../clock.ts';
import { withTransaction } from '../database/pool.ts';
import { createAccountDeletedError } from '../http/apiError.ts';

/** A transaction that holds the lock on one user's row. Every write to a synced record needs one. */
export type UserTransaction = {
  client: pg.PoolClient;
  userId: string;
  timeZone: string;
  now: Date;
  takeNextVersion(): number;
};

/** Like `withUserLock`, for a `client` that is already in a transaction. */
export async function lockUser<Result>(
  client: pg.PoolClient,
  userId: string,
  now: Date,
  work: (transaction: UserTransaction) => Promise<Result>,
): Promise<Result> {
  const { rows } = await client.query<{ syncVersion: number; timeZone: string }>(
    `select sync_version as "syncVersion", time_zone as "timeZone" from users
     where id = $1 and deletion_requested_at is null for no key update`,
    [userId],
  );
  const [user] = rows;
  if (!user) throw createAccountDeletedError();

  let version = user.syncVersion;
  const takeNextVersion = (): number => (version += 1);
  const result = await work({ client, userId, timeZone: user.timeZone, now, takeNextVersion });
  if (version !== user.syncVersion) {
    await client.query('update users set sync_version = $2 where id = $1', [userId, version]);
  }
  return result;
}

/**
 * Runs `work` in a transaction that locks the user's row. The lock makes one user's versions commit in
 * ascending order, so a pull never skips a change. Throws `account_deleted` once deletion was requested.
 */
export function withUserLock<Result>(
  { pool, clock }: { pool: pg.Pool; clock: Clock },
  userId: string,
  work: (transaction: UserTransaction) => Promise<Result>,
): Promise<Result> {
  return withTransaction(pool, (client) => lockUser(client, userId, clock.now(), work));
}
