import type { Mask } from '../pixels.ts';
import { LABEL, type Label, LABEL_COUNT } from './labels.ts';
import type { ParsedPerson } from './personParsing.ts';

/** The value of a pixel outside the matte. Inside it, LABEL.background marks a phone or residue. */
export const OUTSIDE_MATTE = 255;
const MIN_MATTE_COVERAGE = 128;
/**
 * The matte locates the outline better than the parser does, so background needs strong evidence.
 * Skin needs little, because a finger in a cutout looks worse than a notch.
 */
const LABEL_WEIGHTS = new Float32Array(LABEL_COUNT)
  .fill(1)
  .with(LABEL.background, 0.25)
  .with(LABEL.skin, 1.3);

/** One LABEL index or OUTSIDE_MATTE per pixel, row by row. */
export type LabelMap = { data: Uint8Array; width: number; height: number };

export function countPixels({ data }: LabelMap | Mask, value: number): number {
  let count = 0;
  for (let pixel = 0; pixel < data.length; pixel++) if (data[pixel] === value) count++;
  return count;
}

/** Gives each pixel of the person its most probable label. */
export function createLabelMap({ labels, grid }: Pick<ParsedPerson, 'labels' | 'grid'>): LabelMap {
  const data = new Uint8Array(labels.width * labels.height).fill(OUTSIDE_MATTE);
  for (let pixel = 0; pixel < data.length; pixel++) {
    if (grid.data[pixel * 4 + 3]! < MIN_MATTE_COVERAGE) continue;
    let bestScore = -1;
    for (let label = 0; label < LABEL_COUNT; label++) {
      const score = labels.data[pixel * LABEL_COUNT + label]! * LABEL_WEIGHTS[label]!;
      if (score <= bestScore) continue;
      bestScore = score;
      data[pixel] = label;
    }
  }
  return { data, width: labels.width, height: labels.height };
}

/** Returns a mask that is 255 where `labelMap` has one of `labels`. */
export function selectLabels(labelMap: LabelMap, labels: readonly Label[]): Mask {
  const coverageByLabel = new Uint8Array(256);
  for (const label of labels) coverageByLabel[LABEL[label]] = 255;
  const data = new Uint8Array(labelMap.data.length);
  for (let pixel = 0; pixel < data.length; pixel++) data[pixel] = coverageByLabel[labelMap.data[pixel]!]!;
  return { ...labelMap, data };
}
