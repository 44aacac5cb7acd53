import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

type Props = { label?: string; hint?: string; errorMessage?: string | null; children: ReactNode };

/** A form control with its label above and its error below. */
export function Field({ label, hint, errorMessage, children }: Props): ReactElement {
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <View style={styles.labelRow}>
          <AppText variant="captionStrong" color="textSecondary">
            {label}
          </AppText>
          {hint !== undefined && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.hint}>
              {hint}
            </AppText>
          )}
        </View>
      )}
      {children}
      {errorMessage ? (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  hint: { flexShrink: 1 },
});
