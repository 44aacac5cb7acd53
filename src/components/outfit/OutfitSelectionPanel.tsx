import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CANVAS_ASPECT_RATIO } from '../../domain/collage/canvas';
import { LIMITS } from '../../domain/limits';
import { getItemName } from '../../domain/vocabulary';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import type { CollageLayout, Item } from '../../types/records';
import { CollageThumbnail } from '../collage/CollageThumbnail';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ItemImage } from '../common/ItemImage';
import { Touchable } from '../common/Touchable';

type Props = { items: Item[]; layout: CollageLayout | null; onRemove: (itemId: string) => void };

const WINDOW_HEIGHT_FRACTION = 0.23;

/** The builder's live preview, beside the chosen items. */
export function OutfitSelectionPanel({ items, layout, onRemove }: Props): ReactElement {
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  return (
    <View style={[styles.panel, { height }]}>
      <CollageThumbnail
        itemIds={items.map((item) => item.id)}
        layout={layout}
        style={{ width: height * CANVAS_ASPECT_RATIO }}
      />
      <View style={[styles.selection, items.length === 0 && styles.emptySelection]}>
        <AppText aria-live="polite" variant="bodyStrong">
          {items.length === 0
            ? 'Start with any piece'
            : `${items.length} of ${LIMITS.maxOutfitItemCount} picked`}
        </AppText>
        {items.length === 0 ? (
          <AppText variant="caption" color="textSecondary">
            Pick {LIMITS.minOutfitItemCount} to {LIMITS.maxOutfitItemCount} items below and watch the outfit
            come together.
          </AppText>
        ) : (
          <ScrollView contentContainerStyle={styles.tiles}>
            {items.map((item) => (
              <SelectedTile key={item.id} item={item} onRemove={() => onRemove(item.id)} />
            ))}
          </ScrollView>
        )}
      </View>
    </View>
  );
}

function SelectedTile({ item, onRemove }: { item: Item; onRemove: () => void }): ReactElement {
  const isArchived = item.status === 'archived';
  return (
    <Touchable aria-label={`Remove ${getItemName(item)}${isArchived ? ', archived' : ''}`} onPress={onRemove}>
      <ItemImage item={item} style={styles.tile} />
      <View style={[styles.mark, styles.removeMark]}>
        <Icon name="close" size={11} />
      </View>
      {isArchived && (
        <View style={[styles.mark, styles.archivedMark]}>
          <Icon name="archive-outline" size={11} color="textInverse" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
  },
  selection: { flex: 1, gap: spacing.xs },
  emptySelection: { justifyContent: 'center' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 5, paddingTop: 2 },
  tile: { width: 45, borderRadius: 10 },
  mark: { position: 'absolute', padding: 2, borderRadius: radii.round },
  removeMark: { top: -2, right: -2, backgroundColor: colors.borderStrong },
  archivedMark: { bottom: -2, left: -2, backgroundColor: colors.textPrimary },
});
