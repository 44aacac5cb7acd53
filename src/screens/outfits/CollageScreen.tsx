import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackgroundPicker } from '../../components/collage/BackgroundPicker';
import { CollageCanvas } from '../../components/collage/CollageCanvas';
import { CollageExportButtons } from '../../components/collage/CollageExportButtons';
import { useCollageEditor } from '../../components/collage/useCollageEditor';
import { AppText } from '../../components/common/AppText';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { ShareLinkSheet } from '../../components/outfit/ShareLinkSheet';
import { ToolRow } from '../../components/outfit/ToolRow';
import { createAutomaticLayout, moveToLayer } from '../../domain/collage/collageLayout';
import { useRecord } from '../../stores/recordHooks';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import type { StackScreenProps } from '../../types/navigation';
import type { Outfit } from '../../types/records';

export function CollageScreen({ navigation, route }: StackScreenProps<'Collage'>): ReactElement {
  const outfit = useRecord('outfit', route.params.outfitId);
  if (!outfit) return <MissingRecordScreen recordName="outfit" />;
  if (outfit.itemIds.length > 0) return <CollageEditor outfit={outfit} />;
  return (
    <Screen>
      <StackHeader title={outfit.name} backAction="close" />
      <EmptyState
        icon="hanger"
        title="Nothing to arrange"
        message="The items of this outfit were deleted."
        action={{ label: 'Add items', onPress: () => navigation.replace('OutfitBuilder', route.params) }}
      />
    </Screen>
  );
}

function CollageEditor({ outfit }: { outfit: Outfit }): ReactElement {
  const { items, layout, canUndo, changeLayout, undoChange, resetLayout } = useCollageEditor(outfit);
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const selectedIndex = layout.placements.findIndex(({ itemId }) => itemId === selectedItemId);

  function moveSelectedItem(layer: 'front' | 'back'): void {
    if (selectedItemId !== null) changeLayout(moveToLayer(layout, selectedItemId, layer));
  }

  return (
    <Screen>
      <StackHeader title={outfit.name} backAction="close">
        <IconButton icon="undo" label="Undo" isDisabled={!canUndo} onPress={undoChange} />
      </StackHeader>
      <CollageCanvas
        items={items}
        layout={layout}
        selectedItemId={selectedItemId}
        onSelect={setSelectedItemId}
        onChange={changeLayout}
      />
      <View style={styles.controls}>
        <AppText variant="caption" color="textSecondary" isCentered numberOfLines={1}>
          {canUndo ? 'Changes are saved as you go' : 'Drag an item, or pinch to resize and turn it'}
        </AppText>
        <ToolRow
          tools={[
            {
              icon: 'auto-fix',
              label: 'Auto layout',
              onPress: () => changeLayout(createAutomaticLayout(items, layout.backgroundColor)),
            },
            {
              icon: 'arrange-bring-forward',
              label: 'To front',
              isDisabled: selectedIndex === -1 || selectedIndex === items.length - 1,
              onPress: () => moveSelectedItem('front'),
            },
            {
              icon: 'arrange-send-backward',
              label: 'To back',
              isDisabled: selectedIndex <= 0,
              onPress: () => moveSelectedItem('back'),
            },
            { icon: 'restore', label: 'Reset', isDisabled: !canUndo, onPress: resetLayout },
          ]}
        />
        <BackgroundPicker
          selectedColor={layout.backgroundColor}
          onSelect={(backgroundColor) => changeLayout({ ...layout, backgroundColor })}
        />
      </View>
      <BottomBar>
        <CollageExportButtons title={outfit.name} items={items} layout={layout} />
        <Button
          icon="link-variant"
          label="Share link"
          onPress={() => setIsShareSheetOpen(true)}
          style={layoutStyles.fill}
        />
      </BottomBar>
      <ShareLinkSheet outfit={outfit} isOpen={isShareSheetOpen} onClose={() => setIsShareSheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
