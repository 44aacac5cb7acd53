import { isToday, parseISO } from 'date-fns';

/** "at midnight" for a daily limit's `resetsAt`. After a change of time zone it is "tomorrow at 3:00 AM". */
export function formatResetTime(resetsAt: string): string {
  const time = parseISO(resetsAt);
  if (time.getHours() === 0 && time.getMinutes() === 0) return 'at midnight';
  const clockTime = time.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return `${isToday(time) ? 'today' : 'tomorrow'} at ${clockTime}`;
}
