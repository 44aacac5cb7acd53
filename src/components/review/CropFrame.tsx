import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { moveCrop, moveCropCorner, type CropCorner } from '../../domain/cropGeometry';
import { colors } from '../../styles/colors';
import { sizes } from '../../styles/metrics';
import type { BoundingBox } from '../../types/uploads';

const ACCESSIBILITY_STEP_FRACTION = 0.05;
const BRACKET_SIZE = 24;
const BRACKET_WIDTH = 4;

/** How far a handle's touch target reaches beyond the photo; the parent leaves this much room. */
export const HANDLE_OVERHANG = sizes.touchTarget / 2;

const CORNERS: CropCorner[] = [
  { verticalEdge: 'top', horizontalEdge: 'left' },
  { verticalEdge: 'top', horizontalEdge: 'right' },
  { verticalEdge: 'bottom', horizontalEdge: 'left' },
  { verticalEdge: 'bottom', horizontalEdge: 'right' },
];

type Props = { crop: SharedValue<BoundingBox>; width: number; height: number };

function CornerHandle({ crop, width, height, corner }: Props & { corner: CropCorner }): ReactElement {
  const isLeft = corner.horizontalEdge === 'left';
  const isTop = corner.verticalEdge === 'top';
  const startCrop = useSharedValue<BoundingBox | null>(null);
  const pan = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => startCrop.set(crop.get()))
    .onUpdate(({ translationX, translationY }) =>
      crop.set(
        moveCropCorner(startCrop.get() ?? crop.get(), corner, translationX / width, translationY / height),
      ),
    );
  const positionStyle = useAnimatedStyle(() => {
    const box = crop.get();
    return {
      transform: [
        { translateX: (box.x + (isLeft ? 0 : box.width)) * width },
        { translateY: (box.y + (isTop ? 0 : box.height)) * height },
      ],
    };
  });

  function adjustCorner({ nativeEvent }: AccessibilityActionEvent): void {
    const outwardStep =
      nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP_FRACTION : -ACCESSIBILITY_STEP_FRACTION;
    crop.set(
      moveCropCorner(
        crop.get(),
        corner,
        isLeft ? -outwardStep : outwardStep,
        isTop ? -outwardStep : outwardStep,
      ),
    );
  }

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        accessible
        // iOS gives the adjustable trait for this prop, but not for role="slider".
        accessibilityRole="adjustable"
        aria-label={`${isTop ? 'Top' : 'Bottom'} ${corner.horizontalEdge} corner`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={adjustCorner}
        style={[styles.handle, positionStyle]}
      >
        <View style={[styles.bracket, styles[corner.horizontalEdge], styles[corner.verticalEdge]]} />
      </Animated.View>
    </GestureDetector>
  );
}

/** Dims a photo of `width` by `height` outside `crop`, which is moved by its inside and resized by its corners. */
export function CropFrame({ crop, width, height }: Props): ReactElement {
  const pan = Gesture.Pan()
    .minDistance(0)
    .onChange(({ changeX, changeY }) => crop.set(moveCrop(crop.get(), changeX / width, changeY / height)));
  const scrimStyle = useAnimatedStyle(() => {
    const box = crop.get();
    return {
      borderLeftWidth: box.x * width,
      borderTopWidth: box.y * height,
      borderRightWidth: Math.max(0, 1 - box.x - box.width) * width,
      borderBottomWidth: Math.max(0, 1 - box.y - box.height) * height,
    };
  });

  return (
    // Android delivers no touch outside a parent's bounds, so this view includes the handles' overhang.
    <View
      style={[styles.container, { width: width + 2 * HANDLE_OVERHANG, height: height + 2 * HANDLE_OVERHANG }]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <GestureDetector gesture={pan}>
          <View collapsable={false} style={styles.window}>
            <View style={styles.columnGuides} />
            <View style={styles.rowGuides} />
          </View>
        </GestureDetector>
      </Animated.View>
      {CORNERS.map((corner) => (
        <CornerHandle
          key={corner.verticalEdge + corner.horizontalEdge}
          crop={crop}
          width={width}
          height={height}
          corner={corner}
        />
      ))}
    </View>
  );
}

const BRACKET_OFFSET = HANDLE_OVERHANG - BRACKET_WIDTH;
const guideStyle = { position: 'absolute', borderColor: colors.surface, opacity: 0.4 } as const;

const styles = StyleSheet.create({
  container: { position: 'absolute', padding: HANDLE_OVERHANG },
  scrim: { flex: 1, borderColor: colors.scrim },
  window: { flex: 1, borderWidth: 1.5, borderColor: colors.surface },
  columnGuides: {
    ...guideStyle,
    top: 0,
    bottom: 0,
    left: '33.3%',
    right: '33.3%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  rowGuides: {
    ...guideStyle,
    left: 0,
    right: 0,
    top: '33.3%',
    bottom: '33.3%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  handle: { position: 'absolute', top: 0, left: 0, width: sizes.touchTarget, height: sizes.touchTarget },
  bracket: { position: 'absolute', width: BRACKET_SIZE, height: BRACKET_SIZE, borderColor: colors.accent },
  left: { left: BRACKET_OFFSET, borderLeftWidth: BRACKET_WIDTH },
  right: { right: BRACKET_OFFSET, borderRightWidth: BRACKET_WIDTH },
  top: { top: BRACKET_OFFSET, borderTopWidth: BRACKET_WIDTH },
  bottom: { bottom: BRACKET_OFFSET, borderBottomWidth: BRACKET_WIDTH },
});
