import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useCurrentToast } from '../../stores/useToast';
import { colors } from '../../styles/colors';
import { radii, shadows, spacing } from '../../styles/metrics';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = { label: string; onPress: () => void };

/** Clears a toast of two lines at 130% text size. */
const TOAST_CLEARANCE = 88;

/** Moves up while a toast is shown, which would otherwise cover it. */
export function FloatingAddButton({ label, onPress }: Props): ReactElement {
  const offset = useCurrentToast() ? -TOAST_CLEARANCE : 0;
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: withTiming(offset) }] }), [offset]);
  return (
    <Animated.View style={[styles.container, offsetStyle]}>
      <Touchable aria-label={label} onPress={onPress} style={styles.button}>
        <Icon name="plus" size={28} />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: spacing.gutter, bottom: spacing.gutter },
  button: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
});
