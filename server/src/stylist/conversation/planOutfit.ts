import { NEUTRAL_COLORS } from '../engine/colorHarmony.ts';
import { finishOutfit } from '../engine/finishOutfit.ts';
import { isRightForTemperature, isSameSlot, type Garment, type Slot } from '../engine/garment.ts';
import { rankOutfits, type Requirements } from '../engine/rankOutfits.ts';
import { isSpecialPurpose, scoreGarment, type DressCode, type OutfitCriteria } from '../engine/scoring.ts';
import type { Adjustment } from '../intent/intent.ts';
import type { StylistContext } from '../stylist.ts';
import type { OutfitRequest } from './outfitRequest.ts';
import { getOutlook, getRequestOutlook, type Outlook } from './outlook.ts';

const WARMTH_STEP = 2;
const FORMALITY_STEP = 1;
const COLOR_PREFERENCE_SCORE = 2.5;
const NAMED_COLOR_SCORE = 10;
/** How far inside a garment's temperature limit the day that it is styled for lies, in °C. */
const COMFORT_MARGIN = 4;
const OUTDOOR_SLOTS: Slot[] = ['outerwear', 'bag', 'accessory'];

export type Wardrobe = StylistContext & { garments: Garment[] };

export type PlannedOutfit = {
  request: OutfitRequest;
  outlook: Outlook;
  criteria: OutfitCriteria;
  /** Empty when no outfit passes `isAcceptable`. */
  outfit: Garment[];
  /** The garments of `outfit` that the user asked for. */
  requestedGarments: Garment[];
  /** A requested garment that is wrong for `outlook`. The outfit is then for a day that suits it. */
  unseasonableGarment?: Garment;
};

export type PlanOptions = {
  scoreOffsets?: ReadonlyMap<string, number>;
  isAcceptable?: (outfit: Garment[]) => boolean;
};

export function isColorful({ colors }: Garment): boolean {
  return colors.some((color) => !NEUTRAL_COLORS.includes(color) && color !== 'blue');
}

function countSteps(adjustments: Adjustment[], increase: Adjustment, decrease: Adjustment): number {
  return adjustments.reduce(
    (count, value) => count + Number(value === increase) - Number(value === decrease),
    0,
  );
}

/** Asking about running leggings implies a workout. */
function getImpliedDressCode({ included }: OutfitRequest): DressCode | null {
  const [garment] =
    included.find(({ matches }) => matches.length > 0 && matches.every(isSpecialPurpose))?.matches ?? [];
  const occasion = garment?.occasions[0];
  return garment === undefined || occasion === undefined ? null : { occasion, formality: garment.formality };
}

export function createCriteria(
  request: OutfitRequest,
  outlook: Outlook,
  { garments, today }: Wardrobe,
  baseScoreOffsets: ReadonlyMap<string, number> = new Map(),
): OutfitCriteria {
  const { adjustments, included, event } = request;
  const scoreOffsets = new Map(baseScoreOffsets);
  const addScore = ({ id }: Garment, score: number) =>
    scoreOffsets.set(id, (scoreOffsets.get(id) ?? 0) + score);

  const colorDirection = Math.sign(countSteps(adjustments, 'moreColorful', 'moreNeutral'));
  if (colorDirection !== 0) {
    for (const garment of garments.filter(isColorful))
      addScore(garment, colorDirection * COLOR_PREFERENCE_SCORE);
  }
  // "All black" can fill the whole outfit, while "something red" is met by one piece.
  for (const { matches } of included.filter(({ term, colors }) => term === null && colors.length > 0)) {
    for (const garment of matches.filter((match) => !isColorful(match))) addScore(garment, NAMED_COLOR_SCORE);
  }

  return {
    today,
    conditions: outlook,
    season: outlook.season,
    dressCode: event ?? getImpliedDressCode(request),
    warmthOffset: countSteps(adjustments, 'warmer', 'cooler') * WARMTH_STEP,
    formalityOffset: countSteps(adjustments, 'dressier', 'moreCasual') * FORMALITY_STEP,
    scoreOffsets,
  };
}

/** One requirement per included reference. A reference that competes with an earlier one is dropped. */
function createRequirements(request: OutfitRequest, criteria: OutfitCriteria): Requirements {
  const requirements: Requirements = [];
  for (const { matches } of request.included) {
    const choices = matches.filter(
      (garment) =>
        !request.excludedIds.has(garment.id) &&
        !requirements.some(([required]) => required !== undefined && isSameSlot(required, garment)),
    );
    const wearableChoices = choices
      .filter((garment) => isRightForTemperature(garment, criteria.conditions.tempMax))
      .map((garment) => ({ garment, score: scoreGarment(garment, criteria) }))
      .sort((first, second) => second.score - first.score)
      .map(({ garment }) => garment);
    const [bestChoice = choices[0]] = wearableChoices;
    if (bestChoice === undefined) continue;
    const sameSlotChoices = wearableChoices.filter(({ slot }) => slot === bestChoice.slot);
    requirements.push(sameSlotChoices.length > 0 ? sameSlotChoices : [bestChoice]);
  }
  return requirements;
}

function createComfortableOutlook(garment: Garment, outlook: Outlook, wardrobe: Wardrobe): Outlook {
  const tempMax =
    outlook.tempMax < garment.minTemperature
      ? garment.minTemperature + COMFORT_MARGIN
      : garment.maxTemperature - COMFORT_MARGIN;
  return getOutlook(outlook.day, { temperatureRange: [tempMax, tempMax], precipitation: 'none' }, wardrobe);
}

export function planOutfit(
  request: OutfitRequest,
  wardrobe: Wardrobe,
  options: PlanOptions = {},
): PlannedOutfit {
  const outlook = getRequestOutlook(request, wardrobe);
  const dayCriteria = createCriteria(request, outlook, wardrobe, options.scoreOffsets);
  const requirements = createRequirements(request, dayCriteria);
  const requiredGarments = new Set(requirements.flat());

  const unseasonableGarment = [...requiredGarments].find(
    (garment) => !isRightForTemperature(garment, outlook.tempMax),
  );
  const criteria =
    unseasonableGarment === undefined
      ? dayCriteria
      : createCriteria(
          request,
          createComfortableOutlook(unseasonableGarment, outlook, wardrobe),
          wardrobe,
          options.scoreOffsets,
        );

  const garments = wardrobe.garments.filter(
    ({ id, slot }) =>
      !request.excludedIds.has(id) && !(request.event?.isAtHome && OUTDOOR_SLOTS.includes(slot)),
  );
  const bestOutfit =
    rankOutfits(garments, criteria, requirements).find(options.isAcceptable ?? (() => true)) ?? [];
  const outfit = finishOutfit(bestOutfit, garments, criteria);
  const requestedGarments = outfit.filter((garment) => requiredGarments.has(garment));
  return { request, outlook, criteria, outfit, requestedGarments, unseasonableGarment };
}
