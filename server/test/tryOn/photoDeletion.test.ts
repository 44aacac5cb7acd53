import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { addDays } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { cleanUpJob } from '../../src/maintenance/jobs.ts';
import type { TryOnJob } from '../../src/tryOn/schemas.ts';
import { createDeletion, pullRecords, pushEdit } from '../support/apiCalls.ts';
import { createRecord } from '../support/factories.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';
import { createTryOnClient, type TryOnClient } from './tryOnSupport.ts';

let user: TestUser;
let tryOn: TryOnClient;
let photoId: string;
let job: TryOnJob;

beforeEach(async () => {
  user = await createTestUser();
  tryOn = await createTryOnClient(user);
  photoId = (await createRecord(user, 'personPhoto', { imageKey: tryOn.personImageKey })).id;
  const { body } = await tryOn.requestTryOn();
  await user.server.runJobs();
  job = await tryOn.getJob(body.id);
});

async function getDownloadStatus(key: string): Promise<number> {
  return (await user.client.get(`/media/${key}`)).status;
}

describe('a deleted person photo', () => {
  it('cannot be downloaded', async () => {
    await pushEdit(user, createDeletion('personPhoto', photoId));

    expect(await getDownloadStatus(tryOn.personImageKey)).toBe(404);
  });

  it('cannot be used for a try-on', async () => {
    await pushEdit(user, createDeletion('personPhoto', photoId));

    expect((await tryOn.requestTryOn()).status).toBe(404);
  });

  it('deletes the try-ons that were made from it', async () => {
    await pushEdit(user, createDeletion('personPhoto', photoId));

    expect(await pullRecords(user, 'tryOnJob')).toEqual([]);
  });

  it('keeps its image while another person photo refers to it', async () => {
    await createRecord(user, 'personPhoto', { imageKey: tryOn.personImageKey });

    await pushEdit(user, createDeletion('personPhoto', photoId));

    expect(await getDownloadStatus(tryOn.personImageKey)).toBe(200);
  });

  it('has no files left after 30 days', async () => {
    const { clock, dependencies, mediaDirectory } = user.server;
    await pushEdit(user, createDeletion('personPhoto', photoId));

    clock.setTime(addDays(clock.now(), 30));
    await cleanUpJob.run(dependencies, {}, { isLastAttempt: false });

    const keys = (await readdir(join(mediaDirectory, user.id))).map((fileName) => `${user.id}_${fileName}`);
    expect(keys).not.toContain(tryOn.personImageKey);
  });
});

describe('a discarded try-on', () => {
  it('has no result to download', async () => {
    await pushEdit(user, createDeletion('tryOnJob', job.id));

    expect(await getDownloadStatus(job.resultImageKey!)).toBe(404);
  });

  it('keeps its person photo', async () => {
    await pushEdit(user, createDeletion('tryOnJob', job.id));

    expect(await getDownloadStatus(tryOn.personImageKey)).toBe(200);
  });
});
