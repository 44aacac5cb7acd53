import type { RecordFields } from '../sync/recordRepository.ts';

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
