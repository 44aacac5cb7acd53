import type { RgbaImage } from '../garmentAnalyzer.ts';
import type { Mask } from '../pixels.ts';
import { convertToOklab, getChroma, getHueDegrees, type LinearRgb, type Oklab } from './oklab.ts';
import { samplePixels } from './pixelSamples.ts';

/** The color that a white surface has in a photo. */
export type Illuminant = LinearRgb;

export const NEUTRAL_ILLUMINANT: Illuminant = { red: 1, green: 1, blue: 1 };

const HIGHLIGHT_FRACTION = 0.1;
const MIN_PALE_LIGHTNESS = 0.68;
/** The tints that lamps and shade give a white surface. Any other tint is the surface's own color. */
const LIGHT_TINTS = [
  { minHue: 55, maxHue: 115, maxChroma: 0.07 },
  { minHue: 230, maxHue: 290, maxChroma: 0.035 },
];
/** A pale surface may owe part of its tint to its own color, so the tint is removed only in part. */
const TINT_CORRECTION_EXPONENT = 0.7;
const MAX_UNTINTED_CHROMA = 0.008;
const WHITE_SURFACE_LUMINANCE = 0.8;
const MIN_EXPOSURE = 0.62;

function getLuminance({ red, green, blue }: LinearRgb): number {
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function mapChannels(getValue: (channel: keyof LinearRgb) => number): LinearRgb {
  return { red: getValue('red'), green: getValue('green'), blue: getValue('blue') };
}

function averageHighlights(samples: LinearRgb[]): LinearRgb {
  const highlights = samples
    .toSorted((first, second) => getLuminance(second) - getLuminance(first))
    .slice(0, Math.ceil(samples.length * HIGHLIGHT_FRACTION));
  return mapChannels((channel) =>
    highlights.reduce((sum, sample) => sum + sample[channel] / highlights.length, 0),
  );
}

function isTintedByLight(background: Oklab, foreground: Oklab): boolean {
  const hue = getHueDegrees(background);
  const isPlausibleTint = LIGHT_TINTS.some(
    ({ minHue, maxHue, maxChroma }) => hue >= minHue && hue <= maxHue && getChroma(background) <= maxChroma,
  );
  // Tinted light would also tint a pale garment. A white shirt on a pine floor is lit neutrally.
  const sharedChroma = (foreground.a * background.a + foreground.b * background.b) / getChroma(background);
  const isContradicted = foreground.lightness >= MIN_PALE_LIGHTNESS && sharedChroma < MAX_UNTINTED_CHROMA;
  return background.lightness >= MIN_PALE_LIGHTNESS && isPlausibleTint && !isContradicted;
}

/** Takes the tint from the background's highlights, and the exposure from the whole photo's. */
export function estimateIlluminant(photo: RgbaImage, foreground: Mask): Illuminant {
  const isBackground = ({ x, y }: { x: number; y: number }): boolean => {
    const row = Math.floor(y * foreground.height);
    return foreground.data[row * foreground.width + Math.floor(x * foreground.width)] === 0;
  };
  const backgroundSamples = samplePixels(photo, isBackground);
  const foregroundSamples = samplePixels(photo, (point) => !isBackground(point));

  const reference = averageHighlights(backgroundSamples);
  const tint = isTintedByLight(
    convertToOklab(reference),
    convertToOklab(averageHighlights(foregroundSamples)),
  )
    ? mapChannels((channel) => (reference[channel] / getLuminance(reference)) ** TINT_CORRECTION_EXPONENT)
    : NEUTRAL_ILLUMINANT;

  const highlightLuminance = getLuminance(averageHighlights([...backgroundSamples, ...foregroundSamples]));
  const exposure = Math.min(1, Math.max(MIN_EXPOSURE, highlightLuminance / WHITE_SURFACE_LUMINANCE));
  return mapChannels((channel) => tint[channel] * exposure);
}
