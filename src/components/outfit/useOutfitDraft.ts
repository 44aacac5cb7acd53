import { useMemo, useState } from 'react';
import { updateLayoutItems } from '../../domain/collage/collageLayout';
import { LIMITS } from '../../domain/limits';
import { suggestOutfitName } from '../../domain/outfits';
import { useItemsByIds } from '../../stores/outfitHooks';
import { useRecordActions } from '../../stores/recordHooks';
import type { CollageLayout, Item, Outfit } from '../../types/records';

export type OutfitFields = Pick<Outfit, 'name' | 'itemIds' | 'seasons' | 'occasions'>;

export type OutfitDraft = {
  fields: OutfitFields;
  items: Item[];
  layout: CollageLayout | null;
  hasChanges: boolean;
  updateFields: (changes: Partial<OutfitFields>) => void;
  /** Returns the outfit's id. */
  saveOutfit: () => string;
};

/** Edits `outfit`, or without one starts from the active items among `initialItemIds`. */
export function useOutfitDraft(outfit: Outfit | undefined, initialItemIds: readonly string[]): OutfitDraft {
  const { createRecord, updateRecord } = useRecordActions();
  const initialItems = useItemsByIds(initialItemIds).filter((item) => item.status === 'active');
  // Only the changes are state, so that a field edited meanwhile on another device is not overwritten.
  const [changes, setChanges] = useState<Partial<OutfitFields>>({});

  const savedFields: OutfitFields = {
    name: outfit?.name ?? '',
    itemIds: outfit?.itemIds ?? initialItems.slice(0, LIMITS.maxOutfitItemCount).map((item) => item.id),
    seasons: outfit?.seasons ?? [],
    occasions: outfit?.occasions ?? [],
  };
  const savedItems = useItemsByIds(savedFields.itemIds);
  const items = useItemsByIds(changes.itemIds ?? savedFields.itemIds);
  const fields = { ...savedFields, ...changes, itemIds: items.map((item) => item.id) };
  const storedLayout = outfit?.collageLayout ?? null;
  const layout = useMemo(
    () => updateLayoutItems(storedLayout, savedItems, items),
    [storedLayout, savedItems, items],
  );

  function saveOutfit(): string {
    const namedFields = { ...fields, name: fields.name.trim() || suggestOutfitName(items) };
    const collageFields = { collageLayout: layout, collageImageKey: null };
    if (!outfit) return createRecord('outfit', { ...namedFields, ...collageFields });
    const hasItemChanges = fields.itemIds.join() !== outfit.itemIds.join();
    updateRecord('outfit', outfit.id, hasItemChanges ? { ...namedFields, ...collageFields } : namedFields);
    return outfit.id;
  }

  return {
    fields,
    items,
    layout,
    hasChanges: JSON.stringify({ ...savedFields, ...changes }) !== JSON.stringify(savedFields),
    updateFields: (nextChanges) => setChanges((current) => ({ ...current, ...nextChanges })),
    saveOutfit,
  };
}
