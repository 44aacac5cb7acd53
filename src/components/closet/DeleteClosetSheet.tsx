import type { ReactElement } from 'react';
import { formatCount } from '../../domain/vocabulary';
import { useClosets, useRecordActions, useRecords } from '../../stores/recordHooks';
import type { Closet } from '../../types/records';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Sheet } from '../common/Sheet';
import { ClosetOptions } from './ClosetOptions';

type Props = { closet: Closet; onClose: () => void };

/** Deletes an empty closet, or asks where its items go first. */
export function DeleteClosetSheet({ closet, onClose }: Props): ReactElement {
  const otherClosets = useClosets().filter(({ id }) => id !== closet.id);
  const items = useRecords('item').filter(({ closetId }) => closetId === closet.id);
  const { updateRecords, deleteRecords } = useRecordActions();

  function deleteCloset(): void {
    deleteRecords('closet', [closet.id]);
    onClose();
  }

  function moveItemsAndDeleteCloset(destination: Closet): void {
    // An item in processing cannot be edited; the server moves it to the first remaining closet.
    const movableItems = items.filter(({ status }) => status !== 'processing');
    updateRecords(
      'item',
      movableItems.map(({ id }) => ({ id, fields: { closetId: destination.id } })),
    );
    deleteCloset();
  }

  if (items.length === 0) {
    return (
      <ConfirmSheet
        title={`Delete ${closet.name}?`}
        description="This closet is empty, so no items are lost."
        confirmLabel="Delete closet"
        isOpen
        onConfirm={deleteCloset}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      title={`Move ${formatCount(items.length, 'item')} first`}
      description={`Choose where everything in ${closet.name} goes, archived items included. Then the closet is deleted.`}
      isOpen
      onClose={onClose}
    >
      <ClosetOptions closets={otherClosets} onSelect={moveItemsAndDeleteCloset} />
      <Button variant="text" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
