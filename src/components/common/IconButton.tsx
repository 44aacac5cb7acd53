import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, sizes } from '../../styles/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `square` stands beside a large button; `round` and `accent` are filled circles. */
  variant?: 'plain' | 'round' | 'accent' | 'square';
  color?: keyof typeof colors;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
  style,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  round: { borderRadius: radii.round, backgroundColor: colors.tile },
  accent: { borderRadius: radii.round, backgroundColor: colors.accent },
  square: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.button,
    backgroundColor: colors.tile,
  },
});
