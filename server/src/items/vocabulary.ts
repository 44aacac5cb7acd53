export const CATEGORIES = [
  'top',
  'bottom',
  'dress',
  'outerwear',
  'shoes',
  'bag',
  'accessory',
  'other',
] as const;
export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export const OCCASIONS = ['work', 'date', 'outing', 'casual', 'formal', 'sport'] as const;
export const COLORS = [
  'black',
  'white',
  'gray',
  'cream',
  'beige',
  'brown',
  'red',
  'burgundy',
  'pink',
  'orange',
  'yellow',
  'green',
  'olive',
  'blue',
  'navy',
  'purple',
] as const;

export const GARMENT_TYPES_BY_CATEGORY = {
  top: [
    't-shirt',
    'long-sleeve',
    'shirt',
    'blouse',
    'polo',
    'tank-top',
    'sweater',
    'cardigan',
    'hoodie',
    'top',
  ],
  bottom: ['jeans', 'pants', 'shorts', 'skirt', 'leggings', 'sweatpants'],
  dress: ['dress', 'jumpsuit'],
  outerwear: ['jacket', 'blazer', 'coat', 'raincoat', 'puffer'],
  shoes: ['sneakers', 'boots', 'sandals', 'heels', 'flats', 'loafers', 'shoes'],
  bag: ['tote', 'backpack', 'bag'],
  accessory: ['hat', 'scarf', 'belt', 'sunglasses', 'jewelry', 'gloves', 'tie', 'accessory'],
  other: ['bodysuit', 'swimwear', 'other'],
} as const;

export type Category = (typeof CATEGORIES)[number];
export type Season = (typeof SEASONS)[number];
export type Occasion = (typeof OCCASIONS)[number];
export type Color = (typeof COLORS)[number];
export type GarmentType = (typeof GARMENT_TYPES_BY_CATEGORY)[Category][number];

export function getCategory(garmentType: GarmentType): Category {
  const category = CATEGORIES.find((candidate) =>
    GARMENT_TYPES_BY_CATEGORY[candidate].some((type) => type === garmentType),
  );
  return category ?? 'other';
}
