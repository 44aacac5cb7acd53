import type { ReactElement } from 'react';
import { formatCount } from '../../domain/vocabulary';
import { useRecordActions, useRecordMap } from '../../stores/recordHooks';
import { useToast } from '../../stores/useToast';
import type { Item } from '../../types/records';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { describeItems } from './useItemActions';

type Props = { items: readonly Item[]; isOpen: boolean; onClose: () => void; onDeleted: () => void };

export function DeleteItemsSheet({ items, isOpen, onClose, onDeleted }: Props): ReactElement {
  const outfitsById = useRecordMap('outfit');
  const { deleteRecords } = useRecordActions();
  const { showToast } = useToast();

  const itemIds = new Set(items.map((item) => item.id));
  const outfitCount = [...outfitsById.values()].filter((outfit) =>
    outfit.itemIds.some((id) => itemIds.has(id)),
  ).length;
  const outfitNote = outfitCount > 0 ? ` This changes ${formatCount(outfitCount, 'outfit')}.` : '';

  function deleteItems(): void {
    onClose();
    onDeleted();
    deleteRecords('item', [...itemIds]);
    showToast({ message: `${describeItems(items)} deleted` });
  }

  return (
    <ConfirmSheet
      title={`Delete ${describeItems(items)}?`}
      description={`Photos and details are lost, and past wears will read “deleted item”.${outfitNote} To keep the history, archive instead.`}
      confirmLabel="Delete for good"
      isOpen={isOpen}
      onConfirm={deleteItems}
      onClose={onClose}
    />
  );
}
