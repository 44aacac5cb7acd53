import { findRegions, type Region } from '../../analysis/connectedComponents.ts';
import type { Mask } from '../../analysis/pixels.ts';
import {
  clampValue,
  findMedian,
  getCenter,
  getEdge,
  interpolateLinear,
  interpolatePoints,
  interpolateSteps,
  measureDistance,
  type Point,
  sampleRange,
  type Side,
  smoothStep,
  type Surface,
} from './geometry.ts';
import { findExtent } from './maskRows.ts';
import { filterMask } from './maskSelection.ts';
import type { Levels, Torso } from './torso.ts';

// In standing heights.
const UPPER_ARM_RADIUS = 0.027;
const WRIST_RADIUS = 0.015;
const HAND_LENGTH = 0.08;
const MIN_HAND_SIZE = 0.02;
/** Half the width of a relaxed hand at even steps from the wrist to the fingertips. */
const HAND_RADII = [0.014, 0.014, 0.016, 0.019, 0.02, 0.02, 0.019, 0.018, 0.016, 0.013, 0.006];

export type Arm = { side: Side; shoulder: Point; elbow: Point; wrist: Point; isHandVisible: boolean };

/** Skin that belongs to an arm or a hand, as up to two patches ordered from left to right. */
export type ArmSkin = { mask: Mask; patches: Point[][] };

const getMedianX = (points: Point[]): number => findMedian(points.map(({ x }) => x));

/** Returns the pixels of `region` row by row. `width` is that of its mask. */
function listPoints({ runs }: Region, width: number): Point[] {
  const points: Point[] = [];
  for (const { start, end } of runs) {
    for (let index = start; index < end; index++)
      points.push({ x: index % width, y: Math.floor(index / width) });
  }
  return points;
}

/** Tells arms and hands from the neckline, which touches the chest's center, and from the legs. */
export function findArmSkin(skin: Mask, silhouette: Mask, phoneHand: Mask, levels: Levels): ArmSkin {
  const { height, shoulder, crotch } = levels;
  const chestRow = Math.round(shoulder + 0.07 * height);
  const chest = findExtent(silhouette, chestRow);
  const components = findRegions(
    filterMask(skin, (_, y) => y >= chestRow),
    1,
  ).map((region) => listPoints(region, skin.width));

  const isNeckline = (points: Point[]): boolean =>
    chest !== undefined &&
    points[0]!.y === chestRow &&
    !points.some(({ x, y }) => phoneHand.data[y * skin.width + x]! > 0) &&
    Math.abs(getMedianX(points) - getCenter(chest)) < 0.045 * height;
  const isLeg = (points: Point[]): boolean =>
    points[0]!.y > crotch || points.at(-1)!.y > crotch + 0.1 * height;
  const patches = components
    .filter(
      (points) => points.length > (MIN_HAND_SIZE * height) ** 2 && !isNeckline(points) && !isLeg(points),
    )
    .sort((first, second) => second.length - first.length);
  const data = new Uint8Array(skin.data.length);
  for (const points of patches) for (const { x, y } of points) data[y * skin.width + x] = 255;
  return {
    mask: { ...skin, data },
    patches: patches.slice(0, 2).sort((first, second) => getMedianX(first) - getMedianX(second)),
  };
}

function findWrist(patch: Point[], elbow: Point, height: number): Point {
  const distances = patch.map((point) => measureDistance(point, elbow));
  const nearest = distances.reduce((first, second) => Math.min(first, second));
  const farthest = distances.reduce((first, second) => Math.max(first, second));
  const wristDistance = Math.max(nearest, farthest - HAND_LENGTH * height);
  const band = patch.filter(
    (_, index) =>
      distances[index]! >= wristDistance && distances[index]! <= wristDistance + 0.015 * height + 1,
  );
  return { x: getMedianX(band), y: findMedian(band.map(({ y }) => y)) };
}

/** The upper arm follows the outline. The forearm runs to the hand, or hangs when no hand shows. */
export function estimateArm(
  silhouette: Mask,
  armSkin: ArmSkin,
  levels: Levels,
  torso: Torso,
  side: Side,
): Arm {
  const { height } = levels;
  const center = getCenter(torso.shoulders);
  const shoulder = {
    x: getEdge(torso.shoulders, side) - side * UPPER_ARM_RADIUS * height * 1.25,
    y: levels.shoulder + 0.05 * height,
  };
  const followOutline = (y: number, radius: number): Point => {
    const outline = getEdge(findExtent(silhouette, y) ?? torso.shoulders, side);
    const offset = (outline - shoulder.x) * side - radius * height;
    return { x: shoulder.x + side * clampValue(offset, -0.03 * height, 0.12 * height), y };
  };
  const elbow = sampleRange(levels.shoulder + 0.165 * height, levels.shoulder + 0.2 * height, 4)
    .map((y) => followOutline(y, UPPER_ARM_RADIUS))
    .reduce((outermost, point) => ((point.x - outermost.x) * side >= 0 ? point : outermost));

  const { patches } = armSkin;
  const patch =
    patches.length === 2
      ? patches[side < 0 ? 0 : 1]
      : patches.find((points) => (getMedianX(points) - center) * side > 0);
  const upperArm = sampleRange(0, 1, 5).map((fraction) => interpolatePoints(shoulder, elbow, fraction));
  const forearmSkin = (patch ?? []).filter((point) =>
    upperArm.every((center) => measureDistance(point, center) > 0.05 * height),
  );
  const isHandVisible = forearmSkin.length > (MIN_HAND_SIZE * height) ** 2;
  const wrist = isHandVisible
    ? findWrist(forearmSkin, elbow, height)
    : followOutline(levels.shoulder + 0.31 * height, UPPER_ARM_RADIUS);
  return { side, shoulder, elbow, wrist, isHandVisible };
}

/** Returns the arm's center at `fraction` of the way from shoulder to wrist, with a rounded elbow. */
function getArmCenter({ shoulder, elbow, wrist }: Arm, fraction: number): Point {
  const onUpperArm = interpolatePoints(shoulder, elbow, fraction * 2);
  const onForearm = interpolatePoints(elbow, wrist, fraction * 2 - 1);
  return interpolatePoints(onUpperArm, onForearm, smoothStep(0.35, 0.65, fraction));
}

/**
 * Returns the first `length` (0 to 1) of the arm, widened by `ease` standing heights. `u` runs from the
 * outer edge to the inner one.
 */
export function createArmSurface(arm: Arm, height: number, length: number, ease: number): Surface {
  const capLength = 0.1;
  return (u, v) => {
    // Negative fractions form the rounded cap above the shoulder joint.
    const fraction = interpolateLinear(-capLength, length, v ** 1.4);
    const center = getArmCenter(arm, fraction);
    const [behind, ahead] = [getArmCenter(arm, fraction - 0.08), getArmCenter(arm, fraction + 0.08)];
    const angle = Math.atan2(ahead.y - behind.y, ahead.x - behind.x);
    const cap = Math.sqrt(1 - 0.95 * Math.min(0, fraction / capLength) ** 2);
    const radius =
      (interpolateLinear(UPPER_ARM_RADIUS, WRIST_RADIUS, smoothStep(0.3, 1.1, fraction)) + ease) *
      height *
      cap;
    const offset = (1 - 2 * u) * radius * arm.side;
    return {
      x: center.x + Math.sin(angle) * offset - arm.side * (1 - cap) * UPPER_ARM_RADIUS * height * 0.6,
      y: center.y - Math.cos(angle) * offset,
    };
  };
}

/** Returns a plain hand that hangs from the wrist. */
export function createHandSurface({ wrist, side }: Arm, height: number): Surface {
  return (u, v) => ({
    x: wrist.x + (1 - 2 * u) * side * interpolateSteps(HAND_RADII, v) * height,
    y: wrist.y + interpolateLinear(-0.01, HAND_LENGTH, v) * height,
  });
}

export function isPastWrist({ elbow, wrist, isHandVisible }: Arm, point: Point, height: number): boolean {
  return (
    isHandVisible &&
    measureDistance(point, wrist) < 1.4 * HAND_LENGTH * height &&
    measureDistance(point, elbow) >= measureDistance(wrist, elbow)
  );
}
