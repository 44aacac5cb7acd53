import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rotation } from '../../domain/insights';
import { formatCount } from '../../domain/vocabulary';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

type Props = { rotation: Rotation; itemCount: number };

export function RotationCard({ rotation: { dayCount, wornCount }, itemCount }: Props): ReactElement {
  const fraction = wornCount / itemCount;
  const percent = `${Math.round(fraction * 100)}%`;
  const period = `Last ${dayCount} days`;
  const details = `${wornCount.toLocaleString()} of ${formatCount(itemCount, 'item')}`;
  return (
    <Card
      accessible
      role="img"
      aria-label={`${period}: ${percent} worn, ${details}`}
      style={[layoutStyles.fill, styles.card]}
    >
      <View>
        <AppText variant="captionMedium" color="textSecondary">
          {period}
        </AppText>
        <AppText variant="title">{percent}</AppText>
      </View>
      <ProgressBar label={period} fraction={fraction} />
      <AppText variant="caption" color="textSecondary">
        {details}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
});
