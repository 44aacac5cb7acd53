import { useState, type ReactElement } from 'react';
import { LIMITS } from '../../domain/limits';
import { formatCount, getItemName } from '../../domain/vocabulary';
import type { Item } from '../../types/records';
import { CollageThumbnail } from '../collage/CollageThumbnail';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { OutfitPickerSheet } from '../outfit/OutfitPickerSheet';
import { SelectionBox } from './SelectionBox';

type Props = {
  items: Item[];
  /** The number of chosen items that a try-on has no room for. */
  omittedCount: number;
  onPickItems: () => void;
  onSelectOutfit: (itemIds: string[]) => void;
};

function describeSelection(items: Item[], omittedCount: number): string {
  const [firstItem] = items;
  if (!firstItem) return `Choose 1 to ${LIMITS.tryOnItemCount} items`;
  if (omittedCount > 0) return `Main ${items.length} of ${items.length + omittedCount} items`;
  return items.length === 1 ? getItemName(firstItem) : formatCount(items.length, 'item');
}

export function TryOnItemsBox({ items, omittedCount, onPickItems, onSelectOutfit }: Props): ReactElement {
  const [openSheet, setOpenSheet] = useState<'source' | 'outfit' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SelectionBox
        icon="hanger"
        title="What to wear"
        caption={describeSelection(items, omittedCount)}
        onPress={() => setOpenSheet('source')}
      >
        {items.length > 0 && <CollageThumbnail itemIds={items.map((item) => item.id)} />}
      </SelectionBox>
      <Sheet title="What to wear" isOpen={openSheet === 'source'} onClose={closeSheet}>
        <OptionRow
          icon="tshirt-crew-outline"
          title="Pick items"
          description={`Up to ${LIMITS.tryOnItemCount} from your closet`}
          onPress={() => {
            closeSheet();
            onPickItems();
          }}
        />
        <OptionRow
          icon="hanger"
          title="Use an outfit"
          description="One that you’ve saved"
          onPress={() => setOpenSheet('outfit')}
        />
      </Sheet>
      <OutfitPickerSheet
        isOpen={openSheet === 'outfit'}
        onSelect={(outfit) => {
          closeSheet();
          onSelectOutfit(outfit.itemIds);
        }}
        onClose={closeSheet}
      />
    </>
  );
}
