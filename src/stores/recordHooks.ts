import { useMemo } from 'react';
import { useStore } from 'zustand';
import { compareByCreation, sortClosets, type RecordTable } from '../services/sync/recordTables';
import type { Closet, Entity, EntityRecord, User } from '../types/records';
import { useUserStores } from './AppStoresContext';
import type { RecordActions } from './recordActions';

/** By id, with pending edits applied. The map keeps its identity until one of its records changes. */
export function useRecordMap<E extends Entity>(entity: E): RecordTable<E> {
  return useStore(useUserStores().recordStore, (state): RecordTable<E> => state.records[entity]);
}

/** Oldest first, with pending edits applied. The array keeps its identity until one of its records changes. */
export function useRecords<E extends Entity>(entity: E): EntityRecord<E>[] {
  const table = useRecordMap(entity);
  return useMemo(() => [...table.values()].sort(compareByCreation), [table]);
}

export function useRecord<E extends Entity>(
  entity: E,
  id: string | null | undefined,
): EntityRecord<E> | undefined {
  return useStore(useUserStores().recordStore, (state) => {
    const table: RecordTable<E> = state.records[entity];
    return id ? table.get(id) : undefined;
  });
}

export function useUser(): User {
  const { userId } = useUserStores();
  const user = useRecord('user', userId);
  if (!user) throw new Error('The user table has no record for the signed-in user');
  return user;
}

/** In the user's order. */
export function useClosets(): Closet[] {
  const table = useRecordMap('closet');
  return useMemo(() => sortClosets(table.values()), [table]);
}

/** The selected closet, or else the first. Undefined until the first sync has delivered the closets. */
export function useCurrentCloset(): Closet | undefined {
  const closets = useClosets();
  const closetId = useStore(useUserStores().closetSelectionStore, (state) => state.closetId);
  return closets.find((closet) => closet.id === closetId) ?? closets[0];
}

export function useRecordActions(): RecordActions {
  return useUserStores().recordActions;
}
