import { LABEL } from '../../analysis/fullBody/labels.ts';
import type { RgbaImage } from '../../analysis/garmentAnalyzer.ts';
import type { Mask } from '../../analysis/pixels.ts';
import type { Body } from './body.ts';
import { findMedian } from './geometry.ts';
import { blurMask } from './maskFilters.ts';

/** The value of a shading mask that leaves a color unchanged. */
export const NEUTRAL_SHADE = 128;
const SHADED_LABELS = [LABEL.top, LABEL.bottom, LABEL.dress, LABEL.outerwear, LABEL.legwear];
const SAMPLE_STRIDE = 7;
/** Keeps the noise in dark fabric from reading as deep folds. */
const BRIGHTNESS_OFFSET = 40;
/** Log brightness differences beyond this come from a print, not from light. */
const MAX_FOLD_CONTRAST = 0.4;
/** A garment whose typical contrast is beyond this is patterned, and gives no shading. */
const MAX_PLAIN_CONTRAST = 0.2;
const SHADING_STRENGTH = 0.8;

/** Returns the folds and light of the worn clothes, without their colors and patterns. */
export function extractShading({ data }: RgbaImage, { labelMap, height }: Body): Promise<Mask> {
  const getBrightness = (index: number): number =>
    Math.log((data[index * 4]! + data[index * 4 + 1]! + data[index * 4 + 2]!) / 3 + BRIGHTNESS_OFFSET);
  const shades = new Uint8Array(labelMap.data.length).fill(NEUTRAL_SHADE);

  for (const label of SHADED_LABELS) {
    const samples: number[] = [];
    for (let index = 0; index < shades.length; index += SAMPLE_STRIDE) {
      if (labelMap.data[index] === label) samples.push(getBrightness(index));
    }
    const median = findMedian(samples);
    const typicalContrast = findMedian(samples.map((sample) => Math.abs(sample - median)));
    const strength = SHADING_STRENGTH * Math.exp(-((typicalContrast / MAX_PLAIN_CONTRAST) ** 2));
    for (let index = 0; index < shades.length; index++) {
      if (labelMap.data[index] !== label) continue;
      const contrast = getBrightness(index) - median;
      shades[index] =
        NEUTRAL_SHADE * (1 + strength * contrast * Math.exp(-((contrast / MAX_FOLD_CONTRAST) ** 2)));
    }
  }
  return blurMask({ ...labelMap, data: shades }, 0.002 * height);
}
