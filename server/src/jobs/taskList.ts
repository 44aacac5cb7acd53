import { Logger as QueueLogger, type Task, type TaskList } from 'graphile-worker';
import type { Logger } from 'pino';
import type { WorkerDependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import type { Job } from './job.ts';

const LOG_METHOD_BY_LEVEL = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

/** The queue's log metadata holds job payloads, so only the message is passed on. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level, message) => logger[LOG_METHOD_BY_LEVEL[level]](message));
}

function createTask(dependencies: WorkerDependencies, job: Job): Task {
  return async (payload, helpers) => {
    const isLastAttempt = helpers.job.attempts >= helpers.job.max_attempts;
    try {
      await job.run(dependencies, job.payloadSchema.parse(payload), { isLastAttempt });
    } catch (error) {
      // A deleted account has no work left to retry.
      if (!(error instanceof ApiError && error.code === 'account_deleted')) throw error;
    }
  };
}

export function createTaskList(dependencies: WorkerDependencies, jobs: Job[]): TaskList {
  return Object.fromEntries(jobs.map((job) => [job.name, createTask(dependencies, job)]));
}
