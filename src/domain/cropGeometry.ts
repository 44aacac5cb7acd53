import type { BoundingBox } from '../types/uploads';
import { clampValue } from './numbers';

export const FULL_CROP: BoundingBox = { x: 0, y: 0, width: 1, height: 1 };
export const CENTER_CROP: BoundingBox = { x: 0.2, y: 0.25, width: 0.6, height: 0.4 };
export const MIN_CROP_FRACTION = 0.06;

export type CropCorner = { horizontalEdge: 'left' | 'right'; verticalEdge: 'top' | 'bottom' };

// All lengths are fractions of the image. The worklets run on the UI thread during a drag.

export function moveCrop(crop: BoundingBox, deltaX: number, deltaY: number): BoundingBox {
  'worklet';
  return {
    ...crop,
    x: clampValue(crop.x + deltaX, 0, 1 - crop.width),
    y: clampValue(crop.y + deltaY, 0, 1 - crop.height),
  };
}

function resizeSpan(start: number, length: number, movesStart: boolean, delta: number): [number, number] {
  'worklet';
  if (!movesStart)
    return [start, clampValue(length + delta, Math.min(MIN_CROP_FRACTION, 1 - start), 1 - start)];
  const nextStart = clampValue(start + delta, 0, start + length - MIN_CROP_FRACTION);
  return [nextStart, start + length - nextStart];
}

export function moveCropCorner(
  crop: BoundingBox,
  corner: CropCorner,
  deltaX: number,
  deltaY: number,
): BoundingBox {
  'worklet';
  const [x, width] = resizeSpan(crop.x, crop.width, corner.horizontalEdge === 'left', deltaX);
  const [y, height] = resizeSpan(crop.y, crop.height, corner.verticalEdge === 'top', deltaY);
  return { x, y, width, height };
}

/** The same region after the image turns a quarter clockwise. */
export function rotateCrop({ x, y, width, height }: BoundingBox): BoundingBox {
  return { x: Math.max(0, 1 - y - height), y: x, width: height, height: width };
}

/** The largest size of `aspectRatio` that fits within `bounds`. */
export function fitAspectRatio(
  aspectRatio: number,
  bounds: { width: number; height: number },
): { width: number; height: number } {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}
