import { randomUUID } from 'node:crypto';
import { format, subDays, subMinutes } from 'date-fns';
import sharp from 'sharp';
import { findOrCreateUser } from '../../src/auth/users.ts';
import { withTransaction, type Database } from '../../src/database/pool.ts';
import type { AppDependencies } from '../../src/dependencies.ts';
import { BLANK_ITEM_FIELDS } from '../../src/items/itemFields.ts';
import { getCategory } from '../../src/items/vocabulary.ts';
import { encodeImage, type EncodedImage } from '../../src/media/imageEncoding.ts';
import { storeImage } from '../../src/media/imageStore.ts';
import type { Media } from '../../src/media/mediaRepository.ts';
import { insertRecord, listRecords, type RecordFields } from '../../src/sync/recordRepository.ts';
import { withUserLock, type UserTransaction } from '../../src/sync/userTransaction.ts';
import { getGarmentImagePath } from './artwork/garmentImages.ts';
import { isGarmentName, type GarmentName } from './artwork/garments.ts';
import {
  createPlans,
  createWearHistory,
  SAVED_OUTFITS,
  type DemoEntry,
  type DemoOutfit,
} from './demoCalendar.ts';
import {
  ARCHIVED_GARMENTS,
  DEMO_ITEMS,
  GARMENTS_BY_LABEL,
  NOTES_BY_GARMENT,
  SECOND_CLOSET_GARMENTS,
  SECOND_CLOSET_NAME,
} from './demoItems.ts';

export const DEMO_EMAIL = 'demo@hemline.test';

export type SeedDependencies = Pick<AppDependencies, 'pool' | 'clock' | 'mediaStorage'>;

type StoredGarment = { garmentName: GarmentName; itemId: string; image: Media };

const ACCOUNT_AGE_DAYS = 190;
const PURCHASE_INTERVAL_DAYS = 17;

function listDemoGarmentNames(): GarmentName[] {
  return Object.keys(DEMO_ITEMS).filter(isGarmentName);
}

function toIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

async function insertItems(
  transaction: UserTransaction,
  garments: StoredGarment[],
  today: Date,
): Promise<void> {
  const [firstCloset] = await listRecords(transaction.client, transaction.userId, 'closet', 'sort_order = 0');
  const secondCloset = await insertRecord(transaction, 'closet', randomUUID(), {
    name: SECOND_CLOSET_NAME,
    sortOrder: 1,
  });
  const existingLabels = await listRecords(transaction.client, transaction.userId, 'label');
  const labels = [];
  for (const [name, garmentNames] of Object.entries(GARMENTS_BY_LABEL)) {
    const label =
      existingLabels.find((existing) => existing.name === name) ??
      (await insertRecord(transaction, 'label', randomUUID(), { name }));
    labels.push({ id: label.id, garmentNames });
  }

  for (const [index, { garmentName, itemId, image }] of garments.entries()) {
    const [name, garmentType, colors, seasons, occasions, brand, priceDollars] = DEMO_ITEMS[garmentName];
    await insertRecord(transaction, 'item', itemId, {
      ...BLANK_ITEM_FIELDS,
      closetId:
        firstCloset && !SECOND_CLOSET_GARMENTS.includes(garmentName) ? firstCloset.id : secondCloset.id,
      status: ARCHIVED_GARMENTS.includes(garmentName) ? 'archived' : 'active',
      name,
      category: getCategory(garmentType),
      garmentType,
      colors,
      seasons,
      occasions,
      labelIds: labels.filter(({ garmentNames }) => garmentNames.includes(garmentName)).map(({ id }) => id),
      brand,
      price: priceDollars === null ? null : priceDollars * 100,
      currency: 'USD',
      purchasedOn: toIsoDate(subDays(today, ACCOUNT_AGE_DAYS + (index + 1) * PURCHASE_INTERVAL_DAYS)),
      notes: NOTES_BY_GARMENT[garmentName] ?? '',
      // The artwork has no background, so it is its own cutout.
      originalImageKey: image.key,
      originalAspectRatio: image.width / image.height,
      cutoutImageKey: image.key,
      cutoutAspectRatio: image.width / image.height,
      createdAt: subMinutes(subDays(today, ACCOUNT_AGE_DAYS), index).toISOString(),
    });
  }
}

async function insertOutfitsAndEntries(
  transaction: UserTransaction,
  garments: StoredGarment[],
  today: Date,
): Promise<void> {
  const getItemIds = (outfit: DemoOutfit): string[] =>
    outfit.garments.flatMap((name) => garments.find(({ garmentName }) => garmentName === name)?.itemId ?? []);

  const outfitIds = new Map<DemoOutfit, string>();
  for (const [index, outfit] of SAVED_OUTFITS.entries()) {
    const { id } = await insertRecord(transaction, 'outfit', randomUUID(), {
      name: outfit.name ?? '',
      itemIds: getItemIds(outfit),
      seasons: outfit.seasons,
      occasions: [outfit.occasion],
      collageImageKey: null,
      collageLayout: null,
      createdAt: subMinutes(subDays(today, ACCOUNT_AGE_DAYS - 1), index).toISOString(),
    });
    outfitIds.set(outfit, id);
  }

  const toFields = ({ date, outfit, note }: DemoEntry): RecordFields<'wearLog'> => ({
    date: toIsoDate(date),
    outfitId: outfitIds.get(outfit) ?? null,
    outfitName: outfit.name,
    itemIds: getItemIds(outfit),
    note,
  });
  for (const entry of createWearHistory(today))
    await insertRecord(transaction, 'wearLog', randomUUID(), toFields(entry));
  for (const entry of createPlans(today))
    await insertRecord(transaction, 'outfitPlan', randomUUID(), toFields(entry));
}

async function hasItems(database: Database, userId: string): Promise<boolean> {
  return (await listRecords(database, userId, 'item')).length > 0;
}

function encodeGarmentImages(): Promise<[GarmentName, EncodedImage][]> {
  return Promise.all(
    listDemoGarmentNames().map(async (name): Promise<[GarmentName, EncodedImage]> => [
      name,
      await encodeImage(sharp(getGarmentImagePath(name))),
    ]),
  );
}

/**
 * Returns a function that gives the account of `email` the demo wardrobe, unless it has items already, and
 * resolves to its user id. The images are encoded once and shared by all accounts.
 */
export function createDemoSeeder(dependencies: SeedDependencies): (email: string) => Promise<string> {
  const { pool, clock } = dependencies;
  let encodedImages: ReturnType<typeof encodeGarmentImages> | undefined;

  return async (email) => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const user = await withTransaction(pool, (client) =>
      findOrCreateUser(client, { email, timeZone }, clock.now()),
    );
    if (await hasItems(pool, user.id)) return user.id;

    encodedImages ??= encodeGarmentImages();
    const garments = await Promise.all(
      (await encodedImages).map(async ([garmentName, image]) => ({
        garmentName,
        itemId: randomUUID(),
        image: await storeImage(dependencies, user.id, 'garment', image),
      })),
    );
    await withUserLock(dependencies, user.id, async (transaction) => {
      // A concurrent request may have seeded the account while the images were stored.
      if (await hasItems(transaction.client, user.id)) return;
      await insertItems(transaction, garments, transaction.now);
      await insertOutfitsAndEntries(transaction, garments, transaction.now);
    });
    return user.id;
  };
}
