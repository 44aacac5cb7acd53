import { useState, type ReactElement } from 'react';
import { useReviewActions } from '../../stores/reviewHooks';
import { layoutStyles } from '../../styles/layoutStyles';
import type { Item } from '../../types/records';
import { BulkEditSheet } from '../closet/BulkEditSheet';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

type Props = { items: readonly Item[]; onSave: () => void; onDiscarded: () => void };

export function ReviewSelectionBar({ items, onSave, onDiscarded }: Props): ReactElement {
  const { discardCards } = useReviewActions();
  const [isEditOpen, setIsEditOpen] = useState(false);
  const itemIds = items.map((item) => item.id);
  const isEmpty = items.length === 0;

  function discardItems(): void {
    discardCards(itemIds);
    onDiscarded();
  }

  return (
    <BottomBar>
      <IconButton
        icon="trash-can-outline"
        label="Discard selected"
        variant="square"
        isDisabled={isEmpty}
        onPress={discardItems}
      />
      <Button
        label="Edit"
        accessibilityLabel="Edit selected"
        variant="neutral"
        isDisabled={isEmpty}
        style={layoutStyles.fill}
        onPress={() => setIsEditOpen(true)}
      />
      <Button
        label="Save"
        accessibilityLabel="Save selected"
        isDisabled={isEmpty}
        style={layoutStyles.fill}
        onPress={onSave}
      />
      <BulkEditSheet itemIds={itemIds} isOpen={isEditOpen} onClose={() => setIsEditOpen(false)} />
    </BottomBar>
  );
}
