export function CalendarSearchScreen(): null {
  return null;
}
