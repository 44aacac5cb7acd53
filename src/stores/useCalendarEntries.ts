import { useMemo } from 'react';
import { listCalendarEntries, type CalendarEntry } from '../domain/calendarEntries';
import { useRecordMap } from './recordHooks';

/** Wear logs and plans together, latest date first. */
export function useCalendarEntries(): CalendarEntry[] {
  const wearLogs = useRecordMap('wearLog');
  const plans = useRecordMap('outfitPlan');
  return useMemo(() => listCalendarEntries(wearLogs.values(), plans.values()), [wearLogs, plans]);
}
