import type { Schemas } from '../types/records';

/** The type holds the server's values as literals, so a limit that differs does not compile. */
export const LIMITS: Schemas['Limits'] = {
  emailLength: 254,
  closetNameLength: 40,
  labelNameLength: 24,
  itemNameLength: 60,
  brandLength: 40,
  itemNotesLength: 500,
  priceCents: 2_000_000_000,
  outfitNameLength: 60,
  minOutfitItemCount: 2,
  maxOutfitItemCount: 12,
  wearNoteLength: 200,
  wearItemCount: 24,
  cityLength: 80,
  chatMessageLength: 1000,
  chatMessagesPerDay: 50,
  tryOnItemCount: 4,
  tryOnsPerDay: 5,
  imageBytes: 8_388_608,
  imageSidePixels: 2048,
  imagePixels: 50_000_000,
  jsonBodyBytes: 1_048_576,
  editsPerSync: 500,
  uploadsPerDay: 2000,
  itemsPerUser: 10_000,
};
