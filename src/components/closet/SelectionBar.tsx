import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { colors } from '../../styles/colors';
import { radii, shadows, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { BulkEditSheet } from './BulkEditSheet';
import { DeleteItemsSheet } from './DeleteItemsSheet';
import { MoveItemsSheet } from './MoveItemsSheet';
import { useItemActions } from './useItemActions';
import type { ItemSelection } from './useItemSelection';

type Props = { selection: ItemSelection };
type Action = {
  label: string;
  description: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
};

/** The actions on the items selected in the closet grid. */
export function SelectionBar({ selection: { selectedItems, endSelection } }: Props): ReactElement {
  const navigation = useNavigation();
  const { archiveItems } = useItemActions();
  const [openSheet, setOpenSheet] = useState<'move' | 'edit' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const itemIds = selectedItems.map((item) => item.id);

  function buildOutfit(): void {
    endSelection();
    navigation.navigate('OutfitBuilder', { itemIds });
  }

  function archiveSelection(): void {
    endSelection();
    archiveItems(selectedItems);
  }

  const actions: Action[] = [
    {
      label: 'Outfit',
      description: 'Make an outfit',
      icon: 'hanger',
      onPress: buildOutfit,
      isDisabled: itemIds.length > LIMITS.maxOutfitItemCount,
    },
    {
      label: 'Move',
      description: 'Move selected items',
      icon: 'wardrobe-outline',
      onPress: () => setOpenSheet('move'),
    },
    {
      label: 'Label',
      description: 'Label selected items',
      icon: 'tag-outline',
      onPress: () => setOpenSheet('edit'),
    },
    {
      label: 'Archive',
      description: 'Archive selected items',
      icon: 'archive-outline',
      onPress: archiveSelection,
    },
    {
      label: 'Delete',
      description: 'Delete selected items',
      icon: 'trash-can-outline',
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <View role="toolbar" style={styles.bar}>
      {actions.map(({ label, description, icon, onPress, isDisabled }) => (
        <Touchable
          key={label}
          aria-label={description}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.action}
        >
          <Icon name={icon} color="textInverse" />
          <AppText variant="small" color="textInverse" numberOfLines={1}>
            {label}
          </AppText>
        </Touchable>
      ))}
      <MoveItemsSheet
        items={selectedItems}
        isOpen={openSheet === 'move'}
        onClose={closeSheet}
        onMoved={endSelection}
      />
      <BulkEditSheet
        itemIds={itemIds}
        isOpen={openSheet === 'edit'}
        onClose={closeSheet}
        onApplied={endSelection}
      />
      <DeleteItemsSheet
        items={selectedItems}
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        onDeleted={endSelection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.md,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.floating,
  },
  action: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.md },
});
