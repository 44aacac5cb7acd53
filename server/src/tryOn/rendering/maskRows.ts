import type { Mask } from '../../analysis/pixels.ts';
import { clampValue, getWidth, type Span } from './geometry.ts';

const MIN_COVERAGE = 128;
/** In fractions of a garment's length. */
const MAX_HEM_CURVE = 0.1;

/** Returns the covered intervals of row `y`, widest first. */
export function findRuns({ data, width, height }: Mask, y: number): Span[] {
  const rowStart = clampValue(Math.round(y), 0, height - 1) * width;
  const runs: Span[] = [];
  for (let x = 0; x < width; x++) {
    const left = x;
    while (x < width && data[rowStart + x]! >= MIN_COVERAGE) x++;
    if (x > left) runs.push({ left, right: x });
  }
  return runs.sort((first, second) => getWidth(second) - getWidth(first));
}

/** Returns the interval from the first to the last covered pixel of row `y`. */
export function findExtent(mask: Mask, y: number): Span | undefined {
  const runs = findRuns(mask, y);
  if (runs.length === 0) return undefined;
  return {
    left: Math.min(...runs.map(({ left }) => left)),
    right: Math.max(...runs.map(({ right }) => right)),
  };
}

export function measureExtent(mask: Mask, y: number): number {
  const extent = findExtent(mask, y);
  return extent ? getWidth(extent) : 0;
}

/** Returns the first row from `top` that is at least `minWidth` wide, or `bottom` when none is. */
export function findFirstWideRow(mask: Mask, top: number, bottom: number, minWidth: number): number {
  for (let y = top; y < bottom; y++) if (measureExtent(mask, y) >= minWidth) return y;
  return bottom;
}

/** Returns the row above `hem` where the corners of a curved hem end, for a garment that is `width` wide there. */
export function findHemCornerRow(mask: Mask, hem: number, width: number): number {
  const highestRow = (1 - MAX_HEM_CURVE) * hem;
  let y = hem;
  while (y > highestRow && measureExtent(mask, y) < 0.95 * width) y--;
  return y;
}
