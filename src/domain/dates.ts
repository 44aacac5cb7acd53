import { format, isSameYear, parseISO } from 'date-fns';

/**
 * Returns a function that formats a YYYY-MM-DD date or a YYYY-MM month in the device's locale. It parses and
 * formats in UTC, because an Intl formatter keeps its initial time zone when the device's changes. The
 * calendar is Gregorian in every locale, as the month grid is.
 */
export function createDateFormatter(options: Intl.DateTimeFormatOptions): (isoDate: string) => string {
  const dateFormat = new Intl.DateTimeFormat(undefined, { ...options, calendar: 'gregory', timeZone: 'UTC' });
  return (isoDate) => dateFormat.format(Date.parse(isoDate));
}

/** "Jan 4" in the device's locale. */
export const formatMonthDay = createDateFormatter({ month: 'short', day: 'numeric' });

/** "Jan 4, 2027" in the device's locale. */
export const formatFullDate = createDateFormatter({ year: 'numeric', month: 'short', day: 'numeric' });

/** The calendar date of `date` in the device's time zone, as YYYY-MM-DD. */
export function toIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function getToday(): string {
  return toIsoDate(new Date());
}

/** "Jan 4" in the device's locale, with the year when it is not the current one. */
export function formatShortDate(isoDate: string): string {
  return isSameYear(parseISO(isoDate), new Date()) ? formatMonthDay(isoDate) : formatFullDate(isoDate);
}
