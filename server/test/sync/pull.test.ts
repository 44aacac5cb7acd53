import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it, vi } from 'vitest';
import { PULL_PAGE_SIZE } from '../../src/sync/pullService.ts';
import { pullResponseSchema } from '../../src/sync/schemas.ts';
import {
  createDeletion,
  createUpsert,
  pullChanges,
  pullRecords,
  pushEdit,
  pushEdits,
} from '../support/apiCalls.ts';
import { createCloset, createOutfit, createWearLog } from '../support/factories.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

function createClosetEdits(count: number) {
  return Array.from({ length: count }, () => createUpsert('closet', randomUUID(), { name: 'Attic' }));
}

it('delivers records in the shapes of the contract', async () => {
  const { itemIds } = await createOutfit(user);
  await createWearLog(user, { itemIds });

  const { body } = await user.client.get('/sync');

  expect(pullResponseSchema.parse(body)).toEqual(body);
});

it('delivers a calendar date as it was written', async () => {
  await createWearLog(user, { itemIds: [randomUUID()], date: '2027-03-28' });

  expect(await pullRecords(user, 'wearLog')).toMatchObject([{ date: '2027-03-28' }]);
});

it('delivers only the latest state of what changed after the cursor', async () => {
  const { cursor } = await pullChanges(user);
  await pushEdit(user, createUpsert('closet', user.closetId, { name: 'Home' }));
  await pushEdit(user, createUpsert('closet', user.closetId, { name: 'Studio' }));

  const { changes } = await pullChanges(user, cursor);

  expect(changes).toMatchObject([{ entity: 'closet', id: user.closetId, record: { name: 'Studio' } }]);
});

it('delivers a deletion as a null record', async () => {
  const { id } = await createCloset(user);
  const { cursor } = await pullChanges(user);
  await pushEdit(user, createDeletion('closet', id));

  expect((await pullChanges(user, cursor)).changes).toEqual([{ entity: 'closet', id, record: null }]);
});

it('delivers an edit that was made last week and sent today', async () => {
  const { cursor } = await pullChanges(user);
  const lastWeek = new Date(Date.now() - 7 * 24 * 60 * 60 * 1000);
  await pushEdit(user, createUpsert('closet', user.closetId, { name: 'Home' }, lastWeek));

  expect((await pullChanges(user, cursor)).changes).toMatchObject([{ record: { name: 'Home' } }]);
});

it('splits one transaction’s changes over pages without losing any', async () => {
  await pushEdits(user, ...createClosetEdits(PULL_PAGE_SIZE));

  const { body: firstPage } = await user.client.get('/sync');

  expect([firstPage.hasMore, firstPage.changes.length]).toEqual([true, PULL_PAGE_SIZE]);
  expect(await pullRecords(user, 'closet')).toHaveLength(PULL_PAGE_SIZE + 1);
});

it('skips nothing while other requests are writing', async () => {
  const edits = createClosetEdits(30);
  const receivedIds = new Set<string>();
  let cursor = (await pullChanges(user)).cursor;
  const pullOnce = async () => {
    const page = await pullChanges(user, cursor);
    page.changes.forEach(({ id }) => receivedIds.add(id));
    cursor = page.cursor;
  };

  let isWriting = true;
  const writes = Promise.all(edits.map((edit) => pushEdit(user, edit))).finally(() => (isWriting = false));
  while (isWriting) await pullOnce();
  await writes;
  await pullOnce();

  expect(receivedIds).toEqual(new Set(edits.map(({ id }) => id)));
});

it('answers an idle pull with one query', async () => {
  const { cursor } = await pullChanges(user);
  const query = vi.spyOn(user.server.pool, 'query');

  expect(await pullChanges(user, cursor)).toMatchObject({ cursor, changes: [] });
  expect(query).toHaveBeenCalledOnce();
});
