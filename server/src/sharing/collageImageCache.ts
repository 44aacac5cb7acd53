import { LRUCache } from 'lru-cache';
import { readImage } from '../media/imageStore.ts';
import type { MediaStorage } from '../media/mediaStorage.ts';
import { composeCollage, convertCollage } from './composeCollage.ts';
import type { SharedOutfit } from './shareLinkRepository.ts';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;

export type CollageImageCache = { getImage(outfit: SharedOutfit): Promise<Buffer> };

/** Any change to the collage clears its uploaded image, and from then on it is drawn from the layout. */
async function renderImage(mediaStorage: MediaStorage, outfit: SharedOutfit): Promise<Buffer> {
  if (outfit.collageImageKey !== null) {
    return convertCollage(await readImage(mediaStorage, outfit.collageImageKey));
  }
  const itemImages = await Promise.all(
    outfit.items.map(async ({ id, imageKey }) => ({
      itemId: id,
      image: await readImage(mediaStorage, imageKey),
    })),
  );
  return composeCollage(itemImages, outfit.collageLayout);
}

/**
 * Renders an image once for all the viewers of a link. An entry is keyed by everything that it was drawn from,
 * so it is never stale; whether the link is still active is checked before the cache is read.
 */
export function createCollageImageCache(mediaStorage: MediaStorage): CollageImageCache {
  const cache = new LRUCache<string, Buffer, SharedOutfit>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (image, key) => image.length + key.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleImage, { context: outfit }) => renderImage(mediaStorage, outfit),
  });
  return {
    getImage(outfit) {
      const key = JSON.stringify([outfit.collageImageKey, outfit.collageLayout, outfit.items]);
      return cache.forceFetch(key, { context: outfit });
    },
  };
}
