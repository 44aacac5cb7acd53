import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import type { Database } from '../database/pool.ts';
import { getRecord, insertRecord } from '../sync/recordRepository.ts';
import { notificationTypeSchema, type EntityRecord } from '../sync/recordSchemas.ts';
import { markRecordChanged } from '../sync/syncStateRepository.ts';
import { lockUser, type UserTransaction } from '../sync/userTransaction.ts';

type User = EntityRecord<'user'>;

export type NewUser = Pick<User, 'email'> & Partial<Pick<User, 'timeZone' | 'currency' | 'units'>>;

async function findUserIdByEmail(database: Database, email: string): Promise<string | null> {
  const { rows } = await database.query<{ id: string }>(
    'select id from users where email = $1 and deletion_requested_at is null',
    [email],
  );
  return rows[0]?.id ?? null;
}

async function insertInitialRecords(transaction: UserTransaction): Promise<void> {
  await markRecordChanged(transaction, 'user', transaction.userId);
  await insertRecord(transaction, 'closet', randomUUID(), { name: 'My Closet', sortOrder: 0 });
  for (const type of notificationTypeSchema.options) {
    await insertRecord(transaction, 'notificationPref', randomUUID(), {
      type,
      push: type !== 'product_news',
      email: type === 'weekly_outfit',
    });
  }
}

/** Returns the address's account, which is created on its first sign-in. `client` is in a transaction. */
export async function findOrCreateUser(client: pg.PoolClient, newUser: NewUser, now: Date): Promise<User> {
  const { email, timeZone = 'UTC', currency = 'USD', units = 'C' } = newUser;
  const newUserId = randomUUID();
  await client.query(
    `insert into users (id, email, units, location_mode, time_zone, currency, created_at, updated_at)
     values ($1, $2, $3, 'device', $4, $5, $6, $6) on conflict do nothing`,
    [newUserId, email, units, timeZone, currency, now],
  );
  const userId = (await findUserIdByEmail(client, email)) ?? newUserId;
  if (userId === newUserId) await lockUser(client, userId, now, insertInitialRecords);
  return getRecord(client, userId, 'user', userId);
}
