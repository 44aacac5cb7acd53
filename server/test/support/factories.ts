import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { BLANK_ITEM_FIELDS } from '../../src/items/itemFields.ts';
import { encodeImage } from '../../src/media/imageEncoding.ts';
import { storeImage } from '../../src/media/imageStore.ts';
import type { MediaType } from '../../src/media/mediaRepository.ts';
import { insertRecord, type RecordFields } from '../../src/sync/recordRepository.ts';
import type { Entity, EntityRecord } from '../../src/sync/recordSchemas.ts';
import { withUserLock } from '../../src/sync/userTransaction.ts';
import { createPhoto } from './photos.ts';
import type { TestUser } from './testServer.ts';

/** Writes any record directly, without the rules of sync. */
export function createRecord<E extends Exclude<Entity, 'user'>>(
  user: TestUser,
  entity: E,
  fields: RecordFields<E>,
): Promise<EntityRecord<E>> {
  return withUserLock(user.server.dependencies, user.id, (transaction) =>
    insertRecord(transaction, entity, randomUUID(), fields),
  );
}

/** Stores an image and returns its key. */
export async function createImage(user: TestUser, mediaType: MediaType, image?: Buffer): Promise<string> {
  const encodedImage = await encodeImage(sharp(image ?? (await createPhoto())));
  return (await storeImage(user.server.dependencies, user.id, mediaType, encodedImage)).key;
}

export function createCloset(user: TestUser, name = 'Summer house'): Promise<EntityRecord<'closet'>> {
  return createRecord(user, 'closet', { name, sortOrder: 1 });
}

/** An active navy T-shirt in "My Closet", with a stored original and cutout. */
export async function createItem(
  user: TestUser,
  fields: Partial<RecordFields<'item'>> = {},
): Promise<EntityRecord<'item'>> {
  return createRecord(user, 'item', {
    ...BLANK_ITEM_FIELDS,
    closetId: user.closetId,
    status: 'active',
    name: 'Navy T-shirt',
    category: 'top',
    garmentType: 't-shirt',
    colors: ['navy'],
    currency: 'USD',
    originalImageKey: fields.originalImageKey ?? (await createImage(user, 'garment')),
    originalAspectRatio: 0.75,
    cutoutImageKey: 'cutoutImageKey' in fields ? null : await createImage(user, 'cutout'),
    cutoutAspectRatio: 0.75,
    ...fields,
  });
}

/** Without `itemIds`, also creates a top and a bottom. */
export async function createOutfit(
  user: TestUser,
  fields: Partial<RecordFields<'outfit'>> = {},
): Promise<EntityRecord<'outfit'>> {
  const itemIds = fields.itemIds ?? [
    (await createItem(user)).id,
    (await createItem(user, { name: 'Blue jeans', category: 'bottom', garmentType: 'jeans' })).id,
  ];
  return createRecord(user, 'outfit', {
    name: 'Weekend',
    seasons: [],
    occasions: [],
    collageImageKey: null,
    collageLayout: null,
    ...fields,
    itemIds,
  });
}

export function createWearLog(
  user: TestUser,
  fields: Pick<RecordFields<'wearLog'>, 'itemIds'> & Partial<RecordFields<'wearLog'>>,
): Promise<EntityRecord<'wearLog'>> {
  return createRecord(user, 'wearLog', {
    date: '2027-01-01',
    outfitId: null,
    outfitName: null,
    note: '',
    ...fields,
  });
}
