import { useMemo } from 'react';
import { useStore } from 'zustand';
import { listReviewCards, type ReviewCard } from '../domain/reviewCards';
import { formatCount, getItemName } from '../domain/vocabulary';
import { playSuccessHaptic } from '../services/haptics';
import { listDeletedItemIds } from '../services/sync/pendingEdits';
import type { Item } from '../types/records';
import type { Upload } from '../types/uploads';
import { useUserStores } from './AppStoresContext';
import type { PhotoBatch } from './photoIntakeStore';
import { useRecords } from './recordHooks';

export function useReviewCards(): ReviewCard[] {
  const { uploadQueue, recordStore } = useUserStores();
  const items = useRecords('item');
  const uploads = useStore(uploadQueue.store, (state) => state.uploads);
  const stagedEdits = useStore(recordStore, (state) => state.stagedEdits);
  return useMemo(() => {
    const discardedItemIds = listDeletedItemIds(stagedEdits);
    return listReviewCards(
      items,
      uploads.filter(({ itemId }) => !discardedItemIds.has(itemId)),
    );
  }, [items, uploads, stagedEdits]);
}

export function useItemUpload(itemId: string): Upload | undefined {
  return useStore(useUserStores().uploadQueue.store, ({ uploads }) =>
    uploads.find((upload) => upload.itemId === itemId),
  );
}

export function useLastBatch(): PhotoBatch | null {
  return useStore(useUserStores().photoIntakeStore, (state) => state.lastBatch);
}

export type ReviewActions = {
  saveItems: (items: readonly Item[]) => void;
  discardCards: (itemIds: readonly string[]) => void;
  /** Processes the item's present original again. */
  processAgain: (item: Item) => void;
  /** Shows the original instead of a cutout; a failed item becomes ready for review. */
  keepOriginalPhoto: (item: Item) => void;
};

export function useReviewActions(): ReviewActions {
  const { recordActions, toastActions, uploadQueue } = useUserStores();

  function setStatus(items: readonly Item[], status: 'review' | 'active'): void {
    recordActions.updateRecords(
      'item',
      items.map(({ id }) => ({ id, fields: { status, failureReason: null } })),
    );
  }

  return {
    saveItems: (items) => {
      setStatus(items, 'active');
      playSuccessHaptic();
      const subject =
        items.length === 1 && items[0] ? getItemName(items[0]) : formatCount(items.length, 'item');
      toastActions.showToast({
        message: `${subject} added to your closet`,
        actionLabel: 'Undo',
        onAction: () => setStatus(items, 'review'),
      });
    },
    discardCards: (itemIds) =>
      recordActions.deleteRecordsWithUndo(
        'item',
        itemIds,
        `${formatCount(itemIds.length, 'photo')} discarded`,
      ),
    processAgain: ({ id, closetId, status, processingMode, originalImageKey }) =>
      uploadQueue.addPhotos([{ step: 'uploaded', mediaKey: originalImageKey }], {
        itemId: id,
        closetId,
        // A detected garment's original is its own crop, so only a failed detection runs as full-body again.
        processingMode: status === 'failed' ? processingMode : 'single',
      }),
    keepOriginalPhoto: ({ id, status }) =>
      recordActions.updateRecord('item', id, {
        cutoutImageKey: null,
        failureReason: null,
        status: status === 'failed' ? 'review' : undefined,
      }),
  };
}
