import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday } from '../domain/dates';

const CHECK_INTERVAL_MS = 30_000;

function subscribeToDateChanges(checkDate: () => void): () => void {
  const timer = setInterval(checkDate, CHECK_INTERVAL_MS);
  // Timers pause while the app is in the background.
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The device's calendar date as YYYY-MM-DD. A tab stays mounted past midnight, so it renders again then. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDateChanges, getToday);
}
