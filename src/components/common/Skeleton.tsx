import { useEffect, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';

type Props = { style: StyleProp<ViewStyle> };

const PULSE_DURATION_MS = 800;

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ style }: Props): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.block, style, pulseStyle]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.tile, backgroundColor: colors.tile },
});
