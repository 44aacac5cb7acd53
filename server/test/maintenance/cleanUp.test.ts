import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';
import { listMedia } from '../../src/media/mediaRepository.ts';
import { cleanUpJob } from '../../src/maintenance/jobs.ts';
import { addPhoto, createDeletion, pushEdit, uploadPhoto } from '../support/apiCalls.ts';
import { createImage, createItem, createOutfit, createRecord } from '../support/factories.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

async function cleanUpAfter(dayCount: number): Promise<void> {
  user.server.clock.advance(dayCount * DAY_MS);
  await cleanUpJob.run(user.server.dependencies, {}, { isLastAttempt: false });
}

async function countImages(): Promise<number> {
  return (await listMedia(user.server.pool, user.id)).length;
}

async function countRows(tableName: string): Promise<number | null> {
  return (await user.server.pool.query(`select from ${tableName}`)).rowCount;
}

describe('images', () => {
  it('keeps an unused upload for 29 days', async () => {
    await uploadPhoto(user);

    await cleanUpAfter(29);

    expect(await countImages()).toBe(1);
  });

  it('deletes the row and the files of an unused upload after 31 days', async () => {
    await uploadPhoto(user);

    await cleanUpAfter(31);

    expect([await countRows('media'), await readdir(join(user.server.mediaDirectory, user.id))]).toEqual([
      0,
      [],
    ]);
  });

  it('keeps every image that a record refers to', async () => {
    await createOutfit(user, { collageImageKey: await createImage(user, 'collage') });
    await createRecord(user, 'personPhoto', { imageKey: await createImage(user, 'person') });
    await createRecord(user, 'tryOnJob', {
      personImageKey: await createImage(user, 'person'),
      resultImageKey: await createImage(user, 'try_on'),
      itemIds: [],
      status: 'done',
      error: null,
    });
    await addPhoto(user, { processingMode: 'full_body' });
    await user.server.runJobs();
    const imageCount = await countImages();

    await cleanUpAfter(31);
    await cleanUpAfter(31);

    expect(await countImages()).toBe(imageCount);
  });

  it('counts the 30 days of a deleted item’s images from its deletion', async () => {
    const item = await createItem(user);
    await cleanUpAfter(100);
    await pushEdit(user, createDeletion('item', item.id));

    await cleanUpAfter(1);
    const countAfterOneDay = await countImages();
    await cleanUpAfter(31);

    expect([countAfterOneDay, await countImages()]).toEqual([2, 0]);
  });
});

describe('tokens', () => {
  it('deletes only expired sign-in tokens', async () => {
    const requestEmail = () => user.server.anonymousClient.post('/auth/email').send({ email: user.email });
    await requestEmail();
    user.server.clock.advance(DAY_MS);
    await requestEmail();

    await cleanUpAfter(0);

    expect(await countRows('sign_in_tokens')).toBe(1);
  });

  it('deletes only expired sessions', async () => {
    user.server.clock.advance(100 * DAY_MS);
    await user.server.signIn();

    await cleanUpAfter(300);

    expect(await countRows('sessions')).toBe(1);
  });
});
