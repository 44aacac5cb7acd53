import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tally } from '../../domain/insights';
import { formatTerm } from '../../domain/vocabulary';
import { colors, swatchColors } from '../../styles/colors';
import { layoutStyles } from '../../styles/layoutStyles';
import { radii, spacing } from '../../styles/metrics';
import type { Color } from '../../types/records';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ColorSwatch } from '../common/ColorSwatch';

type Props = { tallies: Tally<Color>[] };

export function ColorBreakdown({ tallies }: Props): ReactElement {
  const breakdown = tallies.map(({ value, count }) => `${formatTerm(value)} ${count}`).join(', ');
  return (
    <Card accessible role="img" aria-label={`Items by main color: ${breakdown}`} style={styles.card}>
      <View style={styles.bar}>
        {tallies.map(({ value, count }) => (
          <View key={value} style={{ flex: count, backgroundColor: swatchColors[value] }} />
        ))}
      </View>
      <View style={styles.legend}>
        {tallies.map(({ value, count }) => (
          <View key={value} style={[layoutStyles.row, styles.legendEntry]}>
            <ColorSwatch color={value} size={14} />
            <AppText variant="caption" numberOfLines={1} style={layoutStyles.fill}>
              {formatTerm(value)}
            </AppText>
            <AppText variant="captionStrong">{count.toLocaleString()}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  bar: {
    height: 44,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.sm },
  legendEntry: { width: '45%' },
});
