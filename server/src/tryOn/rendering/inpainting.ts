import type { RgbaImage } from '../../analysis/garmentAnalyzer.ts';
import type { Mask } from '../../analysis/pixels.ts';
import { getWidth, interpolateLinear, smoothStep, type Span } from './geometry.ts';
import { findRuns } from './maskRows.ts';

/** Returns the column `distance` pixels into `run` from its left edge, reflecting at both ends. */
function reflectIntoRun(run: Span, distance: number): number {
  const phase = distance % (2 * getWidth(run));
  return run.left + Math.min(phase, 2 * getWidth(run) - 1 - phase);
}

/** Fills the pixels of `row` from the end of `before` to the start of `after`. A missing run is the row's end. */
function fillGap(row: Buffer, before: Span | undefined, after: Span | undefined): void {
  const start = before?.right ?? 0;
  const end = after?.left ?? row.length / 4;
  for (let x = start; x < end; x++) {
    const fromBefore = before && reflectIntoRun(before, x - before.left);
    const fromAfter = after && reflectIntoRun(after, end - 1 - x);
    const first = (fromBefore ?? fromAfter ?? x) * 4;
    const second = (fromAfter ?? fromBefore ?? x) * 4;
    const weight = first === second ? 0 : smoothStep(0.3, 0.7, (x - start) / (end - start));
    for (let channel = 0; channel < 3; channel++) {
      row[x * 4 + channel] = interpolateLinear(row[first + channel]!, row[second + channel]!, weight);
    }
  }
}

/**
 * Replaces the colors outside `known` with mirror images of their row's known pixels, which continues
 * patterns, floors and steps. Runs below `minRunWidth` are replaced too. Alpha is unchanged.
 */
export function inpaintRows(image: RgbaImage, known: Mask, minRunWidth: number): RgbaImage {
  const data = Buffer.from(image.data);
  const getRow = (y: number): Buffer => data.subarray(y * image.width * 4, (y + 1) * image.width * 4);
  const filledRows: number[] = [];
  const emptyRows: number[] = [];
  for (let y = 0; y < image.height; y++) {
    const runs = findRuns(known, y)
      .filter((run) => getWidth(run) >= minRunWidth)
      .sort((first, second) => first.left - second.left);
    const row = getRow(y);
    for (let gap = 0; gap <= runs.length; gap++) fillGap(row, runs[gap - 1], runs[gap]);
    (runs.length > 0 ? filledRows : emptyRows).push(y);
  }
  for (const y of emptyRows) {
    const source = getRow(filledRows.find((filledRow) => filledRow > y) ?? filledRows.at(-1) ?? y);
    const row = getRow(y);
    for (let offset = 0; offset < row.length; offset++) if (offset % 4 !== 3) row[offset] = source[offset]!;
  }
  return { ...image, data };
}
