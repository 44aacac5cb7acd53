import type { Mask } from '../../analysis/pixels.ts';
import type { Body } from './body.ts';
import { createDrapeProfile } from './drape.ts';
import type { Fabric } from './fabric.ts';
import {
  clampValue,
  createProfileSurface,
  createSpan,
  getCenter,
  getWidth,
  halveSpan,
  type Profile,
  type Side,
  smoothProfile,
  type Span,
  widenProfile,
} from './geometry.ts';
import { getBareLegRadius } from './legs.ts';
import { findExtent, findHemCornerRow, findRuns, measureExtent } from './maskRows.ts';
import type { Panel } from './warping.ts';

// In standing heights.
/** The width of an adult's waistband when it lies flat, which gives a cutout its scale. */
const FLAT_WAIST_WIDTH = 0.21;
const EASE = 0.003;
const MIN_TROUSER_RADIUS = 0.025;
const HEM_SAG = 0.008;

/** The waistband's and the hem's rows, in fractions of the cutout's height. */
const SOURCE_TOP = 0.025;
const SOURCE_BOTTOM = 0.97;

function traceOutline(mask: Mask, y: number): Span {
  return findExtent(mask, y) ?? { left: 0, right: mask.width };
}

function traceTrouserLeg(mask: Mask, side: Side): Profile {
  const profile: Profile = (y) => {
    const [first, second] = findRuns(mask, y);
    if (!first || !second || getWidth(second) < 0.4 * getWidth(first))
      return halveSpan(traceOutline(mask, y), side);
    return (first.left - second.left) * side > 0 ? first : second;
  };
  return smoothProfile(profile, 0.08 * mask.height, 0.85 * mask.height);
}

function estimateLength({ mask }: Fabric, body: Body): number {
  return (mask.height / Math.max(1, measureExtent(mask, 0.1 * mask.height))) * FLAT_WAIST_WIDTH * body.height;
}

function fitSkirt(body: Body, fabric: Fabric): Panel[] {
  const { mask } = fabric;
  const { height, waist, crotch, ankle } = body;
  const hem = clampValue(waist + estimateLength(fabric, body), crotch + 0.08 * height, ankle - 0.04 * height);
  const outline = smoothProfile((y) => traceOutline(mask, y), 0.08 * mask.height, 0.85 * mask.height);
  const flare = (getWidth(outline(mask.height)) - getWidth(outline(0.3 * mask.height))) / (2 * mask.height);
  const drape = widenProfile(createDrapeProfile(body, hem, flare), EASE * height);
  const sourceHem = SOURCE_BOTTOM * mask.height;
  const cornerRow = findHemCornerRow(mask, sourceHem, getWidth(outline(sourceHem)));
  return [
    {
      source: createProfileSurface(outline, SOURCE_TOP * mask.height, cornerRow, sourceHem - cornerRow),
      target: createProfileSurface(drape, waist, hem, HEM_SAG * height),
    },
  ];
}

/** Fits one panel per leg, taken from below `sourceTop` (a fraction of the cutout's height). */
export function fitTrouserLegs(body: Body, fabric: Fabric, sourceTop = SOURCE_TOP): Panel[] {
  const { mask } = fabric;
  const { height, waist, crotch, knee, ankle } = body;
  const isShorts = fabric.garmentType === 'shorts';
  const hem = isShorts
    ? clampValue(waist + estimateLength(fabric, body), crotch + 0.045 * height, knee)
    : ankle;
  return body.legs.map(({ side, profile }) => {
    const trouserLeg: Profile = (y) => {
      const minRadius =
        y < crotch ? 0 : Math.max(getBareLegRadius(body, y) * 0.9, MIN_TROUSER_RADIUS * height);
      return createSpan(getCenter(profile(y)), Math.max(getWidth(profile(y)) / 2, minRadius) + EASE * height);
    };
    return {
      source: createProfileSurface(
        traceTrouserLeg(mask, side),
        sourceTop * mask.height,
        SOURCE_BOTTOM * mask.height,
      ),
      target: createProfileSurface(trouserLeg, waist, hem, (HEM_SAG / 2) * height),
    };
  });
}

export function fitLowerGarment(body: Body, fabric: Fabric): Panel[] {
  return fabric.garmentType === 'skirt' ? fitSkirt(body, fabric) : fitTrouserLegs(body, fabric);
}
