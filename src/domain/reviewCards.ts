import type { Item } from '../types/records';
import type { Upload } from '../types/uploads';

/** A photo on its way to the closet. While it has an upload, the upload decides its state. */
export type ReviewCard = { itemId: string } & (
  | { state: 'uploading' | 'uploadFailed'; upload: Upload; item: Item | undefined }
  | { state: 'processing' | 'failed' | 'ready'; upload?: undefined; item: Item }
);

export type ReviewRow = { key: string } & (
  | { type: 'card'; card: ReviewCard; markerNumber?: number }
  /** A full-body photo in which no garment has been found yet. */
  | { type: 'fullBodyPhoto'; card: ReviewCard }
  | { type: 'groupHeader'; fullBodyImageKey: string; cards: ReviewCard[] }
);

export type ReviewCounts = {
  totalCount: number;
  readyCount: number;
  pendingCount: number;
  failedCount: number;
};

const isInReview = ({ status }: Item): boolean => status !== 'active' && status !== 'archived';

function createUploadCard(upload: Upload, item?: Item): ReviewCard {
  return { itemId: upload.itemId, state: upload.errorCode ? 'uploadFailed' : 'uploading', upload, item };
}

function createItemCard(item: Item): ReviewCard {
  if (item.isProcessing) return { itemId: item.id, state: 'processing', item };
  return { itemId: item.id, state: item.status === 'failed' ? 'failed' : 'ready', item };
}

/** The cards of `items` that are in review, then those of the uploads that have no item yet. */
export function listReviewCards(items: readonly Item[], uploads: readonly Upload[]): ReviewCard[] {
  const unmatchedUploads = new Map(uploads.map((upload) => [upload.itemId, upload]));
  const cards: ReviewCard[] = [];
  for (const item of items) {
    const upload = unmatchedUploads.get(item.id);
    unmatchedUploads.delete(item.id);
    if (isInReview(item)) cards.push(upload ? createUploadCard(upload, item) : createItemCard(item));
  }
  return [...cards, ...[...unmatchedUploads.values()].map((upload) => createUploadCard(upload))];
}

export function countReviewCards(cards: readonly ReviewCard[]): ReviewCounts {
  const countStates = (...states: ReviewCard['state'][]): number =>
    cards.filter((card) => states.includes(card.state)).length;
  return {
    totalCount: cards.length,
    readyCount: countStates('ready'),
    pendingCount: countStates('uploading', 'processing'),
    failedCount: countStates('failed', 'uploadFailed'),
  };
}

export function getCardBoundingBox({ upload, item }: ReviewCard): Item['boundingBox'] {
  return upload?.boundingBox ?? item?.boundingBox ?? null;
}

function isUndetectedFullBodyPhoto({ upload, item }: ReviewCard): boolean {
  if (upload) return upload.processingMode === 'full_body';
  return item.processingMode === 'full_body' && item.status !== 'review';
}

function getGroupKey(card: ReviewCard): string | null {
  if (isUndetectedFullBodyPhoto(card)) return null;
  return card.upload?.fullBodyImageKey ?? card.item?.fullBodyImageKey ?? null;
}

/** Gathers the garments of each full-body photo under a header, numbered from head to toe. */
export function listReviewRows(cards: readonly ReviewCard[]): ReviewRow[] {
  const getTop = (card: ReviewCard): number => getCardBoundingBox(card)?.y ?? 1;
  const listedGroupKeys = new Set<string>();
  return cards.flatMap((card): ReviewRow[] => {
    const groupKey = getGroupKey(card);
    if (groupKey === null) {
      return [{ key: card.itemId, type: isUndetectedFullBodyPhoto(card) ? 'fullBodyPhoto' : 'card', card }];
    }
    if (listedGroupKeys.has(groupKey)) return [];
    listedGroupKeys.add(groupKey);
    const groupCards = cards
      .filter((candidate) => getGroupKey(candidate) === groupKey)
      .sort((first, second) => getTop(first) - getTop(second));
    return [
      { key: groupKey, type: 'groupHeader', fullBodyImageKey: groupKey, cards: groupCards },
      ...groupCards.map((groupCard, index): ReviewRow => ({
        key: groupCard.itemId,
        type: 'card',
        card: groupCard,
        markerNumber: index + 1,
      })),
    ];
  });
}

/** The full-body photo that `item` can still be cropped from. */
export function getFullBodyImageKey(item: Item): string | null {
  if (!isInReview(item)) return null;
  const hasFailedDetection = item.processingMode === 'full_body' && item.status === 'failed';
  return hasFailedDetection ? item.originalImageKey : item.fullBodyImageKey;
}
