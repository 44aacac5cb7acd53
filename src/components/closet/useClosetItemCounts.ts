import { useMemo } from 'react';
import { useRecordMap } from '../../stores/recordHooks';

/** The number of active items, by closet id. */
export function useClosetItemCounts(): ReadonlyMap<string, number> {
  const itemsById = useRecordMap('item');
  return useMemo(() => {
    const counts = new Map<string, number>();
    for (const { closetId, status } of itemsById.values()) {
      if (status === 'active') counts.set(closetId, (counts.get(closetId) ?? 0) + 1);
    }
    return counts;
  }, [itemsById]);
}
