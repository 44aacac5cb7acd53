import { useStore } from 'zustand';
import { useAppStores } from './AppStoresContext';
import type { Toast, ToastActions } from './toastStore';

export function useToast(): ToastActions {
  return useAppStores().toastStore.actions;
}

export function useCurrentToast(): Toast | null {
  return useStore(useAppStores().toastStore, (state) => state.toast);
}
