import type { Sharp } from 'sharp';
import { type Mask, openMask, readMask } from '../../analysis/pixels.ts';

/** The smallest sigma for which sharp's blur has an effect. */
const MIN_SIGMA = 0.6;
const MIN_AMPLITUDE = 0.05;
/** With these, a blurred edge reaches half coverage about one radius from where it was. */
const SIGMA_PER_RADIUS = 0.75;
const EDGE_GAIN = 6;

/** Returns how many pixels a blur with `sigma` spreads a mask by. */
export function getBlurRadius(sigma: number): number {
  return Math.ceil(Math.max(MIN_SIGMA, sigma) * Math.sqrt(-2 * Math.log(MIN_AMPLITUDE))) + 1;
}

function openBlurredMask(mask: Mask, sigma: number): Sharp {
  return openMask(mask).blur({ sigma: Math.max(MIN_SIGMA, sigma), minAmplitude: MIN_AMPLITUDE });
}

export function blurMask(mask: Mask, sigma: number): Promise<Mask> {
  return readMask(openBlurredMask(mask, sigma));
}

/** Blurs `mask` and steepens the edge again around half coverage, which leaves it smooth but crisp. */
export function smoothOutline(mask: Mask, sigma: number): Promise<Mask> {
  return readMask(openBlurredMask(mask, sigma).linear(2.3, -207));
}

/** Grows `mask` by about `radius` pixels, with a soft edge. */
export function growMask(mask: Mask, radius: number): Promise<Mask> {
  return readMask(openBlurredMask(mask, radius * SIGMA_PER_RADIUS).linear(EDGE_GAIN, 0));
}

/** Shrinks `mask` by about `radius` pixels, with a soft edge. */
export function shrinkMask(mask: Mask, radius: number): Promise<Mask> {
  return readMask(openBlurredMask(mask, radius * SIGMA_PER_RADIUS).linear(EDGE_GAIN, 255 * (1 - EDGE_GAIN)));
}

/** Returns what lies further than about `radius` pixels from `mask`. */
export function selectSurroundings(mask: Mask, radius: number): Promise<Mask> {
  return readMask(openBlurredMask(mask, radius * SIGMA_PER_RADIUS).linear(-EDGE_GAIN, 255));
}
