import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSpokenDate } from '../../domain/calendarDates';
import type { CalendarEntry } from '../../domain/calendarEntries';
import { CANVAS_ASPECT_RATIO } from '../../domain/collage/canvas';
import { formatCount } from '../../domain/vocabulary';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';
import { CollageThumbnail } from '../collage/CollageThumbnail';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

type Props = {
  date: string;
  entries: readonly CalendarEntry[] | undefined;
  /** Null in a week without entries, where a cell holds only its number. */
  height: number | null;
  isToday: boolean;
  isSelected: boolean;
  onPress: (date: string) => void;
};

const DAY_NUMBER_HEIGHT = 16;
const BORDER_WIDTH = 2;

function describeDay(date: string, entries: readonly CalendarEntry[], isToday: boolean): string {
  const planCount = entries.filter(({ entity }) => entity === 'outfitPlan').length;
  const wearLogCount = entries.length - planCount;
  return [
    formatSpokenDate(date),
    isToday && 'today',
    wearLogCount > 0 && formatCount(wearLogCount, 'entry', 'entries'),
    planCount > 0 && formatCount(planCount, 'plan'),
  ]
    .filter(Boolean)
    .join(', ');
}

export const DayCell = memo(function DayCell({
  date,
  entries = [],
  height,
  isToday,
  isSelected,
  onPress,
}: Props): ReactElement {
  const [firstEntry] = entries;
  return (
    <Touchable
      aria-label={describeDay(date, entries, isToday)}
      aria-selected={isSelected}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        height === null ? styles.numberOnlyCell : { height },
        firstEntry && styles[firstEntry.entity],
        isSelected && styles.selected,
      ]}
    >
      <View style={[styles.dayNumber, height === null && styles.roundDayNumber, isToday && styles.today]}>
        <AppText
          variant={isToday || firstEntry ? 'smallStrong' : 'small'}
          color={isToday || firstEntry ? 'textPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={1.1}
        >
          {Number(date.slice(-2))}
        </AppText>
      </View>
      {firstEntry && height !== null && (
        <CollageThumbnail
          itemIds={firstEntry.itemIds}
          style={[
            styles.thumbnail,
            { width: (height - DAY_NUMBER_HEIGHT - 2 * BORDER_WIDTH) * CANVAS_ASPECT_RATIO },
          ]}
        />
      )}
      {entries.length > 1 && (
        <View style={styles.entryCount}>
          <AppText variant="smallStrong" color="textInverse" maxFontSizeMultiplier={1}>
            {entries.length}
          </AppText>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: spacing.md,
  },
  numberOnlyCell: { height: sizes.touchTarget, justifyContent: 'center' },
  wearLog: { backgroundColor: colors.tile },
  outfitPlan: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  selected: { borderColor: colors.accent },
  dayNumber: {
    height: DAY_NUMBER_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.round,
  },
  roundDayNumber: { minWidth: 28, height: 28, alignItems: 'center' },
  today: { backgroundColor: colors.accent },
  thumbnail: { maxWidth: '100%', borderRadius: 0, backgroundColor: 'transparent' },
  entryCount: {
    position: 'absolute',
    right: -BORDER_WIDTH,
    bottom: -BORDER_WIDTH,
    minWidth: 16,
    alignItems: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.textPrimary,
  },
});
