import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { RowIcon } from './RowIcon';

type Props = { icon: IconName; title: string; value?: string; isDestructive?: boolean; onPress: () => void };

export function SettingsRow({ icon, title, value, isDestructive, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={value ? `${title}, ${value}` : title} onPress={onPress} style={styles.row}>
      <RowIcon name={icon} tone={isDestructive ? 'danger' : 'neutral'} />
      <AppText variant="bodyMedium" color={isDestructive ? 'danger' : 'textPrimary'} style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
        {value}
      </AppText>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1, marginHorizontal: spacing.sm },
  value: { flex: 1, textAlign: 'right' },
});
