import type { Item, OutfitPlan, WearLog, WritableFields } from '../types/records';
import { compareStrings, normalizeSearchText, splitSearchTerms } from './text';
import { formatCount, getItemName } from './vocabulary';

export type CalendarEntry = WearLog & { entity: 'wearLog' | 'outfitPlan' };
export type EntryFields = WritableFields['wearLog'];
export type EntrySearchRow = { entry: CalendarEntry; searchText: string };

type ItemsById = ReadonlyMap<string, Item>;

export const DELETED_ITEM_NAME = 'deleted item';

/** Latest date first. Within a date, wear logs come before plans, each in the order of creation. */
export function listCalendarEntries(
  wearLogs: Iterable<WearLog>,
  plans: Iterable<OutfitPlan>,
): CalendarEntry[] {
  const entries: CalendarEntry[] = [
    ...Array.from(wearLogs, (wearLog) => ({ ...wearLog, entity: 'wearLog' as const })),
    ...Array.from(plans, (plan) => ({ ...plan, entity: 'outfitPlan' as const })),
  ];
  return entries.sort((first, second) => {
    if (first.date !== second.date) return first.date > second.date ? -1 : 1;
    if (first.entity !== second.entity) return first.entity === 'wearLog' ? -1 : 1;
    return compareStrings(first.createdAt, second.createdAt);
  });
}

export function groupEntriesByDate(entries: readonly CalendarEntry[]): Map<string, CalendarEntry[]> {
  const entriesByDate = new Map<string, CalendarEntry[]>();
  for (const entry of entries)
    entriesByDate.set(entry.date, [...(entriesByDate.get(entry.date) ?? []), entry]);
  return entriesByDate;
}

export function getEntryFields({ date, outfitId, outfitName, itemIds, note }: EntryFields): EntryFields {
  return { date, outfitId, outfitName, itemIds, note };
}

/**
 * A future date takes a plan, and a plan stays one until the user confirms it. A wear log that keeps its date
 * stays a wear log, because a device in a later time zone may have logged a date that is still ahead here.
 */
export function chooseEntryEntity(
  date: string,
  today: string,
  existingEntry?: CalendarEntry,
): CalendarEntry['entity'] {
  if (existingEntry?.entity === 'outfitPlan' || existingEntry?.date === date) return existingEntry.entity;
  return date > today ? 'outfitPlan' : 'wearLog';
}

export function hasSameItems(firstIds: readonly string[], secondIds: readonly string[]): boolean {
  return firstIds.length === secondIds.length && firstIds.every((itemId) => secondIds.includes(itemId));
}

/** The names of the entry's items that still exist. */
function getItemNames({ itemIds }: EntryFields, itemsById: ItemsById): string[] {
  return itemIds.flatMap((itemId) => itemsById.get(itemId) ?? []).map(getItemName);
}

/** The outfit's name as it was on that day, or else the names of the loose items. */
export function getEntryTitle(entry: EntryFields, itemsById: ItemsById): string {
  return entry.outfitName ?? (getItemNames(entry, itemsById).join(', ') || 'Loose items');
}

/** "deleted item", "2 deleted items", or null when all of the entry's items exist. */
export function describeDeletedItems({ itemIds }: EntryFields, itemsById: ItemsById): string | null {
  const deletedCount = itemIds.filter((itemId) => !itemsById.has(itemId)).length;
  if (deletedCount === 0) return null;
  return deletedCount === 1 ? DELETED_ITEM_NAME : formatCount(deletedCount, DELETED_ITEM_NAME);
}

/** Adding to an outfit still counts as wearing it, but taking an item away leaves loose items. */
export function replaceEntryItems(
  fields: EntryFields,
  itemIds: string[],
  outfitItemIds: readonly string[],
): EntryFields {
  const keepsOutfit = outfitItemIds.every((itemId) => itemIds.includes(itemId));
  return keepsOutfit ? { ...fields, itemIds } : { ...fields, itemIds, outfitId: null, outfitName: null };
}

/** Indexes the note, the item names, and the outfit's name both on that day and now. Keeps the order. */
export function buildEntrySearchIndex(
  entries: readonly CalendarEntry[],
  itemsById: ItemsById,
  outfitsById: ReadonlyMap<string, { name: string }>,
): EntrySearchRow[] {
  return entries.map((entry) => {
    const currentOutfitName = entry.outfitId && outfitsById.get(entry.outfitId)?.name;
    const words = [entry.note, entry.outfitName, currentOutfitName, ...getItemNames(entry, itemsById)];
    return { entry, searchText: normalizeSearchText(words.join(' ')) };
  });
}

export function searchEntries(searchIndex: readonly EntrySearchRow[], query: string): CalendarEntry[] {
  const searchTerms = splitSearchTerms(query);
  return searchIndex
    .filter(({ searchText }) => searchTerms.every((term) => searchText.includes(term)))
    .map(({ entry }) => entry);
}
