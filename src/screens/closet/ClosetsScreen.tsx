import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DeleteClosetSheet } from '../../components/closet/DeleteClosetSheet';
import { NamedRecordCard } from '../../components/closet/NamedRecordCard';
import { NewClosetSheet } from '../../components/closet/NewClosetSheet';
import { useClosetItemCounts } from '../../components/closet/useClosetItemCounts';
import { AppText } from '../../components/common/AppText';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { NameSheet } from '../../components/common/NameSheet';
import { OptionRow } from '../../components/common/OptionRow';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { Sheet } from '../../components/common/Sheet';
import { StackHeader } from '../../components/common/StackHeader';
import { LIMITS } from '../../domain/limits';
import { useClosets, useRecordActions } from '../../stores/recordHooks';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import type { Closet } from '../../types/records';

type OpenSheet = { type: 'create' } | { type: 'menu' | 'rename' | 'delete'; closet: Closet };

export function ClosetsScreen(): ReactElement {
  const closets = useClosets();
  const itemCounts = useClosetItemCounts();
  const { updateRecord, updateRecords } = useRecordActions();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasSeveralClosets = closets.length > 1;

  function moveCloset(closet: Closet, targetIndex: number): void {
    const reorderedClosets = closets.filter(({ id }) => id !== closet.id);
    reorderedClosets.splice(targetIndex, 0, closet);
    updateRecords(
      'closet',
      reorderedClosets.map(({ id }, sortOrder) => ({ id, fields: { sortOrder } })),
    );
  }

  function renameCloset(closet: Closet, name: string): void {
    updateRecord('closet', closet.id, { name });
    closeSheet();
  }

  return (
    <Screen>
      <StackHeader title="Closets" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <AppText color="textSecondary" style={styles.introduction}>
          Keep a closet for each home, season or trip. The stylist picks from the one you have open.
        </AppText>
        {closets.map((closet, index) => (
          <NamedRecordCard
            key={closet.id}
            icon="wardrobe-outline"
            name={closet.name}
            itemCount={itemCounts.get(closet.id) ?? 0}
          >
            {hasSeveralClosets && (
              <>
                <IconButton
                  icon="arrow-up"
                  label={`Move ${closet.name} up`}
                  isDisabled={index === 0}
                  onPress={() => moveCloset(closet, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={`Move ${closet.name} down`}
                  isDisabled={index === closets.length - 1}
                  onPress={() => moveCloset(closet, index + 1)}
                />
              </>
            )}
            <IconButton
              icon="dots-horizontal"
              label={`Actions for ${closet.name}`}
              onPress={() => setOpenSheet({ type: 'menu', closet })}
            />
          </NamedRecordCard>
        ))}
      </ScreenScrollView>
      <BottomBar>
        <Button
          icon="plus"
          label="New closet"
          onPress={() => setOpenSheet({ type: 'create' })}
          style={layoutStyles.fill}
        />
      </BottomBar>
      <NewClosetSheet isOpen={openSheet?.type === 'create'} onClose={closeSheet} />
      {openSheet?.type === 'menu' && (
        <Sheet title={openSheet.closet.name} isOpen onClose={closeSheet}>
          <OptionRow
            icon="pencil-outline"
            title="Rename"
            onPress={() => setOpenSheet({ ...openSheet, type: 'rename' })}
          />
          <OptionRow
            icon="trash-can-outline"
            title="Delete"
            description={hasSeveralClosets ? undefined : 'Your last closet can’t be deleted'}
            isDestructive
            isDisabled={!hasSeveralClosets}
            onPress={() => setOpenSheet({ ...openSheet, type: 'delete' })}
          />
        </Sheet>
      )}
      {openSheet?.type === 'rename' && (
        <NameSheet
          title="Rename closet"
          label="Closet name"
          submitLabel="Save"
          initialName={openSheet.closet.name}
          maxLength={LIMITS.closetNameLength}
          isOpen
          onSubmit={(name) => renameCloset(openSheet.closet, name)}
          onClose={closeSheet}
        />
      )}
      {openSheet?.type === 'delete' && <DeleteClosetSheet closet={openSheet.closet} onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  introduction: { marginBottom: spacing.sm },
});
