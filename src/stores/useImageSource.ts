import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { ImageSize } from '../services/api/apiClient';
import { useUserStores } from './AppStoresContext';
import { useIsOnline } from './useSyncStatus';

/** A source that keeps its identity between renders: the downloaded file if there is one, else the server's. */
export function useImageSource(key: string | null | undefined, size: ImageSize): ImageSource | null {
  const { apiClient, imageCache, services } = useUserStores();
  const isOnline = useIsOnline();
  const isCacheListed = useStore(imageCache.store, (state) => state.paths !== undefined);
  const localPath = useStore(imageCache.store, ({ paths }) => {
    // Offline, a thumbnail is better than no image.
    const sizes: ImageSize[] = isOnline ? [size] : [size, 'thumbnail'];
    return (
      key && sizes.map((candidate) => imageCache.getPath(key, candidate)).find((path) => paths?.has(path))
    );
  });

  return useMemo(() => {
    if (!key || !isCacheListed) return null;
    if (localPath) return { uri: services.photoFiles.getUri(localPath) };
    return { uri: apiClient.getMediaUrl(key, size), headers: apiClient.getAuthHeaders() };
  }, [apiClient, services, key, size, isCacheListed, localPath]);
}
