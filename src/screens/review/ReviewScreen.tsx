import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { useBackButton } from '../../components/common/useBackButton';
import { ReviewActionBar } from '../../components/review/ReviewActionBar';
import { ReviewList } from '../../components/review/ReviewList';
import { ReviewProgress } from '../../components/review/ReviewProgress';
import { ReviewSelectionBar } from '../../components/review/ReviewSelectionBar';
import { toggleValue } from '../../domain/lists';
import { countReviewCards } from '../../domain/reviewCards';
import { playSelectionHaptic } from '../../services/haptics';
import { useUserStores } from '../../stores/AppStoresContext';
import { MAX_BATCH_PHOTO_COUNT } from '../../stores/photoIntakeStore';
import { useLastBatch, useReviewActions, useReviewCards } from '../../stores/reviewHooks';
import { spacing } from '../../styles/metrics';
import type { StackScreenProps } from '../../types/navigation';
import type { Item } from '../../types/records';

export function ReviewScreen({ navigation }: StackScreenProps<'Review'>): ReactElement {
  const cards = useReviewCards();
  const lastBatch = useLastBatch();
  const { saveItems } = useReviewActions();
  const { clearLastBatch } = useUserStores().photoIntakeStore.actions;
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  const readyItems = cards.flatMap((card) => (card.state === 'ready' ? [card.item] : []));
  const selectedItems = readyItems.filter((item) => selectedIds?.includes(item.id));
  const isAllSelected = selectedItems.length === readyItems.length;
  const counts = countReviewCards(cards);
  const endSelection = (): void => setSelectedIds(null);

  useEffect(() => clearLastBatch, [clearLastBatch]);
  useBackButton(useIsFocused() && selectedIds !== null, endSelection);

  function toggleSelection(itemId: string): void {
    playSelectionHaptic();
    setSelectedIds(toggleValue(selectedIds ?? [], itemId));
  }

  function saveAndFinish(items: Item[]): void {
    saveItems(items);
    endSelection();
    if (items.length === cards.length) navigation.popTo('Tabs', { screen: 'Closet' });
  }

  return (
    <Screen>
      {selectedIds ? (
        <StackHeader title={`${selectedItems.length} selected`} backAction="close" onBack={endSelection}>
          <Button
            label={isAllSelected ? 'None' : 'All'}
            accessibilityLabel={isAllSelected ? 'Select none' : 'Select all'}
            variant="text"
            size="small"
            onPress={() => setSelectedIds(isAllSelected ? [] : readyItems.map((item) => item.id))}
          />
        </StackHeader>
      ) : (
        <StackHeader title="Review">
          {readyItems.length > 1 && (
            <IconButton
              icon="checkbox-multiple-marked-outline"
              label="Select items"
              onPress={() => setSelectedIds([])}
            />
          )}
        </StackHeader>
      )}

      {cards.length === 0 ? (
        <EmptyState
          icon="check-bold"
          title="All caught up"
          message="Everything you saved is in your closet."
          action={{ label: 'Go to closet', onPress: () => navigation.popTo('Tabs', { screen: 'Closet' }) }}
        />
      ) : (
        <>
          <ReviewProgress counts={counts} />
          {lastBatch && lastBatch.skippedCount > 0 && (
            <Banner
              icon="information-outline"
              message={`A batch holds up to ${MAX_BATCH_PHOTO_COUNT} photos, so we added the first ${lastBatch.itemIds.length}. Add the other ${lastBatch.skippedCount} in a new batch.`}
              actionLabel="OK"
              style={styles.notice}
              onPress={clearLastBatch}
            />
          )}
          <ReviewList
            cards={cards}
            selectedIds={selectedIds}
            focusedItemId={lastBatch?.itemIds[0]}
            onToggleSelection={toggleSelection}
          />
        </>
      )}

      {selectedIds ? (
        <ReviewSelectionBar
          items={selectedItems}
          onSave={() => saveAndFinish(selectedItems)}
          onDiscarded={endSelection}
        />
      ) : (
        <ReviewActionBar counts={counts} onSaveAll={() => saveAndFinish(readyItems)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
