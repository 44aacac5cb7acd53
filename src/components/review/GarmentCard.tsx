import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReviewCard } from '../../domain/reviewCards';
import { getItemName } from '../../domain/vocabulary';
import { useReviewActions } from '../../stores/reviewHooks';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ItemImage } from '../common/ItemImage';
import { SelectionMark } from '../common/SelectionMark';
import { Touchable } from '../common/Touchable';
import { CardPhoto } from './CardPhoto';
import { cardStyles } from './cardStyles';
import { FailedCardContent } from './FailedCardContent';
import { GarmentMarker } from './GarmentMarker';
import { PendingCardContent } from './PendingCardContent';
import { PhotoRepairBanner } from './PhotoRepairBanner';
import { ReadyCardContent } from './ReadyCardContent';

const PHOTO_WIDTH_FRACTION = 0.25;
const PHOTO_ASPECT_RATIO = 4 / 5;
const MAX_PHOTO_WIDTH = 128;

type Props = {
  card: ReviewCard;
  markerNumber?: number;
  /** Undefined outside the selection mode. */
  isSelected?: boolean;
  onToggleSelection: (itemId: string) => void;
  onRepairPhoto: (itemId: string) => void;
};

export function GarmentCard({
  card,
  markerNumber,
  isSelected,
  onToggleSelection,
  onRepairPhoto,
}: Props): ReactElement {
  const { discardCards } = useReviewActions();
  const photoWidth = Math.min(
    MAX_PHOTO_WIDTH,
    Math.round(useWindowDimensions().width * PHOTO_WIDTH_FRACTION),
  );
  const photoStyle = { width: photoWidth, aspectRatio: PHOTO_ASPECT_RATIO };
  const readyItem = card.state === 'ready' ? card.item : undefined;
  const name = readyItem ? getItemName(readyItem) : 'photo';
  const marker = markerNumber !== undefined && (
    <GarmentMarker markerNumber={markerNumber} style={styles.marker} />
  );
  const photo = readyItem ? (
    <ItemImage item={readyItem} style={photoStyle}>
      {marker}
    </ItemImage>
  ) : (
    <CardPhoto card={card} size="thumbnail" style={photoStyle}>
      {marker}
    </CardPhoto>
  );

  if (readyItem && isSelected !== undefined) {
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={name}
        onPress={() => onToggleSelection(card.itemId)}
      >
        <Card style={[styles.card, styles.row, isSelected && styles.selectedCard]}>
          {photo}
          <View style={styles.content}>
            <ReadyCardContent item={readyItem} hasActions={false} />
          </View>
          <SelectionMark isSelected={isSelected} style={styles.selectionMark} />
        </Card>
      </Touchable>
    );
  }

  return (
    <Card role="listitem" style={styles.card}>
      <View style={styles.row}>
        {readyItem || card.state === 'failed' ? (
          <Touchable
            aria-label={`Fix ${readyItem ? `photo of ${name}` : name}`}
            onPress={() => onRepairPhoto(card.itemId)}
            onLongPress={readyItem && (() => onToggleSelection(card.itemId))}
          >
            {photo}
            <View style={styles.repairMark}>
              <Icon name="crop-rotate" size={15} />
            </View>
          </Touchable>
        ) : (
          photo
        )}
        <View style={styles.content}>
          {readyItem && <ReadyCardContent item={readyItem} hasActions />}
          {(card.state === 'uploading' || card.state === 'processing') && (
            <PendingCardContent card={card} processingTitle="Removing background…" />
          )}
          {(card.state === 'uploadFailed' || card.state === 'failed') && <FailedCardContent card={card} />}
        </View>
      </View>
      {readyItem && <PhotoRepairBanner item={readyItem} style={styles.repairStatus} />}
      <IconButton
        icon="close"
        label={`Discard ${name}`}
        color="textSecondary"
        style={cardStyles.discardButton}
        onPress={() => discardCards([card.itemId])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  selectedCard: { borderColor: colors.textPrimary },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  content: { flex: 1 },
  marker: { top: spacing.xs, left: spacing.xs },
  selectionMark: { position: 'absolute', top: spacing.md, right: spacing.md },
  repairMark: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  repairStatus: { marginTop: spacing.sm },
});
