import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import type { Database } from '../database/pool.ts';
import { createToken, hashToken } from './tokens.ts';

/** A session ends after this long without use. */
export const SESSION_LIFETIME_DAYS = 365;

export type SessionRow = { id: string; expiresAt: Date } & (
  | { userId: string; syncVersion: number }
  // The account has been deleted.
  | { userId: null; syncVersion: null }
);

/** Returns the session token. */
export async function createSession(database: Database, userId: string, now: Date): Promise<string> {
  const token = createToken();
  await database.query('insert into sessions (id, token_hash, user_id, expires_at) values ($1, $2, $3, $4)', [
    randomUUID(),
    hashToken(token),
    userId,
    addDays(now, SESSION_LIFETIME_DAYS),
  ]);
  return token;
}

export async function findSession(database: Database, token: string): Promise<SessionRow | null> {
  const { rows } = await database.query<SessionRow>({
    // Named, so that PostgreSQL plans the one query of every request once per connection.
    name: 'find_session',
    text: `select sessions.id, sessions.expires_at as "expiresAt", users.id as "userId",
                  users.sync_version as "syncVersion"
           from sessions left join users on users.id = sessions.user_id and users.deletion_requested_at is null
           where sessions.token_hash = $1`,
    values: [hashToken(token)],
  });
  return rows[0] ?? null;
}

export async function extendSession(database: Database, sessionId: string, now: Date): Promise<void> {
  await database.query('update sessions set expires_at = $2 where id = $1', [
    sessionId,
    addDays(now, SESSION_LIFETIME_DAYS),
  ]);
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.query('delete from sessions where id = $1', [sessionId]);
}

export async function deleteExpiredSessions(database: Database, now: Date): Promise<void> {
  await database.query('delete from sessions where expires_at <= $1', [now]);
}
