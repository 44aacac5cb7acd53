import { useStore } from 'zustand';
import { formatCount } from '../domain/vocabulary';
import { useUserStores } from './AppStoresContext';
import { useSyncStatus } from './useSyncStatus';

/** Describes what exists only on this device, such as "2 changes and 1 photo"; null when nothing does. */
export function useUnsentWork(): string | null {
  const { recordStore, uploadQueue } = useUserStores();
  const stagedCount = useStore(recordStore, (state) => state.stagedEdits.length);
  const changeCount = useSyncStatus().unsentCount + stagedCount;
  const uploadCount = useStore(uploadQueue.store, (state) => state.uploads.length);
  const descriptions = [
    ...(changeCount > 0 ? [formatCount(changeCount, 'change')] : []),
    ...(uploadCount > 0 ? [formatCount(uploadCount, 'photo')] : []),
  ];
  return descriptions.join(' and ') || null;
}
