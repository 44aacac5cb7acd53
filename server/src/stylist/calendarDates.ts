import { addDays, formatISO, parseISO } from 'date-fns';

const DAY_MS = 86_400_000;

/** Both ends are included. */
export type DateRange = { from: string; to: string };

/** Both arguments are calendar dates, which `Date.parse` reads as midnight UTC. */
export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS;
}

/** The inverse of date-fns' `parseISO` for a calendar date. */
export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function shiftDate(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}
