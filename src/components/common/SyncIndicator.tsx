import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/vocabulary';
import { useSyncStatus } from '../../stores/useSyncStatus';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A quiet line that appears only while the device is offline or the server cannot be reached. */
export function SyncIndicator(): ReactElement | null {
  const { isOnline, syncError, unsentCount } = useSyncStatus();
  if (isOnline && !syncError) return null;

  const cause = isOnline ? 'Can’t sync right now' : 'Offline';
  const effect =
    unsentCount > 0
      ? `${formatCount(unsentCount, 'change')} waiting to sync`
      : 'changes are kept on this phone';
  return (
    <View aria-live="polite" style={[layoutStyles.row, styles.indicator]}>
      <Icon name="cloud-off-outline" size={16} color="textSecondary" />
      <AppText
        variant="caption"
        color="textSecondary"
        style={layoutStyles.shrink}
      >{`${cause} · ${effect}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
