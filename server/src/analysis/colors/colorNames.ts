import type { Color } from '../../items/vocabulary.ts';
import { getChroma, getHueDegrees, type Oklab } from './oklab.ts';

type Range = readonly [min: number, max: number];
/** An omitted range matches any value. A hue range may wrap past 360 degrees. */
type ColorRegion = { name: Color; lightness?: Range; chroma?: Range; hue?: Range };

const BLUE_HUES: Range = [215, 290];
const RED_HUES: Range = [345, 38];

/** Regions of Oklch space. The first match names the color. */
const COLOR_REGIONS: ColorRegion[] = [
  // Denim and navy are nearly gray in a photo, so a little blue is enough.
  { name: 'navy', hue: BLUE_HUES, chroma: [0.021, 0.13], lightness: [0, 0.4] },
  { name: 'blue', hue: BLUE_HUES, chroma: [0.018, 1], lightness: [0.4, 0.72] },

  { name: 'black', chroma: [0, 0.026], lightness: [0, 0.39] },
  { name: 'cream', hue: [65, 115], chroma: [0.026, 0.065], lightness: [0.85, 2] },
  { name: 'white', chroma: [0, 0.026], lightness: [0.8, 2] },
  { name: 'gray', chroma: [0, 0.022] },

  { name: 'beige', hue: [45, 105], chroma: [0, 0.085], lightness: [0.62, 2] },
  { name: 'yellow', hue: [66, 114], chroma: [0.1, 0.14], lightness: [0.57, 2] },
  { name: 'olive', hue: [90, 135], chroma: [0, 0.11], lightness: [0, 0.64] },
  { name: 'brown', hue: [38, 90], chroma: [0, 0.125], lightness: [0, 0.66] },
  { name: 'brown', hue: [20, 38], chroma: [0, 0.06], lightness: [0, 0.6] },
  { name: 'burgundy', hue: [340, 38], lightness: [0, 0.43] },
  { name: 'red', hue: [12, 34], chroma: [0.19, 1] },
  { name: 'red', hue: [10, 38], chroma: [0.11, 1], lightness: [0, 0.68] },
  { name: 'burgundy', hue: RED_HUES, chroma: [0, 0.15], lightness: [0, 0.52] },
  { name: 'orange', hue: [32, 74], chroma: [0.1, 1] },
  { name: 'pink', hue: [330, 55], lightness: [0.52, 2] },
  { name: 'pink', hue: [350, 10] },
  { name: 'orange', hue: [10, 74] },
  { name: 'yellow', hue: [74, 114] },
  { name: 'green', hue: [114, 200] },
  { name: 'blue', hue: [200, 285] },
];

function isInRange(value: number, range: Range | undefined): boolean {
  if (!range) return true;
  const [min, max] = range;
  return min <= max ? value >= min && value <= max : value >= min || value <= max;
}

export function getColorName(color: Oklab): Color {
  const region = COLOR_REGIONS.find(
    ({ lightness, chroma, hue }) =>
      isInRange(color.lightness, lightness) &&
      isInRange(getChroma(color), chroma) &&
      isInRange(getHueDegrees(color), hue),
  );
  // The regions leave only the hues between blue and pink.
  return region?.name ?? 'purple';
}
