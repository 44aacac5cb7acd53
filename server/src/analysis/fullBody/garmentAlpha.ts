import { removeSmallComponents } from '../connectedComponents.ts';
import { findMaskBounds, type Mask, openMask, type PixelRectangle, readMask } from '../pixels.ts';
import { type LabelMap, OUTSIDE_MATTE } from './labelMap.ts';
import type { ParsedPerson } from './personParsing.ts';

/** In label map pixels. Rounds off the staircase that enlarging a binary mask would show. */
const SMOOTHING_SIGMA = 2;
/** Slightly inside the boundary, so that no rim of skin or of the next garment remains. */
const EDGE_LEVEL = 0.58;
/** The width of the antialiased edge, in photo pixels. */
const EDGE_WIDTH = 1.5;
/** Stops a garment from spreading along matte that lies far outside the label map's silhouette. */
const MIN_SILHOUETTE_COVERAGE = 64;
const MIN_COMPONENT_AREA_RATIO = 0.1;

/** A garment's coverage inside `bounds` of the photo. */
export type GarmentAlpha = { mask: Mask; bounds: PixelRectangle };

/** Returns the part of the person's `bounds`, relative to them, that the smoothed region can reach. */
function findWindow(
  regionBounds: PixelRectangle,
  labelMap: LabelMap,
  bounds: PixelRectangle,
): PixelRectangle {
  const [scaleX, scaleY] = [bounds.width / labelMap.width, bounds.height / labelMap.height];
  const left = Math.max(0, Math.floor((regionBounds.left - SMOOTHING_SIGMA) * scaleX));
  const top = Math.max(0, Math.floor((regionBounds.top - SMOOTHING_SIGMA) * scaleY));
  const right = Math.ceil((regionBounds.left + regionBounds.width + SMOOTHING_SIGMA) * scaleX);
  const bottom = Math.ceil((regionBounds.top + regionBounds.height + SMOOTHING_SIGMA) * scaleY);
  return {
    left,
    top,
    width: Math.min(right, bounds.width) - left,
    height: Math.min(bottom, bounds.height) - top,
  };
}

async function enlargeWindow(
  mask: Mask,
  { width, height }: PixelRectangle,
  window: PixelRectangle,
): Promise<Mask> {
  const smoothed = await readMask(openMask(mask).blur(SMOOTHING_SIGMA));
  return readMask(
    openMask(smoothed).resize(width, height, { fit: 'fill', kernel: 'linear' }).extract(window),
  );
}

/**
 * Enlarges a region of `labelMap` to the photo's resolution. Edges between garments come from the
 * region, and the outline comes from the finer matte. Resolves to null when `region` is empty.
 */
export async function renderGarmentAlpha(
  { matte, bounds }: Pick<ParsedPerson, 'matte' | 'bounds'>,
  labelMap: LabelMap,
  region: Mask,
): Promise<GarmentAlpha | null> {
  const regionBounds = findMaskBounds(region);
  if (!regionBounds) return null;
  const window = findWindow(regionBounds, labelMap, bounds);
  const silhouette = { ...labelMap, data: labelMap.data.map((label) => (label === OUTSIDE_MATTE ? 0 : 255)) };
  const photoWindow = { ...window, left: bounds.left + window.left, top: bounds.top + window.top };
  const [smoothRegion, smoothSilhouette, mask] = await Promise.all([
    enlargeWindow(region, bounds, window),
    enlargeWindow(silhouette, bounds, window),
    readMask(openMask(matte).extract(photoWindow)),
  ]);

  const edgeSlope = (Math.sqrt(2 * Math.PI) * SMOOTHING_SIGMA * bounds.height) / labelMap.height / EDGE_WIDTH;
  for (let index = 0; index < mask.data.length; index++) {
    // Dividing by the silhouette stops the blur from eroding the region along the outline.
    const share =
      smoothRegion.data[index]! / Math.max(smoothSilhouette.data[index]!, MIN_SILHOUETTE_COVERAGE);
    mask.data[index]! *= Math.min(1, Math.max(0, (share - EDGE_LEVEL) * edgeSlope + 0.5));
  }
  // Smoothing cuts thin bridges, which can leave new islands.
  return { mask: removeSmallComponents(mask, 1, MIN_COMPONENT_AREA_RATIO), bounds: photoWindow };
}
