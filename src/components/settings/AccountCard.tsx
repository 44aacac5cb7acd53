import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../stores/recordHooks';
import { useSyncStatus, type SyncStatus } from '../../stores/useSyncStatus';
import { useUnsentWork } from '../../stores/useUnsentWork';
import { colors } from '../../styles/colors';
import { layoutStyles } from '../../styles/layoutStyles';
import { radii, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';

function describeSync({ isOnline, syncError }: SyncStatus, unsentWork: string | null): [IconName, string] {
  if (unsentWork) return ['cloud-upload-outline', `${unsentWork} waiting to sync`];
  if (!isOnline) return ['cloud-off-outline', 'You’re offline'];
  if (syncError) return ['cloud-alert', 'Can’t sync right now'];
  return ['cloud-check-outline', 'Everything is synced'];
}

export function AccountCard(): ReactElement {
  const { email } = useUser();
  const [syncIcon, syncDescription] = describeSync(useSyncStatus(), useUnsentWork());

  return (
    <Card accessible style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="subtitle" maxFontSizeMultiplier={1}>
          {email.charAt(0).toUpperCase()}
        </AppText>
      </View>
      <View style={styles.details}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </AppText>
        <View style={styles.syncStatus}>
          <Icon name={syncIcon} size={16} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={layoutStyles.fill}>
            {syncDescription}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  details: { flex: 1, gap: 2 },
  syncStatus: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
