import { useState, type ReactElement } from 'react';
import { LIMITS } from '../../domain/limits';
import { isSameName } from '../../domain/text';
import { useRecordActions } from '../../stores/recordHooks';
import { Chip } from '../common/Chip';
import { ChoiceChips } from '../common/ChoiceChips';
import { Icon } from '../common/Icon';
import { NameSheet } from '../common/NameSheet';
import { useLabelChoices } from './useLabelChoices';

type Props = { selectedIds: readonly string[]; onToggle: (labelId: string) => void };

/** The user's labels as toggles, and a chip that creates and selects a new one. */
export function LabelChips({ selectedIds, onToggle }: Props): ReactElement {
  const choices = useLabelChoices();
  const { createRecord } = useRecordActions();
  const [isCreating, setIsCreating] = useState(false);

  function addLabel(name: string): void {
    const labelId =
      choices.find(({ label }) => isSameName(label, name))?.value ?? createRecord('label', { name });
    if (!selectedIds.includes(labelId)) onToggle(labelId);
    setIsCreating(false);
  }

  return (
    <>
      <ChoiceChips choices={choices} selectedValues={selectedIds} onToggle={onToggle}>
        <Chip
          variant="outline"
          label="New label"
          leading={<Icon name="plus" size={16} />}
          onPress={() => setIsCreating(true)}
        />
      </ChoiceChips>
      <NameSheet
        title="New label"
        label="Label name"
        placeholder="Vintage, Travel, To mend…"
        submitLabel="Add label"
        maxLength={LIMITS.labelNameLength}
        isOpen={isCreating}
        onSubmit={addLabel}
        onClose={() => setIsCreating(false)}
      />
    </>
  );
}
