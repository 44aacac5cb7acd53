import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors } from '../../styles/colors';
import { radii, shadows, sizes, spacing } from '../../styles/metrics';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { StoredImage } from '../common/StoredImage';

type Props = { beforeImageKey: string; afterImageKey: string };

/** Leaves the person, who stands in the middle, in the new clothes. */
const INITIAL_FRACTION = 0.25;
const ACCESSIBILITY_STEP = 0.25;
const DEFAULT_ASPECT_RATIO = 3 / 4;

/** Shows the largest frame that fits its parent, with the original photo left of a draggable divider. */
export function BeforeAfterSlider({ beforeImageKey, afterImageKey }: Props): ReactElement {
  const [availableSize, setAvailableSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const width = Math.min(availableSize.width, availableSize.height * aspectRatio);
  const frameSize = { width, height: width / aspectRatio };

  const fraction = useSharedValue(INITIAL_FRACTION);
  const dragGesture = Gesture.Pan()
    .minDistance(0)
    .onBegin((event) => fraction.set(withTiming(clamp(event.x / width, 0, 1))))
    .onUpdate((event) => fraction.set(clamp(event.x / width, 0, 1)));
  const beforeStyle = useAnimatedStyle(() => ({ width: fraction.get() * width }));
  const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: fraction.get() * width }] }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    fraction.set(clamp(fraction.get() + step, 0, 1));
  }

  return (
    <View style={styles.container} onLayout={(event) => setAvailableSize(event.nativeEvent.layout)}>
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Before and after"
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={handleAccessibilityAction}
          style={[styles.frame, frameSize]}
        >
          <View style={styles.layer}>
            <StoredImage
              imageKey={afterImageKey}
              size="full"
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              style={frameSize}
            />
          </View>
          <Animated.View style={[styles.layer, beforeStyle]}>
            <StoredImage imageKey={beforeImageKey} size="full" style={frameSize} />
          </Animated.View>
          <Animated.View style={[styles.divider, dividerStyle]}>
            <View style={styles.handle}>
              <Icon name="arrow-left-right" size={20} />
            </View>
          </Animated.View>
          <View style={styles.labels}>
            <Badge label="Before" />
            <Badge label="After" />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.tile },
  layer: { position: 'absolute', top: 0, left: 0, overflow: 'hidden', pointerEvents: 'none' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.md },
});
