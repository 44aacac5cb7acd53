import type { ComponentProps, ReactElement } from 'react';
import { formatCount } from '../../domain/vocabulary';
import { layoutStyles } from '../../styles/layoutStyles';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { StackHeader } from '../common/StackHeader';
import { ItemPicker } from './ItemPicker';

type Props = ComponentProps<typeof ItemPicker> & { onDone: () => void };

/** Replaces a screen's content while items are picked. The screen handles Android back and swipe back. */
export function ItemPickerStep({ onDone, ...pickerProps }: Props): ReactElement {
  const selectedCount = pickerProps.selectedIds.length;
  return (
    <Screen>
      <StackHeader title={`Pick up to ${formatCount(pickerProps.maxCount, 'item')}`} onBack={onDone} />
      <ItemPicker {...pickerProps} />
      <BottomBar>
        <Button
          label={selectedCount > 0 ? `Done · ${formatCount(selectedCount, 'item')}` : 'Done'}
          onPress={onDone}
          style={layoutStyles.fill}
        />
      </BottomBar>
    </Screen>
  );
}
