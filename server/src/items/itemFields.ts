import type { RecordFields } from '../sync/recordRepository.ts';
import type { EntityRecord } from '../sync/recordSchemas.ts';
import { getCategory } from './vocabulary.ts';

/** The fields of an item that neither the analyzer nor the user has described yet. */
export const BLANK_ITEM_FIELDS = {
  name: '',
  category: 'other',
  garmentType: null,
  colors: [],
  seasons: [],
  occasions: [],
  labelIds: [],
  brand: null,
  price: null,
  purchasedOn: null,
  notes: '',
  cutoutImageKey: null,
  cutoutAspectRatio: null,
  processingMode: 'single',
  processingRequestId: null,
  isProcessing: false,
  failureReason: null,
  duplicateOfItemId: null,
  fullBodyImageKey: null,
  boundingBox: null,
  confidence: null,
} satisfies Partial<RecordFields<'item'>>;

/** Whether the item has reached its first review. From then on, processing changes only its images. */
export function isPastProcessing({ status }: EntityRecord<'item'>): boolean {
  return status !== 'processing' && status !== 'failed';
}

/** Whether the item has left review for a closet or the archive. */
export function isSaved({ status }: EntityRecord<'item'>): boolean {
  return status === 'active' || status === 'archived';
}

type Classification = Pick<EntityRecord<'item'>, 'category' | 'garmentType'>;

/** The two fields can be set separately, and a type from another category is then no longer true. */
export function dropMismatchedGarmentType({ category, garmentType }: Classification): Classification {
  const isInCategory = garmentType !== null && getCategory(garmentType) === category;
  return { category, garmentType: isInCategory ? garmentType : null };
}
