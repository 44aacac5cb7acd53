import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CANVAS_ASPECT_RATIO } from '../../domain/collage/canvas';
import { COLLAGE_BACKGROUNDS } from '../../domain/collage/collageLayout';
import { LIMITS } from '../../domain/limits';
import { formatSeasons, formatTerms } from '../../domain/vocabulary';
import { layoutStyles } from '../../styles/layoutStyles';
import { radii, spacing } from '../../styles/metrics';
import type { Outfit } from '../../types/records';
import { CollageThumbnail } from '../collage/CollageThumbnail';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

type Props = { outfit: Outfit; isIncomplete: boolean; isShared: boolean; onEdit: () => void };

const WINDOW_HEIGHT_FRACTION = 0.45;

/** The top of Outfit Detail: the collage, the name and the tags. */
export function OutfitOverview({ outfit, isIncomplete, isShared, onEdit }: Props): ReactElement {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const collageWidth = Math.min(
    windowHeight * WINDOW_HEIGHT_FRACTION * CANVAS_ASPECT_RATIO,
    windowWidth - 2 * spacing.gutter,
  );
  const backgroundColor = outfit.collageLayout?.backgroundColor ?? COLLAGE_BACKGROUNDS[0].color;
  const tags = [formatTerms(outfit.occasions), formatSeasons(outfit.seasons)].filter(Boolean).join(' · ');

  return (
    <>
      {isIncomplete && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={`Incomplete: an outfit needs at least ${LIMITS.minOutfitItemCount} items.`}
          actionLabel="Add items"
          onPress={onEdit}
        />
      )}
      <View style={[styles.stage, { backgroundColor }]}>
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
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <AppText role="heading" variant="subtitle">
            {outfit.name}
          </AppText>
          {tags !== '' && (
            <AppText variant="caption" color="textSecondary">
              {tags}
            </AppText>
          )}
        </View>
        <Button variant="neutral" size="small" icon="pencil-outline" label="Edit" onPress={onEdit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', overflow: 'hidden', borderRadius: radii.card },
  badge: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
