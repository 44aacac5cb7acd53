import { createStore, type StoreApi } from 'zustand/vanilla';
import type { UserDependencies } from './storeDependencies';

export type ShareStore = StoreApi<{ userId: string }>;

export function createShareStore({ userId }: UserDependencies): ShareStore {
  return createStore(() => ({ userId }));
}
