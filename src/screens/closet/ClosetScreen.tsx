import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClosetFilters } from '../../components/closet/ClosetFilters';
import { ClosetSwitcher } from '../../components/closet/ClosetSwitcher';
import { ItemGrid } from '../../components/closet/ItemGrid';
import { SelectionBar } from '../../components/closet/SelectionBar';
import { SelectionHeader } from '../../components/closet/SelectionHeader';
import { SortButton } from '../../components/closet/SortButton';
import { useItemSearch } from '../../components/closet/useItemSearch';
import { useItemSelection } from '../../components/closet/useItemSelection';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { FloatingAddButton } from '../../components/common/FloatingAddButton';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { useSyncRefreshControl } from '../../components/common/useSyncRefreshControl';
import { AddPhotoSheet } from '../../components/review/AddPhotoSheet';
import { ReviewBanner } from '../../components/review/ReviewBanner';
import { getSortCaption, sortItems, type ItemSort } from '../../domain/itemSorting';
import { useCurrentCloset, useRecords } from '../../stores/recordHooks';
import { useWearStatistics } from '../../stores/useWearStatistics';
import { spacing } from '../../styles/metrics';
import type { Closet, Item } from '../../types/records';

export function ClosetScreen(): ReactElement {
  const closet = useCurrentCloset();
  // The key resets the search, the filters and the selection when the closet changes.
  return <Screen>{closet && <ClosetContent key={closet.id} closet={closet} />}</Screen>;
}

function ClosetContent({ closet }: { closet: Closet }): ReactElement {
  const navigation = useNavigation();
  const allItems = useRecords('item');
  const statistics = useWearStatistics();
  const refreshControl = useSyncRefreshControl();
  const [sort, setSort] = useState<ItemSort>('newest');
  const [isAdding, setIsAdding] = useState(false);
  const gridRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(gridRef);

  const items = useMemo(() => {
    const activeItems = allItems.filter((item) => item.closetId === closet.id && item.status === 'active');
    return sortItems(activeItems, sort, statistics);
  }, [allItems, closet.id, sort, statistics]);
  const search = useItemSearch(items);
  const selection = useItemSelection(search.matchingItems);
  const isSelecting = selection.selectedIds !== undefined;
  const hasArchivedItems = allItems.some((item) => item.closetId === closet.id && item.status === 'archived');

  function changeSort(nextSort: ItemSort): void {
    setSort(nextSort);
    gridRef.current?.scrollToOffset({ offset: 0 });
  }

  const reviewBanner = (
    <View style={styles.banner}>
      <ReviewBanner />
    </View>
  );

  return (
    <>
      {isSelecting ? (
        <SelectionHeader selection={selection} />
      ) : (
        <TabHeader title={<ClosetSwitcher currentCloset={closet} />}>
          {items.length > 0 && <SortButton currentSort={sort} onChange={changeSort} />}
        </TabHeader>
      )}
      {items.length === 0 ? (
        <>
          {reviewBanner}
          <EmptyState
            icon="hanger"
            title={hasArchivedItems ? 'Everything here is archived' : 'Add your first item'}
            message="Take a photo and we’ll remove the background and fill in the details."
            action={{ label: 'Add items', icon: 'plus', onPress: () => setIsAdding(true) }}
          >
            {hasArchivedItems && (
              <Button
                variant="text"
                label="Open the archive"
                onPress={() => navigation.navigate('Archive')}
              />
            )}
          </EmptyState>
        </>
      ) : (
        <>
          <ItemGrid
            ref={gridRef}
            items={search.matchingItems}
            selectedIds={selection.selectedIds}
            getCaption={(item) => getSortCaption(item, sort, statistics)}
            onPressItem={
              isSelecting
                ? selection.toggleItem
                : (item) => navigation.navigate('ItemDetail', { itemId: item.id })
            }
            onLongPressItem={selection.toggleItem}
            refreshControl={refreshControl}
            header={
              <>
                <ClosetFilters search={search} />
                {reviewBanner}
              </>
            }
            emptyState={
              <EmptyState
                isCompact
                icon="magnify"
                title="Nothing matches"
                message="Try another word, or fewer filters."
                action={{ label: 'Show all items', onPress: search.clearFilters }}
              />
            }
          />
          {isSelecting && <SelectionBar selection={selection} />}
          {!isSelecting && search.matchingItems.length > 0 && (
            <FloatingAddButton label="Add items" onPress={() => setIsAdding(true)} />
          )}
        </>
      )}
      <AddPhotoSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
