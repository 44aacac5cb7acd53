import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getItemImageKey } from '../../domain/itemImage';
import { getItemName } from '../../domain/vocabulary';
import { useImageSource } from '../../stores/useImageSource';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import type { Item } from '../../types/records';
import { StoredImage } from '../common/StoredImage';

type Props = { item: Item };

const WINDOW_HEIGHT_FRACTION = 0.35;
/** The background extends this far above the content, where an iOS overscroll would otherwise show a gap. */
const OVERSCROLL_HEIGHT = 600;

export function ItemHero({ item }: Props): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const imageKey = getItemImageKey(item);
  const thumbnailSource = useImageSource(imageKey, 'thumbnail');
  return (
    <View style={styles.hero}>
      <StoredImage
        imageKey={imageKey}
        size="full"
        placeholder={thumbnailSource}
        placeholderContentFit="contain"
        accessibilityLabel={`Photo of ${getItemName(item)}`}
        style={{ height: windowHeight * WINDOW_HEIGHT_FRACTION }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    marginTop: -OVERSCROLL_HEIGHT,
    paddingTop: OVERSCROLL_HEIGHT,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.xl,
    backgroundColor: colors.tile,
  },
});
