import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  accent: { backgroundColor: colors.accent, contentColor: 'textPrimary' },
  neutral: { backgroundColor: colors.tile, contentColor: 'textPrimary' },
  dark: { backgroundColor: colors.textPrimary, contentColor: 'textInverse' },
  danger: { backgroundColor: colors.danger, contentColor: 'textInverse' },
  text: { backgroundColor: 'transparent', contentColor: 'textPrimary' },
} as const;

/** A disabled main action stays legible, because its label can say what is missing or how long to wait. */
const DISABLED_COLORS = { backgroundColor: colors.tile, contentColor: 'textSecondary' } as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `large` is a screen's action, `medium` a card's, and `small` a pill within a row. */
  size?: 'large' | 'medium' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'accent',
  size = 'large',
  icon,
  isLoading,
  isDisabled,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const isFadedWhenDisabled = size !== 'large' || variant === 'neutral' || variant === 'text';
  const { backgroundColor, contentColor } =
    isDisabled && !isFadedWhenDisabled ? DISABLED_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.touchTarget, !isFadedWhenDisabled && styles.opaque, style]}
    >
      <View style={[styles.surface, styles[size], { backgroundColor }]}>
        {isLoading && <ActivityIndicator size="small" color={colors[contentColor]} />}
        {icon && !isLoading && <Icon name={icon} size={size === 'large' ? 20 : 17} color={contentColor} />}
        <AppText
          variant={size === 'large' ? 'button' : 'captionStrong'}
          color={contentColor}
          isCentered
          style={[styles.label, size !== 'large' && styles.compactLabel]}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  opaque: { opacity: 1 },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: sizes.button, borderRadius: radii.button, paddingHorizontal: spacing.lg },
  medium: { minHeight: sizes.touchTarget, borderRadius: radii.tile, paddingHorizontal: spacing.md },
  small: { minHeight: 36, borderRadius: radii.round, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 14 },
});
