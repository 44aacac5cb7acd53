import { useState, type ReactElement } from 'react';
import { useClosets } from '../../stores/recordHooks';
import type { Closet, Item } from '../../types/records';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { ClosetOptions } from './ClosetOptions';
import { NewClosetSheet } from './NewClosetSheet';
import { useItemActions } from './useItemActions';

type Props = { items: readonly Item[]; isOpen: boolean; onClose: () => void; onMoved?: () => void };

export function MoveItemsSheet({ items, isOpen, onClose, onMoved }: Props): ReactElement {
  const otherClosets = useClosets().filter((closet) => items.some((item) => item.closetId !== closet.id));
  const { moveItems } = useItemActions();
  const [isCreating, setIsCreating] = useState(false);

  function moveToCloset(closet: Pick<Closet, 'id' | 'name'>): void {
    moveItems(items, closet);
    onClose();
    onMoved?.();
  }

  return (
    <>
      <Sheet title="Move to closet" isOpen={isOpen && !isCreating} onClose={onClose}>
        <ClosetOptions closets={otherClosets} onSelect={moveToCloset} />
        <OptionRow icon="plus" title="New closet" onPress={() => setIsCreating(true)} />
      </Sheet>
      <NewClosetSheet isOpen={isCreating} onClose={() => setIsCreating(false)} onCreated={moveToCloset} />
    </>
  );
}
