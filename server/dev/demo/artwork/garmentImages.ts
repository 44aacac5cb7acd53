import { fileURLToPath } from 'node:url';

import type { GarmentName } from './garments.ts';

/** Returns the path of a garment's committed rendering: a WebP file with alpha, trimmed to its bounds. */
export function getGarmentImagePath(garmentName: GarmentName): string {
  return fileURLToPath(new URL(`images/${garmentName}.webp`, import.meta.url));
}
