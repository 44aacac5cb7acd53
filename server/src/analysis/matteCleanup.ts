import { removeSmallComponents } from './connectedComponents.ts';
import { findMaskBounds, type Mask } from './pixels.ts';

/** Coverage up to this value is background residue. */
const RESIDUE_COVERAGE = 70;
/** Coverage from this value is garment. Values between the two form the soft edge. */
const OPAQUE_COVERAGE = 170;
/** Low enough to keep the second shoe of a pair that is partly hidden. */
const MIN_COMPONENT_AREA_RATIO = 0.15;

// A hanger's hook, in fractions of the garment's width and height.
const MAX_HOOK_WIDTH = 0.16;
const MAX_HOOK_STEM_WIDTH = 0.04;
const MIN_HOOK_HEIGHT = 0.025;
const MAX_HOOK_HEIGHT = 0.25;

function stretchCoverage(matte: Mask): Mask {
  const gain = 255 / (OPAQUE_COVERAGE - RESIDUE_COVERAGE);
  const clamped = new Uint8ClampedArray(matte.data.length);
  for (let index = 0; index < clamped.length; index++) {
    clamped[index] = (matte.data[index]! - RESIDUE_COVERAGE) * gain;
  }
  return { ...matte, data: new Uint8Array(clamped.buffer) };
}

/** Clears a narrow shape above the garment that ends in a thin stem. Straps and handles are wider. */
function removeHangerHook(mask: Mask): Mask {
  const bounds = findMaskBounds(mask);
  if (!bounds) return mask;
  let stemRow = 0;
  for (let row = 0; row < bounds.height * MAX_HOOK_HEIGHT; row++) {
    const start = (bounds.top + row) * mask.width;
    const pixels = mask.data.subarray(start, start + mask.width);
    const extent = pixels.findLastIndex(Boolean) - pixels.findIndex(Boolean);
    if (extent > bounds.width * MAX_HOOK_WIDTH) break;
    if (extent < bounds.width * MAX_HOOK_STEM_WIDTH) stemRow = row;
  }
  if (stemRow < bounds.height * MIN_HOOK_HEIGHT) return mask;
  return { ...mask, data: mask.data.slice().fill(0, 0, (bounds.top + stemRow + 1) * mask.width) };
}

/** Makes the garment opaque, and removes residue, stray objects and a hanger's hook. */
export function cleanMatte(matte: Mask): Mask {
  return removeHangerHook(removeSmallComponents(stretchCoverage(matte), 1, MIN_COMPONENT_AREA_RATIO));
}
