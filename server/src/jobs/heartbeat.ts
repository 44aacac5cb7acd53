import type { Database } from '../database/pool.ts';

export const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT_SECONDS = 30;

/** Uses the database's clock, which all workers share. */
export async function recordHeartbeat(database: Database, poolIds: string[]): Promise<void> {
  await database.query(
    `insert into worker_heartbeats (pool_id, last_seen_at) select unnest($1::text[]), now()
     on conflict (pool_id) do update set last_seen_at = now()`,
    [poolIds],
  );
}

/** graphile-worker alone would keep the jobs of a killed worker locked for four hours. */
export async function unlockJobsOfDeadWorkers(database: Database): Promise<void> {
  const timeout = `${HEARTBEAT_TIMEOUT_SECONDS} seconds`;
  await database.query('delete from worker_heartbeats where last_seen_at < now() - $1::interval', [timeout]);
  await database.query(
    `select graphile_worker.force_unlock_workers(array(
       select distinct locked_by from graphile_worker.jobs
       where locked_at < now() - $1::interval and locked_by not in (select pool_id from worker_heartbeats)))`,
    [timeout],
  );
}
