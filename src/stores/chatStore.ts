import { createStore, type StoreApi } from 'zustand/vanilla';
import type { UserDependencies } from './storeDependencies';

export type ChatStore = StoreApi<{ userId: string }>;

export function createChatStore({ userId }: UserDependencies): ChatStore {
  return createStore(() => ({ userId }));
}
