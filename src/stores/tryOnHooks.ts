import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { PersonPhoto, TryOnJob } from '../types/records';
import { useUserStores } from './AppStoresContext';
import { useRecordMap, useRecords } from './recordHooks';
import type { TryOnState } from './tryOnStore';
import { useIsOnline } from './useSyncStatus';

export function useTryOn(): TryOnState {
  return useStore(useUserStores().tryOnStore);
}

/** Asks the server again when a job changes, on reconnect and at the reset time. */
export function useTryOnQuota(): TryOnState['quota'] {
  const { quota, refreshQuota } = useTryOn();
  const jobsById = useRecordMap('tryOnJob');
  const isOnline = useIsOnline();
  const resetsAt = quota?.resetsAt;

  useEffect(() => {
    if (isOnline) void refreshQuota();
  }, [isOnline, jobsById, refreshQuota]);

  useEffect(() => {
    if (!resetsAt) return undefined;
    const timer = setTimeout(refreshQuota, Date.parse(resetsAt) - Date.now());
    return () => clearTimeout(timer);
  }, [resetsAt, refreshQuota]);

  return quota;
}

export function useSelectedPersonPhoto(): PersonPhoto | undefined {
  const photos = useRecords('personPhoto');
  const { selectedPhotoId } = useTryOn();
  return photos.find((photo) => photo.id === selectedPhotoId) ?? photos.at(-1);
}

/** Newest first. */
export function useTryOnJobs(): TryOnJob[] {
  return [...useRecords('tryOnJob')].reverse();
}
