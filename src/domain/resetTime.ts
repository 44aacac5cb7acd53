import { isToday, parseISO } from 'date-fns';

/** "tomorrow at 12:00 AM" in the device's locale, for a daily limit's `resetsAt`. */
export function formatResetTime(resetsAt: string): string {
  const time = parseISO(resetsAt);
  const clockTime = time.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return `${isToday(time) ? 'today' : 'tomorrow'} at ${clockTime}`;
}
