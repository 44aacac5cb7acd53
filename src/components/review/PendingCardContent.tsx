import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReviewCard } from '../../domain/reviewCards';
import { radii, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { Skeleton } from '../common/Skeleton';
import { cardStyles } from './cardStyles';
import { usePendingStatus } from './usePendingStatus';

type Props = { card: ReviewCard; processingTitle: string };

export function PendingCardContent({ card, processingTitle }: Props): ReactElement {
  const status = usePendingStatus(card, processingTitle);
  return (
    <View style={styles.container}>
      <AppText variant="bodyStrong" style={cardStyles.title}>
        {status.title}
      </AppText>
      {status.step === 'waiting' && (
        <AppText variant="caption" color="textSecondary">
          {status.detail}
        </AppText>
      )}
      {status.step === 'uploading' && (
        <View style={styles.bars}>
          <ProgressBar label="Upload progress" fraction={status.fraction} />
        </View>
      )}
      {status.step === 'processing' && (
        <View style={styles.bars}>
          <Skeleton style={[styles.line, styles.longLine]} />
          <Skeleton style={styles.line} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2 },
  bars: { gap: spacing.sm, marginTop: spacing.sm, marginRight: spacing.lg },
  line: { width: '50%', height: 12, borderRadius: radii.round },
  longLine: { width: '80%' },
});
