import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getMonth, getMonthWeeks, getWeekdayInitials } from '../../domain/calendarDates';
import type { CalendarEntry } from '../../domain/calendarEntries';
import { clampValue } from '../../domain/numbers';
import { layoutStyles } from '../../styles/layoutStyles';
import { sizes, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { DayCell } from './DayCell';

type Props = {
  selectedDate: string;
  today: string;
  entriesByDate: ReadonlyMap<string, CalendarEntry[]>;
  onSelectDate: (date: string) => void;
  /** `monthCount` is 1 for the next month and -1 for the previous one. */
  onShiftMonth: (monthCount: number) => void;
};

const MIN_CELL_HEIGHT = 54;
const MAX_CELL_HEIGHT = 76;
/** The header, the tab bar, and the selected date's title and first entry. */
const RESERVED_SCREEN_HEIGHT = 430;
const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_COMMIT_DISTANCE = 60;
/** A quick flick counts as the distance that it would cover in this time. */
const SWIPE_PROJECTION_SECONDS = 0.1;
const SLIDE_TIMING = { duration: 160 };

export function MonthGrid({
  selectedDate,
  today,
  entriesByDate,
  onSelectDate,
  onShiftMonth,
}: Props): ReactElement {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  // expo-localization numbers weekdays from 1 for Sunday.
  const firstWeekday = (getCalendars()[0].firstWeekday ?? 1) - 1;
  const weeks = getMonthWeeks(getMonth(selectedDate), firstWeekday);
  const hasEntries = (dates: (string | null)[]): boolean =>
    dates.some((date) => date !== null && entriesByDate.has(date));
  // A week without entries needs no room for thumbnails.
  const filledWeekCount = weeks.filter(hasEntries).length;
  const availableHeight =
    windowHeight - RESERVED_SCREEN_HEIGHT - (weeks.length - filledWeekCount) * sizes.touchTarget;
  const filledCellHeight = Math.floor(
    clampValue(availableHeight / Math.max(filledWeekCount, 1), MIN_CELL_HEIGHT, MAX_CELL_HEIGHT),
  );

  const offsetX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offsetX.get()) / windowWidth,
    transform: [{ translateX: offsetX.get() }],
  }));

  function slideInMonth(monthCount: number): void {
    onShiftMonth(monthCount);
    offsetX.set(monthCount * windowWidth);
    offsetX.set(withTiming(0, SLIDE_TIMING));
  }

  const swipe = Gesture.Pan()
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * SWIPE_PROJECTION_SECONDS;
      if (!isCompleted || Math.abs(distance) < SWIPE_COMMIT_DISTANCE) {
        offsetX.set(withTiming(0, SLIDE_TIMING));
        return;
      }
      const direction = Math.sign(distance);
      offsetX.set(
        withTiming(direction * windowWidth, SLIDE_TIMING, () => scheduleOnRN(slideInMonth, -direction)),
      );
    });

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {getWeekdayInitials(firstWeekday).map((initial, index) => (
          <AppText key={index} variant="small" color="textSecondary" isCentered style={layoutStyles.fill}>
            {initial}
          </AppText>
        ))}
      </View>
      <GestureDetector gesture={swipe}>
        <Animated.View style={[styles.weeks, slideStyle]}>
          {weeks.map((dates, weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {dates.map((date, dayIndex) => (
                <View key={date ?? dayIndex} style={styles.day}>
                  {date && (
                    <DayCell
                      date={date}
                      entries={entriesByDate.get(date)}
                      height={hasEntries(dates) ? filledCellHeight : null}
                      isToday={date === today}
                      isSelected={date === selectedDate}
                      onPress={onSelectDate}
                    />
                  )}
                </View>
              ))}
            </View>
          ))}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  weeks: { gap: 3 },
  week: { flexDirection: 'row', gap: 3 },
  day: { flex: 1, flexDirection: 'row' },
});
