import type { Mask } from '../../analysis/pixels.ts';
import type { GarmentType } from '../../items/vocabulary.ts';
import type { Fabric } from './fabric.ts';
import {
  clampValue,
  createSpan,
  findMedian,
  findMedianSpan,
  getCenter,
  getEdge,
  getWidth,
  interpolateLinear,
  interpolateSpans,
  type Profile,
  sampleRange,
  type Side,
  smoothProfile,
  type Span,
  type Surface,
} from './geometry.ts';
import { findExtent, findFirstWideRow, findRuns, measureExtent } from './maskRows.ts';

export type Sleeves = 'none' | 'short' | 'long';

/** Where the parts of a top, dress or jacket are in its cutout. */
export type UpperPattern = {
  sleeves: Sleeves;
  /** The row of the shoulder seams, below any hood or hanger. */
  shoulder: number;
  hem: number;
  chestWidth: number;
  /** The front of the garment, without the sleeves. */
  profile: Profile;
};

const SLEEVES_BY_TYPE: Partial<Record<GarmentType, Sleeves>> = {
  't-shirt': 'short',
  polo: 'short',
  'tank-top': 'none',
  'long-sleeve': 'long',
  sweater: 'long',
  cardigan: 'long',
  hoodie: 'long',
};
/** The torso's share of the width when long sleeves lie against it. */
const TORSO_SHARE = 0.7;

/** Sleeves show as a width that the garment loses again further down. */
function detectSleeves({ mask, category, garmentType }: Fabric): Sleeves {
  const knownSleeves = garmentType && SLEEVES_BY_TYPE[garmentType];
  if (knownSleeves) return knownSleeves;
  if (category === 'outerwear') return 'long';
  const findMaxExtent = (top: number, bottom: number): number =>
    Math.max(...sampleRange(top, bottom, 8).map((fraction) => measureExtent(mask, fraction * mask.height)));
  const waistExtent = category === 'dress' ? findMaxExtent(0.38, 0.42) : findMaxExtent(0.58, 0.66);
  if (findMaxExtent(0.1, 0.4) > 1.2 * waistExtent) return 'short';
  const hasCuffs = findMaxExtent(0.45, 0.75) > 1.15 * findMaxExtent(0.86, 0.9);
  return hasCuffs || garmentType === 'shirt' || garmentType === 'blouse' ? 'long' : 'none';
}

/** Returns the run that crosses the middle of row `y`, or the whole extent of an open front. */
function findFront(mask: Mask, center: number, y: number): Span | undefined {
  const run = findRuns(mask, y).find(({ left, right }) => left < center && center < right);
  return run && getWidth(run) > 0.3 * mask.width ? run : findExtent(mask, y);
}

export function measureUpperPattern(fabric: Fabric): UpperPattern {
  const { mask } = fabric;
  const sleeves = detectSleeves(fabric);
  const upperRows = sampleRange(0.1 * mask.height, 0.3 * mask.height, 7);
  const center = findMedian(
    upperRows.map((y) => getCenter(findExtent(mask, y) ?? { left: 0, right: mask.width })),
  );
  const maxRadius = (sleeves === 'long' ? TORSO_SHARE : 1) * (mask.width / 2);
  const armpit = mask.height * (fabric.category === 'dress' ? 0.36 : 0.55);
  // Straight edges between three levels keep stripes and prints from wobbling.
  const [chest, waist, hem] = sampleRange(armpit, 0.84 * mask.height, 3).map((level) => {
    const rows = sampleRange(level - 0.05 * mask.height, level + 0.05 * mask.height, 5);
    const { left, right } =
      findMedianSpan(rows.map((y) => findFront(mask, center, y))) ?? createSpan(center, maxRadius);
    return { left: Math.max(left, center - maxRadius), right: Math.min(right, center + maxRadius) };
  });
  const profile: Profile = (y) => {
    const position = clampValue((2 * (y - armpit)) / (0.84 * mask.height - armpit), 0, 2);
    return position < 1
      ? interpolateSpans(chest!, waist!, position)
      : interpolateSpans(waist!, hem!, position - 1);
  };
  const chestWidth = Math.max(1, getWidth(profile(armpit)));
  const shoulder =
    sleeves === 'none'
      ? 0
      : Math.max(0, findFirstWideRow(mask, 0, 0.3 * mask.height, 0.7 * chestWidth) - 0.05 * chestWidth);
  return { sleeves, shoulder, hem: 0.98 * mask.height, chestWidth, profile };
}

/** Returns the strip along the garment's outline that holds the sleeve, with `u` running inward. */
export function createSleeveSource({ mask }: Fabric, pattern: UpperPattern, side: Side): Surface {
  const { shoulder, hem, chestWidth, sleeves } = pattern;
  const top = shoulder + 0.12 * chestWidth;
  const cuff = clampValue(top + (sleeves === 'long' ? 1.15 : 0.3) * chestWidth, top, 0.9 * hem);
  const outline = smoothProfile((y) => findExtent(mask, y) ?? pattern.profile(y), top, cuff);
  return (u, v) => {
    const y = interpolateLinear(top, cuff, v ** 1.4);
    return { x: getEdge(outline(y), side) - side * chestWidth * interpolateLinear(0.02, 0.24, u), y };
  };
}
