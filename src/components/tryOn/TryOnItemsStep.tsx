import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LIMITS } from '../../domain/limits';
import { layoutStyles } from '../../styles/layoutStyles';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { StackHeader } from '../common/StackHeader';
import { ItemPicker } from '../outfit/ItemPicker';

type Props = { selectedIds: string[]; onChange: (itemIds: string[]) => void; onDone: () => void };

/** Takes the place of the try-on screen while items are picked. Going back returns to that screen. */
export function TryOnItemsStep({ selectedIds, onChange, onDone }: Props): ReactElement {
  usePreventRemove(true, onDone);
  return (
    <Screen>
      <StackHeader title="Pick items" onBack={onDone} />
      <ItemPicker selectedIds={selectedIds} onChange={onChange} maxCount={LIMITS.tryOnItemCount} />
      <BottomBar>
        <AppText variant="bodyMedium" aria-live="polite" style={layoutStyles.fill}>
          {selectedIds.length} of {LIMITS.tryOnItemCount} picked
        </AppText>
        <Button label="Done" onPress={onDone} style={layoutStyles.fill} />
      </BottomBar>
    </Screen>
  );
}
