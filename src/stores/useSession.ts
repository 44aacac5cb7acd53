import { useStore } from 'zustand';
import { useAppStores } from './AppStoresContext';
import type { SessionActions, SessionStatus } from './sessionStore';

export function useSession(): SessionActions & { status: SessionStatus } {
  const { sessionStore } = useAppStores();
  return { ...sessionStore.actions, status: useStore(sessionStore, (state) => state.status) };
}
