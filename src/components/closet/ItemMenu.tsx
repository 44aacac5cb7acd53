import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { getItemName } from '../../domain/vocabulary';
import type { Item } from '../../types/records';
import { IconButton } from '../common/IconButton';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { PhotoRepairSheet } from '../review/PhotoRepairSheet';
import { DeleteItemsSheet } from './DeleteItemsSheet';
import { MoveItemsSheet } from './MoveItemsSheet';
import { useItemActions } from './useItemActions';

type Props = { item: Item };

export function ItemMenu({ item }: Props): ReactElement {
  const navigation = useNavigation();
  const { archiveItems } = useItemActions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'move' | 'photo' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isActive = item.status === 'active';

  function openScreen(screenName: 'OutfitBuilder' | 'TryOn'): void {
    closeSheet();
    navigation.navigate(screenName, { itemIds: [item.id] });
  }

  function archiveItem(): void {
    closeSheet();
    archiveItems([item]);
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label="More actions" onPress={() => setOpenSheet('menu')} />
      <Sheet title={getItemName(item)} isOpen={openSheet === 'menu'} onClose={closeSheet}>
        {isActive && (
          <OptionRow icon="hanger" title="Start an outfit" onPress={() => openScreen('OutfitBuilder')} />
        )}
        {isActive && <OptionRow icon="auto-fix" title="Try on" onPress={() => openScreen('TryOn')} />}
        <OptionRow icon="image-edit-outline" title="Fix photo" onPress={() => setOpenSheet('photo')} />
        <OptionRow icon="wardrobe-outline" title="Move to closet" onPress={() => setOpenSheet('move')} />
        {isActive && <OptionRow icon="archive-outline" title="Archive" onPress={archiveItem} />}
        <OptionRow
          icon="trash-can-outline"
          title="Delete"
          isDestructive
          onPress={() => setOpenSheet('delete')}
        />
      </Sheet>
      <PhotoRepairSheet item={item} isOpen={openSheet === 'photo'} onClose={closeSheet} />
      <MoveItemsSheet items={[item]} isOpen={openSheet === 'move'} onClose={closeSheet} />
      <DeleteItemsSheet
        items={[item]}
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        onDeleted={() => navigation.goBack()}
      />
    </>
  );
}
