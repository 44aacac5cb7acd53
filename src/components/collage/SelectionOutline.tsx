import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { CANVAS_ASPECT_RATIO } from '../../domain/collage/canvas';
import { getItemAspectRatio } from '../../domain/itemImage';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import type { CollagePlacement, Item } from '../../types/records';
import { useShownPlacement } from './useShownPlacement';

type Props = {
  item: Item;
  placement: CollagePlacement;
  livePlacement: SharedValue<CollagePlacement | null>;
  canvasWidth: number;
};

const PADDING = spacing.xs;

/** Drawn above every item, so that it stays whole when the selected one is behind another. */
export function SelectionOutline({ item, placement, livePlacement, canvasWidth }: Props): ReactElement {
  const aspectRatio = getItemAspectRatio(item);
  const shownPlacement = useShownPlacement(placement, livePlacement);
  const outlineStyle = useAnimatedStyle(() => {
    const { x, y, width: itemWidth, rotation } = shownPlacement.get();
    const width = itemWidth * canvasWidth + 2 * PADDING;
    const height = (itemWidth * canvasWidth) / aspectRatio + 2 * PADDING;
    return {
      width,
      height,
      transform: [
        { translateX: x * canvasWidth - width / 2 },
        { translateY: (y * canvasWidth) / CANVAS_ASPECT_RATIO - height / 2 },
        { rotate: `${rotation}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.outline, outlineStyle]} />;
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    left: 0,
    top: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.tile,
    pointerEvents: 'none',
  },
});
