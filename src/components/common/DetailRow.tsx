import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';

type Props = { label: string; value: string | ReactElement[] };

/** A label and its value. An empty value shows a dash. */
export function DetailRow({ label, value }: Props): ReactElement {
  const content = value.length === 0 ? '—' : value;
  return (
    <View style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <View style={styles.value}>
        {typeof content === 'string' ? (
          <AppText variant="bodyMedium" style={styles.text}>
            {content}
          </AppText>
        ) : (
          content
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  text: { flexShrink: 1, textAlign: 'right' },
});
