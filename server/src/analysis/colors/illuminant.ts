import type { RgbaImage } from '../garmentAnalyzer.ts';
import type { Mask } from '../pixels.ts';
import { convertToOklab, getChroma, type LinearRgb } from './oklab.ts';
import { samplePixels } from './pixelSamples.ts';

/** The color that a white surface has in a photo. */
export type Illuminant = LinearRgb;

export const NEUTRAL_ILLUMINANT: Illuminant = { red: 1, green: 1, blue: 1 };

const HIGHLIGHT_FRACTION = 0.1;
/** A background beyond these limits is a colored or dark surface, and says nothing about the light. */
const MAX_REFERENCE_CHROMA = 0.05;
const MIN_REFERENCE_LIGHTNESS = 0.6;
/** A pale surface may owe part of its tint to its own color, so the tint is removed only in part. */
const TINT_CORRECTION_EXPONENT = 0.6;
const WHITE_SURFACE_LUMINANCE = 0.8;
const MIN_EXPOSURE = 0.62;

function getLuminance({ red, green, blue }: LinearRgb): number {
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function averageHighlights(samples: LinearRgb[]): LinearRgb {
  const highlights = samples
    .toSorted((first, second) => getLuminance(second) - getLuminance(first))
    .slice(0, Math.ceil(samples.length * HIGHLIGHT_FRACTION));
  const averageChannel = (channel: keyof LinearRgb): number =>
    highlights.reduce((sum, sample) => sum + sample[channel] / highlights.length, 0);
  return { red: averageChannel('red'), green: averageChannel('green'), blue: averageChannel('blue') };
}

function estimateTint(backgroundSamples: LinearRgb[]): LinearRgb {
  const reference = averageHighlights(backgroundSamples);
  const color = convertToOklab(reference);
  if (color.lightness < MIN_REFERENCE_LIGHTNESS || getChroma(color) > MAX_REFERENCE_CHROMA) {
    return NEUTRAL_ILLUMINANT;
  }
  const getTint = (channel: number): number =>
    (channel / getLuminance(reference)) ** TINT_CORRECTION_EXPONENT;
  return { red: getTint(reference.red), green: getTint(reference.green), blue: getTint(reference.blue) };
}

/** Takes the tint from the background's highlights, and the exposure from the whole photo's. */
export function estimateIlluminant(photo: RgbaImage, foreground: Mask): Illuminant {
  const backgroundSamples = samplePixels(photo, ({ x, y }) => {
    const row = Math.floor(y * foreground.height);
    return foreground.data[row * foreground.width + Math.floor(x * foreground.width)] === 0;
  });
  const tint = estimateTint(backgroundSamples);
  const highlightLuminance = getLuminance(averageHighlights(samplePixels(photo, () => true)));
  const exposure = Math.min(1, Math.max(MIN_EXPOSURE, highlightLuminance / WHITE_SURFACE_LUMINANCE));
  return { red: tint.red * exposure, green: tint.green * exposure, blue: tint.blue * exposure };
}
