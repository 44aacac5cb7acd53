import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getItemImageKey } from '../../domain/itemImage';
import type { ImageSize } from '../../services/api/apiClient';
import type { Item } from '../../types/records';
import { StoredImage } from '../common/StoredImage';

type Props = { item: Item; imageSize: ImageSize };

/** Fills a parent that has the image's own aspect ratio. */
export function CollageItemImage({ item, imageSize }: Props): ReactElement {
  return <StoredImage imageKey={getItemImageKey(item)} size={imageSize} style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%', pointerEvents: 'none' },
});
