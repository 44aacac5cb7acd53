import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  addPhoto,
  createDeletion,
  createUpsert,
  downloadImage,
  postProcess,
  pullRecord,
  pullRecords,
  pushEdit,
  pushEdits,
  uploadPhoto,
} from '../support/apiCalls.ts';
import { createItem } from '../support/factories.ts';
import { createBlankPhoto, createPhoto } from '../support/photos.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';

const CROP_BOX = { x: 0.1, y: 0.2, width: 0.3, height: 0.4 };

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

async function processFullBodyPhoto(photo?: Buffer) {
  const { itemId, originalImageKey } = await addPhoto(user, { photo, processingMode: 'full_body' });
  await user.server.runJobs();
  return { itemId, fullBodyImageKey: originalImageKey, items: await pullRecords(user, 'item') };
}

async function processCrop(itemId: string, fullBodyImageKey: string) {
  const originalImageKey = await uploadPhoto(user, await createPhoto('red'));
  await postProcess(user, itemId, { originalImageKey, fullBodyImageKey, boundingBox: CROP_BOX });
  await user.server.runJobs();
  return pullRecord(user, 'item', itemId);
}

function createSaveEdit({ id }: { id: string }) {
  return createUpsert('item', id, { status: 'active' });
}

describe('detection', () => {
  it('gives each garment a review card, starting with the requested item', async () => {
    const { itemId, fullBodyImageKey, items } = await processFullBodyPhoto();

    expect(items).toMatchObject([
      { id: itemId, category: 'top', status: 'review', fullBodyImageKey, confidence: 0.95 },
      { category: 'bottom', status: 'review', fullBodyImageKey, confidence: 0.9 },
      { category: 'shoes', status: 'review', fullBodyImageKey, confidence: 0.7 },
    ]);
  });

  it('keeps a confidence of 0.5 and drops 0.49', async () => {
    const { garmentAnalyzer } = user.server.dependencies;
    const [top, bottom] = await garmentAnalyzer.detectGarments(await createPhoto());
    vi.spyOn(garmentAnalyzer, 'detectGarments').mockResolvedValue([
      { ...top!, confidence: 0.49 },
      { ...bottom!, confidence: 0.5 },
    ]);

    expect((await processFullBodyPhoto()).items).toMatchObject([{ category: 'bottom' }]);
  });

  it('stores a garment’s own crop as its original', async () => {
    const [top] = (await processFullBodyPhoto()).items;

    const { width, height } = await sharp(await downloadImage(user, top!.originalImageKey)).metadata();

    expect([width, height]).toEqual([
      Math.round(60 * top!.boundingBox!.width),
      Math.round(80 * top!.boundingBox!.height),
    ]);
  });

  it('adds no cards when it is requested again', async () => {
    const { itemId, fullBodyImageKey, items } = await processFullBodyPhoto();

    await postProcess(user, itemId, { originalImageKey: fullBodyImageKey, processingMode: 'full_body' });
    await user.server.runJobs();

    expect(await pullRecords(user, 'item')).toEqual(items);
  });

  it('marks the garments of a repeated photo as duplicates', async () => {
    const firstIds = (await processFullBodyPhoto()).items.map(({ id }) => id);

    const { items } = await processFullBodyPhoto();

    expect(items.map((item) => item.duplicateOfItemId)).toEqual([null, null, null, ...firstIds]);
  });

  it('is refused for an item that is already in the closet', async () => {
    const { id } = await createItem(user);

    const response = await postProcess(user, id, {
      originalImageKey: await uploadPhoto(user),
      processingMode: 'full_body',
    });

    expect(response.status).toBe(400);
  });
});

describe('a photo in which nothing is detected', () => {
  it('fails and keeps the photo for cropping', async () => {
    const { fullBodyImageKey, items } = await processFullBodyPhoto(await createBlankPhoto());

    expect(items).toMatchObject([
      { status: 'failed', failureReason: 'no_garments_detected', fullBodyImageKey },
    ]);
  });

  it('becomes a review card from a manual crop', async () => {
    const { itemId, fullBodyImageKey } = await processFullBodyPhoto(await createBlankPhoto());

    expect(await processCrop(itemId, fullBodyImageKey)).toMatchObject({
      status: 'review',
      category: 'top',
      processingMode: 'single',
      fullBodyImageKey,
      boundingBox: CROP_BOX,
    });
  });

  it('cannot be kept as the item’s original photo', async () => {
    const { itemId } = await processFullBodyPhoto(await createBlankPhoto());

    expect(await pushEdit(user, createSaveEdit({ id: itemId }))).toBe('invalid_request');
  });

  it('cannot be processed as a single garment without a crop', async () => {
    const { itemId, fullBodyImageKey } = await processFullBodyPhoto(await createBlankPhoto());

    expect((await postProcess(user, itemId, { originalImageKey: fullBodyImageKey })).status).toBe(404);
  });

  it('cannot be put into an outfit', async () => {
    const { itemId } = await processFullBodyPhoto(await createBlankPhoto());
    const fields = { name: 'Weekend', itemIds: [itemId, (await createItem(user)).id] };

    expect(await pushEdit(user, createUpsert('outfit', randomUUID(), fields))).toBe('invalid_request');
  });
});

describe('a group of cards', () => {
  it('is joined by a missed item', async () => {
    const { fullBodyImageKey } = await processFullBodyPhoto();

    expect(await processCrop(randomUUID(), fullBodyImageKey)).toMatchObject({
      status: 'review',
      fullBodyImageKey,
      boundingBox: CROP_BOX,
    });
  });

  it('keeps a card’s fields when its crop is adjusted', async () => {
    const { fullBodyImageKey, items } = await processFullBodyPhoto();

    expect(await processCrop(items[1]!.id, fullBodyImageKey)).toMatchObject({
      category: 'bottom',
      fullBodyImageKey,
      boundingBox: CROP_BOX,
    });
  });

  it('keeps its photo while a card is in review', async () => {
    const { fullBodyImageKey, items } = await processFullBodyPhoto();

    await pushEdits(user, ...items.slice(1).map(createSaveEdit));

    expect((await pullRecords(user, 'item')).map((item) => item.fullBodyImageKey)).toEqual(
      items.map(() => fullBodyImageKey),
    );
  });

  it('releases its photo when the last card is saved', async () => {
    const { items } = await processFullBodyPhoto();

    await pushEdits(user, ...items.map(createSaveEdit));

    expect((await pullRecords(user, 'item')).map((item) => item.fullBodyImageKey)).toEqual([
      null,
      null,
      null,
    ]);
  });

  it('releases its photo when the last card is discarded', async () => {
    const { itemId, items } = await processFullBodyPhoto();

    await pushEdits(user, ...items.slice(1).map(createSaveEdit), createDeletion('item', itemId));

    expect((await pullRecords(user, 'item')).map((item) => item.fullBodyImageKey)).toEqual([null, null]);
  });
});
