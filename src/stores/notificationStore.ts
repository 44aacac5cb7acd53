import { createStore, type StoreApi } from 'zustand/vanilla';
import type { UserDependencies } from './storeDependencies';

export type NotificationStore = StoreApi<{ userId: string }>;

export function createNotificationStore({ userId }: UserDependencies): NotificationStore {
  return createStore(() => ({ userId }));
}
