import { getCategory, type Color, type GarmentType } from '../../items/vocabulary.ts';
import { createGarment, getGarmentType, type Garment, type Slot } from './garment.ts';
import { scorePair } from './scoring.ts';

const STAPLES: [GarmentType, Color[]][] = [
  ['shirt', ['white', 'blue']],
  ['t-shirt', ['white', 'black', 'gray']],
  ['sweater', ['navy', 'cream', 'gray']],
  ['cardigan', ['gray', 'cream']],
  ['jeans', ['blue', 'black']],
  ['pants', ['black', 'navy', 'beige']],
  ['shorts', ['beige', 'navy']],
  ['leggings', ['black']],
  ['dress', ['black', 'navy']],
  ['sneakers', ['white', 'black']],
  ['boots', ['black', 'brown']],
  ['loafers', ['brown', 'black']],
  ['blazer', ['navy', 'black']],
  ['jacket', ['blue', 'black']],
  ['coat', ['beige', 'navy']],
  ['raincoat', ['navy', 'olive']],
  ['tote', ['brown', 'black']],
  ['belt', ['brown', 'black']],
  ['scarf', ['gray', 'cream']],
];

const OUTFIT_STRUCTURES: Slot[][] = [
  ['top', 'bottom', 'shoes'],
  ['dress', 'shoes'],
];

export type ClosetGap = { garment: Garment; outfitCount: number };

/** Garments that combine alike, represented by one of them. */
type GarmentGroup = { garment: Garment; count: number };

export function createUnownedGarment(garmentType: GarmentType, colors: Color[], today: string): Garment {
  const item = { id: '', name: '', seasons: [], occasions: [], wearCount: 0, lastWorn: null };
  return createGarment({ ...item, category: getCategory(garmentType), garmentType, colors }, today);
}

function groupGarments(garments: Garment[]): GarmentGroup[] {
  const groups = new Map<string, GarmentGroup>();
  for (const garment of garments) {
    const key = `${garment.slot} ${garment.colors[0]} ${Math.round(garment.formality)}`;
    groups.set(key, { garment, count: (groups.get(key)?.count ?? 0) + 1 });
  }
  return [...groups.values()];
}

/** The number of ways to fill `slots` from `groups` so that every pair of garments agrees. */
function countCombinations(groups: GarmentGroup[], [slot, ...remainingSlots]: Slot[]): number {
  let combinationCount = 0;
  for (const { garment, count } of groups.filter((group) => group.garment.slot === slot)) {
    combinationCount +=
      remainingSlots.length === 0
        ? count
        : count * countCombinations(findMatchingGroups(groups, garment, remainingSlots), remainingSlots);
  }
  return combinationCount;
}

function findMatchingGroups(groups: GarmentGroup[], garment: Garment, slots: Slot[]): GarmentGroup[] {
  return groups.filter(
    (group) => slots.includes(group.garment.slot) && scorePair(group.garment, garment) > 0,
  );
}

export function isBaseGarment({ slot }: Garment): boolean {
  return OUTFIT_STRUCTURES.flat().includes(slot);
}

/**
 * For a top, bottom, dress or shoes, the number of new outfits that each candidate makes with `garments`.
 * For a layer or an extra, the number of existing outfits that it goes with. Highest first.
 */
export function rankPurchases(candidates: Garment[], garments: Garment[]): ClosetGap[] {
  const groups = groupGarments(garments);
  const hasShoes = garments.some(({ slot }) => slot === 'shoes');

  function countOutfits(candidate: Garment): number {
    return OUTFIT_STRUCTURES.filter((slots) => !isBaseGarment(candidate) || slots.includes(candidate.slot))
      .map((slots) => slots.filter((slot) => slot !== candidate.slot && (hasShoes || slot !== 'shoes')))
      .reduce(
        (sum, slots) => sum + countCombinations(findMatchingGroups(groups, candidate, slots), slots),
        0,
      );
  }

  return candidates
    .map((garment) => ({ garment, outfitCount: countOutfits(garment) }))
    .sort((first, second) => second.outfitCount - first.outfitCount);
}

/** The staples whose type and color no item in `garments` has. */
export function findUnownedStaples(garments: Garment[], today: string): Garment[] {
  const ownedKeys = new Set(garments.map((garment) => `${getGarmentType(garment)} ${garment.colors[0]}`));
  return STAPLES.flatMap(([garmentType, colors]) =>
    colors
      .filter((color) => !ownedKeys.has(`${garmentType} ${color}`))
      .map((color) => createUnownedGarment(garmentType, [color], today)),
  );
}
