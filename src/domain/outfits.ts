import type { Item, Occasion, Outfit, Season, WritableFields } from '../types/records';
import { matchesFacet } from './itemFilters';
import { LIMITS } from './limits';
import { normalizeSearchText, removeUnstorableCharacters, splitSearchTerms } from './text';
import { formatCount, formatTerm, getItemName } from './vocabulary';

export type OutfitFilters = { seasons: Season[]; occasions: Occasion[] };

export const EMPTY_OUTFIT_FILTERS: OutfitFilters = { seasons: [], occasions: [] };

export function filterOutfits(outfits: readonly Outfit[], filters: OutfitFilters): Outfit[] {
  return outfits.filter(
    (outfit) =>
      matchesFacet(filters.seasons, outfit.seasons) && matchesFacet(filters.occasions, outfit.occasions),
  );
}

export function searchOutfits(outfits: readonly Outfit[], query: string): Outfit[] {
  const searchTerms = splitSearchTerms(query);
  return outfits.filter(({ name }) => searchTerms.every((term) => normalizeSearchText(name).includes(term)));
}

export function isOutfitIncomplete(items: readonly Item[]): boolean {
  return items.length < LIMITS.minOutfitItemCount;
}

function formatWearCount(wearCount: number): string {
  return ['never worn', 'worn once', 'worn twice'][wearCount] ?? `worn ${wearCount.toLocaleString()} times`;
}

/** "Work · worn twice". An outfit without an occasion gives its item count. */
export function formatOutfitSummary({ occasions, itemIds }: Outfit, wearCount: number): string {
  const subject = occasions[0] ? formatTerm(occasions[0]) : formatCount(itemIds.length, 'item');
  return `${subject} · ${formatWearCount(wearCount)}`;
}

/** Cuts at a code point, because the server refuses half of a surrogate pair. */
function truncateName(name: string, maxLength: number): string {
  return removeUnstorableCharacters(name.slice(0, maxLength)).trim();
}

/** The name of an outfit that the user did not name: "White shirt + Black jeans". */
export function suggestOutfitName(items: readonly Item[]): string {
  return truncateName(items.slice(0, 2).map(getItemName).join(' + '), LIMITS.outfitNameLength);
}

export function getDuplicateFields(outfit: Outfit): WritableFields['outfit'] {
  const { itemIds, seasons, occasions, collageLayout } = outfit;
  const suffix = ' copy';
  const name = truncateName(outfit.name, LIMITS.outfitNameLength - suffix.length) + suffix;
  return { name, itemIds, seasons, occasions, collageLayout, collageImageKey: null };
}
