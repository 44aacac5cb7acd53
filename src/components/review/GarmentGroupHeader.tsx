import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitAspectRatio } from '../../domain/cropGeometry';
import { getCardBoundingBox, type ReviewCard } from '../../domain/reviewCards';
import { formatCount } from '../../domain/vocabulary';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { StoredImage } from '../common/StoredImage';
import { GarmentMarker, MARKER_SIZE } from './GarmentMarker';

const PHOTO_WIDTH_FRACTION = 0.4;
const MAX_PHOTO_HEIGHT = 232;
const PORTRAIT_ASPECT_RATIO = 3 / 4;

type Props = { fullBodyImageKey: string; cards: ReviewCard[] };

/** A full-body photo with a numbered marker on each garment; their cards follow it. */
export function GarmentGroupHeader({ fullBodyImageKey, cards }: Props): ReactElement {
  const navigation = useNavigation();
  const [aspectRatio, setAspectRatio] = useState(PORTRAIT_ASPECT_RATIO);
  const photoSize = fitAspectRatio(aspectRatio, {
    width: useWindowDimensions().width * PHOTO_WIDTH_FRACTION,
    height: MAX_PHOTO_HEIGHT,
  });
  const itemId = cards.find((card) => card.item)?.itemId;

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={`Your photo, with ${formatCount(cards.length, 'piece')} marked`}
        style={photoSize}
      >
        <StoredImage
          imageKey={fullBodyImageKey}
          style={styles.photo}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
        {cards.map((card, index) => {
          const box = getCardBoundingBox(card);
          if (!box) return null;
          const left = (box.x + box.width / 2) * photoSize.width - MARKER_SIZE / 2;
          const top = (box.y + box.height / 2) * photoSize.height - MARKER_SIZE / 2;
          return <GarmentMarker key={card.itemId} markerNumber={index + 1} style={{ left, top }} />;
        })}
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {formatCount(cards.length, 'piece')} from this photo
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Each has its own card below.
        </AppText>
        {itemId && (
          <Button
            label="Add a missed item"
            size="small"
            variant="dark"
            onPress={() => navigation.navigate('Crop', { itemId, isNewItem: true })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.accentMuted,
  },
  photo: { flex: 1, overflow: 'hidden', borderRadius: radii.tile, backgroundColor: colors.tile },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
