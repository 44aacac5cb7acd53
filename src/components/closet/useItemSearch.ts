import { useMemo, useState } from 'react';
import {
  buildSearchIndex,
  EMPTY_ITEM_FILTERS,
  filterItems,
  type ItemFilters,
} from '../../domain/itemFilters';
import { useRecordMap } from '../../stores/recordHooks';
import type { Item } from '../../types/records';

export type ItemSearch = {
  filters: ItemFilters;
  updateFilters: (changes: Partial<ItemFilters>) => void;
  clearFilters: () => void;
  matchingItems: Item[];
  /** The matches without the category filter, which the category pills count. */
  matchingItemsInAllCategories: Item[];
};

/** Searches and filters `items`, which must be memoized. Keeps their order. */
export function useItemSearch(items: readonly Item[]): ItemSearch {
  const labelsById = useRecordMap('label');
  const [chosenFilters, setChosenFilters] = useState(EMPTY_ITEM_FILTERS);
  // A deleted label would otherwise stay on as a filter that cannot be seen.
  const filters = useMemo(
    () => ({
      ...chosenFilters,
      labelIds: chosenFilters.labelIds.filter((labelId) => labelsById.has(labelId)),
    }),
    [chosenFilters, labelsById],
  );
  const searchIndex = useMemo(() => buildSearchIndex(items, labelsById), [items, labelsById]);

  return {
    filters,
    updateFilters: (changes) => setChosenFilters((current) => ({ ...current, ...changes })),
    clearFilters: () => setChosenFilters(EMPTY_ITEM_FILTERS),
    matchingItems: useMemo(() => filterItems(searchIndex, filters), [searchIndex, filters]),
    matchingItemsInAllCategories: useMemo(
      () => filterItems(searchIndex, { ...filters, categories: [] }),
      [searchIndex, filters],
    ),
  };
}
