import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getItemName } from '../../domain/vocabulary';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import type { Item } from '../../types/records';
import { AppText } from '../common/AppText';
import { ItemImage } from '../common/ItemImage';
import { SelectionMark } from '../common/SelectionMark';
import { Touchable } from '../common/Touchable';

type Props = {
  item: Item;
  /** Undefined unless the grid is selecting. */
  isSelected?: boolean;
  caption?: string;
  onPress: (item: Item) => void;
  onLongPress?: (item: Item) => void;
};

export const ItemTile = memo(function ItemTile({
  item,
  isSelected,
  caption,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const isSelecting = isSelected !== undefined;
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={getItemName(item)}
      accessibilityHint={caption}
      onPress={() => onPress(item)}
      onLongPress={onLongPress && (() => onLongPress(item))}
      style={styles.cell}
    >
      <ItemImage item={item} style={isSelected && styles.selectedTile}>
        {isSelecting && <SelectionMark isSelected={isSelected} style={styles.mark} />}
      </ItemImage>
      {caption !== undefined && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { gap: spacing.xs, padding: spacing.gridGap / 2 },
  selectedTile: { backgroundColor: colors.accentMuted },
  mark: { position: 'absolute', top: 6, right: 6 },
});
