import { areLayoutsEqual, resolveCollageLayout } from '../domain/collage/collageLayout';
import { getItemImageKey } from '../domain/itemImage';
import { ApiError } from '../services/api/apiError';
import type { CollageLayout, Item } from '../types/records';
import type { UserDependencies } from './storeDependencies';

/** A local image, and what it was drawn from. */
export type CapturedCollage = { imageUri: string; items: Item[]; layout: CollageLayout };

/** The links themselves are synced records. Both actions reject with an ApiError. */
export type ShareStore = {
  createShareLink: (outfitId: string, capture: CapturedCollage) => Promise<void>;
  revokeShareLink: (token: string) => Promise<void>;
};

export function createShareStore(dependencies: UserDependencies): ShareStore {
  const { apiClient, recordStore, recordActions, syncNow, uploadImage } = dependencies;

  /** Always stores the layout. The image is attached only if the outfit has not changed since its capture. */
  function saveCollage(outfitId: string, capture: CapturedCollage, imageKey: string): void {
    const { records } = recordStore.getState();
    const outfit = records.outfit.get(outfitId);
    if (!outfit) throw new ApiError({ code: 'not_found', message: `Outfit ${outfitId} was deleted` });

    const items = outfit.itemIds.flatMap((itemId) => records.item.get(itemId) ?? []);
    const collageLayout = resolveCollageLayout(items, outfit.collageLayout);
    const isCaptureCurrent =
      areLayoutsEqual(collageLayout, capture.layout) &&
      items.map(getItemImageKey).join() === capture.items.map(getItemImageKey).join();
    const collageImageKey = isCaptureCurrent ? imageKey : null;
    recordActions.updateRecord('outfit', outfitId, { collageLayout, collageImageKey });
  }

  /** The server has to hold the outfit as it is on screen before anyone can open its link. */
  async function sendOutfitEdits(outfitId: string): Promise<void> {
    await syncNow();
    if (recordStore.getState().edits.some((edit) => edit.id === outfitId && !edit.isAcknowledged)) {
      throw new ApiError({ code: 'network_failure', message: `Outfit ${outfitId} has unsent edits` });
    }
  }

  return {
    createShareLink: async (outfitId, capture) => {
      const imageKey = await uploadImage(capture.imageUri, 'collage');
      // Another device may have deleted an item that the capture still shows.
      await syncNow();
      saveCollage(outfitId, capture, imageKey);
      await sendOutfitEdits(outfitId);
      await apiClient.POST('/outfits/{id}/share', { params: { path: { id: outfitId } } });
      await syncNow();
    },
    revokeShareLink: async (token) => {
      await apiClient.DELETE('/share/{token}', { params: { path: { token } } });
      await syncNow();
    },
  };
}
