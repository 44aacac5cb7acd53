import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Tally } from '../../domain/insights';
import { sumValues } from '../../domain/numbers';
import { CATEGORY_PLURAL_NAMES, formatCount } from '../../domain/vocabulary';
import { categoryColors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import type { Category } from '../../types/records';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LegendEntry } from './LegendEntry';

type Props = { categories: Tally<Category>[]; itemCount: number };

const DONUT_SIZE = 140;
const RING_WIDTH = 21;
const CENTER = DONUT_SIZE / 2;
const RADIUS = CENTER - RING_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SEGMENT_GAP = 2.5;

export function CategoryDonut({ categories, itemCount }: Props): ReactElement {
  const lengths = categories.map(({ count }) => (count / itemCount) * CIRCUMFERENCE);
  const gap = categories.length > 1 ? SEGMENT_GAP : 0;
  const breakdown = categories
    .map(({ value, count }) => `${CATEGORY_PLURAL_NAMES[value]} ${count}`)
    .join(', ');

  return (
    <Card
      accessible
      role="img"
      aria-label={`${formatCount(itemCount, 'item')} by category: ${breakdown}`}
      style={styles.card}
    >
      <View style={styles.donut}>
        <View style={styles.ring}>
          <Svg width={DONUT_SIZE} height={DONUT_SIZE}>
            {categories.map(({ value }, index) => (
              <Circle
                key={value}
                cx={CENTER}
                cy={CENTER}
                r={RADIUS}
                fill="none"
                stroke={categoryColors[value]}
                strokeWidth={RING_WIDTH}
                strokeDasharray={[Math.max((lengths[index] ?? 0) - gap, 1), CIRCUMFERENCE]}
                strokeDashoffset={-sumValues(lengths.slice(0, index))}
              />
            ))}
          </Svg>
        </View>
        <AppText variant="title" maxFontSizeMultiplier={1.1}>
          {itemCount.toLocaleString()}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {itemCount === 1 ? 'item' : 'items'}
        </AppText>
      </View>
      <View style={styles.legend}>
        {categories.map(({ value, count }) => (
          <LegendEntry
            key={value}
            swatch={<View style={[styles.legendDot, { backgroundColor: categoryColors[value] }]} />}
            label={CATEGORY_PLURAL_NAMES[value]}
            count={count}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  donut: { width: DONUT_SIZE, height: DONUT_SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle's stroke starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  legend: { flex: 1, gap: spacing.xs },
  legendDot: { width: 10, height: 10, borderRadius: radii.round },
});
