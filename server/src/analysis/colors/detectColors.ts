import type { Color } from '../../items/vocabulary.ts';
import type { RgbaImage } from '../garmentAnalyzer.ts';
import { clusterColors } from './colorClusters.ts';
import { getColorName } from './colorNames.ts';
import { type Illuminant, NEUTRAL_ILLUMINANT } from './illuminant.ts';
import { convertToOklab } from './oklab.ts';
import { samplePixels } from './pixelSamples.ts';

const MAX_COLOR_COUNT = 3;
const MIN_SECONDARY_COLOR_SHARE = 0.17;
const MIN_SAMPLE_ALPHA = 128;

/** Returns up to three colors, the dominant one first. A cutout with no opaque area has none. */
export function detectColors(cutout: RgbaImage, illuminant: Illuminant = NEUTRAL_ILLUMINANT): Color[] {
  const samples = samplePixels(cutout, ({ alpha }) => alpha >= MIN_SAMPLE_ALPHA).map((sample) =>
    convertToOklab({
      red: sample.red / illuminant.red,
      green: sample.green / illuminant.green,
      blue: sample.blue / illuminant.blue,
    }),
  );
  if (samples.length === 0) return [];

  const shareByColor = new Map<Color, number>();
  for (const cluster of clusterColors(samples)) {
    const color = getColorName(cluster.center);
    shareByColor.set(color, (shareByColor.get(color) ?? 0) + cluster.samples.length / samples.length);
  }
  return [...shareByColor]
    .sort(([, firstShare], [, secondShare]) => secondShare - firstShare)
    .filter(([, share], rank) => rank === 0 || share >= MIN_SECONDARY_COLOR_SHARE)
    .slice(0, MAX_COLOR_COUNT)
    .map(([color]) => color);
}
