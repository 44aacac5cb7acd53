import { createArmSurface } from './arms.ts';
import type { Body } from './body.ts';
import { createDrapeProfile } from './drape.ts';
import type { Fabric } from './fabric.ts';
import {
  clampValue,
  createProfileSurface,
  createSpan,
  getCenter,
  getWidth,
  interpolateLinear,
  type Profile,
  smoothStep,
  type Surface,
  widenProfile,
} from './geometry.ts';
import { findHemCornerRow } from './maskRows.ts';
import { createSleeveSource, measureUpperPattern, type UpperPattern } from './upperPattern.ts';
import type { Panel } from './warping.ts';

// In standing heights.
/** The width of an adult's top when it lies flat, which gives a cutout its scale. */
const FLAT_CHEST_WIDTH = 0.235;
const SHOULDER_DROP = 0.03;
const NECK_RADIUS = 0.031;
const NECK_DEPTH = 0.036;
const HEM_SAG = 0.008;
const EASE = 0.004;
const OUTERWEAR_EASE = 0.01;
const OPEN_FRONT_RADIUS = 0.032;

/** A dress is measured nearer its waist, which is narrower than a chest. */
const DRESS_SCALE = 0.88;
const SHORT_SLEEVE_LENGTH = 0.3;

export type UpperPanels = { front: Panel[]; sleeves: Panel[] };

/** Returns `profile` from `top` to `hem`, with the top edge sloping by `drop` from neck to shoulders. */
export function createFrontSurface(
  profile: Profile,
  top: number,
  hem: number,
  drop: number,
  sag = 0,
): Surface {
  const surface = createProfileSurface(profile, top, hem, sag);
  return (u, v) => {
    const { x, y } = surface(u, v);
    const distanceFromNeck = Math.max(0, Math.abs(2 * u - 1) - 0.35) / 0.65;
    return { x, y: y + drop * distanceFromNeck * (1 - v) ** 2 };
  };
}

function chooseHem(body: Body, { category, garmentType }: Fabric, pattern: UpperPattern): number {
  const { height, shoulder, hip, crotch, knee, ankle } = body;
  const hem = shoulder + ((pattern.hem - pattern.shoulder) / pattern.chestWidth) * FLAT_CHEST_WIDTH * height;
  if (garmentType === 'jumpsuit') return hip;
  if (category === 'dress')
    return clampValue(
      interpolateLinear(shoulder, hem, DRESS_SCALE),
      crotch + 0.08 * height,
      ankle - 0.04 * height,
    );
  if (garmentType === 'coat') return clampValue(hem, crotch + 0.08 * height, knee + 0.08 * height);
  return clampValue(
    hem,
    hip - 0.015 * height,
    category === 'outerwear' ? crotch + 0.02 * height : crotch - 0.02 * height,
  );
}

export function isInNeckOpening({ neckX, shoulder, height }: Body, x: number, y: number): boolean {
  const across = (x - neckX) / (NECK_RADIUS * height);
  const down = Math.max(0, y - shoulder + 0.01 * height) / (NECK_DEPTH * height);
  return across * across + down * down < 1;
}

function createFrontPanels(body: Body, fabric: Fabric, pattern: UpperPattern, isOpen: boolean): Panel[] {
  const { height, shoulder, waist } = body;
  const hem = chooseHem(body, fabric, pattern);
  const flare = (getWidth(pattern.profile(pattern.hem)) - pattern.chestWidth) / (2 * pattern.hem);
  const ease = fabric.category === 'outerwear' ? OUTERWEAR_EASE : EASE;
  const profile = widenProfile(createDrapeProfile(body, hem, flare), ease * height);
  const isSleeveless = pattern.sleeves === 'none';
  const sourceDrop = isSleeveless ? 0.06 : 0.14;
  const cornerRow = findHemCornerRow(fabric.mask, pattern.hem, getWidth(pattern.profile(pattern.hem)));
  const source = createFrontSurface(
    pattern.profile,
    pattern.shoulder,
    cornerRow,
    sourceDrop * pattern.chestWidth,
    pattern.hem - cornerRow,
  );
  const target = createFrontSurface(
    profile,
    shoulder - ease * height,
    hem,
    SHOULDER_DROP * height,
    HEM_SAG * height,
  );

  // One entry per row of the photo, so that a pixel costs only a lookup.
  const frontGaps = Array.from({ length: isOpen ? body.matte.height : 0 }, (_, row) => {
    const y = row + 0.5;
    const center = interpolateLinear(body.neckX, getCenter(profile(y)), smoothStep(shoulder, waist, y));
    return createSpan(
      center,
      OPEN_FRONT_RADIUS * height * interpolateLinear(1, 1.35, smoothStep(waist, hem, y)),
    );
  });
  const getOpacity = (x: number, y: number, textureOpacity: number): number => {
    if (isInNeckOpening(body, x, y)) return 0;
    if (isOpen) {
      const { left, right } = frontGaps[Math.floor(y)]!;
      return left < x && x < right ? 0 : 1;
    }
    // Straps and armholes keep the cutout's own shape.
    return isSleeveless && y < shoulder + 0.13 * height ? textureOpacity : 1;
  };
  return [{ source, target, getOpacity }];
}

/** Fits a top, dress or jacket. `isOpen` leaves a gap down the front for the layer beneath. */
export function fitUpperGarment(body: Body, fabric: Fabric, isOpen: boolean): UpperPanels {
  const pattern = measureUpperPattern(fabric);
  const length = pattern.sleeves === 'long' ? 1 : SHORT_SLEEVE_LENGTH;
  const ease = (fabric.category === 'outerwear' ? OUTERWEAR_EASE : EASE) + 0.002;
  const sleeves = body.arms.map((arm) => ({
    source: createSleeveSource(fabric, pattern, arm.side),
    target: createArmSurface(arm, body.height, length, ease),
  }));
  return {
    front: createFrontPanels(body, fabric, pattern, isOpen),
    sleeves: pattern.sleeves === 'none' ? [] : sleeves,
  };
}
