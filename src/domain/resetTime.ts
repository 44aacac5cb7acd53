import { isToday, parseISO } from 'date-fns';

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** "tomorrow at 12:00 AM" in the device's locale, for a daily limit's `resetsAt`. */
export function formatResetTime(resetsAt: string): string {
  const time = parseISO(resetsAt);
  return `${isToday(time) ? 'today' : 'tomorrow'} at ${timeFormat.format(time)}`;
}
