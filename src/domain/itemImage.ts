import type { Item } from '../types/records';

/** An item shows its cutout, or its original photo when it has none. */
export function getItemImageKey(item: Item): string {
  return item.cutoutImageKey ?? item.originalImageKey;
}

export function getItemAspectRatio(item: Item): number {
  return (item.cutoutImageKey && item.cutoutAspectRatio) || item.originalAspectRatio;
}
