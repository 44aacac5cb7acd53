import { hasSameItems, type EntryFields } from '../../domain/calendarEntries';
import { getToday } from '../../domain/dates';
import { playSuccessHaptic } from '../../services/haptics';
import { useUserStores } from '../../stores/AppStoresContext';
import { useToast } from '../../stores/useToast';
import type { Outfit } from '../../types/records';
import { useConfirmPlan } from './useConfirmPlan';

export type WearTarget = { outfit: Pick<Outfit, 'id' | 'name' | 'itemIds'> } | { itemIds: readonly string[] };

const LOGGED_MESSAGE = 'Logged as worn today';

/**
 * Returns a function that logs an outfit or loose items as worn today, with Undo. Today's plan for the same
 * items is confirmed instead, and a second tap logs nothing.
 */
export function useWearToday(): (target: WearTarget) => void {
  const { recordStore, recordActions } = useUserStores();
  const { showToast } = useToast();
  const confirmPlan = useConfirmPlan();

  return (target) => {
    const { records } = recordStore.getState();
    const outfit = 'outfit' in target ? target.outfit : null;
    const requestedIds = 'outfit' in target ? target.outfit.itemIds : target.itemIds;
    const itemIds = requestedIds.filter((itemId) => records.item.has(itemId));
    const date = getToday();
    const isSameEntry = (entry: EntryFields): boolean =>
      entry.date === date && hasSameItems(entry.itemIds, itemIds);

    if (itemIds.length === 0) return showToast({ message: 'These items are no longer in your closet' });
    const plan = [...records.outfitPlan.values()].find(isSameEntry);
    if (plan) return confirmPlan(plan, LOGGED_MESSAGE);
    if ([...records.wearLog.values()].some(isSameEntry))
      return showToast({ message: 'Already in today’s calendar' });

    const fields = {
      date,
      outfitId: outfit?.id ?? null,
      outfitName: outfit?.name ?? null,
      itemIds,
      note: '',
    };
    const wearLogId = recordActions.createRecord('wearLog', fields);
    playSuccessHaptic();
    showToast({
      message: LOGGED_MESSAGE,
      actionLabel: 'Undo',
      onAction: () => recordActions.deleteRecords('wearLog', [wearLogId]),
    });
  };
}
