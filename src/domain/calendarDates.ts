import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  getDay,
  getDaysInMonth,
  isSameYear,
  parseISO,
} from 'date-fns';
import { toIsoDate } from './dates';
import { formatCount } from './vocabulary';

/** Dates here are YYYY-MM-DD and months are YYYY-MM. `firstWeekday` is 0 for Sunday and 1 for Monday. */
const DAYS_PER_WEEK = 7;
const REFERENCE_SUNDAY = parseISO('2023-01-01');

const createFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(undefined, options);

const monthFormat = createFormat({ month: 'long' });
const shortMonthFormat = createFormat({ month: 'short' });
const monthYearFormat = createFormat({ month: 'long', year: 'numeric' });
const shortMonthYearFormat = createFormat({ month: 'short', year: 'numeric' });
const weekdayInitialFormat = createFormat({ weekday: 'narrow' });
const monthDayFormat = createFormat({ month: 'short', day: 'numeric' });
const weekdayDateFormat = createFormat({ weekday: 'short', month: 'short', day: 'numeric' });
const weekdayDateYearFormat = createFormat({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});
const spokenDateFormat = createFormat({ weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' });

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
    weekdayInitialFormat.format(addDays(REFERENCE_SUNDAY, firstWeekday + index)),
  );
}

/** "January" in the current year, otherwise "Dec 2026". */
export function formatMonthTitle(month: string, today: string): string {
  const firstDay = parseISO(month);
  return (isSameYear(firstDay, parseISO(today)) ? monthFormat : shortMonthYearFormat).format(firstDay);
}

export function formatShortMonth(month: string): string {
  return shortMonthFormat.format(parseISO(month));
}

export function formatSpokenMonth(month: string): string {
  return monthYearFormat.format(parseISO(month));
}

/** "Today, Jan 15", "Mon, Jan 4", or "Thu, Dec 24, 2026" in another year. */
export function formatDayTitle(date: string, today: string): string {
  const day = parseISO(date);
  const relativeName = RELATIVE_DAY_NAMES.get(countDaysSince(date, today));
  if (relativeName) return `${relativeName}, ${monthDayFormat.format(day)}`;
  return (isSameYear(day, parseISO(today)) ? weekdayDateFormat : weekdayDateYearFormat).format(day);
}

/** "Friday, January 15, 2027". */
export function formatSpokenDate(date: string): string {
  return spokenDateFormat.format(parseISO(date));
}

/** "142 days ago", or "Never worn" for a null `lastWornOn`. */
export function formatLastWorn(lastWornOn: string | null, today: string): string {
  return lastWornOn === null ? 'Never worn' : `${formatCount(countDaysSince(lastWornOn, today), 'day')} ago`;
}
