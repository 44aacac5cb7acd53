import { findRegions, type Region, removeSmallComponents } from './connectedComponents.ts';
import { findMaskBounds, type Mask } from './pixels.ts';

/** Coverage up to `residue` is background, from `opaque` it is garment, and between is the soft edge. */
type CoverageRange = { residue: number; opaque: number };

const CONFIDENT_RANGE: CoverageRange = { residue: 70, opaque: 170 };
/** For a matte in which ISNet found the outline but left much of the fabric faint. */
const FAINT_RANGE: CoverageRange = { residue: 8, opaque: 24 };
const MAX_CONFIDENT_TRANSLUCENT_RATIO = 0.15;
/** A matte with less opaque area than this fraction of the photo shows no object, only texture. */
const MIN_OPAQUE_FRACTION = 0.005;

/** Low enough to keep the second shoe of a pair that is partly hidden. */
const MIN_COMPONENT_AREA_RATIO = 0.15;

/** Real openings, such as a bag's handle, have a coverage near 0. Prints and stripes do not. */
const MAX_OPENING_COVERAGE = 2;
const MIN_OPENING_FRACTION = 0.3;

// A hanger's hook, in fractions of the garment's width and height.
const MAX_HOOK_WIDTH = 0.16;
const MAX_HOOK_STEM_WIDTH = 0.04;
const MIN_HOOK_HEIGHT = 0.02;
const MAX_HOOK_HEIGHT = 0.25;

export type MatteStatistics = { opaqueFraction: number; certainty: 'confident' | 'faint' | 'empty' };

export function measureMatte({ data }: Mask): MatteStatistics {
  let opaqueArea = 0;
  let translucentArea = 0;
  for (let index = 0; index < data.length; index++) {
    if (data[index]! >= CONFIDENT_RANGE.opaque) opaqueArea++;
    else if (data[index]! > CONFIDENT_RANGE.residue) translucentArea++;
  }
  const opaqueFraction = opaqueArea / data.length;
  if (opaqueFraction < MIN_OPAQUE_FRACTION) return { opaqueFraction, certainty: 'empty' };
  const isFaint = translucentArea > opaqueArea * MAX_CONFIDENT_TRANSLUCENT_RATIO;
  return { opaqueFraction, certainty: isFaint ? 'faint' : 'confident' };
}

function stretchCoverage(matte: Mask, { residue, opaque }: CoverageRange): Mask {
  const table = Uint8ClampedArray.from(
    { length: 256 },
    (_, value) => ((value - residue) * 255) / (opaque - residue),
  );
  const data = new Uint8Array(matte.data.length);
  for (let index = 0; index < data.length; index++) data[index] = table[matte.data[index]!]!;
  return { ...matte, data };
}

function isFalseHole({ runs, area }: Region, { data, width }: Mask): boolean {
  const touchesBorder = runs.some(
    ({ start, end }) =>
      start % width === 0 || end % width === 0 || start < width || end > data.length - width,
  );
  if (touchesBorder) return false;
  let openArea = 0;
  for (const { start, end } of runs) {
    for (let index = start; index < end; index++) if (data[index]! <= MAX_OPENING_COVERAGE) openArea++;
  }
  return openArea < area * MIN_OPENING_FRACTION;
}

/** Makes each enclosed translucent region of `mask` opaque, unless `matte` shows background through it. */
function fillFalseHoles(mask: Mask, matte: Mask): Mask {
  const data = mask.data.slice();
  for (const { runs } of findRegions(mask, 0, 254).filter((region) => isFalseHole(region, matte))) {
    for (const { start, end } of runs) data.fill(255, start, end);
  }
  return { ...mask, data };
}

/** Clears a narrow shape above the garment that ends in a stem. Straps and handles are wider. */
function removeHangerHook(mask: Mask): Mask {
  const bounds = findMaskBounds(mask);
  if (!bounds) return mask;
  let stemRow = 0;
  let previousExtent = 0;
  for (let row = 0; row < bounds.height * MAX_HOOK_HEIGHT; row++) {
    const start = (bounds.top + row) * mask.width;
    const pixels = mask.data.subarray(start, start + mask.width);
    const extent = pixels.findLastIndex(Boolean) - pixels.findIndex(Boolean);
    if (extent > bounds.width * MAX_HOOK_WIDTH) break;
    if (extent < previousExtent || extent < bounds.width * MAX_HOOK_STEM_WIDTH) stemRow = row;
    previousExtent = extent;
  }
  if (stemRow < bounds.height * MIN_HOOK_HEIGHT) return mask;
  return { ...mask, data: mask.data.slice().fill(0, 0, (bounds.top + stemRow + 1) * mask.width) };
}

/** Makes the garment opaque, and removes residue, stray objects and a hanger's hook. */
export function cleanMatte(matte: Mask): Mask {
  const range = measureMatte(matte).certainty === 'faint' ? FAINT_RANGE : CONFIDENT_RANGE;
  const stretched = stretchCoverage(matte, range);
  const garment = removeSmallComponents(stretched, 1, MIN_COMPONENT_AREA_RATIO);
  return removeHangerHook(fillFalseHoles(garment, matte));
}
