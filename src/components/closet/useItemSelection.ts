import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { toggleValue } from '../../domain/lists';
import { playSelectionHaptic } from '../../services/haptics';
import type { Item } from '../../types/records';
import { useBackButton } from '../common/useBackButton';

export type ItemSelection = {
  /** Undefined unless the user is selecting. */
  selectedIds: string[] | undefined;
  selectedItems: Item[];
  toggleItem: (item: Item) => void;
  selectAll: () => void;
  endSelection: () => void;
};

/** Long-press selection. Only items among `visibleItems` count, so an action never reaches a hidden one. */
export function useItemSelection(visibleItems: readonly Item[]): ItemSelection {
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const chosenIdSet = new Set(chosenIds);
  const selectedItems = visibleItems.filter((item) => chosenIdSet.has(item.id));
  const selectedIds = selectedItems.map((item) => item.id);
  const isSelecting = selectedItems.length > 0;
  const isFocused = useIsFocused();

  const endSelection = (): void => setChosenIds([]);
  useBackButton(isSelecting && isFocused, endSelection);

  return {
    selectedIds: isSelecting ? selectedIds : undefined,
    selectedItems,
    endSelection,
    selectAll: () => setChosenIds(visibleItems.map((item) => item.id)),
    toggleItem: (item) => {
      // After a search, the keyboard would cover the selection bar.
      Keyboard.dismiss();
      playSelectionHaptic();
      setChosenIds(toggleValue(selectedIds, item.id));
    },
  };
}
