import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import type { CollagePlacement } from '../../types/records';

/** The live placement while this item is under the fingers, and otherwise its saved one. */
export function useShownPlacement(
  savedPlacement: CollagePlacement,
  livePlacement: SharedValue<CollagePlacement | null>,
): DerivedValue<CollagePlacement> {
  return useDerivedValue(() => {
    const placement = livePlacement.get();
    return placement?.itemId === savedPlacement.itemId ? placement : savedPlacement;
  });
}
