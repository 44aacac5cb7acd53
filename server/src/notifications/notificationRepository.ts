import type { Database } from '../database/pool.ts';
import type { UserTransaction } from '../sync/userTransaction.ts';
import type { NotificationType, PushToken } from './schemas.ts';

export type PushRecipient = PushToken & { sessionId: string };
export type EmailRecipient = { email: string; unsubscribeToken: string };
export type Subscription = { prefId: string; userId: string; type: NotificationType; isEnabled: boolean };

const PREFS_OF_ACTIVE_USERS = `notification_prefs as prefs
  join users on users.id = prefs.user_id and users.deletion_requested_at is null`;

/** A token moves to the session that registered it last, because a device has one user at a time. */
export async function savePushToken(
  { client, userId, now }: UserTransaction,
  sessionId: string,
  { token, platform }: PushToken,
): Promise<void> {
  await client.query('delete from push_tokens where session_id = $1', [sessionId]);
  await client.query(
    `insert into push_tokens (session_id, user_id, token, platform, updated_at)
     select id, user_id, $3, $4, $5 from sessions where id = $1 and user_id = $2 for key share
     on conflict (token) do update set session_id = $1, user_id = $2, platform = $4, updated_at = $5`,
    [sessionId, userId, token, platform, now],
  );
}

export async function deletePushToken(database: Database, token: string): Promise<void> {
  await database.query('delete from push_tokens where token = $1', [token]);
}

export async function listPushTokens(database: Database, userId: string): Promise<PushToken[]> {
  const { rows } = await database.query<PushToken>(
    'select token, platform from push_tokens where user_id = $1 order by updated_at',
    [userId],
  );
  return rows;
}

/** The user's devices; none when push is off for `type`. */
export async function listPushRecipients(
  database: Database,
  userId: string,
  type: NotificationType,
): Promise<PushRecipient[]> {
  const { rows } = await database.query<PushRecipient>(
    `select session_id as "sessionId", token, platform
     from ${PREFS_OF_ACTIVE_USERS} join push_tokens on push_tokens.user_id = users.id
     where users.id = $1 and prefs.type = $2 and prefs.push`,
    [userId, type],
  );
  return rows;
}

/** Null when email is off for `type`. */
export async function findEmailRecipient(
  database: Database,
  userId: string,
  type: NotificationType,
): Promise<EmailRecipient | null> {
  const { rows } = await database.query<EmailRecipient>(
    `select users.email, prefs.unsubscribe_token as "unsubscribeToken" from ${PREFS_OF_ACTIVE_USERS}
     where users.id = $1 and prefs.type = $2 and prefs.email`,
    [userId, type],
  );
  return rows[0] ?? null;
}

export async function findEmailSubscription(
  database: Database,
  unsubscribeToken: string,
): Promise<Subscription | null> {
  const { rows } = await database.query<Subscription>(
    `select prefs.id as "prefId", users.id as "userId", prefs.type, prefs.email as "isEnabled"
     from ${PREFS_OF_ACTIVE_USERS} where prefs.unsubscribe_token = $1`,
    [unsubscribeToken],
  );
  return rows[0] ?? null;
}

/** The users who have `type` on for either channel. */
export async function listSubscriberIds(database: Database, type: NotificationType): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `select users.id from ${PREFS_OF_ACTIVE_USERS} where prefs.type = $1 and (prefs.push or prefs.email)`,
    [type],
  );
  return rows.map((row) => row.id);
}

export async function listUserTimeZones(database: Database): Promise<string[]> {
  const { rows } = await database.query<{ timeZone: string }>(
    'select distinct time_zone as "timeZone" from users',
  );
  return rows.map((row) => row.timeZone);
}

/** The subscribers in `timeZone` who signed up before `dueAt` and have had no reminder for `date`. */
export async function listUnremindedUserIds(
  database: Database,
  timeZone: string,
  { date, dueAt }: { date: string; dueAt: Date },
): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `select users.id from ${PREFS_OF_ACTIVE_USERS}
     where users.time_zone = $1 and users.created_at < $3
       and prefs.type = 'weekly_outfit' and (prefs.push or prefs.email)
       and not exists (select from weekly_reminders where user_id = users.id and date >= $2)`,
    [timeZone, date, dueAt],
  );
  return rows.map((row) => row.id);
}

/** Returns true for exactly one caller per user and `date`. */
export async function claimWeeklyReminder(
  database: Database,
  userId: string,
  date: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `insert into weekly_reminders (user_id, date) values ($1, $2)
     on conflict (user_id) do update set date = $2 where weekly_reminders.date < $2`,
    [userId, date],
  );
  return rowCount === 1;
}
