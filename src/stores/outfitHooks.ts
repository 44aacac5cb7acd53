import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Item, Outfit, ShareLink } from '../types/records';
import { useUserStores } from './AppStoresContext';
import { useRecords } from './recordHooks';

/** Skips the ids of deleted items. The array keeps its identity until one of its items changes. */
export function useItemsByIds(itemIds: readonly string[]): Item[] {
  return useStore(
    useUserStores().recordStore,
    useShallow((state) => itemIds.flatMap((itemId) => state.records.item.get(itemId) ?? [])),
  );
}

/** Newest first. */
export function useOutfits(): Outfit[] {
  const outfits = useRecords('outfit');
  return useMemo(() => [...outfits].reverse(), [outfits]);
}

export function useActiveShareLink(outfitId: string): ShareLink | undefined {
  return useRecords('shareLink').find((link) => link.outfitId === outfitId && link.revokedAt === null);
}
