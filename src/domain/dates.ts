import { format, isSameYear, parseISO } from 'date-fns';

const monthDayFormat = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' });
const fullDateFormat = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

/** The calendar date of `date` in the device's time zone, as YYYY-MM-DD. */
export function toIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function getToday(): string {
  return toIsoDate(new Date());
}

/** "Jan 4, 2027" in the device's locale. */
export function formatFullDate(isoDate: string): string {
  return fullDateFormat.format(parseISO(isoDate));
}

/** "Jan 4" in the device's locale, with the year when it is not the current one. */
export function formatShortDate(isoDate: string): string {
  const date = parseISO(isoDate);
  return (isSameYear(date, new Date()) ? monthDayFormat : fullDateFormat).format(date);
}
