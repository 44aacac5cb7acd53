import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { CANVAS_ASPECT_RATIO } from '../../domain/collage/canvas';
import { listPlacedItems, replacePlacement } from '../../domain/collage/collageLayout';
import { getItemAspectRatio } from '../../domain/itemImage';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import type { CollageLayout, CollagePlacement, Item } from '../../types/records';
import { CanvasItem } from './CanvasItem';
import { SelectionOutline } from './SelectionOutline';
import { useCanvasGesture } from './useCanvasGesture';

type Props = {
  items: Item[];
  layout: CollageLayout;
  selectedItemId: string | null;
  onSelect: (itemId: string | null) => void;
  onChange: (layout: CollageLayout) => void;
};

/** Used for the first frame, before the available space has been measured. */
const INITIAL_CANVAS_WIDTH = 300;

/** The largest 3:4 canvas that fits the space left by its siblings. */
export function CollageCanvas({ items, layout, selectedItemId, onSelect, onChange }: Props): ReactElement {
  const [canvasWidth, setCanvasWidth] = useState(INITIAL_CANVAS_WIDTH);
  const placedItems = listPlacedItems(items, layout);
  const selection = placedItems.find(({ item }) => item.id === selectedItemId);
  const handleChange = (placement: CollagePlacement): void => onChange(replacePlacement(layout, placement));
  const { gesture, livePlacement } = useCanvasGesture({
    canvasWidth,
    placements: layout.placements,
    aspectRatios: Object.fromEntries(items.map((item) => [item.id, getItemAspectRatio(item)])),
    selectedItemId,
    onSelect,
    onChange: handleChange,
  });

  function handleLayout({ nativeEvent: { layout: area } }: LayoutChangeEvent): void {
    const width = Math.floor(Math.min(area.width, area.height * CANVAS_ASPECT_RATIO));
    if (width > 0) setCanvasWidth(width);
  }

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View
          testID="collage-canvas"
          collapsable={false}
          style={[styles.canvas, { width: canvasWidth, backgroundColor: layout.backgroundColor }]}
        >
          {placedItems.map(({ item, placement }) => (
            <CanvasItem
              key={item.id}
              item={item}
              placement={placement}
              livePlacement={livePlacement}
              canvasWidth={canvasWidth}
              isSelected={item.id === selectedItemId}
              onSelect={() => onSelect(item.id)}
              onChange={handleChange}
            />
          ))}
          {selection && (
            <SelectionOutline {...selection} livePlacement={livePlacement} canvasWidth={canvasWidth} />
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: spacing.gutter },
  canvas: {
    position: 'absolute',
    aspectRatio: CANVAS_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.card,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
});
