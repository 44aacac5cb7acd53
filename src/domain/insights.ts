import type { Category, Color, Item, WearLog } from '../types/records';
import { getMonth, shiftDate, shiftMonth } from './calendarDates';
import { countByCategory } from './itemFilters';
import { compareStrings } from './text';
import { getCostPerWear, getItemWear, type WearStatistics, type WearSummary } from './wearStatistics';

export const FORGOTTEN_AFTER_DAYS = 90;
export const MOST_WORN_COUNT = 10;
const ROTATION_PERIODS_DAYS = [30, 90];
const CHARTED_MONTH_COUNT = 6;

/** `costPerWear` is in cents of the item's currency. */
export type ItemUsage = WearSummary & { item: Item; costPerWear: number | null };
export type Tally<Value> = { value: Value; count: number };
export type Rotation = { dayCount: number; wornCount: number };
export type ClosetValue = { currency: string; totalCents: number; itemCount: number };

export type Insights = {
  itemCount: number;
  /** Largest first, as is `colors`, which counts each item under its first color. */
  categories: Tally<Category>[];
  colors: Tally<Color>[];
  mostWorn: ItemUsage[];
  /** Last worn `FORGOTTEN_AFTER_DAYS` ago or earlier, the longest ago first. */
  notWornLately: ItemUsage[];
  neverWorn: ItemUsage[];
  /** Highest first within a currency, with the user's currency first. */
  withCostPerWear: ItemUsage[];
  withoutCostPerWear: ItemUsage[];
  rotations: Rotation[];
  /** Oldest first, ending with the current month. */
  monthlyWears: Tally<string>[];
  values: ClosetValue[];
};

export type InsightsInput = {
  items: readonly Item[];
  wearLogs: Iterable<WearLog>;
  statistics: WearStatistics;
  /** Null covers all closets. */
  closetId: string | null;
  userCurrency: string;
  today: string;
};

function compareLastWorn(first: ItemUsage, second: ItemUsage): number {
  return compareStrings(first.lastWornOn ?? '', second.lastWornOn ?? '');
}

function compareCurrencies(first: string, second: string, userCurrency: string): number {
  return Number(second === userCurrency) - Number(first === userCurrency) || compareStrings(first, second);
}

function toTallies<Value>(counts: Map<Value, number>): Tally<Value>[] {
  return Array.from(counts, ([value, count]) => ({ value, count }));
}

function sortByCount<Value>(tallies: Tally<Value>[]): Tally<Value>[] {
  return tallies.sort((first, second) => second.count - first.count);
}

function countByMainColor(items: readonly Item[]): Map<Color, number> {
  const counts = new Map<Color, number>();
  for (const { colors } of items) if (colors[0]) counts.set(colors[0], (counts.get(colors[0]) ?? 0) + 1);
  return counts;
}

/** An item counts once for each wear log that contains it. */
function countMonthlyWears(
  wearLogs: Iterable<WearLog>,
  items: readonly Item[],
  today: string,
): Tally<string>[] {
  const itemIds = new Set(items.map(({ id }) => id));
  const counts = new Map<string, number>();
  for (let offset = 1 - CHARTED_MONTH_COUNT; offset <= 0; offset++)
    counts.set(shiftMonth(getMonth(today), offset), 0);

  for (const wearLog of wearLogs) {
    const month = getMonth(wearLog.date);
    const count = counts.get(month);
    if (count === undefined) continue;
    counts.set(month, count + [...new Set(wearLog.itemIds)].filter((id) => itemIds.has(id)).length);
  }
  return toTallies(counts);
}

function sumValuesByCurrency(items: readonly Item[], userCurrency: string): ClosetValue[] {
  const values = new Map<string, ClosetValue>();
  for (const { price, currency } of items) {
    if (price === null) continue;
    const { totalCents = 0, itemCount = 0 } = values.get(currency) ?? {};
    values.set(currency, { currency, totalCents: totalCents + price, itemCount: itemCount + 1 });
  }
  return [...values.values()].sort((first, second) =>
    compareCurrencies(first.currency, second.currency, userCurrency),
  );
}

function rankByCostPerWear(usages: readonly ItemUsage[], currency: string): ItemUsage[] {
  return usages
    .filter(({ item, costPerWear }) => costPerWear !== null && item.currency === currency)
    .sort((first, second) => (second.costPerWear ?? 0) - (first.costPerWear ?? 0));
}

function filterWornWithin(usages: readonly ItemUsage[], dayCount: number, today: string): ItemUsage[] {
  const cutoffDate = shiftDate(today, -dayCount);
  return usages.filter(({ lastWornOn }) => lastWornOn !== null && lastWornOn > cutoffDate);
}

/** Describes the active items. Archived items count only toward the monthly wears, which are history. */
export function computeInsights({
  items,
  wearLogs,
  statistics,
  closetId,
  userCurrency,
  today,
}: InsightsInput): Insights {
  const closetItems = items.filter((item) => closetId === null || item.closetId === closetId);
  const activeItems = closetItems.filter(({ status }) => status === 'active');
  const usages = activeItems.map((item): ItemUsage => {
    const { wearCount, lastWornOn } = getItemWear(statistics, item.id);
    return { item, wearCount, lastWornOn, costPerWear: getCostPerWear(item.price, wearCount) };
  });
  const wornUsages = usages.filter(({ wearCount }) => wearCount > 0);
  const values = sumValuesByCurrency(activeItems, userCurrency);
  const recentUsages = new Set(filterWornWithin(usages, FORGOTTEN_AFTER_DAYS, today));

  return {
    itemCount: activeItems.length,
    categories: sortByCount(toTallies(countByCategory(activeItems))),
    colors: sortByCount(toTallies(countByMainColor(activeItems))),
    mostWorn: [...wornUsages]
      .sort((first, second) => second.wearCount - first.wearCount || compareLastWorn(second, first))
      .slice(0, MOST_WORN_COUNT),
    notWornLately: wornUsages.filter((usage) => !recentUsages.has(usage)).sort(compareLastWorn),
    neverWorn: usages.filter(({ wearCount }) => wearCount === 0),
    withCostPerWear: values.flatMap(({ currency }) => rankByCostPerWear(usages, currency)),
    withoutCostPerWear: usages.filter(({ costPerWear }) => costPerWear === null),
    rotations: ROTATION_PERIODS_DAYS.map((dayCount) => ({
      dayCount,
      wornCount: filterWornWithin(usages, dayCount, today).length,
    })),
    monthlyWears: countMonthlyWears(wearLogs, closetItems, today),
    values,
  };
}
