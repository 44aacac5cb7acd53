import type { Mask } from '../../analysis/pixels.ts';
import { clampValue, getWidth, type Span } from './geometry.ts';

const MIN_COVERAGE = 128;

/** Returns the covered intervals of row `y`, widest first. */
export function findRuns({ data, width, height }: Mask, y: number): Span[] {
  const rowStart = clampValue(Math.round(y), 0, height - 1) * width;
  const runs: Span[] = [];
  for (let x = 0; x < width; x++) {
    if (data[rowStart + x]! < MIN_COVERAGE) continue;
    const previous = runs.at(-1);
    if (previous?.right === x) previous.right++;
    else runs.push({ left: x, right: x + 1 });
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

/** Returns the part of `mask` where `isKept` holds. */
export function filterMask(mask: Mask, isKept: (x: number, y: number, index: number) => boolean): Mask {
  const data = new Uint8Array(mask.data.length);
  const { data: coverage, width, height } = mask;
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      if (coverage[index] !== 0 && isKept(x, y, index)) data[index] = coverage[index]!;
    }
  }
  return { ...mask, data };
}

export function uniteMasks(first: Mask, ...others: Mask[]): Mask {
  const data = Uint8Array.from(first.data);
  for (const other of others) {
    for (let index = 0; index < data.length; index++)
      data[index] = Math.max(data[index]!, other.data[index]!);
  }
  return { ...first, data };
}
