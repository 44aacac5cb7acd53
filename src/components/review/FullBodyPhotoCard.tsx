import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { ReviewCard } from '../../domain/reviewCards';
import { useReviewActions } from '../../stores/reviewHooks';
import { useIsOnline } from '../../stores/useSyncStatus';
import { colors } from '../../styles/colors';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { CardPhoto } from './CardPhoto';
import { cardStyles } from './cardStyles';
import { FailedCardContent } from './FailedCardContent';
import { PendingCardContent } from './PendingCardContent';

const PHOTO_HEIGHT = 232;
const SCAN_DURATION_MS = 1600;

type Props = { card: ReviewCard };

function ScanLine(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const offsetY = useSharedValue(isMotionReduced ? PHOTO_HEIGHT / 2 : 0);
  useEffect(() => {
    if (!isMotionReduced)
      offsetY.set(withRepeat(withTiming(PHOTO_HEIGHT, { duration: SCAN_DURATION_MS }), -1, true));
  }, [isMotionReduced, offsetY]);
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return <Animated.View style={[styles.scanLine, positionStyle]} />;
}

/** A full-body photo while it is uploaded and scanned, or after that failed. */
export function FullBodyPhotoCard({ card }: Props): ReactElement {
  const { discardCards } = useReviewActions();
  const isOnline = useIsOnline();
  const hasFailed = card.state === 'failed' || card.state === 'uploadFailed';

  return (
    <Card role="listitem" style={styles.card}>
      <CardPhoto card={card} size="thumbnail" style={styles.photo}>
        {card.state === 'processing' && isOnline && <ScanLine />}
      </CardPhoto>
      <View style={layoutStyles.fill}>
        {hasFailed ? (
          <FailedCardContent card={card} />
        ) : (
          <PendingCardContent card={card} processingTitle="Finding your garments…" />
        )}
      </View>
      <IconButton
        icon="close"
        label="Discard photo"
        color="textSecondary"
        style={cardStyles.discardButton}
        onPress={() => discardCards([card.itemId])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  photo: { width: '40%', height: PHOTO_HEIGHT },
  scanLine: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 3,
    backgroundColor: colors.accent,
    boxShadow: `0 0 18px 8px ${colors.accent}99`,
  },
});
