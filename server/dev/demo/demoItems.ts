import {
  SEASONS,
  type Color,
  type GarmentType,
  type Occasion,
  type Season,
} from '../../src/items/vocabulary.ts';
import type { GarmentName } from './artwork/garments.ts';

export type DemoItem = [
  name: string,
  garmentType: GarmentType,
  colors: Color[],
  seasons: Season[],
  occasions: Occasion[],
  brand: string | null,
  priceDollars: number | null,
];

export const ALL_YEAR: Season[] = [...SEASONS];
export const WARM: Season[] = ['spring', 'summer'];
export const COLD: Season[] = ['autumn', 'winter'];
export const COOL: Season[] = ['spring', 'autumn', 'winter'];

const EVERYDAY: Occasion[] = ['casual', 'outing'];
const OFFICE: Occasion[] = ['work', 'formal'];
const EVENING: Occasion[] = ['date', 'formal'];
const SMART: Occasion[] = ['work', 'date', 'outing'];
const VERSATILE: Occasion[] = ['casual', 'work', 'date', 'outing'];

/** Newest first, which is the closet's default order. The brands are invented. */
export const DEMO_ITEMS: Record<GarmentName, DemoItem> = {
  'leather-jacket': ['Brown leather jacket', 'jacket', ['brown'], COOL, VERSATILE, 'Northfield', 180],
  'blue-shirt': ['Striped Oxford shirt', 'shirt', ['blue', 'white'], ALL_YEAR, SMART, 'Arden Row', 68],
  'green-skirt': ['Pleated midi skirt', 'skirt', ['green'], ALL_YEAR, SMART, 'Maison Oriel', 89],
  'floral-dress': ['Floral sundress', 'dress', ['cream', 'pink'], WARM, ['date', 'outing'], 'Solenne', 95],
  'black-boots': ['Black Chelsea boots', 'boots', ['black'], COOL, VERSATILE, 'Calder & Finch', 190],
  'pink-blouse': ['Pink silk blouse', 'blouse', ['pink'], ALL_YEAR, SMART, 'Maison Oriel', 110],
  'yellow-raincoat': ['Yellow raincoat', 'raincoat', ['yellow'], COOL, VERSATILE, 'Tidewell', 135],
  'blue-jeans': ['Straight blue jeans', 'jeans', ['blue'], ALL_YEAR, VERSATILE, 'Rivet Lane', 98],
  'burgundy-bag': ['Burgundy handbag', 'bag', ['burgundy'], ALL_YEAR, [...SMART, 'formal'], 'Solenne', 240],
  'cream-sweater': ['Cable-knit sweater', 'sweater', ['cream'], COLD, VERSATILE, 'Northfield', 120],
  'navy-dress': ['Polka dot wrap dress', 'dress', ['navy', 'white'], ALL_YEAR, SMART, 'Solenne', 115],
  'white-sneakers': ['White sneakers', 'sneakers', ['white'], ALL_YEAR, EVERYDAY, 'Fieldday', 90],
  'wool-coat': ['Camel wool coat', 'coat', ['beige'], COLD, [...SMART, 'formal'], 'Arden Row', 320],
  'breton-top': ['Breton top', 'long-sleeve', ['white', 'navy'], ALL_YEAR, VERSATILE, 'Tidewell', 45],
  'brown-skirt': ['Suede mini skirt', 'skirt', ['brown'], COOL, ['date', 'outing'], null, 38],
  'white-shirt': ['White shirt', 'shirt', ['white'], ALL_YEAR, OFFICE, 'Arden Row', 72],
  'gray-pants': ['Gray tailored pants', 'pants', ['gray'], ALL_YEAR, OFFICE, 'Arden Row', 105],
  'brown-loafers': ['Penny loafers', 'loafers', ['brown'], ALL_YEAR, SMART, 'Calder & Finch', 160],
  'orange-cardigan': ['Rust cardigan', 'cardigan', ['orange'], COOL, VERSATILE, 'Northfield', 85],
  'navy-blazer': ['Navy blazer', 'blazer', ['navy'], ALL_YEAR, OFFICE, 'Arden Row', 210],
  'black-dress': ['Black slip dress', 'dress', ['black'], ALL_YEAR, EVENING, 'Maison Oriel', 185],
  'red-heels': ['Red pumps', 'heels', ['red'], ALL_YEAR, EVENING, 'Solenne', 140],
  'burgundy-turtleneck': ['Merino turtleneck', 'sweater', ['burgundy'], COLD, SMART, 'Northfield', 79],
  'beige-pants': ['Wide-leg pants', 'pants', ['beige'], ALL_YEAR, VERSATILE, 'Maison Oriel', 92],
  'denim-jacket': ['Denim jacket', 'jacket', ['blue'], WARM, EVERYDAY, 'Rivet Lane', 55],
  'white-t-shirt': ['White T-shirt', 't-shirt', ['white'], ALL_YEAR, EVERYDAY, 'Fieldday', 24],
  'black-jeans': ['Black jeans', 'jeans', ['black'], ALL_YEAR, VERSATILE, 'Rivet Lane', 98],
  'canvas-tote': ['Canvas tote', 'tote', ['cream', 'brown'], ALL_YEAR, VERSATILE, 'Tidewell', 48],
  'olive-puffer': ['Olive puffer', 'puffer', ['olive'], ['winter'], EVERYDAY, 'Northfield', 175],
  'flannel-shirt': ['Flannel shirt', 'shirt', ['red', 'black'], COLD, EVERYDAY, null, 22],
  'plaid-scarf': ['Plaid wool scarf', 'scarf', ['beige', 'brown'], COLD, VERSATILE, 'Northfield', null],
  'black-t-shirt': ['Black T-shirt', 't-shirt', ['black'], ALL_YEAR, ['casual', 'date'], 'Fieldday', 24],
  'gray-hoodie': ['Gray hoodie', 'hoodie', ['gray'], COOL, ['casual', 'sport'], 'Fieldday', 60],
  'navy-leggings': ['Running leggings', 'leggings', ['navy'], ALL_YEAR, ['sport'], 'Pacewise', 65],
  'purple-tank': ['Lilac running tank', 'tank-top', ['purple'], ALL_YEAR, ['sport'], 'Pacewise', 32],
  'running-shoes': ['Running shoes', 'sneakers', ['gray', 'orange'], ALL_YEAR, ['sport'], 'Pacewise', 125],
  'yellow-beanie': ['Mustard beanie', 'hat', ['yellow'], ['winter'], EVERYDAY, null, null],
  'brown-belt': ['Leather belt', 'belt', ['brown'], ALL_YEAR, VERSATILE, 'Calder & Finch', 45],
  'denim-shorts': ['Denim shorts', 'shorts', ['blue'], ['summer'], EVERYDAY, 'Rivet Lane', 49],
  'brown-sandals': ['Leather sandals', 'sandals', ['brown'], ['summer'], EVERYDAY, 'Calder & Finch', 75],
  'straw-hat': ['Straw hat', 'hat', ['beige'], ['summer'], EVERYDAY, 'Tidewell', 35],
  sunglasses: ['Amber sunglasses', 'sunglasses', ['brown'], WARM, EVERYDAY, 'Solenne', 85],
  'olive-shorts': ['Linen shorts', 'shorts', ['olive'], ['summer'], ['casual'], 'Tidewell', 42],
  'green-polo': ['Green polo', 'polo', ['green'], WARM, EVERYDAY, 'Fieldday', 40],
  'navy-backpack': ['Navy backpack', 'backpack', ['navy', 'brown'], ALL_YEAR, EVERYDAY, 'Tidewell', 70],
};

export const SECOND_CLOSET_NAME = 'Beach house';
export const SECOND_CLOSET_GARMENTS: GarmentName[] = ['straw-hat', 'sunglasses', 'olive-shorts'];
export const ARCHIVED_GARMENTS: GarmentName[] = ['green-polo', 'navy-backpack'];

export const GARMENTS_BY_LABEL: Record<string, GarmentName[]> = {
  Favorite: ['leather-jacket', 'blue-jeans', 'cream-sweater', 'black-boots', 'green-skirt', 'wool-coat'],
  Vintage: ['leather-jacket', 'denim-jacket', 'flannel-shirt', 'brown-skirt'],
  'Dry clean': ['wool-coat', 'navy-blazer', 'pink-blouse', 'black-dress'],
  Travel: ['breton-top', 'white-sneakers', 'black-jeans', 'canvas-tote', 'yellow-raincoat'],
};

export const NOTES_BY_GARMENT: Partial<Record<GarmentName, string>> = {
  'leather-jacket': 'Flea market find. Condition the leather every autumn.',
  'cream-sweater': 'Hand wash cold and dry flat.',
  'plaid-scarf': 'A birthday present.',
};
