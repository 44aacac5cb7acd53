import { createStore, type StoreApi } from 'zustand/vanilla';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 6000;

export type ToastOptions = {
  message: string;
  actionLabel?: string;
  onAction?: () => void;
  /** Called when the toast ends without its action: it timed out, was dismissed or was replaced. */
  onExpire?: () => void;
};

export type Toast = ToastOptions & { id: number };

export type ToastActions = {
  showToast: (options: ToastOptions) => void;
  dismissToast: () => void;
  pressToastAction: () => void;
};

export type ToastStore = StoreApi<{ toast: Toast | null }> & { actions: ToastActions };

export function createToastStore(): ToastStore {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastId = 0;

  function removeToast(): Toast | null {
    const { toast } = store.getState();
    clearTimeout(timer);
    if (toast) store.setState({ toast: null });
    return toast;
  }

  const dismissToast = (): void => removeToast()?.onExpire?.();
  const pressToastAction = (): void => removeToast()?.onAction?.();

  function showToast(options: ToastOptions): void {
    dismissToast();
    store.setState({ toast: { ...options, id: ++lastId } });
    timer = setTimeout(dismissToast, options.onAction ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
  }

  return { ...store, actions: { showToast, dismissToast, pressToastAction } };
}
