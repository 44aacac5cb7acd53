import { crc32 } from 'node:zlib';
import type { Color, Occasion, Season } from '../../items/vocabulary.ts';
import { getColorHarmony } from './colorHarmony.ts';
import { sumWarmth, type Garment } from './garment.ts';

export type Conditions = {
  tempMax: number;
  tempMin: number;
  precipitation: 'none' | 'rain' | 'snow';
};

export type DressCode = {
  occasion: Occasion;
  formality: number;
  preferredColors?: readonly Color[];
  avoidedColors?: readonly Color[];
};

export type OutfitCriteria = {
  today: string;
  conditions: Conditions;
  season: Season;
  dressCode: DressCode | null;
  /** Added to the warmth that the conditions call for. */
  warmthOffset: number;
  /** Added to the formality of the dress code, or to that of everyday wear. */
  formalityOffset: number;
  /** Added to the score of single garments, by id. */
  scoreOffsets: ReadonlyMap<string, number>;
};

const EVERYDAY_FORMALITY = 1.8;
const MILD_DAY_WARMTH = 6;
const BARE_LEGS_MIN_TEMPERATURE = 10;
const LONG_SLEEVE_MIN_WARMTH = 1.5;
const THIN_TOP_COLD_TEMPERATURE = 12;

function getTargetFormality({ dressCode, formalityOffset }: OutfitCriteria): number {
  return (dressCode?.formality ?? EVERYDAY_FORMALITY) + formalityOffset;
}

/** The summed warmth that is comfortable: about 3 at 25 °C, 6 at 15 °C and 9.5 at 5 °C. */
export function getTargetWarmth({ conditions, dressCode, warmthOffset }: OutfitCriteria): number {
  const daytimeTemperature = conditions.tempMax * 0.8 + conditions.tempMin * 0.2;
  const exerciseOffset = dressCode?.occasion === 'sport' ? -2 : 0;
  return Math.max(1.5, 11 - daytimeTemperature / 3 + exerciseOffset) + warmthOffset;
}

function scoreSeason({ seasons }: Garment, season: Season): number {
  if (seasons.length === 0) return 0;
  return seasons.includes(season) ? 0.3 : -1;
}

/** Whether `garment` is tagged for nothing but sport or formal events. */
export function isSpecialPurpose({ occasions }: Garment): boolean {
  return occasions.length > 0 && occasions.every((occasion) => occasion === 'sport' || occasion === 'formal');
}

function scoreOccasion(garment: Garment, criteria: OutfitCriteria): number {
  const { dressCode, formalityOffset } = criteria;
  const formalityGap = Math.abs(garment.formality - getTargetFormality(criteria));
  if (dressCode === null) {
    return -formalityGap * (formalityOffset === 0 ? 0.4 : 1.5) - (isSpecialPurpose(garment) ? 1.5 : 0);
  }

  const isTagged = garment.occasions.includes(dressCode.occasion);
  // A dress kept for formal events has few other chances, so it comes before office separates.
  const isOccasionDress = isTagged && garment.slot === 'dress' && dressCode.occasion === 'formal';
  const [color] = garment.colors;
  const isPreferredColor = color !== undefined && dressCode.preferredColors?.includes(color);
  const isAvoidedColor =
    color !== undefined && garment.slot === 'dress' && dressCode.avoidedColors?.includes(color);
  return (
    (isTagged ? 2 : 0) +
    (isOccasionDress ? 3 : 0) +
    (isPreferredColor ? 5 : 0) -
    (isAvoidedColor ? 12 : 0) -
    formalityGap * 1.5
  );
}

function scoreRotation({ lastWorn, unwornDayCount }: Garment): number {
  if (lastWorn === null) return 0.4;
  if (unwornDayCount <= 1) return -2;
  if (unwornDayCount <= 3) return -1;
  return unwornDayCount <= 7 ? -0.4 : Math.min(0.6, unwornDayCount / 60);
}

/** A stable value from 0 to 1, so that equally good garments take turns even when no wear is logged. */
function getDailyVariation(garmentId: string, today: string): number {
  return (crc32(garmentId + today) % 101) / 100;
}

/** How well one garment suits the day, regardless of the rest of the outfit. */
export function scoreGarment(garment: Garment, criteria: OutfitCriteria): number {
  const isWet = criteria.conditions.precipitation !== 'none';
  const isBareLegged = garment.garmentType === 'skirt' || garment.garmentType === 'dress';
  const isRainOnly = garment.garmentType === 'raincoat';
  return (
    scoreSeason(garment, criteria.season) +
    scoreOccasion(garment, criteria) +
    scoreRotation(garment) +
    (garment.warmth * (getTargetWarmth(criteria) - MILD_DAY_WARMTH)) / 10 +
    (isWet ? garment.rainRating * 1.5 : -Number(isRainOnly) * 2.5) +
    (isBareLegged && criteria.conditions.tempMax < BARE_LEGS_MIN_TEMPERATURE ? -1 : 0) +
    getDailyVariation(garment.id, criteria.today) * 0.8 +
    (criteria.scoreOffsets.get(garment.id) ?? 0)
  );
}

/** Positive when the colors and the formality of two garments agree. */
export function scorePair(first: Garment, second: Garment): number {
  const formalityGap = Math.abs(first.formality - second.formality);
  return getColorHarmony(first.colors[0], second.colors[0]) - Math.max(0, formalityGap - 1.5) * 1.5;
}

/** The mean pair score, lowered by the worst pair, because one clash spoils an outfit. */
export function scoreCombination(garments: Garment[]): number {
  let sum = 0;
  let pairCount = 0;
  let worstScore = 0;
  for (const first of garments) {
    for (const second of garments) {
      if (second === first) break;
      const score = scorePair(first, second);
      sum += score;
      pairCount += 1;
      worstScore = Math.min(worstScore, score);
    }
  }
  return pairCount === 0 ? 0 : sum / pairCount + worstScore * 0.5;
}

/** Falls faster as the gap grows, so that no color or occasion makes up for being far too cold. */
export function scoreWarmth(garments: Garment[], criteria: OutfitCriteria): number {
  const warmthGap = Math.abs(sumWarmth(garments) - getTargetWarmth(criteria));
  return -warmthGap * (0.4 + warmthGap * 0.12);
}

/** The summed warmth alone would accept a T-shirt under a puffer, a cardigan over a sweater, or a sweater with sandals. */
export function scoreLayering(garments: Garment[], { conditions, dressCode }: OutfitCriteria): number {
  const top = garments.find(({ slot }) => slot === 'top');
  const outerwear = garments.find(({ slot }) => slot === 'outerwear');
  const hasMidLayer = garments.some(({ slot }) => slot === 'midLayer');

  const hasHeavyTop = top?.garmentType === 'sweater' || top?.garmentType === 'hoodie';
  const hasSandals = garments.some(({ garmentType }) => garmentType === 'sandals');
  const isBulky = hasHeavyTop || outerwear?.garmentType === 'blazer';
  const isThin = top !== undefined && top.warmth < LONG_SLEEVE_MIN_WARMTH && dressCode?.occasion !== 'sport';
  const isColdIndoors = isThin && !hasMidLayer && conditions.tempMax <= THIN_TOP_COLD_TEMPERATURE;
  const rainProtection = conditions.precipitation === 'rain' ? (outerwear?.rainRating ?? 0) : 0;
  return (
    (hasMidLayer && isBulky ? -5 : 0) +
    (isColdIndoors ? -2 : 0) +
    (hasHeavyTop && hasSandals ? -2 : 0) +
    rainProtection * 0.4
  );
}

/** Whether `garment` is far too casual or too dressy for `dressCode`, and not tagged for it. */
export function isAgainstDressCode(garment: Garment, dressCode: DressCode): boolean {
  return (
    !garment.occasions.includes(dressCode.occasion) && Math.abs(garment.formality - dressCode.formality) > 1.5
  );
}
