import { ApiError } from '../services/api/apiError';
import type { CollageLayout, Outfit } from '../types/records';
import type { UserDependencies } from './storeDependencies';

/** The links themselves are synced records. Both actions reject with an ApiError. */
export type ShareStore = {
  /** `imageUri` is the capture of `layout`, which draws `outfit`. */
  createShareLink: (outfit: Outfit, layout: CollageLayout, imageUri: string) => Promise<void>;
  revokeShareLink: (token: string) => Promise<void>;
};

function serializeCollage(outfit: Outfit | undefined): string {
  return JSON.stringify([outfit?.itemIds, outfit?.collageLayout]);
}

export function createShareStore(dependencies: UserDependencies): ShareStore {
  const { apiClient, recordStore, recordActions, syncNow, uploadImage } = dependencies;

  /** The server has to hold the outfit as it is on screen before anyone can open its link. */
  async function sendOutfitEdits(outfitId: string): Promise<void> {
    await syncNow();
    if (recordStore.getState().edits.some((edit) => edit.id === outfitId && !edit.isAcknowledged)) {
      throw new ApiError({ code: 'network_failure', message: `Outfit ${outfitId} has unsent edits` });
    }
  }

  return {
    createShareLink: async (outfit, collageLayout, imageUri) => {
      const collageImageKey = await uploadImage(imageUri, 'collage');
      // An edit made during the upload is newer than the capture, and must not be overwritten by it.
      const currentOutfit = recordStore.getState().records.outfit.get(outfit.id);
      if (serializeCollage(currentOutfit) === serializeCollage(outfit)) {
        recordActions.updateRecord('outfit', outfit.id, { collageLayout, collageImageKey });
      }
      await sendOutfitEdits(outfit.id);
      await apiClient.POST('/outfits/{id}/share', { params: { path: { id: outfit.id } } });
      await syncNow();
    },
    revokeShareLink: async (token) => {
      await apiClient.DELETE('/share/{token}', { params: { path: { token } } });
      await syncNow();
    },
  };
}
