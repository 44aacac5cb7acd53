import type { z } from 'zod';
import type { Database } from '../database/pool.ts';
import type { WorkerDependencies } from '../dependencies.ts';

export type JobContext = { isLastAttempt: boolean };

export type Job<Payload = unknown> = {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A handler that throws runs again after an exponential backoff. */
  maxAttempts: number;
  /** Model jobs have worker slots of their own, so that a photo batch and emails never delay each other. */
  usesModels?: boolean;
  /** A cron pattern in UTC. The job is then also enqueued on that schedule, with an empty payload. */
  schedule?: string;
  run(dependencies: WorkerDependencies, payload: Payload, context: JobContext): Promise<void>;
};

type EnqueueOptions = {
  /** Lower numbers run first; the default is 0. */
  priority?: number;
  runAt?: Date;
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
};

/** Infers the payload type from `payloadSchema`. */
export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

/** Pass a transaction's client, so that the job exists exactly when the change that needs it does. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  { priority, runAt, jobKey }: EnqueueOptions = {},
): Promise<void> {
  await database.query(
    `select from graphile_worker.add_job(
       $1, $2::json, max_attempts => $3, priority => $4, run_at => $5, job_key => $6)`,
    [job.name, JSON.stringify(payload), job.maxAttempts, priority, runAt, jobKey],
  );
}
