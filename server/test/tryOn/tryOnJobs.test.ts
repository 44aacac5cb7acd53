import { beforeEach, describe, expect, it, type Mock, vi } from 'vitest';
import { listMedia } from '../../src/media/mediaRepository.ts';
import { expireTryOnJob, TRY_ON_TIMEOUT_MS } from '../../src/tryOn/jobs.ts';
import type { TryOnRenderer } from '../../src/tryOn/tryOnRenderer.ts';
import { createItem } from '../support/factories.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';
import { createTryOnClient, type TryOnClient } from './tryOnSupport.ts';

let render: Mock<TryOnRenderer['render']>;
let user: TestUser;
let tryOn: TryOnClient;
let jobId: string;

beforeEach(async () => {
  render = vi.fn(async (personPhoto) => personPhoto);
  user = await createTestUser({ tryOnRenderer: { render } });
  tryOn = await createTryOnClient(user);
  jobId = (await tryOn.requestTryOn()).body.id;
});

function runWhileRendering(action: () => unknown): void {
  render.mockImplementation(async (personPhoto) => {
    await action();
    return personPhoto;
  });
}

describe('a try-on job', () => {
  it('ends with a result that its owner can download', async () => {
    await user.server.runJobs();

    const { status, resultImageKey } = await tryOn.getJob(jobId);
    expect(status).toBe('done');
    expect((await user.client.get(`/media/${resultImageKey}`)).status).toBe(200);
  });

  it('hides the photo and the result from other users', async () => {
    await user.server.runJobs();
    const { personImageKey, resultImageKey } = await tryOn.getJob(jobId);
    const { client } = await user.server.signIn();

    expect((await client.get(`/media/${personImageKey}`)).status).toBe(404);
    expect((await client.get(`/media/${resultImageKey}`)).status).toBe(404);
  });

  it('renders an item that has no cutout from its original photo', async () => {
    const item = await createItem(user, { cutoutImageKey: null });
    const response = await tryOn.requestTryOn({ itemIds: [item.id] });

    await user.server.runJobs();

    expect((await tryOn.getJob(response.body.id)).status).toBe('done');
  });

  it('notifies the user when it is ready', async () => {
    await user.server.pool.query("update notification_prefs set email = true where type = 'tryon_ready'");

    await user.server.runJobs();

    expect(user.server.mailer.sentEmails.map(({ subject }) => subject)).toEqual(['Your try-on is ready']);
  });

  it('fails, and does not count, when the photo shows no person', async () => {
    render.mockResolvedValue(null);

    await user.server.runJobs();

    expect(await tryOn.getJob(jobId)).toMatchObject({ status: 'failed', error: 'no_person' });
    expect(await tryOn.getRemainingCount()).toBe(5);
  });

  it('fails, and does not count, when the renderer keeps throwing', async () => {
    render.mockRejectedValue(new Error('Out of memory'));

    for (let attempt = 0; attempt < 3; attempt++) {
      await user.server.pool.query(
        `select from graphile_worker.reschedule_jobs(
           array(select id from graphile_worker.jobs where task_identifier = 'render_try_on'), run_at => now())`,
      );
      await user.server.runJobs();
    }

    expect(await tryOn.getJob(jobId)).toMatchObject({ status: 'failed', error: 'rendering_error' });
    expect(await tryOn.getRemainingCount()).toBe(5);
  });

  it('stays done after its deadline passes', async () => {
    await user.server.runAllJobs();

    expect((await tryOn.getJob(jobId)).status).toBe('done');
  });
});

describe('the try-on timeout', () => {
  it('fails a job that runs longer than 120 s, and does not count it', async () => {
    runWhileRendering(() => user.server.clock.advance(TRY_ON_TIMEOUT_MS + 1));

    await user.server.runJobs();

    expect(await tryOn.getJob(jobId)).toMatchObject({ status: 'failed', error: 'timeout' });
    expect(await tryOn.getRemainingCount()).toBe(5);
  });

  it('does not count the time spent in the queue', async () => {
    user.server.clock.advance(TRY_ON_TIMEOUT_MS + 1);

    await user.server.runJobs();

    expect((await tryOn.getJob(jobId)).status).toBe('done');
  });

  it('keeps an expired job failed and stores nothing when its result arrives late', async () => {
    runWhileRendering(() =>
      expireTryOnJob.run(user.server.dependencies, { userId: user.id, jobId }, { isLastAttempt: false }),
    );

    await user.server.runJobs();

    expect(await tryOn.getJob(jobId)).toMatchObject({ status: 'failed', resultImageKey: null });
    const mediaTypes = (await listMedia(user.server.pool, user.id)).map(({ mediaType }) => mediaType);
    expect(mediaTypes).not.toContain('try_on');
  });
});
