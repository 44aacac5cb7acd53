import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatLastWorn } from '../../domain/calendarDates';
import type { ItemUsage } from '../../domain/insights';
import { getItemName } from '../../domain/vocabulary';
import { useToday } from '../../stores/useToday';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { ItemImage } from '../common/ItemImage';
import { Touchable } from '../common/Touchable';

type Props = { title: string; usages: ItemUsage[] };

const MAX_TILE_COUNT = 12;

/** The first items of one group of forgotten items. */
export function ForgottenStrip({ title, usages }: Props): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  if (usages.length === 0) return null;

  return (
    <View style={styles.group}>
      <AppText role="heading" variant="captionStrong" color="textSecondary">
        {title}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {usages.slice(0, MAX_TILE_COUNT).map(({ item, lastWornOn }) => (
          <Touchable
            key={item.id}
            aria-label={`${getItemName(item)}, ${formatLastWorn(lastWornOn, today)}`}
            onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
            style={styles.tile}
          >
            <ItemImage item={item} />
            <AppText variant="small" color="textSecondary" numberOfLines={1}>
              {lastWornOn === null ? getItemName(item) : formatLastWorn(lastWornOn, today)}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  strip: { marginHorizontal: -spacing.gutter },
  tiles: { gap: spacing.gridGap, paddingHorizontal: spacing.gutter },
  tile: { width: 98, gap: spacing.xs },
});
