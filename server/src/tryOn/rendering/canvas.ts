import type { RgbaImage } from '../../analysis/garmentAnalyzer.ts';
import { extractAlpha, findMaskBounds, type Mask, type PixelRectangle } from '../../analysis/pixels.ts';
import { cropMask, growArea, intersectAreas } from './areas.ts';
import type { Body } from './body.ts';
import { interpolateLinear, smoothStep } from './geometry.ts';
import { blurMask, getBlurRadius, smoothOutline } from './maskFilters.ts';
import { NEUTRAL_SHADE } from './shading.ts';
import { createMesh, findMeshBounds, type Mesh, type Panel, warpTexture } from './warping.ts';

/** How far from its edge a garment curves away from the light, in standing heights. */
const ROUNDING_RADIUS = 0.011;
/** In standing heights. */
const OUTLINE_SIGMA = 0.002;
const EDGE_BRIGHTNESS = 0.72;
const SHADOW_OPACITY = 0.9;
const ANTIALIASING_SIGMA = 0.9;

// Both are indexed by a blurred coverage from 0 to 255.
const EDGE_OPACITIES = Float32Array.from({ length: 256 }, (_, coverage) => smoothStep(120, 250, coverage));
const ROUNDING_LIGHTS = Float32Array.from({ length: 256 }, (_, coverage) =>
  interpolateLinear(EDGE_BRIGHTNESS, 1.04, smoothStep(0.2, 1, coverage / 255)),
);

/** The result under construction. Drawing changes `image` in place. */
export type Canvas = { image: RgbaImage; photo: RgbaImage; body: Body; shading: Mask | null };

/** A warped texture and its blurred coverages, all of the size of `area`. */
type WarpedLayer = { area: PixelRectangle; layer: RgbaImage; edge: Mask; depth: Mask };

/** Copies `source` onto the canvas where `mask` covers it. `mask` spans `area`, by default the whole canvas. */
export function copyPixels(
  { image }: Canvas,
  source: RgbaImage,
  mask: Mask,
  area: PixelRectangle = { left: 0, top: 0, width: mask.width, height: mask.height },
): void {
  const { data: coverages, width, height } = mask;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const coverage = coverages[y * width + x]!;
      if (coverage === 0) continue;
      const start = ((area.top + y) * image.width + area.left + x) * 4;
      for (let offset = start; offset < start + 3; offset++) {
        image.data[offset] = interpolateLinear(image.data[offset]!, source.data[offset]!, coverage / 255);
      }
    }
  }
}

/** Brings the photo's own pixels under `mask` back to the front. */
export async function restorePhoto(canvas: Canvas, mask: Mask): Promise<void> {
  const sigma = OUTLINE_SIGMA * canvas.body.height;
  const bounds = findMaskBounds(mask);
  const area = bounds && growArea(bounds, getBlurRadius(sigma), mask);
  if (area) copyPixels(canvas, canvas.photo, await smoothOutline(cropMask(mask, area), sigma), area);
}

/** Returns the part of the canvas that decides how `meshes` look, or null when they change nothing. */
function findDrawnArea(
  { image }: Canvas,
  meshes: Mesh[],
  margin: number,
  clip?: Mask,
): PixelRectangle | null {
  const meshArea = growArea(findMeshBounds(meshes), margin, image);
  if (!meshArea || !clip) return meshArea;
  const clipBounds = findMaskBounds(clip);
  const clipArea = clipBounds && growArea(clipBounds, margin, image);
  return clipArea && intersectAreas(meshArea, clipArea);
}

function blendLayer(
  { image, body, shading }: Canvas,
  { area, layer, edge, depth }: WarpedLayer,
  clip?: Mask,
): void {
  const [output, colors, depths, edges, matte] = [
    image.data,
    layer.data,
    depth.data,
    edge.data,
    body.matte.data,
  ];
  const { left, top, width, height } = area;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const layerIndex = y * width + x;
      const inset = depths[layerIndex]!;
      if (inset === 0) continue;
      const index = (top + y) * image.width + left + x;
      const clipOpacity = clip ? clip.data[index]! / 255 : 1;
      const opacity = (colors[layerIndex * 4 + 3]! / 255) * EDGE_OPACITIES[edges[layerIndex]!]! * clipOpacity;
      const shadow = clip ? 0 : (SHADOW_OPACITY * inset * inset * matte[index]!) / 255 ** 3;
      if (opacity === 0 && shadow === 0) continue;

      const light = ROUNDING_LIGHTS[inset]! * (shading ? shading.data[index]! / NEUTRAL_SHADE : 1);
      const backgroundWeight = (1 - shadow) * (1 - opacity);
      for (let channel = 0; channel < 3; channel++) {
        const color = Math.min(255, colors[layerIndex * 4 + channel]! * light);
        output[index * 4 + channel] = output[index * 4 + channel]! * backgroundWeight + color * opacity;
      }
    }
  }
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
  if (panels.length === 0) return;
  const roundingSigma = ROUNDING_RADIUS * canvas.body.height;
  const meshes = panels.map(createMesh);
  const area = findDrawnArea(canvas, meshes, getBlurRadius(roundingSigma), clip);
  if (!area) return;

  const layer = warpTexture(texture, meshes, area);
  const alpha = extractAlpha(layer);
  const [edge, depth] = await Promise.all([
    blurMask(alpha, ANTIALIASING_SIGMA),
    blurMask(alpha, roundingSigma),
  ]);
  blendLayer(canvas, { area, layer, edge, depth }, clip);
}
