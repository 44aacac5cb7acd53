import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { EntityRecord } from '../../src/sync/recordSchemas.ts';
import { createDeletion, createUpsert, pullRecord, pullRecords, pushEdit } from '../support/apiCalls.ts';
import { createImage, createItem, createOutfit, createRecord } from '../support/factories.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';

let user: TestUser;
let topId: string;
let bottomId: string;
let outfit: EntityRecord<'outfit'>;

function createLayout(...itemIds: string[]) {
  const placements = itemIds.map((itemId) => ({ itemId, x: 0.5, y: 0.5, width: 0.4, rotation: 0 }));
  return { backgroundColor: '#F1EEE6', placements };
}

beforeEach(async () => {
  user = await createTestUser();
  [topId, bottomId] = [(await createItem(user)).id, (await createItem(user)).id];
  outfit = await createOutfit(user, {
    itemIds: [topId, bottomId],
    collageLayout: createLayout(topId, bottomId),
    collageImageKey: await createImage(user, 'collage'),
  });
});

const pullOutfit = (id = outfit.id) => pullRecord(user, 'outfit', id);
const editOutfit = (fields: Record<string, unknown>, updatedAt?: Date) =>
  pushEdit(user, createUpsert('outfit', outfit.id, fields, updatedAt));

describe('items', () => {
  it('refuses a new outfit of one item listed twice', async () => {
    const edit = createUpsert('outfit', randomUUID(), { name: 'Weekend', itemIds: [topId, topId] });

    expect(await pushEdit(user, edit)).toBe('invalid_request');
  });

  it('removes a deleted item from the outfit, its layout and its image', async () => {
    await pushEdit(user, createDeletion('item', topId));

    expect(await pullOutfit()).toMatchObject({
      itemIds: [bottomId],
      collageLayout: createLayout(bottomId),
      collageImageKey: null,
    });
  });

  it('drops a deleted item from an outfit that was built offline', async () => {
    const id = randomUUID();
    await pushEdit(user, createDeletion('item', topId));

    await pushEdit(user, createUpsert('outfit', id, { name: 'Weekend', itemIds: [topId, bottomId] }));

    expect(await pullOutfit(id)).toMatchObject({ itemIds: [bottomId] });
  });

  it('accepts a rename of an incomplete outfit', async () => {
    await pushEdit(user, createDeletion('item', topId));

    expect(await editOutfit({ name: 'Monday' })).toBe('applied');
  });
});

describe('the collage image', () => {
  it('is stored with the layout that it shows', async () => {
    const fields = {
      collageLayout: createLayout(bottomId, topId),
      collageImageKey: await createImage(user, 'collage'),
    };

    await editOutfit(fields);

    expect(await pullOutfit()).toMatchObject(fields);
  });

  it('survives a rename', async () => {
    await editOutfit({ name: 'Monday' });

    expect(await pullOutfit()).toMatchObject({ collageImageKey: outfit.collageImageKey });
  });

  it('is cleared when the layout changes without a new image', async () => {
    await editOutfit({ collageLayout: createLayout(bottomId, topId) });

    expect(await pullOutfit()).toMatchObject({ collageImageKey: null });
  });

  it('is cleared when an item switches to its original photo', async () => {
    await pushEdit(user, createUpsert('item', topId, { cutoutImageKey: null }));

    expect(await pullOutfit()).toMatchObject({ collageImageKey: null });
  });

  it('is not stored when its layout places a deleted item', async () => {
    await pushEdit(user, createDeletion('item', topId));

    await editOutfit({
      collageLayout: createLayout(bottomId, topId),
      collageImageKey: await createImage(user, 'collage'),
    });

    expect(await pullOutfit()).toMatchObject({
      collageLayout: createLayout(bottomId),
      collageImageKey: null,
    });
  });

  it('is not stored when it was rendered before an item was deleted', async () => {
    const renderTime = new Date(Date.now() - 1000);
    await pushEdit(user, createDeletion('item', topId));

    await editOutfit({ collageImageKey: await createImage(user, 'collage') }, renderTime);

    expect(await pullOutfit()).toMatchObject({ collageImageKey: null });
  });

  it.each(['person', 'garment', 'try_on'] as const)('cannot be a %s image', async (mediaType) => {
    expect(await editOutfit({ collageImageKey: await createImage(user, mediaType) })).toBe('not_found');
  });
});

it('deletes the share links of a deleted outfit', async () => {
  const url = 'https://hemline.test/s/token';
  await createRecord(user, 'shareLink', { token: 'token', url, outfitId: outfit.id, revokedAt: null });

  await pushEdit(user, createDeletion('outfit', outfit.id));

  expect(await pullRecords(user, 'shareLink')).toEqual([]);
});
