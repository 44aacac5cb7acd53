import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { ReviewCard } from '../../domain/reviewCards';
import type { ImageSize } from '../../services/api/apiClient';
import { getPhotoPath } from '../../services/uploads/uploadList';
import { useUserStores } from '../../stores/AppStoresContext';
import { useImageSource } from '../../stores/useImageSource';
import { useIsOnline } from '../../stores/useSyncStatus';

/** The card's photo with its background: the local file while there is one, then the server's copy. */
export function useCardPhotoSource({ upload, item }: ReviewCard, size: ImageSize): ImageSource | null {
  const { photoFiles } = useUserStores().services;
  const storedSource = useImageSource(item?.originalImageKey, size);
  const path = upload && getPhotoPath(upload.photo);
  const pickedUri = upload?.photo.step === 'picked' && !upload.photo.edit ? upload.photo.uri : undefined;
  const localSource = useMemo(() => {
    const uri = path ? photoFiles.getUri(path) : pickedUri;
    return uri ? { uri } : null;
  }, [photoFiles, path, pickedUri]);
  return localSource ?? storedSource;
}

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
