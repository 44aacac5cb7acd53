import type { Item } from '../types/records';
import { formatShortDate } from './dates';
import { formatMoney } from './money';
import { normalizeSearchText } from './text';
import { formatCount, getItemName } from './vocabulary';
import { getCostPerWear, getItemWear, type WearSummary, type WearStatistics } from './wearStatistics';

export type ItemSort = 'newest' | 'name' | 'price' | 'mostWorn' | 'leastRecentlyWorn' | 'costPerWear';

type SortRule = {
  /** Items with a null key come last. */
  getKey: (item: Item, wear: WearSummary) => string | number | null;
  isDescending: boolean;
  /** The value that the grid shows under each item. */
  getCaption?: (item: Item, wear: WearSummary) => string;
};

const SORT_RULES: Record<ItemSort, SortRule> = {
  newest: { getKey: (item) => item.createdAt, isDescending: true },
  name: {
    getKey: (item) => normalizeSearchText(getItemName(item)),
    isDescending: false,
    getCaption: getItemName,
  },
  price: {
    getKey: (item) => item.price,
    isDescending: true,
    getCaption: (item) => formatMoney(item.price, item.currency),
  },
  mostWorn: {
    getKey: (_item, wear) => wear.wearCount,
    isDescending: true,
    getCaption: (_item, wear) => formatCount(wear.wearCount, 'wear'),
  },
  leastRecentlyWorn: {
    getKey: (_item, wear) => wear.lastWornOn ?? '',
    isDescending: false,
    getCaption: (_item, wear) => (wear.lastWornOn ? formatShortDate(wear.lastWornOn) : 'Never worn'),
  },
  costPerWear: {
    getKey: (item, wear) => getCostPerWear(item.price, wear.wearCount),
    isDescending: true,
    getCaption: (item, wear) => formatMoney(getCostPerWear(item.price, wear.wearCount), item.currency),
  },
};

export function sortItems(items: readonly Item[], sort: ItemSort, statistics: WearStatistics): Item[] {
  const { getKey, isDescending } = SORT_RULES[sort];
  const direction = isDescending ? -1 : 1;
  return items
    .map((item) => ({ item, key: getKey(item, getItemWear(statistics, item.id)) }))
    .sort((first, second) => {
      if (first.key === second.key) return 0;
      if (first.key === null) return 1;
      if (second.key === null) return -1;
      return first.key < second.key ? -direction : direction;
    })
    .map(({ item }) => item);
}

export function getSortCaption(item: Item, sort: ItemSort, statistics: WearStatistics): string | undefined {
  return SORT_RULES[sort].getCaption?.(item, getItemWear(statistics, item.id));
}
