import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getItemImageKey } from '../../domain/itemImage';
import type { ImageSize } from '../../services/api/apiClient';
import { useImageSource } from '../../stores/useImageSource';
import type { Item } from '../../types/records';

type Props = Pick<ImageProps, 'onLoad' | 'onError' | 'allowDownscaling' | 'testID'> & {
  item: Item;
  imageSize: ImageSize;
};

/** Fills a parent that has the image's own aspect ratio. It has no fade, so a capture is never half drawn. */
export function CollageItemImage({ item, imageSize, ...imageProps }: Props): ReactElement {
  const imageKey = getItemImageKey(item);
  const source = useImageSource(imageKey, imageSize);
  return (
    <Image source={source} recyclingKey={imageKey} contentFit="fill" style={styles.image} {...imageProps} />
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%', pointerEvents: 'none' },
});
