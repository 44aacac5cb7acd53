import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createDeletion, createUpsert, pullRecords, pushEdit, pushEdits } from '../support/apiCalls.ts';
import { createImage, createItem, createOutfit, createRecord, createWearLog } from '../support/factories.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

describe('items', () => {
  it('cannot be created by an edit', async () => {
    expect(await pushEdit(user, createUpsert('item', randomUUID(), { name: 'Scarf' }))).toBe('not_found');
  });

  it('lose a garment type that is not in their new category', async () => {
    const { id } = await createItem(user, { category: 'top', garmentType: 't-shirt' });

    await pushEdit(user, createUpsert('item', id, { category: 'dress' }));

    expect(await pullRecords(user, 'item')).toMatchObject([{ category: 'dress', garmentType: null }]);
  });

  it('lose the cutout’s aspect ratio with the cutout', async () => {
    const { id } = await createItem(user);

    await pushEdit(user, createUpsert('item', id, { cutoutImageKey: null }));

    expect(await pullRecords(user, 'item')).toMatchObject([
      { cutoutImageKey: null, cutoutAspectRatio: null },
    ]);
  });
});

describe('wear logs', () => {
  it('keep the id of an item that is deleted later', async () => {
    const { id } = await createItem(user);
    await createWearLog(user, { itemIds: [id] });

    await pushEdit(user, createDeletion('item', id));

    expect(await pullRecords(user, 'wearLog')).toMatchObject([{ itemIds: [id] }]);
  });

  it('take the items and the name of their outfit by default', async () => {
    const { id: outfitId, name, itemIds } = await createOutfit(user);

    await pushEdit(user, createUpsert('wearLog', randomUUID(), { date: '2027-01-15', outfitId }));

    expect(await pullRecords(user, 'wearLog')).toMatchObject([{ outfitName: name, itemIds }]);
  });

  it('are deleted by an edit whose fields are null', async () => {
    const { id } = await createWearLog(user, { itemIds: [(await createItem(user)).id] });

    await pushEdit(user, { ...createDeletion('wearLog', id), fields: null });

    expect(await pullRecords(user, 'wearLog')).toEqual([]);
  });

  it('accept an outfit and an item that another device has deleted', async () => {
    const { id: outfitId, itemIds } = await createOutfit(user);
    await pushEdits(user, createDeletion('outfit', outfitId), createDeletion('item', itemIds[0]!));

    await pushEdit(user, createUpsert('wearLog', randomUUID(), { date: '2027-01-15', outfitId, itemIds }));

    expect(await pullRecords(user, 'wearLog')).toMatchObject([{ outfitId, itemIds }]);
  });
});

describe('the user', () => {
  it('has rounded coordinates', async () => {
    await pushEdit(user, createUpsert('user', user.id, { lat: 51.50735, lon: -0.12776 }));

    expect(await pullRecords(user, 'user')).toMatchObject([{ lat: 51.5, lon: -0.1 }]);
  });

  it('cannot change the email address', async () => {
    expect(await pushEdit(user, createUpsert('user', user.id, { email: 'eve@example.com' }))).toBe(
      'invalid_request',
    );
  });

  it('cannot be deleted by an edit', async () => {
    expect(await pushEdit(user, createDeletion('user', user.id))).toBe('invalid_request');
  });
});

describe('notification preferences', () => {
  it('switch one channel at a time', async () => {
    const preferences = await pullRecords(user, 'notificationPref');
    const { id } = preferences.find(({ type }) => type === 'weekly_outfit')!;

    await pushEdit(user, createUpsert('notificationPref', id, { push: false }));

    expect(await pullRecords(user, 'notificationPref')).toContainEqual(
      expect.objectContaining({ id, push: false, email: true }),
    );
  });
});

describe('person photos', () => {
  it.each([
    ['person', 'applied'],
    ['garment', 'not_found'],
  ] as const)('from a %s image are %s', async (mediaType, outcome) => {
    const edit = createUpsert('personPhoto', randomUUID(), { imageKey: await createImage(user, mediaType) });

    expect(await pushEdit(user, edit)).toBe(outcome);
  });
});

describe('records that the server writes', () => {
  it.each(['shareLink', 'chatMessage', 'tryOnJob'] as const)('refuse an upsert of a %s', async (entity) => {
    expect(await pushEdit(user, createUpsert(entity, randomUUID(), {}))).toBe('invalid_request');
  });

  it('let the owner delete a chat message', async () => {
    const { id } = await createRecord(user, 'chatMessage', {
      role: 'user',
      text: 'Hi',
      outfitSuggestion: null,
    });

    await pushEdit(user, createDeletion('chatMessage', id));

    expect(await pullRecords(user, 'chatMessage')).toEqual([]);
  });

  it('let the owner delete a try-on', async () => {
    const personImageKey = await createImage(user, 'person');
    const fields = { personImageKey, itemIds: [], resultImageKey: null, error: null };
    const { id } = await createRecord(user, 'tryOnJob', { ...fields, status: 'done' });

    await pushEdit(user, createDeletion('tryOnJob', id));

    expect(await pullRecords(user, 'tryOnJob')).toEqual([]);
  });
});
