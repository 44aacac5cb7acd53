import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toggleValue } from '../../domain/lists';
import { formatCount } from '../../domain/vocabulary';
import { playSelectionHaptic } from '../../services/haptics';
import { useRecords } from '../../stores/recordHooks';
import { useToast } from '../../stores/useToast';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import type { Item } from '../../types/records';
import { CategoryPills } from '../closet/CategoryPills';
import { ItemGrid } from '../closet/ItemGrid';
import { useItemSearch } from '../closet/useItemSearch';
import { EmptyState } from '../common/EmptyState';
import { SearchField } from '../common/SearchField';

type Props = {
  /** May hold the ids of archived or deleted items, which are kept but not offered. */
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  maxCount: number;
};

/** Offers the active items of every closet. It fills its parent, scrolls itself and has its own gutter. */
export function ItemPicker({ selectedIds, onChange, maxCount }: Props): ReactElement {
  const items = useRecords('item');
  const activeItems = useMemo(() => items.filter((item) => item.status === 'active').reverse(), [items]);
  const search = useItemSearch(activeItems);
  const { showToast } = useToast();

  function toggleItem(item: Item): void {
    const nextIds = toggleValue(selectedIds, item.id);
    if (nextIds.length > selectedIds.length && nextIds.length > maxCount) {
      showToast({ message: `You can pick up to ${formatCount(maxCount, 'item')}. Remove one first.` });
      return;
    }
    playSelectionHaptic();
    onChange(nextIds);
  }

  if (activeItems.length === 0) {
    return (
      <EmptyState icon="hanger" title="Nothing to pick yet" message="Add clothes to your closet first." />
    );
  }
  return (
    <View style={styles.picker}>
      <View style={layoutStyles.gutter}>
        <SearchField
          placeholder="Search your items"
          value={search.filters.query}
          onChangeText={(query) => search.updateFilters({ query })}
        />
      </View>
      <CategoryPills
        items={search.matchingItemsInAllCategories}
        selectedCategories={search.filters.categories}
        onChange={(categories) => search.updateFilters({ categories })}
      />
      {search.matchingItems.length === 0 ? (
        <EmptyState
          isCompact
          icon="magnify"
          title="No matches"
          message="Try another word or category."
          action={{ label: 'Show all items', onPress: search.clearFilters }}
        />
      ) : (
        <ItemGrid
          // A new category starts at the top of the grid.
          key={search.filters.categories.join()}
          items={search.matchingItems}
          selectedIds={selectedIds}
          onPressItem={toggleItem}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: spacing.xs },
});
