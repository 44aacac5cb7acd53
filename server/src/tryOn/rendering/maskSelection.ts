import type { LabelMap } from '../../analysis/fullBody/labelMap.ts';
import { LABEL, type Label } from '../../analysis/fullBody/labels.ts';
import type { Mask } from '../../analysis/pixels.ts';

/** Thousands of pixels give a region's median as well as all of them. */
const SAMPLE_STRIDE = 23;

type PixelPredicate = (x: number, y: number, index: number) => boolean;

/** Returns the part of `mask` where `isKept` holds. */
export function filterMask(mask: Mask, isKept: PixelPredicate): Mask {
  const data = new Uint8Array(mask.data.length);
  const { data: coverage, width, height } = mask;
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      if (coverage[index] !== 0 && isKept(x, y, index)) data[index] = coverage[index]!;
    }
  }
  return { data, width, height };
}

/** Like `filterMask` on the mask of `labels`, in one pass. */
export function filterLabels(labelMap: LabelMap, labels: Label[], isKept: PixelPredicate): Mask {
  const isSelected = new Uint8Array(256);
  for (const label of labels) isSelected[LABEL[label]] = 1;
  const data = new Uint8Array(labelMap.data.length);
  const { data: pixelLabels, width, height } = labelMap;
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      if (isSelected[pixelLabels[index]!] === 1 && isKept(x, y, index)) data[index] = 255;
    }
  }
  return { data, width, height };
}

/** Returns the indexes of an even sample of the pixels with `label`. */
export function samplePixels({ data }: LabelMap, label: Label): number[] {
  const value = LABEL[label];
  const indexes: number[] = [];
  for (let index = 0; index < data.length; index += SAMPLE_STRIDE) {
    if (data[index] === value) indexes.push(index);
  }
  return indexes;
}
