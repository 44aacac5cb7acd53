import type { Category, Color, Item, Label, Occasion, Season } from '../types/records';
import { normalizeSearchText, splitSearchTerms } from './text';
import { formatTerm, getItemName } from './vocabulary';

export type ItemFilters = {
  query: string;
  categories: Category[];
  colors: Color[];
  seasons: Season[];
  occasions: Occasion[];
  labelIds: string[];
};

export type SearchEntry = { item: Item; searchText: string };

export const EMPTY_ITEM_FILTERS: ItemFilters = {
  query: '',
  categories: [],
  colors: [],
  seasons: [],
  occasions: [],
  labelIds: [],
};

export function hasActiveFilters({ query, ...facets }: ItemFilters): boolean {
  return query.trim() !== '' || Object.values(facets).some((values) => values.length > 0);
}

/** Normalizes each item's text once, so that a keystroke costs only substring checks. Keeps the order. */
export function buildSearchIndex(
  items: readonly Item[],
  labelsById: ReadonlyMap<string, Label>,
): SearchEntry[] {
  return items.map((item) => {
    const words = [
      getItemName(item),
      item.category,
      item.garmentType && formatTerm(item.garmentType),
      item.brand,
      item.notes,
      ...item.colors,
      ...item.labelIds.map((labelId) => labelsById.get(labelId)?.name),
    ];
    const text = normalizeSearchText(words.join(' '));
    // The second copy lets "tshirt" find "T-shirt".
    return { item, searchText: text.includes('-') ? `${text} ${text.replaceAll('-', '')}` : text };
  });
}

/** An empty selection matches everything; otherwise any one selected value is enough. */
export function matchesFacet<Value>(selectedValues: readonly Value[], values: readonly Value[]): boolean {
  return selectedValues.length === 0 || values.some((value) => selectedValues.includes(value));
}

export function filterItems(searchIndex: readonly SearchEntry[], filters: ItemFilters): Item[] {
  const searchTerms = splitSearchTerms(filters.query);
  return searchIndex
    .filter(
      ({ item, searchText }) =>
        matchesFacet(filters.categories, [item.category]) &&
        matchesFacet(filters.colors, item.colors) &&
        matchesFacet(filters.seasons, item.seasons) &&
        matchesFacet(filters.occasions, item.occasions) &&
        matchesFacet(filters.labelIds, item.labelIds) &&
        searchTerms.every((term) => searchText.includes(term)),
    )
    .map(({ item }) => item);
}

export function countByCategory(items: readonly Item[]): Map<Category, number> {
  const counts = new Map<Category, number>();
  for (const { category } of items) counts.set(category, (counts.get(category) ?? 0) + 1);
  return counts;
}
