import { useStore } from 'zustand';
import type { ReviewCard } from '../../domain/reviewCards';
import { useUserStores } from '../../stores/AppStoresContext';
import { useIsOnline } from '../../stores/useSyncStatus';

export type PendingStatus =
  | { step: 'waiting'; title: string; detail: string }
  | { step: 'uploading'; title: string; fraction: number }
  | { step: 'processing'; title: string };

/** Where a card that is neither ready nor failed stands, in the user's words. */
export function usePendingStatus({ upload }: ReviewCard, processingTitle: string): PendingStatus {
  const { store } = useUserStores().uploadQueue;
  const isOnline = useIsOnline();
  const isRetrying = useStore(store, (state) => state.isRetrying);
  const fraction = useStore(store, ({ progress }) =>
    progress && progress.uploadId === upload?.id ? progress.fraction : null,
  );

  if (!isOnline) {
    const detail = upload ? 'It’s safe on your phone.' : 'The result will show when you’re back online.';
    return { step: 'waiting', title: 'Waiting for a connection', detail };
  }
  if (!upload) return { step: 'processing', title: processingTitle };
  if (fraction !== null) return { step: 'uploading', title: 'Uploading…', fraction };
  if (isRetrying) return { step: 'waiting', title: 'Can’t upload right now', detail: 'We’ll keep trying.' };
  return { step: 'waiting', title: 'Waiting to upload', detail: 'Photos go one at a time.' };
}
