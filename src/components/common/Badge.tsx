import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export const TONES = {
  neutral: { backgroundColor: colors.tile, contentColor: 'textPrimary' },
  accent: { backgroundColor: colors.accentMuted, contentColor: 'textPrimary' },
  danger: { backgroundColor: colors.dangerMuted, contentColor: 'danger' },
  success: { backgroundColor: colors.successMuted, contentColor: 'success' },
} as const;

type Props = { label: string; icon?: IconName; tone?: keyof typeof TONES };

export function Badge({ label, icon, tone = 'neutral' }: Props): ReactElement {
  const { backgroundColor, contentColor } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={contentColor} />}
      <AppText variant="captionMedium" color={contentColor} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
