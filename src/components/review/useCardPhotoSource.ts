import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import type { ReviewCard } from '../../domain/reviewCards';
import type { ImageSize } from '../../services/api/apiClient';
import { getPhotoPath } from '../../services/uploads/uploadList';
import { useUserStores } from '../../stores/AppStoresContext';
import { useImageSource } from '../../stores/useImageSource';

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
