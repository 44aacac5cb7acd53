import { EventEmitter } from 'node:events';
import { parseCronItems, run, type ParsedCronItem, type WorkerEvents } from 'graphile-worker';
import type { WorkerDependencies } from '../dependencies.ts';
import { ALL_JOBS } from './allJobs.ts';
import { HEARTBEAT_INTERVAL_MS, recordHeartbeat, trackBusyPools, unlockAbandonedJobs } from './heartbeat.ts';
import type { Job } from './job.ts';
import { createQueueLogger, createTaskList } from './taskList.ts';

/** Two, so that one photo is encoded and stored while the next is in the model. */
const MODEL_JOB_CONCURRENCY = 2;
const OTHER_JOB_CONCURRENCY = 4;

export type Worker = {
  /** Settles when the worker stops, whether asked to or not. */
  stopped: Promise<void>;
  /** Waits for the running jobs. */
  stop(): Promise<void>;
};

function getCronItems(jobs: Job[]): ParsedCronItem[] {
  return parseCronItems(
    jobs.flatMap(({ name, schedule, maxAttempts }) =>
      schedule ? [{ task: name, match: schedule, options: { maxAttempts } }] : [],
    ),
  );
}

export async function startWorker(dependencies: WorkerDependencies): Promise<Worker> {
  const { config, pool, logger } = dependencies;
  const events: WorkerEvents = new EventEmitter();
  const listBusyPoolIds = trackBusyPools(events);

  const startRunner = (jobs: Job[], concurrency: number) =>
    run({
      connectionString: config.databaseUrl,
      maxPoolSize: concurrency + 1,
      concurrency,
      taskList: createTaskList(dependencies, jobs),
      parsedCronItems: getCronItems(jobs),
      logger: createQueueLogger(logger),
      noHandleSignals: true,
      events,
    });
  const modelJobs = ALL_JOBS.filter((job) => job.usesModels);
  const otherJobs = ALL_JOBS.filter((job) => !job.usesModels);
  const runners = [
    await startRunner(modelJobs, MODEL_JOB_CONCURRENCY),
    await startRunner(otherJobs, OTHER_JOB_CONCURRENCY),
  ];

  const heartbeatTimer = setInterval(() => {
    recordHeartbeat(pool, listBusyPoolIds())
      .then(() => unlockAbandonedJobs(pool))
      .catch((error: unknown) => logger.warn({ err: error }, 'Worker heartbeat failed'));
  }, HEARTBEAT_INTERVAL_MS);

  return {
    stopped: Promise.race(runners.map((runner) => runner.promise)),
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
      clearInterval(heartbeatTimer);
    },
  };
}
