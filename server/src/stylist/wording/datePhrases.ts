import { format, parseISO } from 'date-fns';
import { countDaysBetween } from '../calendarDates.ts';
import type { PastPeriod } from '../intent/pastPeriods.ts';
import { formatDuration } from './phrases.ts';

/** Further from today than this, a month and a day could be taken for the wrong year. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 300;

function formatMonthAndDay(date: string, today: string): string {
  const hasYear = Math.abs(countDaysBetween(date, today)) > MAX_DAY_COUNT_WITHOUT_YEAR;
  return format(parseISO(date), hasYear ? 'MMMM d, yyyy' : 'MMMM d');
}

/** Such as "yesterday" or "five weeks ago, on December 4". */
export function formatPastDate(date: string, today: string): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 1) return dayCount === 1 ? 'yesterday' : 'today';
  return `${formatDuration(dayCount)} ago, on ${formatMonthAndDay(date, today)}`;
}

/** Such as "yesterday" or "on Friday, December 4". */
export function formatDay(date: string, today: string): string {
  return (
    ['today', 'yesterday'][countDaysBetween(date, today)] ??
    `on ${format(parseISO(date), 'EEEE')}, ${formatMonthAndDay(date, today)}`
  );
}

/** Such as "Fri, Dec 4". */
export function formatShortDate(date: string): string {
  return format(parseISO(date), 'EEE, MMM d');
}

export function formatPeriod(period: PastPeriod, today: string): string {
  return period.label ?? formatDay(period.from, today);
}
