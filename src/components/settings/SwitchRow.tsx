import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playSelectionHaptic } from '../../services/haptics';
import { colors } from '../../styles/colors';
import { layoutStyles } from '../../styles/layoutStyles';
import { radii, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_BORDER_WIDTH = 1.5;
const TRACK_PADDING = 2.5;
const ANIMATION_DURATION_MS = 150;

type Props = { label: string; accessibilityLabel: string; isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ label, accessibilityLabel, isOn, onChange }: Props): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) }],
  }));

  function handlePress(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      onPress={handlePress}
      style={switchRowStyle}
    >
      <AppText variant="bodyMedium" style={layoutStyles.fill}>
        {label}
      </AppText>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * (TRACK_PADDING + TRACK_BORDER_WIDTH),
    padding: TRACK_PADDING,
    borderRadius: radii.round,
    borderWidth: TRACK_BORDER_WIDTH,
    borderColor: colors.control,
    backgroundColor: colors.tile,
  },
  activeTrack: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.control,
  },
  activeThumb: { backgroundColor: colors.surface },
});

export const switchRowStyle = styles.row;
