import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  getDay,
  getDaysInMonth,
  isSameYear,
  parseISO,
} from 'date-fns';
import { createDateFormatter, formatMonthDay, toIsoDate } from './dates';
import { formatCount } from './vocabulary';

/** Dates here are YYYY-MM-DD and months are YYYY-MM. `firstWeekday` is 0 for Sunday and 1 for Monday. */
const DAYS_PER_WEEK = 7;
const REFERENCE_SUNDAY = '2023-01-01';

const formatMonthName = createDateFormatter({ month: 'long' });
const formatShortMonthYear = createDateFormatter({ month: 'short', year: 'numeric' });
const formatWeekdayInitial = createDateFormatter({ weekday: 'narrow' });
const formatWeekdayDate = createDateFormatter({ weekday: 'short', month: 'short', day: 'numeric' });
const formatWeekdayDateYear = createDateFormatter({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});

export const formatShortMonth = createDateFormatter({ month: 'short' });
export const formatSpokenMonth = createDateFormatter({ month: 'long', year: 'numeric' });
/** "Friday, January 15, 2027". */
export const formatSpokenDate = createDateFormatter({
  weekday: 'long',
  month: 'long',
  day: 'numeric',
  year: 'numeric',
});

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Tomorrow'],
  [0, 'Today'],
  [1, 'Yesterday'],
]);

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(toIsoDate(addMonths(parseISO(month), monthCount)));
}

export function shiftDate(date: string, dayCount: number): string {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

export function countDaysSince(date: string, today: string): number {
  return differenceInCalendarDays(parseISO(today), parseISO(date));
}

/** Rows of seven cells. A cell outside the month is null. */
export function getMonthWeeks(month: string, firstWeekday: number): (string | null)[][] {
  const firstDay = parseISO(month);
  const dayCount = getDaysInMonth(firstDay);
  const leadingCellCount = (getDay(firstDay) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from(
    { length: Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK) },
    (_week, weekIndex) =>
      Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
        const dayOffset = weekIndex * DAYS_PER_WEEK + dayIndex - leadingCellCount;
        return dayOffset >= 0 && dayOffset < dayCount ? toIsoDate(addDays(firstDay, dayOffset)) : null;
      }),
  );
}

export function getWeekdayInitials(firstWeekday: number): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_day, index) =>
    formatWeekdayInitial(shiftDate(REFERENCE_SUNDAY, firstWeekday + index)),
  );
}

/** "January" in the current year, otherwise "Dec 2026". */
export function formatMonthTitle(month: string, today: string): string {
  return isSameYear(parseISO(month), parseISO(today)) ? formatMonthName(month) : formatShortMonthYear(month);
}

/** "Today, Jan 15", "Mon, Jan 4", or "Thu, Dec 24, 2026" in another year. */
export function formatDayTitle(date: string, today: string): string {
  const relativeName = RELATIVE_DAY_NAMES.get(countDaysSince(date, today));
  if (relativeName) return `${relativeName}, ${formatMonthDay(date)}`;
  return isSameYear(parseISO(date), parseISO(today)) ? formatWeekdayDate(date) : formatWeekdayDateYear(date);
}

/** "142 days ago", or "Never worn" for a null `lastWornOn`. */
export function formatLastWorn(lastWornOn: string | null, today: string): string {
  return lastWornOn === null ? 'Never worn' : `${formatCount(countDaysSince(lastWornOn, today), 'day')} ago`;
}
