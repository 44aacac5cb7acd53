import { useMemo } from 'react';
import { computeInsights, type Insights } from '../domain/insights';
import { useRecordMap, useRecords, useUser } from './recordHooks';
import { useToday } from './useToday';
import { useWearStatistics } from './useWearStatistics';

/** A null `closetId` covers all closets. */
export function useInsights(closetId: string | null): Insights {
  const items = useRecords('item');
  const wearLogs = useRecordMap('wearLog');
  const statistics = useWearStatistics();
  const userCurrency = useUser().currency;
  const today = useToday();
  return useMemo(
    () => computeInsights({ items, wearLogs: wearLogs.values(), statistics, closetId, userCurrency, today }),
    [items, wearLogs, statistics, closetId, userCurrency, today],
  );
}
