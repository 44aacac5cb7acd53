import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { isOutfitIncomplete } from '../../domain/outfits';
import { useItemsByIds } from '../../stores/outfitHooks';
import { radii, spacing } from '../../styles/metrics';
import type { Outfit } from '../../types/records';
import { CollageThumbnail } from '../collage/CollageThumbnail';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Touchable } from '../common/Touchable';

type Props = {
  outfit: Outfit;
  /** A second line under the name. A card without one is the compact kind. */
  summary?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function OutfitCard({ outfit, summary, onPress, style }: Props): ReactElement {
  const isIncomplete = isOutfitIncomplete(useItemsByIds(outfit.itemIds));
  const isCompact = summary === undefined;
  return (
    <Touchable
      aria-label={isIncomplete ? `${outfit.name}, incomplete` : outfit.name}
      accessibilityHint={summary}
      onPress={onPress}
      style={style}
    >
      <CollageThumbnail
        itemIds={outfit.itemIds}
        layout={outfit.collageLayout}
        style={[styles.collage, !isCompact && styles.largeCollage]}
      />
      {isIncomplete && (
        <View style={styles.badge}>
          <Badge tone="danger" icon={isCompact ? undefined : 'alert-circle-outline'} label="Incomplete" />
        </View>
      )}
      <AppText variant={isCompact ? 'captionMedium' : 'bodyStrong'} numberOfLines={isCompact ? 2 : 1}>
        {outfit.name}
      </AppText>
      {!isCompact && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {summary}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  collage: { marginBottom: 6 },
  largeCollage: { marginBottom: spacing.sm, borderRadius: radii.button },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
});
