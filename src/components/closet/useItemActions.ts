import { formatCount, getItemName } from '../../domain/vocabulary';
import { useRecordActions } from '../../stores/recordHooks';
import { useToast } from '../../stores/useToast';
import type { Closet, Item } from '../../types/records';

type ItemActions = {
  archiveItems: (items: readonly Item[]) => void;
  restoreItems: (items: readonly Item[]) => void;
  moveItems: (items: readonly Item[], closet: Pick<Closet, 'id' | 'name'>) => void;
};

/** The item's name when there is one item, and otherwise a count. */
export function describeItems(items: readonly Item[]): string {
  return items.length === 1 && items[0] ? getItemName(items[0]) : formatCount(items.length, 'item');
}

/** Reversible changes to items. Each shows a toast with Undo. */
export function useItemActions(): ItemActions {
  const { updateRecords } = useRecordActions();
  const { showToast } = useToast();

  function setStatus(items: readonly Item[], status: 'active' | 'archived'): void {
    updateRecords(
      'item',
      items.map(({ id }) => ({ id, fields: { status } })),
    );
  }

  function showUndoToast(message: string, onAction: () => void): void {
    showToast({ message, actionLabel: 'Undo', onAction });
  }

  return {
    archiveItems: (items) => {
      setStatus(items, 'archived');
      showUndoToast(`${describeItems(items)} archived`, () => setStatus(items, 'active'));
    },
    restoreItems: (items) => {
      setStatus(items, 'active');
      showUndoToast(`${describeItems(items)} restored`, () => setStatus(items, 'archived'));
    },
    moveItems: (items, closet) => {
      updateRecords(
        'item',
        items.map(({ id }) => ({ id, fields: { closetId: closet.id } })),
      );
      showUndoToast(`Moved to ${closet.name}`, () =>
        updateRecords(
          'item',
          items.map(({ id, closetId }) => ({ id, fields: { closetId } })),
        ),
      );
    },
  };
}
