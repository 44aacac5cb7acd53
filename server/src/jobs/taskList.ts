import { Logger as QueueLogger, type JobHelpers, type Task, type TaskList } from 'graphile-worker';
import pRetry from 'p-retry';
import type { Logger } from 'pino';
import type { WorkerDependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import type { Job } from './job.ts';

const LOG_METHOD_BY_LEVEL = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;
const DATABASE_RETRY_SCHEDULE = { retries: Infinity, minTimeout: 100, maxTimeout: 2000 };

/** The queue's log metadata holds job payloads, so only the message is passed on. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level, message) => logger[LOG_METHOD_BY_LEVEL[level]](message));
}

/**
 * graphile-worker records a task's outcome as soon as it returns, and does not retry that query.
 * A task that ends during an outage holds its outcome until the queue's own pool answers, or it would run again.
 */
async function waitForDatabase(helpers: JobHelpers): Promise<void> {
  await pRetry(() => helpers.query('select'), DATABASE_RETRY_SCHEDULE);
}

function createTask(dependencies: WorkerDependencies, job: Job): Task {
  return async (payload, helpers) => {
    const isLastAttempt = helpers.job.attempts >= helpers.job.max_attempts;
    try {
      await job.run(dependencies, job.payloadSchema.parse(payload), { isLastAttempt });
    } catch (error) {
      // A deleted account has no work left to retry.
      if (!(error instanceof ApiError && error.code === 'account_deleted')) throw error;
    } finally {
      await waitForDatabase(helpers);
    }
  };
}

export function createTaskList(dependencies: WorkerDependencies, jobs: Job[]): TaskList {
  return Object.fromEntries(jobs.map((job) => [job.name, createTask(dependencies, job)]));
}
