import { type Mask, openMask, type PixelRectangle, readMask } from '../pixels.ts';
import { type LabelMap, OUTSIDE_MATTE } from './labelMap.ts';

/** In label map pixels. Rounds off the staircase that enlarging a binary mask would show. */
const SMOOTHING_SIGMA = 2;
/** Slightly inside the boundary, so that no rim of skin or of the next garment remains. */
const EDGE_LEVEL = 0.58;
/** The width of the antialiased edge, in photo pixels. */
const EDGE_WIDTH = 1.5;

async function smoothAndEnlarge(mask: Mask, { width, height }: PixelRectangle): Promise<Mask> {
  const smoothed = await readMask(openMask(mask).blur(SMOOTHING_SIGMA));
  return readMask(openMask(smoothed).resize(width, height, { fit: 'fill', kernel: 'cubic' }));
}

/**
 * Returns a function that turns a region of `labelMap` into an alpha mask at the photo's size.
 * Edges between garments come from the region, and the outline comes from the finer `matte`.
 */
export async function createAlphaRenderer(
  labelMap: LabelMap,
  matte: Mask,
  bounds: PixelRectangle,
): Promise<(region: Mask) => Promise<Mask>> {
  const silhouette = { ...labelMap, data: labelMap.data.map((label) => (label === OUTSIDE_MATTE ? 0 : 255)) };
  const smoothSilhouette = await smoothAndEnlarge(silhouette, bounds);
  const scale = bounds.height / labelMap.height;
  const edgeSlope = (Math.sqrt(2 * Math.PI) * SMOOTHING_SIGMA * scale) / EDGE_WIDTH;

  return async (region) => {
    const smoothRegion = await smoothAndEnlarge(region, bounds);
    const data = new Uint8Array(matte.data.length);
    for (let y = 0; y < bounds.height; y++) {
      for (let x = 0; x < bounds.width; x++) {
        const regionCoverage = smoothRegion.data[y * bounds.width + x]!;
        if (regionCoverage === 0) continue;
        // Dividing by the silhouette stops the blur from eroding the region along the outline.
        const share = regionCoverage / Math.max(smoothSilhouette.data[y * bounds.width + x]!, 64);
        const opacity = Math.min(1, Math.max(0, (share - EDGE_LEVEL) * edgeSlope + 0.5));
        const index = (bounds.top + y) * matte.width + bounds.left + x;
        data[index] = opacity * matte.data[index]!;
      }
    }
    return { ...matte, data };
  };
}
