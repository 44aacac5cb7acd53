import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReviewCounts } from '../../domain/reviewCards';
import { formatCount } from '../../domain/vocabulary';
import { useIsOnline } from '../../stores/useSyncStatus';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

type Props = { counts: ReviewCounts };

function getHint({ pendingCount, failedCount }: ReviewCounts, isOnline: boolean): string {
  if (pendingCount > 0)
    return isOnline ? 'You can leave, we’ll keep going' : 'You’re offline, nothing is lost';
  return failedCount > 0
    ? `${formatCount(failedCount, 'photo needs', 'photos need')} your attention`
    : 'Check the details and save';
}

export function ReviewProgress({ counts }: Props): ReactElement {
  const isOnline = useIsOnline();
  const { totalCount, readyCount } = counts;
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="captionStrong" aria-live="polite">
          {readyCount} of {totalCount} ready
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {getHint(counts, isOnline)}
        </AppText>
      </View>
      <ProgressBar label="Items ready" fraction={readyCount / totalCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
});
