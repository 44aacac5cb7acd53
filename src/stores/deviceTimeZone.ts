import { getCalendars } from 'expo-localization';
import type { SyncEngine } from '../services/sync/syncEngine';
import type { UserDependencies } from './storeDependencies';

/** Reminders and daily limits use the time zone of the device that was opened last. */
export function followDeviceTimeZone(
  { userId, deviceStatusStore, syncNow, signal }: UserDependencies,
  engine: SyncEngine,
): void {
  async function updateTimeZone(): Promise<void> {
    // Another device may have set its own time zone since the last pull.
    if (deviceStatusStore.getState().isOnline) await syncNow();
    const { timeZone } = getCalendars()[0];
    if (!timeZone || timeZone === engine.store.getState().records.user.get(userId)?.timeZone) return;
    engine.enqueueEdits([
      { entity: 'user', id: userId, operation: 'upsert', fields: { timeZone }, isAutomatic: true },
    ]);
  }

  const unsubscribe = deviceStatusStore.subscribe(({ isForeground }, previousStatus) => {
    if (isForeground && !previousStatus.isForeground) void updateTimeZone();
  });
  signal.addEventListener('abort', unsubscribe);
  void updateTimeZone();
}
