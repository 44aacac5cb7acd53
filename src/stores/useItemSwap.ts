import { useState } from 'react';
import { CATEGORY_PLURAL_NAMES } from '../domain/vocabulary';
import { getResponseData } from '../services/api/apiClient';
import { getErrorMessage } from '../services/api/errorMessages';
import { playSelectionHaptic } from '../services/haptics';
import type { Item } from '../types/records';
import { useUserStores } from './AppStoresContext';

export type ItemSwap = {
  itemIds: readonly string[];
  /** The item whose replacement is being fetched. */
  pendingItemId: string | null;
  swapItem: (item: Item) => Promise<void>;
};

/** Swaps change only the card on this device. `messageId` names the reply that suggested the items. */
export function useItemSwap(suggestedItemIds: readonly string[], messageId?: string): ItemSwap {
  const { apiClient, recordStore, syncNow, toastActions } = useUserStores();
  const [itemIds, setItemIds] = useState(suggestedItemIds);
  const [replacedIds, setReplacedIds] = useState<string[]>([]);
  const [pendingItemId, setPendingItemId] = useState<string | null>(null);

  async function fetchAlternativeIds({ id: itemId, closetId }: Item): Promise<string[]> {
    await syncNow();
    const keptItemIds = itemIds.filter((id) => id !== itemId && recordStore.getState().records.item.has(id));
    const body = { closetId, itemId, keptItemIds, messageId };
    return (await getResponseData(apiClient.POST('/stylist/swap', { body }))).alternativeItemIds;
  }

  async function swapItem(item: Item): Promise<void> {
    setPendingItemId(item.id);
    try {
      const alternativeIds = await fetchAlternativeIds(item);
      // Repeated taps go through every alternative, then start again with the one shown longest ago.
      const nextId =
        alternativeIds.find((id) => !replacedIds.includes(id)) ??
        replacedIds.find((id) => alternativeIds.includes(id));
      if (nextId === undefined) {
        const categoryName = CATEGORY_PLURAL_NAMES[item.category];
        toastActions.showToast({ message: `Nothing else in ${categoryName} suits this outfit’s weather` });
        return;
      }
      playSelectionHaptic();
      setItemIds(itemIds.map((id) => (id === item.id ? nextId : id)));
      setReplacedIds([...replacedIds.filter((id) => id !== item.id), item.id]);
    } catch (error) {
      toastActions.showToast({ message: getErrorMessage(error) });
    } finally {
      setPendingItemId(null);
    }
  }

  return { itemIds, pendingItemId, swapItem };
}
