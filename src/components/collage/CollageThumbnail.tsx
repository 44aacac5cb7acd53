import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CANVAS_ASPECT_RATIO } from '../../domain/collage/canvas';
import { listPlacedItems, resolveCollageLayout } from '../../domain/collage/collageLayout';
import { getItemAspectRatio } from '../../domain/itemImage';
import type { ImageSize } from '../../services/api/apiClient';
import { useItemsByIds } from '../../stores/outfitHooks';
import { radii } from '../../styles/metrics';
import type { CollageLayout } from '../../types/records';
import { Icon } from '../common/Icon';
import { CollageItemImage } from './CollageItemImage';
import { getPlacementStyle } from './placementStyle';

type Props = {
  /** The ids of deleted items are skipped. */
  itemIds: readonly string[];
  /** The automatic layout is drawn without one. */
  layout?: CollageLayout | null;
  imageSize?: ImageSize;
  /** The thumbnail is 3:4 and fills its parent's width, unless this sets a `width`. */
  style?: StyleProp<ViewStyle>;
};

/** Screen readers skip it, so its parent has to name the outfit. */
export function CollageThumbnail({
  itemIds,
  layout = null,
  imageSize = 'thumbnail',
  style,
}: Props): ReactElement {
  const items = useItemsByIds(itemIds);
  const resolvedLayout = useMemo(() => resolveCollageLayout(items, layout), [items, layout]);

  return (
    <View aria-hidden style={[styles.canvas, { backgroundColor: resolvedLayout.backgroundColor }, style]}>
      {items.length === 0 && <Icon name="hanger" color="textSecondary" />}
      {listPlacedItems(items, resolvedLayout).map(({ item, placement }) => (
        <View key={item.id} style={getPlacementStyle(placement, getItemAspectRatio(item))}>
          <CollageItemImage item={item} imageSize={imageSize} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    width: '100%',
    aspectRatio: CANVAS_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
});
