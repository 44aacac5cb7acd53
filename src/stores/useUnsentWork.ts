import { useStore } from 'zustand';
import { formatCount } from '../domain/vocabulary';
import { useUserStores } from './AppStoresContext';
import { useSyncStatus } from './useSyncStatus';

/** Describes what exists only on this device, such as "2 changes and 1 photo"; null when nothing does. */
export function useUnsentWork(): string | null {
  const { unsentCount } = useSyncStatus();
  const uploadCount = useStore(useUserStores().uploadQueue.store, (state) => state.uploads.length);
  const descriptions = [
    ...(unsentCount > 0 ? [formatCount(unsentCount, 'change')] : []),
    ...(uploadCount > 0 ? [formatCount(uploadCount, 'photo')] : []),
  ];
  return descriptions.join(' and ') || null;
}
