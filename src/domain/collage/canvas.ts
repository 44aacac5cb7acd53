import type { CollagePlacement } from '../../types/records';
import { clampValue } from '../numbers';

/** Width divided by height. */
export const CANVAS_ASPECT_RATIO = 3 / 4;

/** The range of an item's longer side in the editor, as a fraction of the canvas width. */
const MIN_ITEM_SIDE = 0.05;
const MAX_ITEM_SIDE = 1.6;
/** The least distance from an item's center to a canvas edge, so that part of it can always be touched. */
const MIN_CENTER_INSET = 0.04;
/** An item with this many times the area of one behind it lets touches through to that one. */
const MAX_COVERING_AREA_RATIO = 2;

export type Size = { width: number; height: number };
/** `x` and `y` are the center. */
export type Box = Size & { x: number; y: number };

export function getRotatedSize({ width, height }: Size, rotationDegrees: number): Size {
  const sine = Math.abs(Math.sin((rotationDegrees * Math.PI) / 180));
  const cosine = Math.abs(Math.cos((rotationDegrees * Math.PI) / 180));
  return { width: width * cosine + height * sine, height: width * sine + height * cosine };
}

/** Returns the axis-aligned bounds of a placement as fractions of the canvas width and height. */
export function getPlacementBounds(placement: CollagePlacement, aspectRatio: number): Box {
  const size = { width: placement.width, height: placement.width / aspectRatio };
  const { width, height } = getRotatedSize(size, placement.rotation);
  return { x: placement.x, y: placement.y, width, height: height * CANVAS_ASPECT_RATIO };
}

export function getOverlapArea(first: Box, second: Box): number {
  const width = (first.width + second.width) / 2 - Math.abs(first.x - second.x);
  const height = (first.height + second.height) / 2 - Math.abs(first.y - second.y);
  return (
    clampValue(width, 0, Math.min(first.width, second.width)) *
    clampValue(height, 0, Math.min(first.height, second.height))
  );
}

/** Keeps a placement on the canvas at a usable size. Gestures call it on the UI thread. */
export function clampPlacement(placement: CollagePlacement, aspectRatio: number): CollagePlacement {
  'worklet';
  const widthPerLongerSide = Math.min(1, aspectRatio);
  return {
    itemId: placement.itemId,
    x: clampValue(placement.x, MIN_CENTER_INSET, 1 - MIN_CENTER_INSET),
    y: clampValue(placement.y, MIN_CENTER_INSET, 1 - MIN_CENTER_INSET),
    width: clampValue(
      placement.width,
      MIN_ITEM_SIDE * widthPerLongerSide,
      MAX_ITEM_SIDE * widthPerLongerSide,
    ),
    rotation: placement.rotation % 360,
  };
}

/** A relative change: `x` and `y` in canvas fractions, `scale` as a factor and `rotation` in degrees. */
export type PlacementChange = { x?: number; y?: number; scale?: number; rotation?: number };

export function changePlacement(
  placement: CollagePlacement,
  aspectRatio: number,
  { x = 0, y = 0, scale = 1, rotation = 0 }: PlacementChange,
): CollagePlacement {
  'worklet';
  const changedPlacement = {
    itemId: placement.itemId,
    x: placement.x + x,
    y: placement.y + y,
    width: placement.width * scale,
    rotation: placement.rotation + rotation,
  };
  return clampPlacement(changedPlacement, aspectRatio);
}

/** Whether the rotated item covers `point`. An item smaller than `minSide` is tested at that size. */
export function containsPoint(
  placement: CollagePlacement,
  aspectRatio: number,
  point: { x: number; y: number },
  minSide: number,
): boolean {
  'worklet';
  const offsetX = point.x - placement.x;
  const offsetY = (point.y - placement.y) / CANVAS_ASPECT_RATIO;
  const angle = (placement.rotation * Math.PI) / 180;
  const localX = offsetX * Math.cos(angle) + offsetY * Math.sin(angle);
  const localY = offsetY * Math.cos(angle) - offsetX * Math.sin(angle);
  return (
    Math.abs(localX) <= Math.max(placement.width, minSide) / 2 &&
    Math.abs(localY) <= Math.max(placement.width / aspectRatio, minSide) / 2
  );
}

/**
 * Returns the front item under `point`. A much smaller item behind it wins, because it may be showing through
 * the transparent corners of a large garment.
 */
export function findItemIdAtPoint(
  placements: CollagePlacement[],
  aspectRatios: Record<string, number>,
  point: { x: number; y: number },
  minSide: number,
): string | null {
  'worklet';
  let foundItemId: string | null = null;
  let foundArea = Infinity;
  for (const placement of placements) {
    const aspectRatio = aspectRatios[placement.itemId] ?? 1;
    const area = (placement.width * placement.width) / aspectRatio;
    if (area < MAX_COVERING_AREA_RATIO * foundArea && containsPoint(placement, aspectRatio, point, minSide)) {
      foundItemId = placement.itemId;
      foundArea = area;
    }
  }
  return foundItemId;
}
