import { tz } from '@date-fns/tz';
import { addDays, startOfDay } from 'date-fns';
import { ApiError } from '../http/apiError.ts';
import type { ErrorCode } from '../openapi/commonSchemas.ts';
import type { UserTransaction } from '../sync/userTransaction.ts';

export type DailyQuota = { name: string; limit: number; errorCode: ErrorCode };

export type QuotaStatus = { remainingCount: number; resetsAt: Date };

type QuotaWindow = { usedCount: number; startedAt: Date; resetsAt: Date };

export function getNextLocalMidnight(now: Date, timeZone: string): Date {
  const context = { in: tz(timeZone) };
  return new Date(startOfDay(addDays(now, 1, context), context).getTime());
}

/** A window keeps the reset time it started with, so a change of time zone does not reset it. */
async function getCurrentWindow(
  { client, userId, timeZone, now }: UserTransaction,
  quota: DailyQuota,
): Promise<QuotaWindow> {
  const { rows } = await client.query<QuotaWindow>(
    `select used_count as "usedCount", started_at as "startedAt", resets_at as "resetsAt"
     from daily_quotas where user_id = $1 and name = $2`,
    [userId, quota.name],
  );
  const [lastWindow] = rows;
  if (lastWindow && lastWindow.resetsAt > now) return lastWindow;
  // Not `now`: a simultaneous request that read the clock earlier can get the lock later.
  const startedAt = lastWindow?.resetsAt ?? new Date(0);
  return { usedCount: 0, startedAt, resetsAt: getNextLocalMidnight(now, timeZone) };
}

export async function getQuotaStatus(transaction: UserTransaction, quota: DailyQuota): Promise<QuotaStatus> {
  const { usedCount, resetsAt } = await getCurrentWindow(transaction, quota);
  return { remainingCount: Math.max(quota.limit - usedCount, 0), resetsAt };
}

/** Counts one use, or throws the quota's error with its reset time. */
export async function reserveQuota(transaction: UserTransaction, quota: DailyQuota): Promise<QuotaStatus> {
  const { usedCount, startedAt, resetsAt } = await getCurrentWindow(transaction, quota);
  if (usedCount >= quota.limit) {
    throw new ApiError(quota.errorCode, `The daily ${quota.name} limit of ${quota.limit} is reached`, {
      resetsAt,
    });
  }
  await transaction.client.query(
    `insert into daily_quotas (user_id, name, used_count, started_at, resets_at) values ($1, $2, $3, $4, $5)
     on conflict (user_id, name) do update set used_count = $3, started_at = $4, resets_at = $5`,
    [transaction.userId, quota.name, usedCount + 1, startedAt, resetsAt],
  );
  return { remainingCount: quota.limit - usedCount - 1, resetsAt };
}

/** Returns one use, unless a new window has started since the transaction time `reservedAt`. */
export async function releaseQuota(
  { client, userId }: UserTransaction,
  quota: DailyQuota,
  reservedAt: Date,
): Promise<void> {
  await client.query(
    `update daily_quotas set used_count = used_count - 1
     where user_id = $1 and name = $2 and started_at <= $3 and used_count > 0`,
    [userId, quota.name, reservedAt],
  );
}
