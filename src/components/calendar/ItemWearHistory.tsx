import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayTitle } from '../../domain/calendarDates';
import { listCalendarEntries, type CalendarEntry } from '../../domain/calendarEntries';
import { formatCount } from '../../domain/vocabulary';
import { useRecordMap } from '../../stores/recordHooks';
import { useToday } from '../../stores/useToday';
import { colors } from '../../styles/colors';
import { layoutStyles } from '../../styles/layoutStyles';
import { sizes, spacing } from '../../styles/metrics';
import type { StackParamList } from '../../types/navigation';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { SectionHeader } from '../common/SectionHeader';
import { Touchable } from '../common/Touchable';

type Props = { itemId: string };

const INITIAL_ROW_COUNT = 4;
const ADDITIONAL_ROW_COUNT = 20;

function describeEntry({ outfitName, itemIds, note }: CalendarEntry): string {
  const otherItems = itemIds.length > 1 ? `With ${formatCount(itemIds.length - 1, 'other item')}` : null;
  return [outfitName ?? otherItems, note && `“${note}”`].filter(Boolean).join(' · ');
}

/** The dates on which an item was worn, latest first. A row opens its date in the calendar. */
export function ItemWearHistory({ itemId }: Props): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  const wearLogs = useRecordMap('wearLog');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const entries = useMemo(
    () =>
      listCalendarEntries(
        [...wearLogs.values()].filter(({ itemIds }) => itemIds.includes(itemId)),
        [],
      ),
    [wearLogs, itemId],
  );
  const today = useToday();

  return (
    <View style={styles.section}>
      <SectionHeader title="Wear history" />
      {entries.length === 0 && (
        <AppText color="textSecondary">Not worn yet. Each day you wear it will be listed here.</AppText>
      )}
      {entries.slice(0, rowCount).map((entry) => {
        const description = describeEntry(entry);
        return (
          <Touchable
            key={entry.id}
            onPress={() => navigation.popTo('Tabs', { screen: 'Calendar', params: { date: entry.date } })}
            style={[layoutStyles.row, styles.row]}
          >
            <View style={layoutStyles.fill}>
              <AppText variant="bodyMedium">{formatDayTitle(entry.date, today)}</AppText>
              {description !== '' && (
                <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                  {description}
                </AppText>
              )}
            </View>
            <Icon name="chevron-right" size={20} color="textSecondary" />
          </Touchable>
        );
      })}
      {entries.length > rowCount && (
        <Button
          variant="text"
          size="medium"
          label="Show earlier dates"
          onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
