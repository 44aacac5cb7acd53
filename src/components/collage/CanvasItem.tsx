import type { ReactElement } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { CANVAS_ASPECT_RATIO, changePlacement, type PlacementChange } from '../../domain/collage/canvas';
import { getItemAspectRatio } from '../../domain/itemImage';
import { getItemName } from '../../domain/vocabulary';
import type { CollagePlacement, Item } from '../../types/records';
import { CollageItemImage } from './CollageItemImage';
import { useShownPlacement } from './useShownPlacement';

type Props = {
  item: Item;
  placement: CollagePlacement;
  livePlacement: SharedValue<CollagePlacement | null>;
  canvasWidth: number;
  isSelected: boolean;
  onSelect: () => void;
  onChange: (placement: CollagePlacement) => void;
};

const ACCESSIBILITY_ACTIONS: { name: string; label: string; change: PlacementChange }[] = [
  { name: 'moveLeft', label: 'Move left', change: { x: -0.05 } },
  { name: 'moveRight', label: 'Move right', change: { x: 0.05 } },
  { name: 'moveUp', label: 'Move up', change: { y: -0.05 } },
  { name: 'moveDown', label: 'Move down', change: { y: 0.05 } },
  { name: 'enlarge', label: 'Make larger', change: { scale: 1.15 } },
  { name: 'shrink', label: 'Make smaller', change: { scale: 1 / 1.15 } },
  { name: 'rotateLeft', label: 'Rotate left', change: { rotation: -15 } },
  { name: 'rotateRight', label: 'Rotate right', change: { rotation: 15 } },
];

/** The image is laid out once, with its longer side at this fraction of the canvas width, and then scaled. */
const BASE_SIDE = 0.7;

function describePosition({ x, y }: CollagePlacement): string {
  return `${Math.round(x * 100)}% across, ${Math.round(y * 100)}% down`;
}

export function CanvasItem({
  item,
  placement,
  livePlacement,
  canvasWidth,
  isSelected,
  onSelect,
  onChange,
}: Props): ReactElement {
  const aspectRatio = getItemAspectRatio(item);
  const baseWidth = BASE_SIDE * canvasWidth * Math.min(1, aspectRatio);
  const baseHeight = baseWidth / aspectRatio;

  const shownPlacement = useShownPlacement(placement, livePlacement);
  const itemStyle = useAnimatedStyle(() => {
    const { x, y, width, rotation } = shownPlacement.get();
    return {
      transform: [
        { translateX: x * canvasWidth - baseWidth / 2 },
        { translateY: (y * canvasWidth) / CANVAS_ASPECT_RATIO - baseHeight / 2 },
        { rotate: `${rotation}deg` },
        { scale: (width * canvasWidth) / baseWidth },
      ],
    };
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    onSelect();
    const action = ACCESSIBILITY_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) onChange(changePlacement(placement, aspectRatio, action.change));
  }

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={getItemName(item)}
      aria-selected={isSelected}
      aria-valuetext={describePosition(placement)}
      accessibilityActions={[
        { name: 'activate' },
        ...ACCESSIBILITY_ACTIONS.map(({ name, label }) => ({ name, label })),
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      style={[styles.item, { width: baseWidth, height: baseHeight }, itemStyle]}
    >
      <CollageItemImage item={item} imageSize="full" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute', left: 0, top: 0 },
});
