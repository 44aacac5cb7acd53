import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listReviewRows, type ReviewCard, type ReviewRow } from '../../domain/reviewCards';
import { useRecord } from '../../stores/recordHooks';
import { sizes, spacing } from '../../styles/metrics';
import { useSyncRefreshControl } from '../common/useSyncRefreshControl';
import { FullBodyPhotoCard } from './FullBodyPhotoCard';
import { GarmentCard } from './GarmentCard';
import { GarmentGroupHeader } from './GarmentGroupHeader';
import { PhotoRepairSheet } from './PhotoRepairSheet';

type Props = {
  cards: readonly ReviewCard[];
  /** Null outside the selection mode. */
  selectedIds: readonly string[] | null;
  /** The list scrolls to this card when it opens and when the id changes. */
  focusedItemId: string | undefined;
  onToggleSelection: (itemId: string) => void;
};

export function ReviewList({ cards, selectedIds, focusedItemId, onToggleSelection }: Props): ReactElement {
  const listRef = useRef<FlashListRef<ReviewRow>>(null);
  const rows = useMemo(() => listReviewRows(cards), [cards]);
  const refreshControl = useSyncRefreshControl();
  const [isLoaded, setIsLoaded] = useState(false);
  const [repairedItemId, setRepairedItemId] = useState<string | null>(null);
  const repairedItem = useRecord('item', repairedItemId);

  const scrollToCard = useEffectEvent((itemId: string) => {
    const index = rows.findIndex((row) => row.key === itemId);
    if (index > 0) void listRef.current?.scrollToIndex({ index, animated: true });
  });
  useEffect(() => {
    if (isLoaded && focusedItemId) scrollToCard(focusedItemId);
  }, [isLoaded, focusedItemId]);

  function renderRow(row: ReviewRow): ReactElement {
    if (row.type === 'groupHeader')
      return <GarmentGroupHeader key={row.key} fullBodyImageKey={row.fullBodyImageKey} cards={row.cards} />;
    if (row.type === 'fullBodyPhoto') return <FullBodyPhotoCard card={row.card} />;
    return (
      <GarmentCard
        card={row.card}
        markerNumber={row.markerNumber}
        isSelected={selectedIds?.includes(row.key)}
        onToggleSelection={onToggleSelection}
        onRepairPhoto={setRepairedItemId}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        role="list"
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => <View style={styles.row}>{renderRow(row)}</View>}
        refreshControl={refreshControl}
        // A group's header replaces its scanned photo, and must not be scrolled away to keep the card in view.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onLoad={() => setIsLoaded(true)}
      />
      {repairedItem && (
        <PhotoRepairSheet item={repairedItem} isOpen onClose={() => setRepairedItemId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The padding lets the last card scroll clear of a toast.
  content: { paddingHorizontal: spacing.gutter, paddingBottom: sizes.button },
  row: { paddingBottom: spacing.md },
});
