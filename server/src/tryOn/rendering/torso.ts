import { type LabelMap, selectLabels } from '../../analysis/fullBody/labelMap.ts';
import { findMaskBounds, type Mask, type PixelRectangle } from '../../analysis/pixels.ts';
import {
  clampValue,
  createSpan,
  findMedianSpan,
  getCenter,
  getWidth,
  interpolateLinear,
  interpolateSpans,
  type Profile,
  sampleRange,
  smoothProfile,
  smoothStep,
  type Span,
} from './geometry.ts';
import { findExtent, findFirstWideRow, findRuns, measureExtent } from './maskRows.ts';

/** The rows of a standing adult's landmarks. They can lie below a photo that omits the feet. */
export type Levels = {
  /** The standing height in pixels, which is the unit of every proportion in this directory. */
  height: number;
  shoulder: number;
  waist: number;
  hip: number;
  crotch: number;
  knee: number;
  ankle: number;
  floor: number;
};

export type Torso = {
  /** The outer edges of the shoulders, arms included. */
  shoulders: Span;
  /** The trunk from shoulder to crotch, without the arms. */
  profile: Profile;
};

const HEAD_AND_NECK_HEIGHT = 0.175;
/** Wider than a face and narrower than any shoulders. */
const MIN_SHOULDER_WIDTH = 0.125;

function estimateStandingHeight(labelMap: LabelMap, bounds: PixelRectangle): number {
  const bottom = bounds.top + bounds.height;
  const isCutOff = bottom >= labelMap.height - 2;
  if (!isCutOff) return bounds.height;
  const shoeBounds = findMaskBounds(selectLabels(labelMap, ['shoes']));
  if (shoeBounds && shoeBounds.height > bounds.height * 0.04) return bounds.height;
  const clothes = selectLabels(labelMap, ['top', 'dress', 'outerwear']);
  const shoulder = findFirstWideRow(clothes, bounds.top, bottom, bounds.width * 0.4);
  return clampValue((shoulder - bounds.top) / HEAD_AND_NECK_HEIGHT, bounds.height, bounds.height * 2.5);
}

/** `silhouette` is the person without hair, headwear and bags. */
export function estimateLevels(labelMap: LabelMap, silhouette: Mask, bounds: PixelRectangle): Levels {
  const height = estimateStandingHeight(labelMap, bounds);
  const floor = bounds.top + height;
  const [searchTop, searchBottom] = [bounds.top + 0.15 * height, bounds.top + 0.2 * height];
  const shoulder =
    findFirstWideRow(silhouette, searchTop, searchBottom, MIN_SHOULDER_WIDTH * height) - 0.012 * height;
  const getLevel = (fraction: number): number => interpolateLinear(shoulder, floor, fraction);
  return {
    height,
    shoulder,
    waist: getLevel(0.28),
    hip: getLevel(0.38),
    crotch: getLevel(0.44),
    knee: getLevel(0.66),
    ankle: getLevel(0.915),
    floor,
  };
}

/** `trunk` is the silhouette without bare arms and hands. */
export function estimateTorso(silhouette: Mask, trunk: Mask, levels: Levels, bounds: PixelRectangle): Torso {
  const { height, shoulder, waist, hip, crotch } = levels;
  const shoulderRows = sampleRange(shoulder + 0.05 * height, shoulder + 0.08 * height, 5);
  const measuredShoulders =
    findMedianSpan(shoulderRows.map((y) => findExtent(silhouette, y))) ??
    createSpan(bounds.left + bounds.width / 2, 0);
  const shoulderRadius = clampValue(getWidth(measuredShoulders) / 2, 0.09 * height, 0.155 * height);
  const shoulders = createSpan(getCenter(measuredShoulders), shoulderRadius);

  const hipRows = sampleRange(hip, crotch + 0.04 * height, 7).filter((y) => measureExtent(trunk, y) > 0);
  const measuredHips = findMedianSpan(hipRows.map((y) => findExtent(trunk, y))) ?? shoulders;
  // Anything wider than the shoulders is a coat or a full skirt, not the hips inside it.
  const hipRadius = getWidth(measuredHips) / 2;
  const hips = createSpan(
    getCenter(measuredHips),
    Math.max(0.08 * height, hipRadius < shoulderRadius ? hipRadius : 0.85 * shoulderRadius),
  );
  const chest = createSpan(getCenter(shoulders), 0.8 * shoulderRadius);

  const followOutline: Profile = (y) => {
    const limit = interpolateSpans(chest, hips, smoothStep(shoulder + 0.08 * height, hip, y));
    const center = getCenter(limit);
    const run = findRuns(trunk, y).find(({ left, right }) => left <= center && center <= right) ?? limit;
    const maxInset = getWidth(limit) * 0.14 * smoothStep(shoulder + 0.06 * height, waist, y);
    return {
      left: clampValue(run.left, limit.left, limit.left + maxInset),
      right: clampValue(run.right, limit.right - maxInset, limit.right),
    };
  };
  return { shoulders, profile: smoothProfile(followOutline, shoulder, hip + 0.02 * height) };
}
