import { getLocales } from 'expo-localization';
import { useState } from 'react';
import {
  createItemDraft,
  getEffectiveChanges,
  parseDraftChanges,
  type ItemDraft,
} from '../../domain/itemDraft';
import { formatPriceInput } from '../../domain/money';
import { useRecordActions } from '../../stores/recordHooks';
import type { Item } from '../../types/records';

export type ItemEditor = {
  draft: ItemDraft;
  hasChanges: boolean;
  priceError: string | null;
  updateDraft: (changes: Partial<ItemDraft>) => void;
  /** Returns false, and sets `priceError`, if the draft cannot be saved. */
  saveDraft: () => boolean;
};

/** Holds the user's changes over the live item. Saving an item that is in review adds it to the closet. */
export function useItemEditor(item: Item): ItemEditor {
  const decimalSeparator = getLocales()[0].decimalSeparator ?? '.';
  const { updateRecord } = useRecordActions();
  const [changes, setChanges] = useState<Partial<ItemDraft>>({});
  const [priceError, setPriceError] = useState<string | null>(null);
  const savedDraft = createItemDraft(item, decimalSeparator);

  function updateDraft(newChanges: Partial<ItemDraft>): void {
    setChanges((currentChanges) => ({ ...currentChanges, ...newChanges }));
    if (newChanges.price !== undefined) setPriceError(null);
  }

  function saveDraft(): boolean {
    const parsedDraft = parseDraftChanges(changes, decimalSeparator);
    if (!parsedDraft.isValid) {
      const example = formatPriceInput(5990, decimalSeparator);
      setPriceError(
        parsedDraft.priceError === 'range' ? 'That price is too high.' : `Enter a price like ${example}`,
      );
      return false;
    }
    updateRecord('item', item.id, {
      ...parsedDraft.fields,
      status: item.status === 'review' ? 'active' : undefined,
    });
    return true;
  }

  return {
    draft: { ...savedDraft, ...changes },
    hasChanges: Object.keys(getEffectiveChanges(savedDraft, changes)).length > 0,
    priceError,
    updateDraft,
    saveDraft,
  };
}
