import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, type RefreshControlProps } from 'react-native';
import { sizes, spacing } from '../../styles/metrics';
import type { Item } from '../../types/records';
import { ItemTile } from './ItemTile';

type Props = {
  items: readonly Item[];
  onPressItem: (item: Item) => void;
  onLongPressItem?: (item: Item) => void;
  /** When set, the tiles are checkboxes. */
  selectedIds?: readonly string[];
  getCaption?: (item: Item) => string | undefined;
  /** Scrolls with the grid, and spans the screen from edge to edge. */
  header?: ReactElement;
  emptyState?: ReactElement;
  refreshControl?: ReactElement<RefreshControlProps>;
  ref?: Ref<FlashListRef<Item>>;
};

const SIDE_PADDING = spacing.gutter - spacing.gridGap / 2;

export function ItemGrid({
  items,
  onPressItem,
  onLongPressItem,
  selectedIds,
  getCaption,
  header,
  emptyState,
  ...listProps
}: Props): ReactElement {
  return (
    <FlashList
      {...listProps}
      data={items}
      numColumns={3}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <ItemTile
          item={item}
          isSelected={selectedIds?.includes(item.id)}
          caption={getCaption?.(item)}
          onPress={onPressItem}
          onLongPress={onLongPressItem}
        />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      // A new sort or filter must not scroll the grid to follow the item that was on top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SIDE_PADDING, paddingBottom: sizes.floatingButtonClearance },
  header: { marginHorizontal: -SIDE_PADDING },
});
