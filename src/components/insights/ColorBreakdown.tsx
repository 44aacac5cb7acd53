import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tally } from '../../domain/insights';
import { formatTerm } from '../../domain/vocabulary';
import { colors, swatchColors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import type { Color } from '../../types/records';
import { Card } from '../common/Card';
import { ColorSwatch } from '../common/ColorSwatch';
import { LegendEntry } from './LegendEntry';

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
          <LegendEntry
            key={value}
            swatch={<ColorSwatch color={value} size={14} />}
            label={formatTerm(value)}
            count={count}
            style={styles.legendEntry}
          />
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
