import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../stores/useSyncStatus';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import type { TryOnJob } from '../../types/records';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { Skeleton } from '../common/Skeleton';
import { StoredImage } from '../common/StoredImage';

type Props = { job: TryOnJob };

const QUEUED_STEP = { title: 'Getting ready…', fraction: 1 / 3 };
const RUNNING_STEP = { title: 'Fitting your clothes…', fraction: 2 / 3 };

export function TryOnProgress({ job }: Props): ReactElement {
  const isOnline = useIsOnline();
  const { title, fraction } = job.status === 'queued' ? QUEUED_STEP : RUNNING_STEP;
  return (
    <>
      <View style={styles.frame}>
        <Skeleton style={StyleSheet.absoluteFill} />
        <StoredImage
          imageKey={job.personImageKey}
          contentFit="cover"
          contentPosition="top"
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
      </View>
      <Card style={styles.card}>
        <AppText variant="bodyStrong" aria-live="polite">
          {title}
        </AppText>
        <ProgressBar label="Preview progress" fraction={fraction} />
        <AppText variant="caption" color="textSecondary">
          {isOnline
            ? 'You can leave this screen. The preview will be waiting under Try on.'
            : 'You’re offline. The preview will appear when you reconnect.'}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.accentMuted },
  photo: { opacity: 0.6 },
  card: { gap: spacing.sm, padding: spacing.lg },
});
