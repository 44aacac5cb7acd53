import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NamedRecordCard } from '../../components/closet/NamedRecordCard';
import { useLabelChoices } from '../../components/closet/useLabelChoices';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { NameSheet } from '../../components/common/NameSheet';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { StackHeader } from '../../components/common/StackHeader';
import { LIMITS } from '../../domain/limits';
import { isSameName } from '../../domain/text';
import { getErrorCodeMessage } from '../../services/api/errorMessages';
import { useRecordActions, useRecords } from '../../stores/recordHooks';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';

/** The label in the name sheet; a new label has no id. */
type EditedLabel = { id?: string; name: string };

export function LabelsScreen(): ReactElement {
  const labels = useLabelChoices();
  const items = useRecords('item');
  const { createRecord, updateRecord, deleteRecordsWithUndo } = useRecordActions();
  const [editedLabel, setEditedLabel] = useState<EditedLabel | null>(null);
  const startNewLabel = (): void => setEditedLabel({ name: '' });

  function validateName(name: string): string | null {
    const isTaken = labels.some(({ value, label }) => value !== editedLabel?.id && isSameName(label, name));
    return isTaken ? getErrorCodeMessage('label_name_taken') : null;
  }

  function saveLabel(name: string): void {
    if (editedLabel?.id) updateRecord('label', editedLabel.id, { name });
    else createRecord('label', { name });
    setEditedLabel(null);
  }

  return (
    <Screen>
      <StackHeader title="Labels" />
      {labels.length === 0 ? (
        <EmptyState
          icon="tag-outline"
          title="Sort it your way"
          message="Labels like Vintage, Travel or To mend work across all your closets."
          action={{ label: 'New label', icon: 'plus', onPress: startNewLabel }}
        />
      ) : (
        <>
          <ScreenScrollView contentContainerStyle={styles.content}>
            {labels.map(({ value: id, label: name }) => (
              <NamedRecordCard
                key={id}
                icon="tag-outline"
                name={name}
                itemCount={items.filter((item) => item.labelIds.includes(id)).length}
              >
                <IconButton
                  icon="pencil-outline"
                  label={`Rename ${name}`}
                  onPress={() => setEditedLabel({ id, name })}
                />
                <IconButton
                  icon="trash-can-outline"
                  label={`Delete ${name}`}
                  onPress={() => deleteRecordsWithUndo('label', [id], `${name} deleted`)}
                />
              </NamedRecordCard>
            ))}
          </ScreenScrollView>
          <BottomBar>
            <Button icon="plus" label="New label" onPress={startNewLabel} style={layoutStyles.fill} />
          </BottomBar>
        </>
      )}
      <NameSheet
        title={editedLabel?.id ? 'Rename label' : 'New label'}
        label="Label name"
        submitLabel="Save"
        initialName={editedLabel?.name}
        maxLength={LIMITS.labelNameLength}
        validateName={validateName}
        isOpen={editedLabel !== null}
        onSubmit={saveLabel}
        onClose={() => setEditedLabel(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
