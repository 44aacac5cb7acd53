import sharp from 'sharp';
import type { RgbaImage } from '../../analysis/garmentAnalyzer.ts';
import { createCutout } from '../../analysis/cutout.ts';
import { removeSmallComponents } from '../../analysis/connectedComponents.ts';
import { extractAlpha, type Mask, readRgbaImage } from '../../analysis/pixels.ts';
import type { TryOnGarment } from '../tryOnRenderer.ts';
import { inpaintRows } from './inpainting.ts';
import { shrinkMask } from './maskFilters.ts';

/** In fractions of the cutout's width. Its rim is tinted by the surface that it was photographed on. */
const RIM_WIDTH = 0.012;
const MIN_RUN_WIDTH = 0.05;
/** Keeps a drop shadow or a speck from counting toward the garment's bounds. */
const MIN_COVERAGE = 64;
const MIN_COMPONENT_AREA_RATIO = 0.1;

/** A garment's cutout, trimmed, with its colors continued under the transparent pixels. */
export type Fabric = Omit<TryOnGarment, 'image'> & { texture: RgbaImage; mask: Mask };

/** Resolves to null when the garment's image is fully transparent. */
export async function loadFabric(
  { image, ...garment }: TryOnGarment,
  maxSize: number,
): Promise<Fabric | null> {
  const decoded = await readRgbaImage(sharp(image).resize(maxSize, maxSize, { fit: 'inside' }));
  const cutout = await createCutout(
    decoded,
    removeSmallComponents(extractAlpha(decoded), MIN_COVERAGE, MIN_COMPONENT_AREA_RATIO),
  );
  if (!cutout) return null;
  const mask = extractAlpha(cutout);
  const interior = await shrinkMask(mask, cutout.width * RIM_WIDTH);
  return { ...garment, mask, texture: inpaintRows(cutout, interior, cutout.width * MIN_RUN_WIDTH) };
}
