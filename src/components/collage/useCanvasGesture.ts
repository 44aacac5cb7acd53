import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  CANVAS_ASPECT_RATIO,
  changePlacement,
  findItemIdAtPoint,
  type PlacementChange,
} from '../../domain/collage/canvas';
import { sizes } from '../../styles/metrics';
import type { CollagePlacement } from '../../types/records';

type Options = {
  canvasWidth: number;
  /** Back to front. */
  placements: CollagePlacement[];
  aspectRatios: Record<string, number>;
  selectedItemId: string | null;
  onSelect: (itemId: string | null) => void;
  onChange: (placement: CollagePlacement) => void;
};

type CanvasGesture = {
  gesture: ComposedGesture;
  /** The placement of the item under the fingers; null while none is being changed. */
  livePlacement: SharedValue<CollagePlacement | null>;
};

const MIN_DRAG_DISTANCE = 3;

/**
 * One gesture covers the whole canvas, so that a second finger can land anywhere to pinch or rotate a small
 * item. It runs on the UI thread and calls `onChange` once, when the last finger lifts.
 */
export function useCanvasGesture(options: Options): CanvasGesture {
  const { canvasWidth, placements, aspectRatios, selectedItemId, onSelect, onChange } = options;
  const canvasHeight = canvasWidth / CANVAS_ASPECT_RATIO;
  const livePlacement = useSharedValue<CollagePlacement | null>(null);
  const touchedItemId = useSharedValue<string | null>(null);
  const activeGestureCount = useSharedValue(0);

  // The live placement stays until the saved one is rendered, so that the item never jumps back for a frame.
  useEffect(() => {
    if (activeGestureCount.get() === 0) livePlacement.set(null);
  }, [placements, activeGestureCount, livePlacement]);

  const findItemId = (touch: { x: number; y: number }): string | null => {
    'worklet';
    const point = { x: touch.x / canvasWidth, y: touch.y / canvasHeight };
    return findItemIdAtPoint(placements, aspectRatios, point, sizes.touchTarget / canvasWidth);
  };

  const applyChange = (change: PlacementChange): void => {
    'worklet';
    const itemId = touchedItemId.get() ?? selectedItemId;
    const placement = [livePlacement.get(), ...placements].find((candidate) => candidate?.itemId === itemId);
    if (placement) livePlacement.set(changePlacement(placement, aspectRatios[placement.itemId] ?? 1, change));
  };

  const startGesture = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  };

  const endGesture = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    const placement = livePlacement.get();
    if (activeGestureCount.get() === 0 && placement) scheduleOnRN(onChange, placement);
  };

  const pan = Gesture.Pan()
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onBegin((event) => {
      const itemId = findItemId(event);
      touchedItemId.set(itemId);
      if (itemId !== null) scheduleOnRN(onSelect, itemId);
    })
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) => {
      if (touchedItemId.get() !== null) applyChange({ x: changeX / canvasWidth, y: changeY / canvasHeight });
    })
    .onEnd(endGesture);
  const pinch = Gesture.Pinch()
    .onStart(startGesture)
    .onChange(({ scaleChange }) => applyChange({ scale: scaleChange }))
    .onEnd(endGesture);
  const rotation = Gesture.Rotation()
    .onStart(startGesture)
    .onChange(({ rotationChange }) => applyChange({ rotation: (rotationChange * 180) / Math.PI }))
    .onEnd(endGesture);
  const tap = Gesture.Tap()
    .maxDistance(MIN_DRAG_DISTANCE)
    .onEnd((event) => {
      if (findItemId(event) === null) scheduleOnRN(onSelect, null);
    });

  return { gesture: Gesture.Simultaneous(pan, pinch, rotation, tap), livePlacement };
}
