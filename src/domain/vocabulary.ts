import type { Category, Color, GarmentType, Item, Occasion, Season } from '../types/records';

export const CATEGORY_NAMES: Record<Category, string> = {
  top: 'Top',
  bottom: 'Bottom',
  dress: 'Dress',
  outerwear: 'Outerwear',
  shoes: 'Shoes',
  bag: 'Bag',
  accessory: 'Accessory',
  other: 'Other',
};

export const CATEGORY_PLURAL_NAMES: Record<Category, string> = {
  top: 'Tops',
  bottom: 'Bottoms',
  dress: 'Dresses',
  outerwear: 'Outerwear',
  shoes: 'Shoes',
  bag: 'Bags',
  accessory: 'Accessories',
  other: 'Other',
};

/** The display name of a color, season, occasion or garment type: "tank-top" becomes "Tank top". */
export function formatTerm(term: Color | Season | Occasion | GarmentType): string {
  const words = term === 't-shirt' ? term : term.replaceAll('-', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function formatTerms(terms: readonly (Color | Season | Occasion)[]): string {
  return terms.map(formatTerm).join(', ');
}

export function formatSeasons(seasons: readonly Season[]): string {
  return seasons.length === 4 ? 'All year' : formatTerms(seasons);
}

/** An item whose name is empty is called by its type or category. */
export function getItemName(item: Pick<Item, 'name' | 'garmentType' | 'category'>): string {
  if (item.name) return item.name;
  if (item.garmentType && item.category !== 'other') return formatTerm(item.garmentType);
  return item.category === 'other' ? 'Untitled item' : CATEGORY_NAMES[item.category];
}

/** "1 item", "2 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}
