import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toggleValue } from '../../domain/lists';
import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Chip } from './Chip';
import { ChoiceChips, type Choice } from './ChoiceChips';
import { Sheet } from './Sheet';

type Props<Value extends string> = {
  label: string;
  choices: readonly Choice<Value>[];
  selectedValues: readonly Value[];
  onChange: (values: Value[]) => void;
  /** The sheet's closing button, such as "Show 12 items". */
  confirmLabel: string;
  /** Shown in the sheet when there are no choices. */
  emptyMessage?: string;
};

/** A chip that opens a sheet with one facet's values. */
export function FilterChip<Value extends string>({
  label,
  choices,
  selectedValues,
  onChange,
  confirmLabel,
  emptyMessage,
}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoices = choices.filter(({ value }) => selectedValues.includes(value));
  const singleChoice = selectedChoices.length === 1 ? selectedChoices[0] : undefined;

  return (
    <>
      <Chip
        variant="outline"
        label={singleChoice?.label ?? label}
        count={selectedChoices.length > 1 ? selectedChoices.length : undefined}
        isSelected={selectedChoices.length > 0}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {choices.length === 0 && <AppText color="textSecondary">{emptyMessage}</AppText>}
        <ChoiceChips
          choices={choices}
          selectedValues={selectedValues}
          onToggle={(value) => onChange(toggleValue(selectedValues, value))}
        />
        <View style={styles.actions}>
          <Button
            variant="neutral"
            label="Reset"
            isDisabled={selectedValues.length === 0}
            onPress={() => onChange([])}
          />
          <Button label={confirmLabel} onPress={() => setIsOpen(false)} style={styles.confirmButton} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  confirmButton: { flex: 1 },
});
