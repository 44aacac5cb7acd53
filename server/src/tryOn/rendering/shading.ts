import { LABEL, type Label } from '../../analysis/fullBody/labels.ts';
import type { RgbaImage } from '../../analysis/garmentAnalyzer.ts';
import type { Mask } from '../../analysis/pixels.ts';
import type { Body } from './body.ts';
import { findMedian } from './geometry.ts';
import { blurMask } from './maskFilters.ts';
import { samplePixels } from './maskSelection.ts';

/** The value of a shading mask that leaves a color unchanged. */
export const NEUTRAL_SHADE = 128;
const SHADED_LABELS: Label[] = ['top', 'bottom', 'dress', 'outerwear', 'legwear'];
/** Keeps the noise in dark fabric from reading as deep folds. */
const BRIGHTNESS_OFFSET = 40;
/** Log brightness differences beyond this come from a print, not from light. */
const MAX_FOLD_CONTRAST = 0.4;
/** A garment whose typical contrast is beyond this is patterned, and gives no shading. */
const MAX_PLAIN_CONTRAST = 0.2;
const SHADING_STRENGTH = 0.8;
const CHANNEL_SUM_COUNT = 3 * 255 + 1;

function sumChannels(pixels: Buffer, index: number): number {
  return pixels[index * 4]! + pixels[index * 4 + 1]! + pixels[index * 4 + 2]!;
}

function getLogBrightness(channelSum: number): number {
  return Math.log(channelSum / 3 + BRIGHTNESS_OFFSET);
}

/** Returns the shade for each sum of red, green and blue, in a garment with `sampledSums`. */
function createShadeTable(sampledSums: number[]): Uint8Array {
  const samples = sampledSums.map(getLogBrightness);
  const median = findMedian(samples);
  const typicalContrast = findMedian(samples.map((sample) => Math.abs(sample - median)));
  const strength = SHADING_STRENGTH * Math.exp(-((typicalContrast / MAX_PLAIN_CONTRAST) ** 2));
  return Uint8Array.from({ length: CHANNEL_SUM_COUNT }, (_, channelSum) => {
    const contrast = getLogBrightness(channelSum) - median;
    return NEUTRAL_SHADE * (1 + strength * contrast * Math.exp(-((contrast / MAX_FOLD_CONTRAST) ** 2)));
  });
}

/** Returns the folds and light of the worn clothes, without their colors and patterns. */
export function extractShading({ data: pixels }: RgbaImage, { labelMap, height }: Body): Promise<Mask> {
  const shadeTables = new Array<Uint8Array | null>(256).fill(null);
  for (const label of SHADED_LABELS) {
    const sampledSums = samplePixels(labelMap, label).map((index) => sumChannels(pixels, index));
    shadeTables[LABEL[label]] = createShadeTable(sampledSums);
  }

  const labels = labelMap.data;
  const shades = new Uint8Array(labels.length).fill(NEUTRAL_SHADE);
  for (let index = 0; index < shades.length; index++) {
    const shadeTable = shadeTables[labels[index]!];
    if (shadeTable) shades[index] = shadeTable[sumChannels(pixels, index)]!;
  }
  return blurMask({ ...labelMap, data: shades }, 0.002 * height);
}
