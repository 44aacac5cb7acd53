import type { WearLog } from '../types/records';

/** `lastWornOn` is a calendar date, YYYY-MM-DD. */
export type WearSummary = { wearCount: number; lastWornOn: string | null };

export type WearStatistics = {
  byItemId: ReadonlyMap<string, WearSummary>;
  byOutfitId: ReadonlyMap<string, WearSummary>;
};

const NEVER_WORN: WearSummary = { wearCount: 0, lastWornOn: null };

function recordWear(summaries: Map<string, WearSummary>, id: string, date: string): void {
  const summary = summaries.get(id);
  if (!summary) {
    summaries.set(id, { wearCount: 1, lastWornOn: date });
    return;
  }
  summary.wearCount += 1;
  if (summary.lastWornOn === null || date > summary.lastWornOn) summary.lastWornOn = date;
}

/** Counts each wear log once for every item that it contains, and once for its outfit. */
export function computeWearStatistics(wearLogs: Iterable<WearLog>): WearStatistics {
  const byItemId = new Map<string, WearSummary>();
  const byOutfitId = new Map<string, WearSummary>();
  for (const { itemIds, outfitId, date } of wearLogs) {
    for (const itemId of new Set(itemIds)) recordWear(byItemId, itemId, date);
    if (outfitId !== null) recordWear(byOutfitId, outfitId, date);
  }
  return { byItemId, byOutfitId };
}

export function getItemWear(statistics: WearStatistics, itemId: string): WearSummary {
  return statistics.byItemId.get(itemId) ?? NEVER_WORN;
}

export function getOutfitWear(statistics: WearStatistics, outfitId: string): WearSummary {
  return statistics.byOutfitId.get(outfitId) ?? NEVER_WORN;
}

/** Returns whole cents, with a half rounded up, or null when the price is missing or `wearCount` is 0. */
export function getCostPerWear(priceCents: number | null, wearCount: number): number | null {
  return priceCents === null || wearCount === 0 ? null : Math.round(priceCents / wearCount);
}
