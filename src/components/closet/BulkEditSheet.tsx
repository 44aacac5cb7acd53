import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBulkUpdates, getCommonValues, type BulkEdit } from '../../domain/bulkEdit';
import { LIMITS } from '../../domain/limits';
import { toggleValue } from '../../domain/lists';
import { formatCount } from '../../domain/vocabulary';
import { playSuccessHaptic } from '../../services/haptics';
import { useClosets, useRecordActions, useRecordMap } from '../../stores/recordHooks';
import { useToast } from '../../stores/useToast';
import { spacing } from '../../styles/metrics';
import { Button } from '../common/Button';
import { ChoiceChips } from '../common/ChoiceChips';
import { Field } from '../common/Field';
import { SeasonOccasionFields } from '../common/SeasonOccasionFields';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { LabelChips } from './LabelChips';

type Props = {
  itemIds: readonly string[];
  isOpen: boolean;
  onClose: () => void;
  /** Called after `onClose` when the edit was applied. */
  onApplied?: () => void;
};

export function BulkEditSheet({ isOpen, ...formProps }: Props): ReactElement {
  return (
    <Sheet
      title={`Edit ${formatCount(formProps.itemIds.length, 'item')}`}
      description="Anything you leave alone stays as it is."
      isOpen={isOpen}
      onClose={formProps.onClose}
    >
      <BulkEditForm {...formProps} />
    </Sheet>
  );
}

function BulkEditForm({ itemIds, onClose, onApplied }: Omit<Props, 'isOpen'>): ReactElement {
  const itemsById = useRecordMap('item');
  const closets = useClosets();
  const { updateRecords } = useRecordActions();
  const { showToast } = useToast();
  const [edit, setEdit] = useState<BulkEdit>({});

  const items = itemIds.flatMap((itemId) => itemsById.get(itemId) ?? []);
  const seasons = edit.seasons ?? getCommonValues(items.map((item) => item.seasons));
  const occasions = edit.occasions ?? getCommonValues(items.map((item) => item.occasions));
  const labelIds = edit.labelIds ?? getCommonValues(items.map((item) => item.labelIds));
  const closetIds = edit.closetId ? [edit.closetId] : getCommonValues(items.map((item) => [item.closetId]));

  function applyEdit(): void {
    updateRecords('item', getBulkUpdates(items, edit));
    playSuccessHaptic();
    showToast({ message: `${formatCount(items.length, 'item')} updated` });
    onClose();
    onApplied?.();
  }

  return (
    <View style={styles.form}>
      {/* First, because a sheet that is taller than the space above the keyboard does not scroll to its input. */}
      <TextField
        label="Brand"
        placeholder="Keep each item’s brand"
        autoCapitalize="words"
        maxLength={LIMITS.brandLength}
        value={edit.brand ?? ''}
        onChangeText={(brand) => setEdit({ ...edit, brand })}
      />
      <Field label="Labels">
        <LabelChips
          selectedIds={labelIds}
          onToggle={(labelId) => setEdit({ ...edit, labelIds: toggleValue(labelIds, labelId) })}
        />
      </Field>
      <SeasonOccasionFields
        seasons={seasons}
        occasions={occasions}
        onChange={(change) => setEdit({ ...edit, ...change })}
      />
      {closets.length > 1 && (
        <Field label="Closet">
          <ChoiceChips
            choices={closets.map(({ id, name }) => ({ value: id, label: name }))}
            selectedValues={closetIds}
            onToggle={(closetId) => setEdit({ ...edit, closetId })}
          />
        </Field>
      )}
      <Button label="Apply" isDisabled={Object.keys(edit).length === 0} onPress={applyEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
