import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { describe, expect, it, vi } from 'vitest';
import { purgeDeletedAccountsJob } from '../../src/account/deletion.ts';
import { enqueueJob } from '../../src/jobs/job.ts';
import { composeWeeklyReminderJob } from '../../src/notifications/weeklyReminder.ts';
import { registerPushToken } from '../notifications/notificationFixtures.ts';
import { addPhoto, pullRecords } from '../support/apiCalls.ts';
import { createImage, createItem, createOutfit, createRecord, createWearLog } from '../support/factories.ts';
import { listTableNames } from '../support/testDatabase.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';

const NO_REMAINING_DATA = { tableNames: [], filePaths: [] };

async function shareOutfit(user: TestUser): Promise<string> {
  const outfit = await createOutfit(user, { collageImageKey: await createImage(user, 'collage') });
  return (await user.client.post(`/outfits/${outfit.id}/share`).expect(200)).body.token;
}

async function requestTryOn(user: TestUser): Promise<void> {
  const personImageKey = await createImage(user, 'person');
  await createRecord(user, 'personPhoto', { imageKey: personImageKey });
  const itemIds = [(await createItem(user)).id];
  await user.client.post('/tryon').send({ id: randomUUID(), personImageKey, itemIds }).expect(202);
}

async function useEveryFeature(user: TestUser): Promise<void> {
  const itemIds = [(await createItem(user)).id];
  await addPhoto(user);
  await shareOutfit(user);
  await requestTryOn(user);
  await registerPushToken(user);
  await createWearLog(user, { itemIds });
  await createRecord(user, 'label', { name: 'Vintage' });
  await createRecord(user, 'outfitPlan', {
    date: '2027-02-01',
    outfitId: null,
    outfitName: null,
    itemIds,
    note: '',
  });
  await user.client.post('/chat').send({ id: randomUUID(), closetId: user.closetId, text: 'Hi' }).expect(200);
  await user.client.post('/auth/email').send({ email: user.email }).expect(202);
  await enqueueJob(user.server.pool, composeWeeklyReminderJob, { userId: user.id, date: '2027-01-17' });
  await user.server.runJobs();
}

/** For a server whose only user is deleted. Its sessions stay, without a user, to tell devices of the deletion. */
async function findRemainingData({
  server,
}: TestUser): Promise<{ tableNames: string[]; filePaths: string[] }> {
  const tableNames = [];
  for (const name of [...(await listTableNames(server.pool)), 'graphile_worker.jobs']) {
    const condition = name === 'sessions' ? 'user_id is not null' : 'true';
    if ((await server.pool.query(`select from ${name} where ${condition}`)).rowCount) tableNames.push(name);
  }
  const entries = await readdir(server.mediaDirectory, { recursive: true, withFileTypes: true });
  return { tableNames, filePaths: entries.filter((entry) => entry.isFile()).map((entry) => entry.name) };
}

async function deleteAndPurge(user: TestUser): Promise<void> {
  await user.client.delete('/account').expect(204);
  await purgeDeletedAccountsJob.run(user.server.dependencies, {}, { isLastAttempt: false });
}

describe('DELETE /account', () => {
  it('signs out every device at once', async () => {
    const user = await createTestUser();
    const secondDevice = await user.server.signIn({ email: user.email });

    await user.client.delete('/account').expect(204);

    const response = await secondDevice.client.get('/sync');
    expect([response.status, response.body.error.code]).toEqual([401, 'account_deleted']);
  });

  it('tells a device that was offline during the purge', async () => {
    const user = await createTestUser();

    await deleteAndPurge(user);

    expect((await user.client.get('/sync')).body.error.code).toBe('account_deleted');
  });

  it('ends share links before the purge', async () => {
    const user = await createTestUser();
    const token = await shareOutfit(user);

    await user.client.delete('/account').expect(204);

    const responses = [await user.client.get(`/s/${token}`), await user.client.get(`/s/${token}/image`)];
    expect(responses.map((response) => response.status)).toEqual([410, 410]);
  });

  it('leaves no row in any table and no stored file', async () => {
    const user = await createTestUser();
    await useEveryFeature(user);

    await user.client.delete('/account').expect(204);
    await user.server.runAllJobs();

    expect(await findRemainingData(user)).toEqual(NO_REMAINING_DATA);
  });

  it('leaves nothing when a photo and a try-on are still queued', async () => {
    const user = await createTestUser();
    await addPhoto(user);
    await requestTryOn(user);

    await deleteAndPurge(user);
    await user.server.runAllJobs();

    expect(await findRemainingData(user)).toEqual(NO_REMAINING_DATA);
  });

  it.each([
    ['a cutout', addPhoto],
    ['a try-on result', requestTryOn],
  ])('leaves nothing when the purge runs while %s is being stored', async (_result, requestWork) => {
    const user = await createTestUser();
    await requestWork(user);
    const { mediaStorage } = user.server.dependencies;
    const putFile = mediaStorage.put.bind(mediaStorage);
    let purge: Promise<void> | undefined;
    vi.spyOn(mediaStorage, 'put').mockImplementation(async (path, data) => {
      await (purge ??= deleteAndPurge(user));
      await putFile(path, data);
    });

    await user.server.runAllJobs();

    expect(await findRemainingData(user)).toEqual(NO_REMAINING_DATA);
  });

  it('finishes a failed purge in the next scheduled run', async () => {
    const user = await createTestUser();
    await createItem(user);
    vi.spyOn(user.server.dependencies.mediaStorage, 'deleteDirectory').mockRejectedValueOnce(
      new Error('Storage is down'),
    );
    await user.client.delete('/account').expect(204);
    await user.server.runAllJobs();

    await enqueueJob(user.server.pool, purgeDeletedAccountsJob, {});
    await user.server.runJobs();

    expect(await findRemainingData(user)).toEqual(NO_REMAINING_DATA);
  });

  it('keeps another user’s records and images', async () => {
    const user = await createTestUser();
    const otherUser = await user.server.signIn();
    const item = await createItem(otherUser);

    await deleteAndPurge(user);

    expect(await pullRecords(otherUser, 'item')).toEqual([item]);
    expect((await otherUser.client.get(`/media/${item.originalImageKey}`)).status).toBe(200);
  });

  it('lets the address sign up again, to an empty account that the purge leaves alone', async () => {
    const user = await createTestUser();
    await createItem(user);
    await user.client.delete('/account').expect(204);

    const newUser = await user.server.signIn({ email: user.email });
    await user.server.runAllJobs();

    expect(await pullRecords(newUser, 'item')).toEqual([]);
    expect(await pullRecords(newUser, 'closet')).toMatchObject([{ name: 'My Closet' }]);
  });
});
