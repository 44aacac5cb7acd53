import { createStore, type StoreApi } from 'zustand/vanilla';
import type { UserDependencies } from './storeDependencies';

export type TryOnStore = StoreApi<{ userId: string }>;

export function createTryOnStore({ userId }: UserDependencies): TryOnStore {
  return createStore(() => ({ userId }));
}
