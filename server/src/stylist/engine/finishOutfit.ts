import type { GarmentType } from '../../items/vocabulary.ts';
import { isRightForTemperature, type Garment } from './garment.ts';
import {
  scoreCombination,
  scoreGarment,
  scoreLayering,
  scoreWarmth,
  type OutfitCriteria,
} from './scoring.ts';

const SCARF_MAX_TEMPERATURE = 7;
const SUNGLASSES_MIN_TEMPERATURE = 25;

/** The `candidates` that are right for the temperature, ordered by how well each completes `outfit`. */
export function rankAdditions(outfit: Garment[], candidates: Garment[], criteria: OutfitCriteria): Garment[] {
  return candidates
    .filter(
      (garment) => isRightForTemperature(garment, criteria.conditions.tempMax) && !outfit.includes(garment),
    )
    .map((garment) => {
      const garments = [...outfit, garment];
      const score =
        scoreGarment(garment, criteria) +
        scoreCombination(garments) * 2 +
        scoreWarmth(garments, criteria) * 2 +
        scoreLayering(garments, criteria) * 2;
      return { garment, score };
    })
    .sort((first, second) => second.score - first.score)
    .map(({ garment }) => garment);
}

function getUsefulExtraTypes({ conditions, dressCode, warmthOffset }: OutfitCriteria): GarmentType[] {
  if (dressCode?.occasion === 'sport') return [];
  if (conditions.tempMax <= SCARF_MAX_TEMPERATURE + warmthOffset) return ['scarf'];
  if (dressCode?.occasion === 'work') return ['tote', 'bag'];
  if (dressCode?.occasion === 'date' || dressCode?.occasion === 'formal') return ['bag', 'jewelry'];
  const isSunny = conditions.tempMax >= SUNGLASSES_MIN_TEMPERATURE && conditions.precipitation === 'none';
  return isSunny ? ['sunglasses'] : [];
}

/** Adds one accessory or bag when the weather or the occasion calls for it and it does not clash. */
export function finishOutfit(outfit: Garment[], garments: Garment[], criteria: OutfitCriteria): Garment[] {
  if (outfit.length === 0) return outfit;

  const usefulTypes = getUsefulExtraTypes(criteria);
  const candidates = garments.filter(
    ({ garmentType, slot }) =>
      garmentType !== null &&
      usefulTypes.includes(garmentType) &&
      !outfit.some((garment) => garment.slot === slot),
  );
  const [extra] = rankAdditions(outfit, candidates, criteria);
  return extra !== undefined && scoreCombination([...outfit, extra]) > 0 ? [...outfit, extra] : outfit;
}
