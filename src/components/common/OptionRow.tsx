import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  title: string;
  description?: string;
  onPress: () => void;
  /** Set on the rows of a single choice, which show a check mark in place of the chevron. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

/** A row of an option sheet: an icon, a title and a line of help. */
export function OptionRow({
  icon,
  title,
  description,
  onPress,
  isSelected,
  isDestructive,
  isDisabled,
}: Props): ReactElement {
  const isChoice = isSelected !== undefined;
  const color = isDestructive ? 'danger' : 'textPrimary';
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      aria-label={title}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, description !== undefined && styles.tallRow, isSelected && styles.selectedRow]}
    >
      <View style={styles.iconCircle}>
        <Icon name={icon} color={color} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={color} numberOfLines={2}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="check" />}
      {!isChoice && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.tile,
  },
  tallRow: { paddingVertical: spacing.md },
  selectedRow: { backgroundColor: colors.accentMuted },
  iconCircle: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
});
