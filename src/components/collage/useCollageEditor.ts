import { useMemo, useState } from 'react';
import { areLayoutsEqual, resolveCollageLayout } from '../../domain/collage/collageLayout';
import { useItemsByIds } from '../../stores/outfitHooks';
import { useRecordActions } from '../../stores/recordHooks';
import type { CollageLayout, Item, Outfit } from '../../types/records';

type CollageEditor = {
  items: Item[];
  layout: CollageLayout;
  canUndo: boolean;
  /** Saves at once, as one undo step. */
  changeLayout: (layout: CollageLayout) => void;
  undoChange: () => void;
  /** Returns to the layout that the editor opened with, as one undo step. */
  resetLayout: () => void;
};

export function useCollageEditor(outfit: Outfit): CollageEditor {
  const { updateRecord } = useRecordActions();
  const items = useItemsByIds(outfit.itemIds);
  const layout = useMemo(
    () => resolveCollageLayout(items, outfit.collageLayout),
    [items, outfit.collageLayout],
  );
  const [previousLayouts, setPreviousLayouts] = useState<CollageLayout[]>([]);

  function saveLayout(nextLayout: CollageLayout): void {
    // Without an image key, the server draws a shared link's image from the layout.
    const collageLayout = resolveCollageLayout(items, nextLayout);
    updateRecord('outfit', outfit.id, { collageLayout, collageImageKey: null });
  }

  function changeLayout(nextLayout: CollageLayout): void {
    if (areLayoutsEqual(nextLayout, layout)) return;
    setPreviousLayouts([...previousLayouts, layout]);
    saveLayout(nextLayout);
  }

  return {
    items,
    layout,
    canUndo: previousLayouts.length > 0,
    changeLayout,
    undoChange: () => {
      saveLayout(previousLayouts.at(-1) ?? layout);
      setPreviousLayouts(previousLayouts.slice(0, -1));
    },
    resetLayout: () => changeLayout(previousLayouts[0] ?? layout),
  };
}
