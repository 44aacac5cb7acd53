import type { Database } from '../database/pool.ts';
import { hashToken } from './tokens.ts';

export type SignInToken = { token: string; email: string; ipAddress: string; expiresAt: Date };

export async function insertSignInToken(database: Database, signInToken: SignInToken): Promise<void> {
  const { token, email, ipAddress, expiresAt } = signInToken;
  await database.query(
    'insert into sign_in_tokens (token_hash, email, ip_address, expires_at) values ($1, $2, $3, $4)',
    [hashToken(token), email, ipAddress, expiresAt],
  );
}

/** When the unexpired tokens with this column value will number fewer than `limit`; null if they do now. */
export async function findRateLimitResetTime(
  database: Database,
  column: 'email' | 'ip_address',
  value: string,
  limit: number,
  now: Date,
): Promise<Date | null> {
  const { rows } = await database.query<{ expiresAt: Date }>(
    `select expires_at as "expiresAt" from sign_in_tokens where ${column} = $1 and expires_at > $2
     order by expires_at desc offset $3 limit 1`,
    [value, now, limit - 1],
  );
  return rows[0]?.expiresAt ?? null;
}

/** Marks the token used and returns its address; null when it is unknown, expired or already used. */
export async function consumeSignInToken(
  database: Database,
  token: string,
  now: Date,
): Promise<string | null> {
  const { rows } = await database.query<{ email: string }>(
    `update sign_in_tokens set used_at = $2
     where token_hash = $1 and used_at is null and expires_at > $2 returning email`,
    [hashToken(token), now],
  );
  return rows[0]?.email ?? null;
}

export async function deleteSignInToken(database: Database, token: string): Promise<void> {
  await database.query('delete from sign_in_tokens where token_hash = $1', [hashToken(token)]);
}

export async function deleteExpiredSignInTokens(database: Database, now: Date): Promise<void> {
  await database.query('delete from sign_in_tokens where expires_at <= $1', [now]);
}
