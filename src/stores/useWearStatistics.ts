import { useMemo } from 'react';
import { computeWearStatistics, type WearStatistics } from '../domain/wearStatistics';
import { useRecordMap } from './recordHooks';

/** Keeps its identity until a wear log changes. Call it once per screen, not once per row. */
export function useWearStatistics(): WearStatistics {
  const wearLogs = useRecordMap('wearLog');
  return useMemo(() => computeWearStatistics(wearLogs.values()), [wearLogs]);
}
