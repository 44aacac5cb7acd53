import { isRightForTemperature, isSameSlot, type Garment, type Slot } from './garment.ts';
import {
  scoreCombination,
  scoreGarment,
  scoreLayering,
  scorePair,
  scoreWarmth,
  type OutfitCriteria,
} from './scoring.ts';

/** Only the best garments of each slot are combined, so the search does not grow with the closet. */
const SHORTLIST_LENGTH = 5;
const MAX_SHORTLISTED_PER_TYPE = 2;
const OUTERWEAR_MAX_TEMPERATURE = 14;

/** For each required part of the outfit, the garments that may fill it. */
export type Requirements = Garment[][];

type ScoredGarment = { garment: Garment; score: number };
/** A way to fill a slot. The empty option leaves it out. */
type Option = ScoredGarment[];

export function isOuterwearNeeded({ conditions }: OutfitCriteria): boolean {
  return conditions.tempMax <= OUTERWEAR_MAX_TEMPERATURE || conditions.precipitation !== 'none';
}

/** Limiting each type keeps a warmer and a lighter choice on the list. */
function createShortlist(candidates: ScoredGarment[]): Option[] {
  const shortlist: ScoredGarment[] = [];
  for (const candidate of candidates.toSorted((first, second) => second.score - first.score)) {
    const sameType = shortlist.filter(({ garment }) => garment.garmentType === candidate.garment.garmentType);
    if (sameType.length < MAX_SHORTLISTED_PER_TYPE) shortlist.push(candidate);
    if (shortlist.length === SHORTLIST_LENGTH) break;
  }
  return shortlist.map((candidate) => [candidate]);
}

/** Every way to take one option from each list. A list without options is skipped. */
function combineOptions(...optionLists: Option[][]): Option[] {
  return optionLists
    .filter((options) => options.length > 0)
    .reduce<Option[]>(
      (combinations, options) =>
        combinations.flatMap((combination) => options.map((option) => [...combination, ...option])),
      [[]],
    );
}

function scoreOutfit(outfit: Option, criteria: OutfitCriteria): number {
  const garments = outfit.map(({ garment }) => garment);
  const meanScore = outfit.reduce((sum, { score }) => sum + score, 0) / outfit.length;
  return (
    meanScore * 1.5 +
    scoreCombination(garments) +
    scoreWarmth(garments, criteria) +
    scoreLayering(garments, criteria)
  );
}

/**
 * Outfits from `garments`, best first. Each has a top and a bottom or a dress, shoes, and outerwear when it
 * is cold or wet, as far as `garments` holds pieces that are right for the temperature.
 * Each entry of `requirements` holds garments of one slot, and every outfit has one of them.
 */
export function rankOutfits(
  garments: Garment[],
  criteria: OutfitCriteria,
  requirements: Requirements = [],
): Garment[][] {
  const wearableGarments = garments.filter((garment) =>
    isRightForTemperature(garment, criteria.conditions.tempMax),
  );
  const fixedGarments = requirements.filter((choices) => choices.length === 1).flat();
  const requiredGarments = requirements.flatMap((choices) => choices.slice(0, 1));
  const isRequired = (slot: Slot) => requiredGarments.some((garment) => garment.slot === slot);

  function getOptions(slot: Slot): Option[] {
    const isDisplaced = requiredGarments.some((garment) => isSameSlot(garment, { slot }));
    const candidates =
      requirements.find((choices) => choices[0]?.slot === slot) ??
      (isDisplaced ? [] : wearableGarments.filter((garment) => garment.slot === slot));
    return createShortlist(
      candidates.map((garment) => ({
        garment,
        score: fixedGarments.reduce(
          (score, fixed) =>
            score + (fixed === garment ? 0 : scorePair(garment, fixed) / fixedGarments.length),
          scoreGarment(garment, criteria),
        ),
      })),
    );
  }

  function getOptionalOptions(slot: Slot, isNeeded = false): Option[] {
    return isNeeded || isRequired(slot) ? getOptions(slot) : [[], ...getOptions(slot).slice(0, 4)];
  }

  const [tops, bottoms, dresses] = [getOptions('top'), getOptions('bottom'), getOptions('dress')];
  const hasSeparates = tops.length > 0 && bottoms.length > 0;
  const bases = [...(hasSeparates || dresses.length === 0 ? combineOptions(tops, bottoms) : []), ...dresses];
  // A cardigan can be worn buttoned when the closet has nothing to go under it.
  const isMidLayerNeeded = tops.length === 0 && dresses.length === 0;
  const requiredExtras = (['bag', 'accessory', 'other'] as const).filter(isRequired).map(getOptions);

  return combineOptions(
    getOptionalOptions('outerwear', isOuterwearNeeded(criteria)),
    getOptionalOptions('midLayer', isMidLayerNeeded).slice(0, 3),
    bases,
    getOptions('shoes').slice(0, 4),
    ...requiredExtras.map((options) => options.slice(0, 1)),
  )
    .filter((outfit) => outfit.length > 0)
    .map((outfit) => ({
      garments: outfit.map(({ garment }) => garment),
      score: scoreOutfit(outfit, criteria),
    }))
    .sort((first, second) => second.score - first.score)
    .map((outfit) => outfit.garments);
}

/** The slots that `outfit` needs and lacks. */
export function findMissingSlots(outfit: Garment[], criteria: OutfitCriteria): Slot[] {
  const hasSlot = (...slots: Slot[]) => outfit.some(({ slot }) => slots.includes(slot));
  const missingSlots: Slot[] = [];
  if (!hasSlot('top', 'midLayer', 'dress')) missingSlots.push('top');
  if (!hasSlot('bottom', 'dress')) missingSlots.push('bottom');
  if (!hasSlot('shoes')) missingSlots.push('shoes');
  if (!hasSlot('outerwear') && criteria.conditions.tempMax <= OUTERWEAR_MAX_TEMPERATURE) {
    missingSlots.push('outerwear');
  }
  return missingSlots;
}
