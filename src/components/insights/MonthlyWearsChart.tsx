import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatShortMonth, formatSpokenMonth } from '../../domain/calendarDates';
import type { Tally } from '../../domain/insights';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

type Props = { monthlyWears: Tally<string>[] };

const MAX_BAR_HEIGHT = 88;

export function MonthlyWearsChart({ monthlyWears }: Props): ReactElement {
  const highestCount = Math.max(1, ...monthlyWears.map(({ count }) => count));
  const breakdown = monthlyWears
    .map(({ value, count }) => `${formatSpokenMonth(value)}: ${count}`)
    .join(', ');
  return (
    <Card accessible role="img" aria-label={`Wears per month. ${breakdown}`} style={styles.card}>
      <View>
        <AppText variant="bodyStrong">Wears per month</AppText>
        <AppText variant="caption" color="textSecondary">
          Every item you wore counts as one wear.
        </AppText>
      </View>
      <View style={styles.columns}>
        {monthlyWears.map(({ value, count }, index) => (
          <View key={value} style={styles.column}>
            <AppText variant="captionStrong" isCentered>
              {count}
            </AppText>
            <View
              style={[
                styles.bar,
                index === monthlyWears.length - 1 && styles.currentBar,
                { height: (count / highestCount) * MAX_BAR_HEIGHT },
              ]}
            />
            <AppText variant="small" color="textSecondary" isCentered numberOfLines={1}>
              {formatShortMonth(value)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  column: { flex: 1, gap: spacing.xs },
  bar: { minHeight: 3, borderRadius: spacing.sm, backgroundColor: colors.accentMuted },
  currentBar: { backgroundColor: colors.accent },
});
