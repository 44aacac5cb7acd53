import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemUsage } from '../../domain/insights';
import { formatCount } from '../../domain/vocabulary';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { ItemUsageRow } from './ItemUsageRow';

type Props = { usages: ItemUsage[] };

export function MostWornList({ usages }: Props): ReactElement {
  const highestWearCount = Math.max(...usages.map(({ wearCount }) => wearCount));
  return (
    <View style={styles.list}>
      {usages.map(({ item, wearCount }) => (
        <ItemUsageRow
          key={item.id}
          item={item}
          summary={formatCount(wearCount, 'wear')}
          figure={
            <AppText variant="caption" color="textSecondary">
              {formatCount(wearCount, 'wear')}
            </AppText>
          }
        >
          <View style={[styles.bar, { width: `${(wearCount / highestWearCount) * 100}%` }]} />
        </ItemUsageRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  bar: {
    height: 6,
    minWidth: 6,
    marginTop: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
