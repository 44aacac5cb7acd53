import type { z } from 'zod';
import type { AppDependencies } from '../dependencies.ts';
import { ApiError, createNotFoundError } from '../http/apiError.ts';
import { enqueueJob } from '../jobs/job.ts';
import { LIMITS } from '../limits.ts';
import { referenceMedia, setMediaType, type Media } from '../media/mediaRepository.ts';
import { findRecord, getRecord, insertRecord, updateRecord } from '../sync/recordRepository.ts';
import type { EntityRecord } from '../sync/recordSchemas.ts';
import { resolveClosetId } from '../sync/rules/closetRules.ts';
import { findSyncState } from '../sync/syncStateRepository.ts';
import { withUserLock, type UserTransaction } from '../sync/userTransaction.ts';
import { BLANK_ITEM_FIELDS, isPastProcessing } from './itemFields.ts';
import {
  countItems,
  countProcessingItems,
  getJobKey,
  insertRequest,
  isKnownRequest,
} from './itemRepository.ts';
import { processItemJob } from './jobs.ts';
import type { processRequestSchema } from './schemas.ts';

type ProcessRequest = z.infer<typeof processRequestSchema>;
type Item = EntityRecord<'item'>;

function getFullBodyImageKey(request: ProcessRequest): string | undefined {
  return request.processingMode === 'full_body' ? request.originalImageKey : request.fullBodyImageKey;
}

/** Returns the photo to process. */
async function referencePhotos({ client, userId }: UserTransaction, request: ProcessRequest): Promise<Media> {
  const fullBodyImageKey = getFullBodyImageKey(request);
  if (fullBodyImageKey) {
    const fullBodyPhoto = await referenceMedia(client, userId, fullBodyImageKey, ['garment', 'person']);
    // As a person photo it can never be sent again as the photo of a single garment.
    await setMediaType(client, fullBodyImageKey, 'person');
    if (request.processingMode === 'full_body') return fullBodyPhoto;
  }
  return referenceMedia(client, userId, request.originalImageKey, ['garment']);
}

async function insertItem(
  transaction: UserTransaction,
  id: string,
  closetId: string,
  photo: Media,
): Promise<Item> {
  const { client, userId } = transaction;
  if (await findSyncState(transaction, 'item', id)) throw createNotFoundError('item', id);
  if ((await countItems(transaction)) >= LIMITS.itemsPerUser) {
    throw new ApiError(
      'item_limit_reached',
      `The account has reached the limit of ${LIMITS.itemsPerUser} items`,
    );
  }
  const { currency } = await getRecord(client, userId, 'user', userId);
  return insertRecord(transaction, 'item', id, {
    ...BLANK_ITEM_FIELDS,
    closetId,
    currency,
    status: 'processing',
    originalImageKey: photo.key,
    originalAspectRatio: photo.width / photo.height,
  });
}

/** An item past its first review keeps its status and images until processing succeeds. */
async function markItemProcessing(
  transaction: UserTransaction,
  item: Item,
  request: ProcessRequest,
  photo: Media,
): Promise<void> {
  const firstProcessingFields = {
    status: 'processing',
    processingMode: request.processingMode,
    originalImageKey: photo.key,
    originalAspectRatio: photo.width / photo.height,
    fullBodyImageKey: getFullBodyImageKey(request),
    boundingBox: request.boundingBox,
  } as const;
  await updateRecord(transaction, 'item', item.id, {
    ...(isPastProcessing(item) ? {} : firstProcessingFields),
    isProcessing: true,
    processingRequestId: request.requestId,
    failureReason: null,
  });
}

export function requestProcessing(
  dependencies: AppDependencies,
  userId: string,
  itemId: string,
  request: ProcessRequest,
): Promise<void> {
  const { requestId, originalImageKey, processingMode, boundingBox } = request;
  const pendingRequest = { userId, itemId, requestId };

  return withUserLock(dependencies, userId, async (transaction) => {
    const { client } = transaction;
    const existingItem = await findRecord(client, userId, 'item', itemId);
    if (existingItem && (await isKnownRequest(client, pendingRequest))) return;
    if (existingItem && isPastProcessing(existingItem) && processingMode === 'full_body') {
      // A retry that crossed with the result: detecting again would duplicate the cards.
      if (existingItem.processingMode === 'full_body') return;
      throw new ApiError('invalid_request', `processingMode is full_body, but item ${itemId} is past review`);
    }

    const photo = await referencePhotos(transaction, request);
    const closetId = await resolveClosetId(transaction, request.closetId);
    // The job's rank in this user's backlog, so that a large batch does not starve other users.
    const priority = await countProcessingItems(transaction);
    const item = existingItem ?? (await insertItem(transaction, itemId, closetId, photo));
    await markItemProcessing(transaction, item, request, photo);
    await insertRequest(client, pendingRequest);
    await enqueueJob(
      client,
      processItemJob,
      { ...pendingRequest, originalImageKey, processingMode, boundingBox },
      { priority, jobKey: getJobKey(pendingRequest) },
    );
  });
}
