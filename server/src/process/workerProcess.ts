import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Logger } from 'pino';
import type { Environment } from '../config.ts';
import type { WorkerDependencies } from '../dependencies.ts';
import { startWorker } from '../jobs/worker.ts';
import { stopOnShutdown } from './shutdown.ts';

const RESTART_DELAY_MS = 2000;

/** Runs the worker in this process until it is shut down. */
export async function runWorker(dependencies: WorkerDependencies): Promise<void> {
  // graphile-worker does not handle a failure of the query that records a job's outcome. The job then stays
  // locked until `unlockAbandonedJobs` finds it, which is no reason to end the other jobs.
  process.on('unhandledRejection', (error) =>
    dependencies.logger.error({ err: error }, 'Unhandled rejection'),
  );
  const worker = await startWorker(dependencies);
  let isStopRequested = false;
  stopOnShutdown(dependencies.logger, async () => {
    isStopRequested = true;
    await worker.stop();
    await dependencies.pool.end();
  });
  dependencies.logger.info('Worker started');

  await worker.stopped;
  if (!isStopRequested) throw new Error('The job queue stopped unexpectedly');
}

/** Runs `entryUrl` with the argument "worker" as a child process, and restarts it whenever it exits. */
export function forkWorker(
  entryUrl: string,
  environment: Environment,
  logger: Logger,
): { stop(): Promise<void> } {
  let child: ChildProcess;
  let restartTimer: NodeJS.Timeout | undefined;

  function startChild(): void {
    restartTimer = undefined;
    child = fork(new URL(entryUrl), ['worker'], { env: environment }).once('exit', scheduleRestart);
  }

  function scheduleRestart(exitCode: number | null, signal: string | null): void {
    logger[exitCode === 0 ? 'info' : 'error']({ exitCode, signal }, 'Worker process exited');
    restartTimer = setTimeout(startChild, RESTART_DELAY_MS);
  }

  startChild();
  return {
    async stop() {
      if (restartTimer) return clearTimeout(restartTimer);
      child.off('exit', scheduleRestart).kill('SIGTERM');
      await once(child, 'exit');
    },
  };
}
