import { createStore, useStore } from 'zustand';
import { getErrorMessage } from '../services/api/errorMessages';
import type { SyncState } from '../services/sync/syncEngine';
import { useAppStores } from './AppStoresContext';

export type SyncStatus = {
  isOnline: boolean;
  /** False until the first complete pull; true at once on later starts. */
  hasSynced: boolean;
  /** The number of the user's edits that the server has not received. */
  unsentCount: number;
  /** Why the latest sync failed, in the user's words. */
  syncError: string | null;
  /** Never rejects. */
  syncNow: () => Promise<void>;
};

const SIGNED_OUT_STORES = {
  recordStore: createStore<Pick<SyncState, 'hasSynced' | 'edits'>>(() => ({ hasSynced: false, edits: [] })),
  syncErrorStore: createStore<{ error: unknown }>(() => ({ error: null })),
  syncNow: () => Promise.resolve(),
};

export function useIsOnline(): boolean {
  return useStore(useAppStores().deviceStatusStore, (state) => state.isOnline);
}

export function useSyncStatus(): SyncStatus {
  const userStores = useStore(useAppStores().sessionStore, (state) => state.userStores);
  const { recordStore, syncErrorStore, syncNow } = userStores ?? SIGNED_OUT_STORES;
  return {
    isOnline: useIsOnline(),
    hasSynced: useStore(recordStore, (state) => state.hasSynced),
    unsentCount: useStore(
      recordStore,
      ({ edits }) => edits.filter((edit) => !edit.isAcknowledged && !edit.isAutomatic).length,
    ),
    syncError: useStore(syncErrorStore, ({ error }) => (error === null ? null : getErrorMessage(error))),
    syncNow,
  };
}
