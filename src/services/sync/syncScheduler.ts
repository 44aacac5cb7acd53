import { createStore, type StoreApi } from 'zustand/vanilla';
import { isTryOnPending } from '../../domain/tryOn';
import { getBackoffDelayMs } from '../api/backoff';
import type { RecordTables } from './recordTables';
import type { SyncEngine } from './syncEngine';

export const IDLE_SYNC_INTERVAL_MS = 60_000;
export const JOB_SYNC_INTERVAL_MS = 1000;

export type DeviceStatus = { isOnline: boolean; isForeground: boolean };

export type SyncScheduler = {
  /** `error` is what the latest sync threw, or null. */
  store: StoreApi<{ error: unknown }>;
  /** Resolves, and never rejects, once a sync that started after this call has ended. */
  syncNow: () => Promise<void>;
};

function hasPendingJob({ item, tryOnJob }: RecordTables): boolean {
  return (
    [...item.values()].some(({ isProcessing }) => isProcessing) || [...tryOnJob.values()].some(isTryOnPending)
  );
}

/** Runs one sync at a time: after an edit, on reconnect, on foreground, and on a timer. */
export function startSyncScheduler(
  engine: SyncEngine,
  deviceStatusStore: StoreApi<DeviceStatus>,
  signal: AbortSignal,
): SyncScheduler {
  const store = createStore<{ error: unknown }>(() => ({ error: null }));
  let lastRun = Promise.resolve();
  let nextRun: Promise<void> | null = null;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getDelayMs(): number {
    if (failureCount > 0) return getBackoffDelayMs(failureCount);
    return hasPendingJob(engine.store.getState().serverRecords)
      ? JOB_SYNC_INTERVAL_MS
      : IDLE_SYNC_INTERVAL_MS;
  }

  async function runSync(): Promise<void> {
    nextRun = null;
    clearTimeout(timer);
    if (signal.aborted) return;
    try {
      await engine.runSync();
      failureCount = 0;
      if (store.getState().error !== null) store.setState({ error: null });
    } catch (error) {
      failureCount += 1;
      store.setState({ error });
    }
    const { isOnline, isForeground } = deviceStatusStore.getState();
    if (isOnline && isForeground && !signal.aborted) timer = setTimeout(syncNow, getDelayMs());
  }

  function syncNow(): Promise<void> {
    nextRun ??= lastRun.then(runSync);
    lastRun = nextRun;
    return nextRun;
  }

  const unsubscribeFromEdits = engine.store.subscribe(({ edits }, previousState) => {
    const hasNewEdit = edits.length > previousState.edits.length;
    // While the server is failing, a new edit waits for the backoff timer.
    if (hasNewEdit && failureCount === 0 && deviceStatusStore.getState().isOnline) void syncNow();
  });
  const unsubscribeFromDevice = deviceStatusStore.subscribe(({ isOnline, isForeground }, previousStatus) => {
    const hasResumed = !previousStatus.isOnline || (isForeground && !previousStatus.isForeground);
    if (isOnline && hasResumed) void syncNow();
  });
  signal.addEventListener('abort', () => {
    clearTimeout(timer);
    unsubscribeFromEdits();
    unsubscribeFromDevice();
  });

  void syncNow();
  return { store, syncNow };
}
