import { setTimeout } from 'node:timers/promises';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { processItemJob } from '../../src/items/jobs.ts';
import { startWorker } from '../../src/jobs/worker.ts';
import { addPhoto } from '../support/apiCalls.ts';
import { startDatabaseProxy } from '../support/databaseProxy.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';
import { waitUntil } from '../support/waitUntil.ts';

const OUTAGE_MS = 500;

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

/** Starts a worker whose first job ends with `endJob` while the queue's database is down. */
async function runJobIntoOutage(endJob: () => Promise<void>) {
  const { dependencies } = user.server;
  const proxy = await startDatabaseProxy(dependencies.config.databaseUrl);
  const runJob = vi.spyOn(processItemJob, 'run').mockImplementationOnce(() => {
    proxy.stop();
    return endJob();
  });
  const worker = await startWorker({
    ...dependencies,
    config: { ...dependencies.config, databaseUrl: proxy.url },
  });
  onTestFinished(() => worker.stop());

  await addPhoto(user);
  await waitUntil('the job has run', () => runJob.mock.settledResults.length > 0);
  await setTimeout(OUTAGE_MS);
  await proxy.start();
  return runJob;
}

async function isQueueEmpty() {
  const { rowCount } = await user.server.pool.query(
    `select from graphile_worker.jobs where task_identifier = 'process_item'`,
  );
  return rowCount === 0;
}

describe('a job that ends during a database outage', () => {
  it('is not repeated after it succeeded', async () => {
    const runJob = await runJobIntoOutage(() => Promise.resolve());

    await waitUntil('the queue is empty', isQueueEmpty);

    expect(runJob).toHaveBeenCalledTimes(1);
  });

  it('is retried after it failed', async () => {
    const runJob = await runJobIntoOutage(() => Promise.reject(new Error('Connection terminated')));

    await waitUntil('the queue is empty', isQueueEmpty);

    expect(runJob.mock.settledResults.map(({ type }) => type)).toEqual(['rejected', 'fulfilled']);
  });
});
