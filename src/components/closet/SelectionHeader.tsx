import type { ReactElement } from 'react';
import { Button } from '../common/Button';
import { StackHeader } from '../common/StackHeader';
import type { ItemSelection } from './useItemSelection';

type Props = { selection: ItemSelection };

export function SelectionHeader({ selection }: Props): ReactElement {
  return (
    <StackHeader
      title={`${selection.selectedItems.length} selected`}
      backAction="close"
      onBack={selection.endSelection}
    >
      <Button
        variant="text"
        size="small"
        label="All"
        accessibilityLabel="Select all"
        onPress={selection.selectAll}
      />
    </StackHeader>
  );
}
