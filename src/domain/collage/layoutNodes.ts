import type { Category, GarmentType, Item } from '../../types/records';
import { getRotatedSize, type Size } from './canvas';
import { getItemAspectRatio } from '../itemImage';

/** An item at its nominal size. `width` and `height` are its bounds after rotation. */
export type LayoutNode = Size & { item: Item; imageWidth: number; rotation: number };

// A nominal size is the side of a square with the item's area, roughly in centimeters. An area holds for
// sleeves spread or folded, where a width would not. Small items are enlarged to stay legible in a thumbnail.
const CATEGORY_SIZES: Record<Category, number> = {
  top: 66,
  bottom: 72,
  dress: 96,
  outerwear: 72,
  shoes: 40,
  bag: 42,
  accessory: 28,
  other: 48,
};

const GARMENT_TYPE_SIZES: Partial<Record<GarmentType, number>> = {
  'tank-top': 54,
  't-shirt': 63,
  top: 58,
  shorts: 50,
  skirt: 57,
  leggings: 62,
  coat: 82,
  raincoat: 78,
  boots: 44,
  sandals: 34,
  backpack: 44,
  tote: 45,
  hat: 31,
  scarf: 36,
  sunglasses: 19,
  jewelry: 19,
};

/** Limits the longer side of a slender item, such as a belt, relative to its nominal size. */
const MAX_SIDE_PER_SIZE = 1.4;

const CATEGORY_ROTATIONS: Partial<Record<Category, number>> = {
  outerwear: -4,
  shoes: -5,
  bag: 4,
  accessory: -6,
};

export function createLayoutNode(item: Item): LayoutNode {
  const aspectRatio = getItemAspectRatio(item);
  const size = (item.garmentType && GARMENT_TYPE_SIZES[item.garmentType]) ?? CATEGORY_SIZES[item.category];
  const imageWidth = Math.min(
    size * Math.sqrt(aspectRatio),
    size * MAX_SIDE_PER_SIZE * Math.min(1, aspectRatio),
  );
  const rotation = CATEGORY_ROTATIONS[item.category] ?? 0;
  const bounds = getRotatedSize({ width: imageWidth, height: imageWidth / aspectRatio }, rotation);
  return { item, imageWidth, rotation, ...bounds };
}

export function isGarment({ item }: LayoutNode): boolean {
  return item.category !== 'shoes' && item.category !== 'bag' && item.category !== 'accessory';
}

const CATEGORY_LEVELS: Record<Category, number> = {
  outerwear: 0.1,
  top: 0.15,
  dress: 0.3,
  other: 0.4,
  accessory: 0.45,
  bag: 0.55,
  bottom: 0.8,
  shoes: 1,
};

/** Returns where the item is worn, from 0 at the head to 1 at the feet. */
export function getBodyLevel({ item }: LayoutNode): number {
  return item.garmentType === 'hat' ? 0 : CATEGORY_LEVELS[item.category];
}
