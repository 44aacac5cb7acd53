import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSyncStatus } from '../../stores/useSyncStatus';
import { colors } from '../../styles/colors';

/** Pull to refresh, for a list's `refreshControl` prop. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { syncNow } = useSyncStatus();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await syncNow();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textSecondary}
      colors={[colors.textPrimary]}
      onRefresh={() => void refreshRecords()}
    />
  );
}
