import {
  type Color,
  type GarmentType,
  getCategory,
  type Occasion,
  OCCASIONS,
  type Season,
  SEASONS,
} from '../items/vocabulary.ts';
import type { ProposedFields } from './garmentAnalyzer.ts';

type TypeProfile = { noun: string; seasons: readonly Season[]; occasions: readonly Occasion[] };

const WARM: Season[] = ['spring', 'summer'];
const MILD: Season[] = ['spring', 'autumn'];
const COLD: Season[] = ['autumn', 'winter'];
const EXCEPT_SUMMER: Season[] = ['spring', 'autumn', 'winter'];
const EXCEPT_WINTER: Season[] = ['spring', 'summer', 'autumn'];

const RELAXED: Occasion[] = ['outing', 'casual'];
const ACTIVE: Occasion[] = ['casual', 'sport'];
const SMART: Occasion[] = ['work', 'date', 'outing'];
const EVERYDAY: Occasion[] = ['work', 'outing', 'casual'];

const PROFILE_BY_TYPE: Record<GarmentType, TypeProfile> = {
  't-shirt': { noun: 'T-shirt', seasons: EXCEPT_WINTER, occasions: RELAXED },
  'long-sleeve': { noun: 'long-sleeve top', seasons: EXCEPT_SUMMER, occasions: RELAXED },
  shirt: { noun: 'shirt', seasons: SEASONS, occasions: SMART },
  blouse: { noun: 'blouse', seasons: EXCEPT_WINTER, occasions: SMART },
  polo: { noun: 'polo', seasons: WARM, occasions: EVERYDAY },
  'tank-top': { noun: 'tank top', seasons: ['summer'], occasions: ACTIVE },
  sweater: { noun: 'sweater', seasons: COLD, occasions: EVERYDAY },
  cardigan: { noun: 'cardigan', seasons: EXCEPT_SUMMER, occasions: EVERYDAY },
  hoodie: { noun: 'hoodie', seasons: EXCEPT_SUMMER, occasions: ACTIVE },
  top: { noun: 'top', seasons: EXCEPT_WINTER, occasions: RELAXED },
  jeans: { noun: 'jeans', seasons: SEASONS, occasions: RELAXED },
  pants: { noun: 'pants', seasons: SEASONS, occasions: EVERYDAY },
  shorts: { noun: 'shorts', seasons: ['summer'], occasions: RELAXED },
  skirt: { noun: 'skirt', seasons: EXCEPT_WINTER, occasions: SMART },
  leggings: { noun: 'leggings', seasons: SEASONS, occasions: ACTIVE },
  sweatpants: { noun: 'sweatpants', seasons: EXCEPT_SUMMER, occasions: ACTIVE },
  dress: { noun: 'dress', seasons: WARM, occasions: ['date', 'outing'] },
  jumpsuit: { noun: 'jumpsuit', seasons: WARM, occasions: ['date', 'outing'] },
  jacket: { noun: 'jacket', seasons: EXCEPT_SUMMER, occasions: RELAXED },
  blazer: { noun: 'blazer', seasons: EXCEPT_SUMMER, occasions: ['work', 'date'] },
  coat: { noun: 'coat', seasons: COLD, occasions: SMART },
  raincoat: { noun: 'raincoat', seasons: MILD, occasions: RELAXED },
  puffer: { noun: 'puffer', seasons: ['winter'], occasions: RELAXED },
  sneakers: { noun: 'sneakers', seasons: SEASONS, occasions: [...RELAXED, 'sport'] },
  boots: { noun: 'boots', seasons: COLD, occasions: EVERYDAY },
  sandals: { noun: 'sandals', seasons: ['summer'], occasions: RELAXED },
  heels: { noun: 'heels', seasons: EXCEPT_WINTER, occasions: ['work', 'date'] },
  flats: { noun: 'flats', seasons: EXCEPT_WINTER, occasions: EVERYDAY },
  loafers: { noun: 'loafers', seasons: EXCEPT_WINTER, occasions: SMART },
  shoes: { noun: 'shoes', seasons: SEASONS, occasions: EVERYDAY },
  tote: { noun: 'tote', seasons: SEASONS, occasions: EVERYDAY },
  backpack: { noun: 'backpack', seasons: SEASONS, occasions: RELAXED },
  bag: { noun: 'bag', seasons: SEASONS, occasions: EVERYDAY },
  hat: { noun: 'hat', seasons: SEASONS, occasions: RELAXED },
  scarf: { noun: 'scarf', seasons: COLD, occasions: EVERYDAY },
  belt: { noun: 'belt', seasons: SEASONS, occasions: EVERYDAY },
  sunglasses: { noun: 'sunglasses', seasons: WARM, occasions: RELAXED },
  jewelry: { noun: 'jewelry', seasons: SEASONS, occasions: ['date', 'formal'] },
  gloves: { noun: 'gloves', seasons: ['winter'], occasions: EVERYDAY },
  tie: { noun: 'tie', seasons: SEASONS, occasions: ['work', 'formal'] },
  accessory: { noun: 'accessory', seasons: SEASONS, occasions: RELAXED },
  bodysuit: { noun: 'bodysuit', seasons: SEASONS, occasions: ['casual'] },
  swimwear: { noun: 'swimwear', seasons: ['summer'], occasions: ['sport'] },
  other: { noun: 'item', seasons: SEASONS, occasions: ['casual'] },
};

const DARK_COLORS: Color[] = ['black', 'navy', 'burgundy', 'brown', 'olive'];
const TYPES_WORN_IN_AUTUMN_WHEN_DARK: GarmentType[] = ['dress', 'jumpsuit', 'polo'];
const FORMAL_COLORS: Color[] = ['black', 'navy', 'gray', 'white', 'burgundy'];
const TYPES_FORMAL_IN_A_FORMAL_COLOR: GarmentType[] = [
  'shirt',
  'blouse',
  'dress',
  'blazer',
  'coat',
  'heels',
  'loafers',
];

function proposeName(noun: string, colors: Color[]): string {
  const name = `${colors.slice(0, 2).join(' and ')} ${noun}`.trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** `colors` starts with the dominant color. */
export function proposeFields(garmentType: GarmentType, colors: Color[]): ProposedFields {
  const profile = PROFILE_BY_TYPE[garmentType];
  const seasons = new Set(profile.seasons);
  const occasions = new Set(profile.occasions);
  const isColoredOnlyIn = (palette: Color[]): boolean =>
    colors.length > 0 && colors.every((color) => palette.includes(color));

  if (TYPES_WORN_IN_AUTUMN_WHEN_DARK.includes(garmentType) && isColoredOnlyIn(DARK_COLORS)) {
    seasons.add('autumn');
  }
  if (TYPES_FORMAL_IN_A_FORMAL_COLOR.includes(garmentType) && isColoredOnlyIn(FORMAL_COLORS)) {
    occasions.add('formal');
  }
  return {
    name: proposeName(profile.noun, colors),
    category: getCategory(garmentType),
    garmentType,
    colors,
    seasons: SEASONS.filter((season) => seasons.has(season)),
    occasions: OCCASIONS.filter((occasion) => occasions.has(occasion)),
  };
}
