import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CANVAS_ASPECT_RATIO } from '../../domain/collage/canvas';
import { COLLAGE_BACKGROUNDS } from '../../domain/collage/collageLayout';
import { LIMITS } from '../../domain/limits';
import { radii, spacing } from '../../styles/metrics';
import type { Outfit } from '../../types/records';
import { CollageThumbnail } from '../collage/CollageThumbnail';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';

type Props = { outfit: Outfit; isIncomplete: boolean; isShared: boolean; onAddItems: () => void };

const WINDOW_HEIGHT_FRACTION = 0.45;

/** The top of Outfit Detail: the collage, below a warning if the outfit is incomplete. */
export function OutfitHero({ outfit, isIncomplete, isShared, onAddItems }: Props): ReactElement {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const collageWidth = Math.min(
    windowHeight * WINDOW_HEIGHT_FRACTION * CANVAS_ASPECT_RATIO,
    windowWidth - 2 * spacing.gutter,
  );
  const backgroundColor = outfit.collageLayout?.backgroundColor ?? COLLAGE_BACKGROUNDS[0].color;

  return (
    <>
      {isIncomplete && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={`Incomplete: an outfit needs at least ${LIMITS.minOutfitItemCount} items.`}
          actionLabel="Add items"
          onPress={onAddItems}
        />
      )}
      <View style={[styles.backdrop, { backgroundColor }]}>
        <CollageThumbnail
          itemIds={outfit.itemIds}
          layout={outfit.collageLayout}
          imageSize="full"
          style={{ width: collageWidth }}
        />
        {isShared && (
          <View style={styles.badge}>
            <Badge tone="success" icon="link-variant" label="Shared" />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', overflow: 'hidden', borderRadius: radii.card },
  badge: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
