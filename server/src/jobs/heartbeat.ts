import type { WorkerEvents } from 'graphile-worker';
import type { Database } from '../database/pool.ts';

export const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT_SECONDS = 30;

/**
 * Returns a function that lists the worker pools that are running a job. Only those send heartbeats, because a
 * pool can hold a lock that it does not know of, when the connection broke while it took or finished that job.
 */
export function trackBusyPools(events: WorkerEvents): () => string[] {
  const poolIdsByWorkerId = new Map<string, string>();
  events.on('job:start', ({ worker }) => poolIdsByWorkerId.set(worker.workerId, worker.workerPool.id));
  events.on('job:complete', ({ worker }) => poolIdsByWorkerId.delete(worker.workerId));
  return () => [...new Set(poolIdsByWorkerId.values())];
}

/** Uses the database's clock, which all workers share. */
export async function recordHeartbeat(database: Database, poolIds: string[]): Promise<void> {
  await database.query(
    `insert into worker_heartbeats (pool_id, last_seen_at) select unnest($1::text[]), now()
     on conflict (pool_id) do update set last_seen_at = now()`,
    [poolIds],
  );
}

/** graphile-worker alone would keep a job that nobody is running locked for four hours. */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  const timeout = `${HEARTBEAT_TIMEOUT_SECONDS} seconds`;
  await database.query('delete from worker_heartbeats where last_seen_at < now() - $1::interval', [timeout]);
  await database.query(
    `select graphile_worker.force_unlock_workers(array(
       select distinct locked_by from graphile_worker.jobs
       where locked_at < now() - $1::interval and locked_by not in (select pool_id from worker_heartbeats)))`,
    [timeout],
  );
}
