import { parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { formatShortDate, toIsoDate } from '../../domain/dates';
import { isTryOnPending } from '../../domain/tryOn';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import type { TryOnJob } from '../../types/records';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { SectionHeader } from '../common/SectionHeader';
import { StoredImage } from '../common/StoredImage';
import { Touchable } from '../common/Touchable';

type Props = { jobs: TryOnJob[]; onPressJob: (job: TryOnJob) => void };

const PAGE_SIZE = 9;

function getCaption(job: TryOnJob): string {
  if (isTryOnPending(job)) return 'In progress';
  return job.status === 'failed' ? 'Didn’t work' : formatShortDate(toIsoDate(parseISO(job.createdAt)));
}

export function RecentTryOns({ jobs, onPressJob }: Props): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <View style={styles.section}>
      <SectionHeader title="Recent previews" />
      <View style={styles.grid}>
        {jobs.slice(0, visibleCount).map((job) => (
          <Touchable
            key={job.id}
            aria-label={`Preview, ${getCaption(job)}`}
            onPress={() => onPressJob(job)}
            style={styles.cell}
          >
            <View style={styles.tile}>
              <StoredImage
                imageKey={job.resultImageKey ?? job.personImageKey}
                contentFit="cover"
                contentPosition="top"
                style={[StyleSheet.absoluteFill, job.status !== 'done' && styles.faded]}
              />
              {isTryOnPending(job) && <ActivityIndicator color={colors.textPrimary} />}
              {job.status === 'failed' && <Icon name="alert-circle-outline" size={26} color="danger" />}
            </View>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {getCaption(job)}
            </AppText>
          </Touchable>
        ))}
      </View>
      {jobs.length > visibleCount && (
        <Button
          variant="neutral"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.gridGap / 2 },
  cell: { width: '33.33%', gap: spacing.xs, padding: spacing.gridGap / 2 },
  tile: {
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.tile,
  },
  faded: { opacity: 0.2 },
});
