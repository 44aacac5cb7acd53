import { type Mask, openMask, readMask } from '../../analysis/pixels.ts';

/** The smallest sigma for which sharp's blur has an effect. */
const MIN_SIGMA = 0.6;

export function blurMask(mask: Mask, sigma: number): Promise<Mask> {
  return readMask(openMask(mask).blur({ sigma: Math.max(MIN_SIGMA, sigma), minAmplitude: 0.05 }));
}

/** Grows `mask` by about `radius` pixels, with a soft edge. */
export async function growMask(mask: Mask, radius: number): Promise<Mask> {
  const blurred = await blurMask(mask, radius * 0.75);
  return readMask(openMask(blurred).linear(6, 0));
}

export function invertMask(mask: Mask): Promise<Mask> {
  return readMask(openMask(mask).negate());
}
