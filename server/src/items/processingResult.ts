import { randomUUID } from 'node:crypto';
import { addMilliseconds } from 'date-fns';
import type { BoundingBox, ProposedFields } from '../analysis/garmentAnalyzer.ts';
import type { Database } from '../database/pool.ts';
import type { AppDependencies } from '../dependencies.ts';
import { LIMITS } from '../limits.ts';
import { findRecord, insertRecord, updateRecord } from '../sync/recordRepository.ts';
import type { EntityRecord } from '../sync/recordSchemas.ts';
import { updateOutfitsOfItem } from '../sync/rules/outfitRules.ts';
import { findSyncState } from '../sync/syncStateRepository.ts';
import { withUserLock, type UserTransaction } from '../sync/userTransaction.ts';
import type { ExtractedGarment } from './garmentExtraction.ts';
import { BLANK_ITEM_FIELDS, dropMismatchedGarmentType, isPastProcessing } from './itemFields.ts';
import { countItems, findDuplicatedItemId, type PendingRequest } from './itemRepository.ts';

type Item = EntityRecord<'item'>;
type ImageFields = Pick<
  Item,
  'originalImageKey' | 'originalAspectRatio' | 'cutoutImageKey' | 'cutoutAspectRatio'
>;

/** Null once the item is deleted, the request has finished, or a newer request has replaced it. */
export async function findPendingItem(database: Database, request: PendingRequest): Promise<Item | null> {
  const item = await findRecord(database, request.userId, 'item', request.itemId);
  return item?.isProcessing && item.processingRequestId === request.requestId ? item : null;
}

function getImageFields({ original, cutout }: ExtractedGarment): ImageFields {
  return {
    originalImageKey: original.key,
    originalAspectRatio: original.width / original.height,
    cutoutImageKey: cutout.key,
    cutoutAspectRatio: cutout.width / cutout.height,
  };
}

/** The user can edit a failed item before retrying it, and those edits stay. */
async function selectUneditedFields(
  transaction: UserTransaction,
  item: Item,
  proposedFields: ProposedFields,
): Promise<Partial<ProposedFields>> {
  const editedFields = (await findSyncState(transaction, 'item', item.id))?.fieldUpdatedAt ?? {};
  return Object.fromEntries(Object.entries(proposedFields).filter(([name]) => !(name in editedFields)));
}

async function moveToReview(
  transaction: UserTransaction,
  item: Item,
  garment: ExtractedGarment,
): Promise<void> {
  const fields = await selectUneditedFields(transaction, item, garment.fields);
  await updateRecord(transaction, 'item', item.id, {
    ...fields,
    ...dropMismatchedGarmentType({ ...item, ...fields }),
    ...getImageFields(garment),
    ...garment.detection,
    status: 'review',
    isProcessing: false,
    duplicateOfItemId: await findDuplicatedItemId(transaction, item, garment.original.key),
  });
}

async function insertOtherGarments(
  transaction: UserTransaction,
  firstItem: Item,
  garments: ExtractedGarment[],
): Promise<void> {
  const { closetId, currency, processingMode, processingRequestId, fullBodyImageKey } = firstItem;
  const availableCount = Math.max(LIMITS.itemsPerUser - (await countItems(transaction)), 0);
  for (const [index, garment] of garments.slice(0, availableCount).entries()) {
    // Cards are listed by createdAt, so the garments of one photo stay together and in order.
    const item = {
      id: randomUUID(),
      createdAt: addMilliseconds(firstItem.createdAt, index + 1).toISOString(),
    };
    await insertRecord(transaction, 'item', item.id, {
      ...BLANK_ITEM_FIELDS,
      ...garment.fields,
      ...getImageFields(garment),
      ...garment.detection,
      closetId,
      currency,
      processingMode,
      processingRequestId,
      fullBodyImageKey,
      status: 'review',
      duplicateOfItemId: await findDuplicatedItemId(transaction, item, garment.original.key),
      createdAt: item.createdAt,
    });
  }
}

async function replaceImages(
  transaction: UserTransaction,
  item: Item,
  garment: ExtractedGarment,
  boundingBox: BoundingBox | null | undefined,
): Promise<void> {
  await updateRecord(transaction, 'item', item.id, {
    ...getImageFields(garment),
    isProcessing: false,
    boundingBox: item.fullBodyImageKey ? boundingBox : null,
    duplicateOfItemId: garment.original.key === item.originalImageKey ? item.duplicateOfItemId : null,
  });
  await updateOutfitsOfItem(transaction, item.id, 'imageChanged');
}

/** The item becomes the first garment. `boundingBox` is where a manual crop lies in its full-body photo. */
export function commitGarments(
  dependencies: AppDependencies,
  request: PendingRequest & { boundingBox?: BoundingBox | null },
  firstGarment: ExtractedGarment,
  otherGarments: ExtractedGarment[],
): Promise<void> {
  return withUserLock(dependencies, request.userId, async (transaction) => {
    const item = await findPendingItem(transaction.client, request);
    if (!item) return;
    if (isPastProcessing(item)) return replaceImages(transaction, item, firstGarment, request.boundingBox);

    await moveToReview(transaction, item, firstGarment);
    if (otherGarments.length > 0) await insertOtherGarments(transaction, item, otherGarments);
  });
}

export function commitFailure(
  dependencies: AppDependencies,
  request: PendingRequest,
  failureReason: NonNullable<Item['failureReason']>,
): Promise<void> {
  return withUserLock(dependencies, request.userId, async (transaction) => {
    const item = await findPendingItem(transaction.client, request);
    if (!item) return;
    const status = isPastProcessing(item) ? item.status : 'failed';
    await updateRecord(transaction, 'item', item.id, { status, failureReason, isProcessing: false });
  });
}
