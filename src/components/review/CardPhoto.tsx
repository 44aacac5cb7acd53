import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ReviewCard } from '../../domain/reviewCards';
import type { ImageSize } from '../../services/api/apiClient';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';
import { Icon } from '../common/Icon';
import { useCardPhotoSource } from './useCardPhotoSource';

type Props = { card: ReviewCard; size: ImageSize; style: StyleProp<ViewStyle>; children?: ReactNode };

/** A card's photo before it has a cutout. */
export function CardPhoto({ card, size, style, children }: Props): ReactElement {
  const source = useCardPhotoSource(card, size);
  return (
    <View style={[styles.tile, style]}>
      {card.upload?.errorCode === 'unreadable_image' ? (
        <Icon name="image-broken-variant" size={32} color="textSecondary" />
      ) : (
        <Image
          source={source}
          recyclingKey={card.itemId}
          // iOS otherwise decodes a picked 48-megapixel photo at its full size.
          enforceEarlyResizing

          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.tile,
  },
});
