import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { failAbandonedItemsJob } from '../../src/items/jobs.ts';
import { recordHeartbeat, unlockAbandonedJobs } from '../../src/jobs/heartbeat.ts';
import { startWorker } from '../../src/jobs/worker.ts';
import { addPhoto, pullRecords } from '../support/apiCalls.ts';
import { createBlankPhoto } from '../support/photos.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';
import { waitUntil } from '../support/waitUntil.ts';

const WORKER_POOL_ID = 'pool-1';

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

/** Leaves the queue as a worker does that took the job `secondsAgo` and has not finished it. */
async function addPhotoWithLockedJob({ secondsAgo, attempts }: { secondsAgo: number; attempts: number }) {
  await addPhoto(user);
  await user.server.pool.query(
    `update graphile_worker._private_jobs
     set locked_by = $1, locked_at = now() - make_interval(secs => $2), attempts = $3`,
    [WORKER_POOL_ID, secondsAgo, attempts],
  );
}

async function runRecovery(): Promise<void> {
  const { pool, dependencies } = user.server;
  await unlockAbandonedJobs(pool);
  await failAbandonedItemsJob.run(dependencies, {}, { isLastAttempt: true });
  await user.server.runJobs();
}

async function getStatuses(): Promise<string[]> {
  return (await pullRecords(user, 'item')).map(({ status }) => status);
}

describe('recovery', () => {
  it('processes a photo again whose worker has sent no heartbeat for 30 seconds', async () => {
    await addPhotoWithLockedJob({ secondsAgo: 31, attempts: 1 });

    await runRecovery();

    expect(await getStatuses()).toEqual(['review']);
  });

  it('leaves a photo with a worker that is alive', async () => {
    await addPhotoWithLockedJob({ secondsAgo: 31, attempts: 3 });
    await recordHeartbeat(user.server.pool, [WORKER_POOL_ID]);

    await runRecovery();

    expect(await getStatuses()).toEqual(['processing']);
  });

  it('fails a photo whose worker died during the last attempt', async () => {
    await addPhotoWithLockedJob({ secondsAgo: 31, attempts: 3 });

    await runRecovery();

    expect(await pullRecords(user, 'item')).toMatchObject([
      { status: 'failed', failureReason: 'processing_error' },
    ]);
  });

  it('fails a photo that a live worker has held for ten minutes', async () => {
    await addPhotoWithLockedJob({ secondsAgo: 601, attempts: 1 });
    await recordHeartbeat(user.server.pool, [WORKER_POOL_ID]);

    await runRecovery();

    expect(await getStatuses()).toEqual(['failed']);
  });

  it('processes a photo that a live but idle worker holds without knowing it', async () => {
    const { pool, dependencies } = user.server;
    await addPhotoWithLockedJob({ secondsAgo: 0, attempts: 1 });
    await addPhoto(user);
    vi.spyOn(dependencies.garmentAnalyzer, 'analyzeGarment').mockImplementationOnce(async () => {
      // The first photo's lock passes to the pool that is running the second.
      await pool.query(
        `update graphile_worker._private_jobs as held
         set locked_by = running.locked_by, locked_at = now() - interval '31 seconds'
         from graphile_worker.jobs as running
         where held.locked_by = $1 and running.task_identifier = 'process_item' and running.id <> held.id`,
        [WORKER_POOL_ID],
      );
      return null;
    });

    const worker = await startWorker(dependencies);
    onTestFinished(() => worker.stop());
    await waitUntil('both photos are done', async () => !(await getStatuses()).includes('processing'));

    expect((await getStatuses()).sort()).toEqual(['failed', 'review']);
  });

  it('leaves a photo that is waiting in the queue', async () => {
    await addPhoto(user);

    await runRecovery();

    expect(await getStatuses()).toEqual(['review']);
  });
});

describe('scheduling', () => {
  it('processes a second user’s photo right after the first photo of a batch', async () => {
    const blankPhoto = await createBlankPhoto();
    for (let count = 0; count < 4; count++) await addPhoto(user, { photo: blankPhoto });
    await addPhoto(await user.server.signIn());
    const analyzeGarment = vi.spyOn(user.server.dependencies.garmentAnalyzer, 'analyzeGarment');

    await user.server.runJobs();

    const hasGarment = analyzeGarment.mock.settledResults.map(({ value }) => value !== null);
    expect(hasGarment).toEqual([false, true, false, false, false]);
  });

  it('starts the next photo while one is still being processed', async () => {
    const analyzeGarment = vi.spyOn(user.server.dependencies.garmentAnalyzer, 'analyzeGarment');
    analyzeGarment.mockImplementationOnce(async () => {
      await waitUntil('the second photo is in review', async () => (await getStatuses()).includes('review'));
      return null;
    });
    await addPhoto(user);
    await addPhoto(user);

    const worker = await startWorker(user.server.dependencies);
    onTestFinished(() => worker.stop());
    await waitUntil('both photos are done', async () => !(await getStatuses()).includes('processing'));

    expect((await getStatuses()).sort()).toEqual(['failed', 'review']);
  });
});
