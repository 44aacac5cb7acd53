import type { RgbaImage } from '../../analysis/garmentAnalyzer.ts';
import { extractAlpha, type Mask, openMask, readMask } from '../../analysis/pixels.ts';
import type { Body } from './body.ts';
import { interpolateLinear, smoothStep } from './geometry.ts';
import { blurMask } from './maskFilters.ts';
import { NEUTRAL_SHADE } from './shading.ts';
import { type Panel, warpPanels } from './warping.ts';

/** How far from its edge a garment curves away from the light, in standing heights. */
const ROUNDING_RADIUS = 0.011;
const EDGE_BRIGHTNESS = 0.72;
const SHADOW_OPACITY = 0.45;
const ANTIALIASING_SIGMA = 0.9;

/** The result under construction. Drawing changes `image` in place. */
export type Canvas = { image: RgbaImage; photo: RgbaImage; body: Body; shading: Mask | null };

/** Copies `source` onto the canvas where `mask` covers it. */
export function copyPixels({ image }: Canvas, source: RgbaImage, mask: Mask): void {
  for (let index = 0; index < mask.data.length; index++) {
    const opacity = mask.data[index]! / 255;
    if (opacity === 0) continue;
    for (let offset = index * 4; offset < index * 4 + 3; offset++) {
      image.data[offset] = interpolateLinear(image.data[offset]!, source.data[offset]!, opacity);
    }
  }
}

/** Brings the photo's own pixels under `mask` back to the front. */
export async function restorePhoto(canvas: Canvas, mask: Mask): Promise<void> {
  const smoothMask = await blurMask(mask, 0.002 * canvas.body.height);
  // Steepens the blurred edge around half coverage, which leaves it smooth but crisp.
  const sharpened = await readMask(openMask(smoothMask).linear(2.3, -207));
  copyPixels(canvas, canvas.photo, sharpened);
}

/**
 * Draws `panels` as one piece of cloth: lit like the photo, darker toward its edges, and casting a
 * shadow on the person. With `clip`, only the pixels that it covers change.
 */
export async function drawPanels(
  canvas: Canvas,
  texture: RgbaImage,
  panels: Panel[],
  clip?: Mask,
): Promise<void> {
  const { image, body, shading } = canvas;
  const layer = warpPanels(texture, panels, image);
  const alpha = extractAlpha(layer);
  const [edge, depth] = await Promise.all([
    blurMask(alpha, ANTIALIASING_SIGMA),
    blurMask(alpha, ROUNDING_RADIUS * body.height),
  ]);
  for (let index = 0; index < alpha.data.length; index++) {
    if (depth.data[index] === 0) continue;
    const inset = depth.data[index]! / 255;
    const clipOpacity = clip ? clip.data[index]! / 255 : 1;
    const opacity = (alpha.data[index]! / 255) * smoothStep(120, 250, edge.data[index]!) * clipOpacity;
    const shadow = clip ? 1 : 1 - SHADOW_OPACITY * inset * (body.matte.data[index]! / 255) * inset * 2;
    const light =
      interpolateLinear(EDGE_BRIGHTNESS, 1.04, smoothStep(0.2, 1, inset)) *
      (shading ? shading.data[index]! / NEUTRAL_SHADE : 1);
    for (let offset = index * 4; offset < index * 4 + 3; offset++) {
      const color = Math.min(255, layer.data[offset]! * light);
      image.data[offset] = interpolateLinear(image.data[offset]! * shadow, color, opacity);
    }
  }
}
