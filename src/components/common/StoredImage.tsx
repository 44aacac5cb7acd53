import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useImageSource } from '../../stores/useImageSource';

type Props = Omit<ImageProps, 'source'> & { imageKey: string; size?: 'thumbnail' | 'full' };

/** An image on the server, read from the device once it has been downloaded. */
export function StoredImage({ imageKey, size = 'thumbnail', ...imageProps }: Props): ReactElement {
  const source = useImageSource(imageKey, size);
  // recyclingKey blanks a recycled list cell, which would otherwise show its previous item's image.
  return (
    <Image
      source={source}
      recyclingKey={imageKey}
      contentFit="contain"
      accessibilityLabel=""
      {...imageProps}
    />
  );
}
