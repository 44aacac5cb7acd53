import { useStore } from 'zustand';
import { getErrorMessage } from '../services/api/errorMessages';
import { useAppStores, useUserStores } from './AppStoresContext';

export type SyncStatus = {
  isOnline: boolean;
  /** False until the first complete pull; true at once on later starts. */
  hasSynced: boolean;
  /** The number of edits that the server has not received. */
  unsentCount: number;
  /** Why the latest sync failed, in the user's words. */
  syncError: string | null;
  /** Never rejects. */
  syncNow: () => Promise<void>;
};

export function useIsOnline(): boolean {
  return useStore(useAppStores().deviceStatusStore, (state) => state.isOnline);
}

export function useSyncStatus(): SyncStatus {
  const { recordStore, syncErrorStore, syncNow } = useUserStores();
  return {
    isOnline: useIsOnline(),
    hasSynced: useStore(recordStore, (state) => state.hasSynced),
    unsentCount: useStore(recordStore, (state) => state.edits.filter((edit) => !edit.isAcknowledged).length),
    syncError: useStore(syncErrorStore, ({ error }) => (error === null ? null : getErrorMessage(error))),
    syncNow,
  };
}
