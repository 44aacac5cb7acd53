import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDeletion,
  createUpsert,
  pullChanges,
  pullRecords,
  pushEdit,
  pushEdits,
} from '../support/apiCalls.ts';
import { createCloset, createItem, createRecord } from '../support/factories.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

describe('closets', () => {
  it.each(['', ' ', 'a'.repeat(41)])('refuses the name %j', async (name) => {
    expect(await pushEdit(user, createUpsert('closet', randomUUID(), { name }))).toBe('invalid_request');
  });

  it('keeps the last closet when two devices each delete one of two', async () => {
    const closetIds = [user.closetId, (await createCloset(user)).id];

    const outcomes = await Promise.all(closetIds.map((id) => pushEdit(user, createDeletion('closet', id))));

    expect(outcomes.sort()).toEqual(['applied', 'last_closet']);
  });

  it('moves the items that another device added to a deleted closet', async () => {
    const closet = await createCloset(user);
    await createItem(user, { closetId: closet.id });

    await pushEdit(user, createDeletion('closet', closet.id));

    expect(await pullRecords(user, 'item')).toMatchObject([{ closetId: user.closetId }]);
  });

  it('sends an item that is moved to a deleted closet to the first closet by sort order', async () => {
    const firstCloset = await createRecord(user, 'closet', { name: 'Hall', sortOrder: -1 });
    const [deletedCloset, item] = [await createCloset(user), await createItem(user)];
    await pushEdit(user, createDeletion('closet', deletedCloset.id));

    await pushEdit(user, createUpsert('item', item.id, { closetId: deletedCloset.id }));

    expect(await pullRecords(user, 'item')).toMatchObject([{ closetId: firstCloset.id }]);
  });
});

describe('labels', () => {
  it('refuses a rename to another label’s name', async () => {
    await createRecord(user, 'label', { name: 'Work' });
    const { id } = await createRecord(user, 'label', { name: 'Gym' });

    expect(await pushEdit(user, createUpsert('label', id, { name: 'WORK' }))).toBe('label_name_taken');
  });

  it('accepts a rename that changes only the case', async () => {
    const { id } = await createRecord(user, 'label', { name: 'work' });

    await pushEdit(user, createUpsert('label', id, { name: 'Work' }));

    expect(await pullRecords(user, 'label')).toMatchObject([{ name: 'Work' }]);
  });

  it('removes a deleted label from its items', async () => {
    const [work, gym] = [
      await createRecord(user, 'label', { name: 'Work' }),
      await createRecord(user, 'label', { name: 'Gym' }),
    ];
    await createItem(user, { labelIds: [work.id, gym.id] });

    await pushEdit(user, createDeletion('label', work.id));

    expect(await pullRecords(user, 'item')).toMatchObject([{ labelIds: [gym.id] }]);
  });

  it('drops a deleted label from a late edit and keeps the rest', async () => {
    const [label, item] = [await createRecord(user, 'label', { name: 'Work' }), await createItem(user)];
    await pushEdit(user, createDeletion('label', label.id));

    await pushEdit(user, createUpsert('item', item.id, { labelIds: [label.id], brand: 'Tidewell' }));

    expect(await pullRecords(user, 'item')).toMatchObject([{ labelIds: [], brand: 'Tidewell' }]);
  });
});

describe('a label that two devices create as "Work" and "work "', () => {
  const [firstId, secondId] = [randomUUID(), randomUUID()];
  const secondCreation = createUpsert('label', secondId, { name: 'work ' }, '2020-01-02T00:00:00Z');

  beforeEach(async () => {
    await pushEdits(
      user,
      createUpsert('label', firstId, { name: 'Work' }, '2020-01-01T00:00:00Z'),
      secondCreation,
    );
  });

  it('is one label, and the second id is deleted', async () => {
    const { changes } = await pullChanges(user);

    expect(changes.filter(({ entity }) => entity === 'label')).toMatchObject([
      { id: firstId, record: { name: 'Work' } },
      { id: secondId, record: null },
    ]);
  });

  it('is on the items of both devices', async () => {
    for (const labelId of [firstId, secondId]) {
      await pushEdit(user, createUpsert('item', (await createItem(user)).id, { labelIds: [labelId] }));
    }

    expect(await pullRecords(user, 'item')).toMatchObject([{ labelIds: [firstId] }, { labelIds: [firstId] }]);
  });

  it('is renamed through the second id', async () => {
    await pushEdit(user, createUpsert('label', secondId, { name: 'Office' }));

    expect(await pullRecords(user, 'label')).toMatchObject([{ id: firstId, name: 'Office' }]);
  });

  it('keeps its name when the second creation is replayed', async () => {
    await pushEdit(user, secondCreation);

    expect(await pullRecords(user, 'label')).toMatchObject([{ name: 'Work' }]);
  });
});
