import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from '../../services/haptics';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** When selected, `pill` turns yellow; `toggle` and `outline` turn dark. */
  variant?: 'pill' | 'toggle' | 'outline';
  /** Leave undefined for a chip that is an action and not a choice. */
  isSelected?: boolean;
  count?: number;
  leading?: ReactNode;
  trailingIcon?: IconName;
  isDisabled?: boolean;
};

export function Chip({
  label,
  onPress,
  variant = 'toggle',
  isSelected,
  count,
  leading,
  trailingIcon,
  isDisabled,
}: Props): ReactElement {
  const isDark = isSelected && variant !== 'pill';
  const isChoice = isSelected !== undefined && variant !== 'outline';
  const contentColor = isDark ? 'textInverse' : 'textPrimary';

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={isChoice ? 'checkbox' : 'button'}
      aria-checked={isChoice ? isSelected : undefined}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          variant === 'outline' && styles.outline,
          isSelected && (isDark ? styles.dark : styles.accent),
        ]}
      >
        {leading}
        <AppText
          variant="captionMedium"
          color={contentColor}
          numberOfLines={1}
          style={[styles.label, variant !== 'outline' && styles.largeLabel]}
        >
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="caption" color={isSelected ? contentColor : 'textSecondary'}>
            {count}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} color={contentColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: colors.tile,
  },
  outline: {
    minHeight: 32,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: 'transparent',
  },
  accent: { backgroundColor: colors.accent },
  dark: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 14 },
});
