import { getOnlyRow, type Database } from '../database/pool.ts';
import type { UserTransaction } from '../sync/userTransaction.ts';

/** A job that has been running this long is taken to hang. */
const JOB_TIMEOUT_MINUTES = 10;

export type PendingRequest = { userId: string; itemId: string; requestId: string };

export function getJobKey({ itemId, requestId }: PendingRequest): string {
  return `process_item:${itemId}:${requestId}`;
}

export async function countItems({ client, userId }: UserTransaction): Promise<number> {
  const result = await client.query<{ count: number }>('select count(*) from items where user_id = $1', [
    userId,
  ]);
  return getOnlyRow(result).count;
}

export async function countProcessingItems({ client, userId }: UserTransaction): Promise<number> {
  const result = await client.query<{ count: number }>(
    'select count(*) from items where user_id = $1 and is_processing',
    [userId],
  );
  return getOnlyRow(result).count;
}

export async function isKnownRequest(
  database: Database,
  { itemId, requestId }: PendingRequest,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'select from processing_requests where item_id = $1 and request_id = $2',
    [itemId, requestId],
  );
  return rowCount === 1;
}

export async function insertRequest(
  database: Database,
  { itemId, requestId }: PendingRequest,
): Promise<void> {
  await database.query('insert into processing_requests (item_id, request_id) values ($1, $2)', [
    itemId,
    requestId,
  ]);
}

/** The user's oldest other item whose original photo has the same content as `originalImageKey`. */
export async function findDuplicatedItemId(
  { client, userId }: UserTransaction,
  item: { id: string; createdAt: string },
  originalImageKey: string,
): Promise<string | null> {
  const { rows } = await client.query<{ id: string }>(
    `select items.id from media join items on items.original_image_key = media.key
     where media.user_id = $1 and media.content_hash = (select content_hash from media where key = $2)
       and items.id <> $3 and items.duplicate_of_item_id is distinct from $3 and items.status <> 'failed'
       and (items.status <> 'processing' or items.created_at < $4)
     order by items.created_at limit 1`,
    [userId, originalImageKey, item.id, item.createdAt],
  );
  return rows[0]?.id ?? null;
}

/** Pending requests whose job has used all its attempts, hangs or is gone. */
export async function listAbandonedRequests(database: Database): Promise<PendingRequest[]> {
  const { rows } = await database.query<PendingRequest>(
    `select items.user_id as "userId", items.id as "itemId", items.processing_request_id as "requestId"
     from items join users on users.id = items.user_id and users.deletion_requested_at is null
     where items.is_processing and not exists (
       select from graphile_worker.jobs
       where jobs.key = concat_ws(':', 'process_item', items.id, items.processing_request_id)
         and coalesce(jobs.locked_at > now() - $1::interval, jobs.attempts < jobs.max_attempts))`,
    [`${JOB_TIMEOUT_MINUTES} minutes`],
  );
  return rows;
}
