export function CalendarEntryEditorScreen(): null {
  return null;
}
