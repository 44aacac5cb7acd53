import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { getItemImageKey } from '../../domain/itemImage';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import type { Item } from '../../types/records';
import { StoredImage } from './StoredImage';

type Props = {
  item: Item;
  size?: 'thumbnail' | 'full';
  /** Sets the tile's width; it is square unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
};

/** An item's cutout on a stone tile. An item without a cutout fills the tile with its photo. */
export function ItemImage({ item, size, style, children }: Props): ReactElement {
  const hasCutout = item.cutoutImageKey !== null;
  return (
    <View style={[styles.tile, style]}>
      <StoredImage
        imageKey={getItemImageKey(item)}
        size={size}
        contentFit={hasCutout ? 'contain' : 'cover'}
        style={hasCutout ? styles.cutout : StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.tile, backgroundColor: colors.tile },
  cutout: { position: 'absolute', top: '9%', left: '9%', width: '82%', height: '82%' },
});
