import type { Category, GarmentType } from '../../items/vocabulary.ts';
import { countDaysBetween } from '../calendarDates.ts';
import type { StylistItem } from '../stylist.ts';

/** An outfit has at most one garment per slot, and a dress takes the place of the top and the bottom. */
export type Slot =
  'top' | 'bottom' | 'dress' | 'midLayer' | 'outerwear' | 'shoes' | 'bag' | 'accessory' | 'other';

export type GarmentTraits = {
  /** Summed over an outfit and compared with the day's need: a T-shirt is 1, a coat is 4. */
  warmth: number;
  /** From 0 (sportswear) to 4 (formal wear). */
  formality: number;
  /** From -2 (ruined by rain) to 2 (made for it). */
  rainRating: number;
  /** The garment is never suggested when the day's high, in °C, is outside these limits. */
  minTemperature: number;
  maxTemperature: number;
};

export type Garment = StylistItem &
  GarmentTraits & {
    slot: Slot;
    /** The days since `lastWorn`. A garment that was never worn has the highest count. */
    unwornDayCount: number;
  };

/** A trait that is left out has the default from `createGarment`. */
const TRAITS_BY_TYPE: Record<GarmentType, Partial<GarmentTraits>> = {
  't-shirt': { warmth: 1, formality: 1 },
  'long-sleeve': { warmth: 1.9, formality: 1.5, maxTemperature: 26 },
  shirt: { warmth: 1.5, formality: 3 },
  blouse: { warmth: 1.2, formality: 3 },
  polo: { warmth: 1.1, formality: 2 },
  'tank-top': { warmth: 0.5, formality: 0.8, minTemperature: 17 },
  sweater: { warmth: 3, formality: 2.2, maxTemperature: 21 },
  cardigan: { warmth: 2, formality: 2.2, maxTemperature: 23 },
  hoodie: { warmth: 2.8, formality: 0.4, maxTemperature: 22 },
  top: { warmth: 1.2 },
  jeans: { warmth: 2, formality: 1.6 },
  pants: { warmth: 1.8, formality: 2.9 },
  shorts: { warmth: 0.5, formality: 0.7, minTemperature: 18 },
  skirt: { warmth: 0.9, formality: 2.7 },
  leggings: { warmth: 1.4, formality: 0.2 },
  sweatpants: { warmth: 2.2, formality: 0, maxTemperature: 25 },
  dress: { warmth: 2, formality: 3 },
  jumpsuit: { warmth: 2.8, formality: 2.6 },
  jacket: { warmth: 2.4, formality: 1.8, maxTemperature: 23 },
  blazer: { warmth: 1.7, formality: 3.6, rainRating: -1, maxTemperature: 27 },
  coat: { warmth: 4, formality: 2.8, maxTemperature: 16 },
  raincoat: { warmth: 1.9, formality: 1.8, rainRating: 2, maxTemperature: 26 },
  puffer: { warmth: 5, formality: 1.3, rainRating: 0.5, maxTemperature: 12 },
  sneakers: { warmth: 0.7, formality: 0.8 },
  boots: { warmth: 1.3, formality: 2.2, rainRating: 1.5, maxTemperature: 24 },
  sandals: { formality: 1.5, rainRating: -2, minTemperature: 18 },
  heels: { warmth: 0.2, formality: 3.7, rainRating: -1 },
  flats: { warmth: 0.3, formality: 2.6, rainRating: -1 },
  loafers: { warmth: 0.5, formality: 3 },
  shoes: { warmth: 0.6, formality: 2.8 },
  tote: {},
  backpack: { formality: 1 },
  bag: { formality: 2.8 },
  hat: { formality: 1.2 },
  scarf: { maxTemperature: 14 },
  belt: {},
  sunglasses: { rainRating: -2 },
  jewelry: { formality: 3 },
  gloves: { maxTemperature: 8 },
  tie: { formality: 4 },
  accessory: {},
  bodysuit: { warmth: 1 },
  swimwear: { formality: 0, minTemperature: 24 },
  other: {},
};

const DEFAULT_TYPE_BY_CATEGORY: Record<Category, GarmentType> = {
  top: 'top',
  bottom: 'pants',
  dress: 'dress',
  outerwear: 'jacket',
  shoes: 'shoes',
  bag: 'bag',
  accessory: 'accessory',
  other: 'other',
};

/** Items have no material field, so the name is the only source for these traits. */
const TRAITS_BY_NAME_PATTERN: [RegExp, Partial<GarmentTraits>][] = [
  [
    /\b(wool|wooll?en|cashmere|merino|fleece|thermal|tweed|shearling|flannel|beanie|turtleneck)s?\b/i,
    { maxTemperature: 20 },
  ],
  [/\b(linen|sundress|straw)\b/i, { minTemperature: 15 }],
  [/\bmini(skirt)?\b/i, { minTemperature: 11 }],
  [/\bshorts\b/i, { minTemperature: 18 }],
  [/\b(suede|satin|velvet|canvas)\b/i, { rainRating: -1.5 }],
  [/\b(rain|waterproof|trench|parka|anorak|wellies)\b/i, { rainRating: 2 }],
  [/\b(running|gym|yoga|track|training|sports?)\b/i, { formality: 0 }],
  [/\b(suit|tuxedo|gown|evening|cocktail)\b/i, { formality: 4 }],
];

const SUMMER_ONLY_MIN_TEMPERATURE = 13;
const WINTER_ONLY_MAX_TEMPERATURE = 22;

export function getGarmentType(item: StylistItem): GarmentType {
  return item.garmentType ?? DEFAULT_TYPE_BY_CATEGORY[item.category];
}

function getOccasionTraits({ occasions }: StylistItem): Partial<GarmentTraits> {
  if (occasions.length === 1 && occasions[0] === 'sport') return { formality: 0.2 };
  const isEveningWear =
    occasions.includes('formal') &&
    occasions.every((occasion) => occasion === 'formal' || occasion === 'date');
  return isEveningWear ? { formality: 3.7 } : {};
}

function getSeasonTraits({ seasons }: StylistItem): Partial<GarmentTraits> {
  if (seasons.length !== 1) return {};
  if (seasons[0] === 'summer') return { minTemperature: SUMMER_ONLY_MIN_TEMPERATURE };
  return seasons[0] === 'winter' ? { maxTemperature: WINTER_ONLY_MAX_TEMPERATURE } : {};
}

/** Temperature limits only ever narrow; any other trait is replaced. */
function applyTraits(garment: Garment, traits: Partial<GarmentTraits>): void {
  garment.warmth = traits.warmth ?? garment.warmth;
  garment.formality = traits.formality ?? garment.formality;
  garment.rainRating = traits.rainRating ?? garment.rainRating;
  garment.minTemperature = Math.max(garment.minTemperature, traits.minTemperature ?? -Infinity);
  garment.maxTemperature = Math.min(garment.maxTemperature, traits.maxTemperature ?? Infinity);
}

function getSlot(item: StylistItem): Slot {
  if (item.garmentType === 'cardigan') return 'midLayer';
  return item.garmentType === 'bodysuit' ? 'top' : item.category;
}

export function createGarment(item: StylistItem, today: string): Garment {
  // This runs for every item on every message, and one object literal is far faster than spreading.
  const { id, name, category, garmentType, colors, seasons, occasions, wearCount, lastWorn } = item;
  const garment: Garment = {
    id,
    name,
    category,
    garmentType,
    colors,
    seasons,
    occasions,
    wearCount,
    lastWorn,
    slot: getSlot(item),
    unwornDayCount: lastWorn === null ? Number.MAX_SAFE_INTEGER : countDaysBetween(lastWorn, today),
    warmth: 0,
    formality: 2,
    rainRating: 0,
    minTemperature: -Infinity,
    maxTemperature: Infinity,
  };
  applyTraits(garment, TRAITS_BY_TYPE[getGarmentType(item)]);
  applyTraits(garment, getSeasonTraits(item));
  applyTraits(garment, getOccasionTraits(item));
  for (const [pattern, traits] of TRAITS_BY_NAME_PATTERN) {
    if (pattern.test(name)) applyTraits(garment, traits);
  }
  return garment;
}

export function isRightForTemperature(garment: Garment, tempMax: number): boolean {
  return tempMax >= garment.minTemperature && tempMax <= garment.maxTemperature;
}

export function isLayer({ slot }: Garment): boolean {
  return slot === 'midLayer' || slot === 'outerwear';
}

export function sumWarmth(garments: Garment[]): number {
  return garments.reduce((sum, garment) => sum + garment.warmth, 0);
}

export function getMeanFormality(garments: Garment[]): number {
  return garments.reduce((sum, garment) => sum + garment.formality, 0) / garments.length;
}

/** Whether the two garments compete for the same part of an outfit. */
export function isSameSlot(first: Pick<Garment, 'slot'>, second: Pick<Garment, 'slot'>): boolean {
  const slots = [first.slot, second.slot];
  return (
    first.slot === second.slot ||
    (slots.includes('dress') && (slots.includes('top') || slots.includes('bottom')))
  );
}
