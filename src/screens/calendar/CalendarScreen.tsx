import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DayEntries } from '../../components/calendar/DayEntries';
import { MonthGrid } from '../../components/calendar/MonthGrid';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { TabHeader } from '../../components/common/TabHeader';
import { useSyncRefreshControl } from '../../components/common/useSyncRefreshControl';
import { formatMonthTitle, getMonth, shiftMonth } from '../../domain/calendarDates';
import { groupEntriesByDate } from '../../domain/calendarEntries';
import { playSelectionHaptic } from '../../services/haptics';
import { useCalendarEntries } from '../../stores/useCalendarEntries';
import { useToday } from '../../stores/useToday';
import { spacing } from '../../styles/metrics';
import type { TabScreenProps } from '../../types/navigation';

export function CalendarScreen({ navigation, route }: TabScreenProps<'Calendar'>): ReactElement {
  const today = useToday();
  const selectedDate = route.params?.date ?? today;
  const month = getMonth(selectedDate);
  const entries = useCalendarEntries();
  const entriesByDate = useMemo(() => groupEntriesByDate(entries), [entries]);
  const refreshControl = useSyncRefreshControl();

  const selectDate = useCallback(
    (date: string): void => {
      playSelectionHaptic();
      // Without a date, the selection follows today past midnight.
      navigation.setParams({ date: date === today ? undefined : date });
    },
    [navigation, today],
  );

  function showMonth(monthCount: number): void {
    const nextMonth = shiftMonth(month, monthCount);
    selectDate(nextMonth === getMonth(today) ? today : `${nextMonth}-01`);
  }

  const title = (
    <AppText role="heading" aria-live="polite" variant="title" numberOfLines={1} adjustsFontSizeToFit>
      {formatMonthTitle(month, today)}
    </AppText>
  );

  return (
    <Screen>
      <TabHeader title={title} hasSettingsButton={false}>
        {selectedDate !== today && (
          <IconButton icon="calendar-today-outline" label="Go to today" onPress={() => selectDate(today)} />
        )}
        <IconButton
          icon="magnify"
          label="Search calendar"
          onPress={() => navigation.navigate('CalendarSearch')}
        />
        <IconButton icon="chevron-left" label="Previous month" onPress={() => showMonth(-1)} />
        <IconButton icon="chevron-right" label="Next month" onPress={() => showMonth(1)} />
      </TabHeader>
      <ScreenScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <MonthGrid
          selectedDate={selectedDate}
          today={today}
          entriesByDate={entriesByDate}
          onSelectDate={selectDate}
          onShiftMonth={showMonth}
        />
        <DayEntries date={selectedDate} today={today} entries={entriesByDate.get(selectedDate) ?? []} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: 0 },
});
