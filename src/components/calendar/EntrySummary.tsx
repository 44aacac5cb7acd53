import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeDeletedItems, getEntryTitle, type CalendarEntry } from '../../domain/calendarEntries';
import { formatCount } from '../../domain/vocabulary';
import { useRecordMap } from '../../stores/recordHooks';
import { spacing } from '../../styles/metrics';
import { CollageThumbnail } from '../collage/CollageThumbnail';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';

type Props = { entry: CalendarEntry; /** Shown above the title. */ dateText?: string };

/** An entry's thumbnail, title, note and badges, in a row. */
export function EntrySummary({ entry, dateText }: Props): ReactElement {
  const itemsById = useRecordMap('item');
  const deletedItems = describeDeletedItems(entry, itemsById);
  const isPlan = entry.entity === 'outfitPlan';

  return (
    <View style={styles.summary}>
      <CollageThumbnail itemIds={entry.itemIds} style={styles.thumbnail} />
      <View style={styles.text}>
        {dateText !== undefined && (
          <AppText variant="captionStrong" color="textSecondary">
            {dateText}
          </AppText>
        )}
        <AppText variant="bodyStrong" numberOfLines={2}>
          {getEntryTitle(entry, itemsById)}
        </AppText>
        <View style={styles.details}>
          {isPlan && <Badge tone="accent" icon="calendar-clock-outline" label="Planned" />}
          <AppText variant="caption" color="textSecondary">
            {formatCount(entry.itemIds.length, 'item')}
          </AppText>
          {deletedItems !== null && <Badge icon="hanger" label={deletedItems} />}
        </View>
        {entry.note !== '' && <AppText variant="caption">{`“${entry.note}”`}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 76, alignSelf: 'flex-start' },
  text: { flex: 1, gap: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
