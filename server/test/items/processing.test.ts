import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { LIMITS } from '../../src/limits.ts';
import {
  addPhoto,
  createDeletion,
  createUpsert,
  downloadImage,
  postProcess,
  pullChanges,
  pullRecord,
  pullRecords,
  pushEdit,
  uploadPhoto,
} from '../support/apiCalls.ts';
import { createCloset, createItem, createOutfit, createImage } from '../support/factories.ts';
import { createBlankPhoto, createPhoto } from '../support/photos.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

function spyOnAnalyzer() {
  return vi.spyOn(user.server.dependencies.garmentAnalyzer, 'analyzeGarment');
}

async function processPhoto(photo?: Buffer) {
  const { itemId } = await addPhoto(user, { photo });
  await user.server.runAllJobs();
  return (await pullRecord(user, 'item', itemId))!;
}

async function processAgain(itemId: string, photo?: Buffer) {
  const originalImageKey = await uploadPhoto(user, photo);
  await postProcess(user, itemId, { originalImageKey });
  await user.server.runAllJobs();
  return { originalImageKey, item: (await pullRecord(user, 'item', itemId))! };
}

describe('a new photo', () => {
  it('is an item in processing until the job runs', async () => {
    const { itemId, originalImageKey } = await addPhoto(user);

    expect(await pullRecords(user, 'item')).toMatchObject([
      { id: itemId, status: 'processing', isProcessing: true, originalImageKey, originalAspectRatio: 0.75 },
    ]);
  });

  it('reaches review with the proposed fields', async () => {
    expect(await processPhoto()).toMatchObject({
      status: 'review',
      isProcessing: false,
      name: 'Navy T-shirt',
      category: 'top',
      colors: ['navy'],
    });
  });

  it('gets a WebP cutout with alpha', async () => {
    const item = await processPhoto();

    const { format, hasAlpha, width, height } = await sharp(
      await downloadImage(user, item.cutoutImageKey!),
    ).metadata();

    expect([format, hasAlpha, width / height]).toEqual(['webp', true, item.cutoutAspectRatio]);
  });

  it('takes the user’s currency', async () => {
    await pushEdit(user, createUpsert('user', user.id, { currency: 'CHF' }));

    expect((await processPhoto()).currency).toBe('CHF');
  });

  it('goes to the first remaining closet when its closet was deleted', async () => {
    const closet = await createCloset(user);
    await pushEdit(user, createDeletion('closet', closet.id));

    await addPhoto(user, { closetId: closet.id });

    expect(await pullRecords(user, 'item')).toMatchObject([{ closetId: user.closetId }]);
  });

  it('cannot be edited while it is processing', async () => {
    const { itemId } = await addPhoto(user);

    expect(await pushEdit(user, createUpsert('item', itemId, { status: 'active' }))).toBe('item_processing');
  });

  it('stays deleted when it is discarded during analysis', async () => {
    const { itemId } = await addPhoto(user);
    const garment = await user.server.dependencies.garmentAnalyzer.analyzeGarment(await createPhoto());
    spyOnAnalyzer().mockImplementation(async () => {
      await pushEdit(user, createDeletion('item', itemId));
      return garment;
    });

    await user.server.runJobs();

    expect(await pullRecords(user, 'item')).toEqual([]);
  });

  it('is refused when it was discarded before its request arrived', async () => {
    const itemId = randomUUID();
    await pushEdit(user, createDeletion('item', itemId));

    const response = await postProcess(user, itemId, { originalImageKey: await uploadPhoto(user) });

    expect(response.status).toBe(404);
  });

  it.each(['person', 'collage'])('is refused when it was uploaded as a %s image', async (mediaType) => {
    const originalImageKey = await uploadPhoto(user, undefined, mediaType);

    expect((await postProcess(user, randomUUID(), { originalImageKey })).status).toBe(404);
  });

  it('is refused at the item limit', async () => {
    const { id, originalImageKey } = await createItem(user);
    await user.server.pool.query(
      `insert into items select (jsonb_populate_record(items, jsonb_build_object('id', copy_id))).*
       from items, (select gen_random_uuid() as copy_id from generate_series(2, $2)) as copies where id = $1`,
      [id, LIMITS.itemsPerUser],
    );

    const response = await postProcess(user, randomUUID(), { originalImageKey });

    expect(response.body.error.code).toBe('item_limit_reached');
  });
});

describe('a repeated request', () => {
  it('changes nothing when its requestId is known', async () => {
    const requestId = randomUUID();
    const { itemId, originalImageKey } = await addPhoto(user, { requestId });
    await user.server.runJobs();
    await processAgain(itemId);
    const { cursor } = await pullChanges(user);

    const response = await postProcess(user, itemId, { requestId, originalImageKey });

    expect([response.status, (await pullChanges(user, cursor)).changes]).toEqual([202, []]);
  });

  it('replaces a pending request when its requestId is new', async () => {
    const { itemId } = await addPhoto(user, { photo: await createBlankPhoto() });

    const { item, originalImageKey } = await processAgain(itemId);

    expect(item).toMatchObject({ status: 'review', failureReason: null, originalImageKey });
  });
});

describe('a failure', () => {
  it('leaves no cutout for a photo without a garment', async () => {
    expect(await processPhoto(await createBlankPhoto())).toMatchObject({
      status: 'failed',
      failureReason: 'no_garment',
      cutoutImageKey: null,
      isProcessing: false,
    });
  });

  it('is retried by the server', async () => {
    spyOnAnalyzer().mockRejectedValueOnce(new Error('Out of memory'));

    expect((await processPhoto()).status).toBe('review');
  });

  it('fails the item after the last attempt', async () => {
    spyOnAnalyzer().mockRejectedValue(new Error('Out of memory'));

    expect(await processPhoto()).toMatchObject({ status: 'failed', failureReason: 'processing_error' });
  });

  it('lets the user keep the original photo', async () => {
    const { id } = await processPhoto(await createBlankPhoto());

    await pushEdit(user, createUpsert('item', id, { status: 'review', failureReason: null }));

    expect(await pullRecord(user, 'item', id)).toMatchObject({ status: 'review', failureReason: null });
  });

  it('proposes only the fields that the user has not edited before the retry', async () => {
    const { id } = await processPhoto(await createBlankPhoto());
    await pushEdit(user, createUpsert('item', id, { name: 'Lucky shirt' }));

    const { item } = await processAgain(id);

    expect(item).toMatchObject({ status: 'review', name: 'Lucky shirt', colors: ['navy'] });
  });
});

describe('processing an active item again', () => {
  it('keeps its status and images while the request is pending', async () => {
    const { id, originalImageKey, cutoutImageKey } = await createItem(user);

    await postProcess(user, id, { originalImageKey: await uploadPhoto(user) });

    expect(await pullRecord(user, 'item', id)).toMatchObject({
      status: 'active',
      isProcessing: true,
      originalImageKey,
      cutoutImageKey,
    });
  });

  it('changes only its images', async () => {
    const before = await createItem(user, { name: 'Red skirt', category: 'bottom', garmentType: 'skirt' });

    const { item, originalImageKey } = await processAgain(before.id);

    expect(item).toMatchObject({ status: 'active', name: 'Red skirt', category: 'bottom', originalImageKey });
    expect(item.cutoutImageKey).not.toBe(before.cutoutImageKey);
  });

  it('keeps its images when it fails', async () => {
    const { id, originalImageKey, cutoutImageKey } = await createItem(user);

    const { item } = await processAgain(id, await createBlankPhoto());

    expect(item).toMatchObject({
      status: 'active',
      failureReason: 'no_garment',
      originalImageKey,
      cutoutImageKey,
    });
  });

  it('clears the collage images that show its old cutout', async () => {
    const outfit = await createOutfit(user, { collageImageKey: await createImage(user, 'collage') });

    await processAgain(outfit.itemIds[0]!);

    expect((await pullRecord(user, 'outfit', outfit.id))!.collageImageKey).toBeNull();
  });
});

describe('duplicates', () => {
  it('marks the second of two identical photos in a batch', async () => {
    const first = await addPhoto(user);
    await addPhoto(user);

    await user.server.runJobs();

    const items = await pullRecords(user, 'item');
    expect(items.map((item) => item.duplicateOfItemId)).toEqual([null, first.itemId]);
  });

  it('does not mark a different photo', async () => {
    await processPhoto();

    expect((await processPhoto(await createPhoto('red'))).duplicateOfItemId).toBeNull();
  });

  it('does not mark a photo that another user also has', async () => {
    await addPhoto(await user.server.signIn());

    expect((await processPhoto()).duplicateOfItemId).toBeNull();
  });

  it('clears the mark when the first item is deleted', async () => {
    const first = await processPhoto();
    await processPhoto();

    await pushEdit(user, createDeletion('item', first.id));

    expect(await pullRecords(user, 'item')).toMatchObject([{ duplicateOfItemId: null }]);
  });
});
