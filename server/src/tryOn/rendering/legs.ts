import type { Mask } from '../../analysis/pixels.ts';
import {
  clampValue,
  createSpan,
  findMedian,
  getCenter,
  getWidth,
  halveSpan,
  interpolateLinear,
  interpolateSpans,
  interpolateSteps,
  type Profile,
  sampleRange,
  type Side,
  smoothProfile,
  smoothStep,
  type Span,
} from './geometry.ts';
import { findRuns, measureExtent } from './maskRows.ts';
import type { Levels, Torso } from './torso.ts';

const ROW_COUNT = 30;
/** How far a measured row can lie from the bones before it is taken for a labelling error. */
const MAX_DEVIATION = 0.012;
/** Half the width of a bare leg at even steps from crotch to ankle, in standing heights. */
const BARE_RADII = [0.048, 0.045, 0.039, 0.032, 0.031, 0.032, 0.026, 0.019, 0.017];
/** How much wider than a bare leg a trouser leg can be before it is taken for a skirt. */
const MAX_LOOSENESS = 0.02;

export function getBareLegRadius({ height, crotch, ankle }: Levels, y: number): number {
  return height * interpolateSteps(BARE_RADII, (y - crotch) / (ankle - crotch));
}

/** Returns the leg's span in row `y`, or undefined when the row does not show the legs. */
function measureLeg(trunk: Mask, levels: Levels, side: Side, y: number): Span | undefined {
  const bareRadius = getBareLegRadius(levels, y);
  const maxWidth = 2 * (bareRadius + MAX_LOOSENESS * levels.height);
  const [first, second] = findRuns(trunk, y).filter((run) => getWidth(run) > bareRadius / 2);
  if (!first || y >= trunk.height) return undefined;
  if (second && getWidth(first) <= maxWidth) return (first.left - second.left) * side > 0 ? first : second;
  if (getWidth(first) > 1.6 * maxWidth) return undefined;
  // The legs touch or cross, so each takes its side of the run.
  const radius = Math.max(getWidth(first) / 4, Math.min(bareRadius, getWidth(first) / 2));
  return createSpan(getCenter(first) + side * (getWidth(first) / 2 - radius), radius);
}

export type Leg = {
  side: Side;
  /** The outline as clothed in the photo, from waist to ankle. */
  profile: Profile;
  /** The outline of a bare leg in the same pose. */
  bareProfile: Profile;
};

type Row = { y: number; span: Span };

/** Returns the center of the rows near `level`, or undefined when the leg is hidden there. */
function findJoint(rows: Row[], level: number, height: number): number | undefined {
  const nearRows = rows.filter(({ y }) => Math.abs(y - level) < 0.05 * height);
  return nearRows.length > 1 ? findMedian(nearRows.map(({ span }) => getCenter(span))) : undefined;
}

/** Returns the leg's center at each `y`, along straight bones from hip to knee to ankle. */
function fitBones(rows: Row[], levels: Levels, hipX: number): (y: number) => number {
  const { height, crotch, knee, ankle } = levels;
  const lowestRow = rows.at(-1);
  const ankleX = findJoint(rows, ankle, height) ?? (lowestRow ? getCenter(lowestRow.span) : hipX);
  const straightX = interpolateLinear(hipX, ankleX, (knee - crotch) / (ankle - crotch));
  const maxBend = 0.05 * height;
  const kneeX = clampValue(
    findJoint(rows, knee, height) ?? straightX,
    straightX - maxBend,
    straightX + maxBend,
  );
  return (y) =>
    y < knee
      ? interpolateLinear(hipX, kneeX, (y - crotch) / (knee - crotch))
      : interpolateLinear(kneeX, ankleX, (y - knee) / (ankle - knee));
}

/** Rows that `covering` (a dress or a coat) hides get a leg of usual proportions. */
export function estimateLeg(trunk: Mask, covering: Mask, levels: Levels, torso: Torso, side: Side): Leg {
  const { height, waist, crotch, ankle } = levels;
  const measureRow = (y: number): Span | undefined =>
    measureExtent(covering, y) < 0.06 * height ? measureLeg(trunk, levels, side, y) : undefined;
  const rows = sampleRange(crotch, ankle, ROW_COUNT).flatMap((y) => {
    const span = measureRow(y);
    return span ? [{ y, span }] : [];
  });
  const getBoneX = fitBones(rows, levels, getCenter(halveSpan(torso.profile(crotch), side)));
  const getBareSpan: Profile = (y) => createSpan(getBoneX(y), getBareLegRadius(levels, y));
  const getClothedSpan: Profile = (y) => {
    const [bare, measured] = [getBareSpan(y), measureRow(y)];
    if (!measured) return bare;
    const deviation = MAX_DEVIATION * height;
    return {
      left: clampValue(measured.left, bare.left - deviation, bare.left + deviation / 2),
      right: clampValue(measured.right, bare.right - deviation / 2, bare.right + deviation),
    };
  };
  const joinToHips = (leg: Profile): Profile =>
    smoothProfile(
      (y) =>
        interpolateSpans(
          halveSpan(torso.profile(y), side),
          leg(y),
          smoothStep(crotch - 0.03 * height, crotch + 0.06 * height, y),
        ),
      waist,
      ankle,
    );
  return { side, profile: joinToHips(getClothedSpan), bareProfile: joinToHips(getBareSpan) };
}
