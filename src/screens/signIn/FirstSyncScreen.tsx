import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { useSession } from '../../stores/useSession';
import { useSyncStatus } from '../../stores/useSyncStatus';
import { useUnsentWork } from '../../stores/useUnsentWork';
import { layoutStyles } from '../../styles/layoutStyles';
import { radii, sizes, spacing } from '../../styles/metrics';

const COLUMN_INDEXES = [0, 1, 2];
const ROW_INDEXES = [0, 1, 2, 3, 4];

/** Stands in for the tabs until the wardrobe has been downloaded once. */
export function FirstSyncScreen(): ReactElement {
  const { isOnline, syncError, syncNow } = useSyncStatus();
  const { signOut } = useSession();
  const unsentWork = useUnsentWork();

  if (!isOnline || syncError) {
    return (
      <Screen>
        <EmptyState
          icon="cloud-off-outline"
          title={isOnline ? 'We couldn’t load your closet' : 'You’re offline'}
          message="Hemline needs a connection once to bring your closet to this phone."
          action={{ label: 'Retry', onPress: () => void syncNow() }}
        >
          {/* Signing out would erase the work that an expired session left on this phone. */}
          {unsentWork === null && <Button variant="text" label="Sign out" onPress={() => void signOut()} />}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <View accessible role="progressbar" aria-label="Loading your closet" style={styles.content}>
        <Skeleton style={styles.title} />
        <Skeleton style={styles.searchField} />
        <View style={layoutStyles.row}>
          {COLUMN_INDEXES.map((index) => (
            <Skeleton key={index} style={styles.pill} />
          ))}
        </View>
        {ROW_INDEXES.map((rowIndex) => (
          <View key={rowIndex} style={layoutStyles.row}>
            {COLUMN_INDEXES.map((index) => (
              <Skeleton key={index} style={styles.tile} />
            ))}
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.gridGap, overflow: 'hidden', padding: spacing.gutter },
  title: { width: 170, height: 30, marginBottom: spacing.xs },
  searchField: { height: sizes.touchTarget },
  pill: { width: 84, height: 36, marginVertical: spacing.xs, borderRadius: radii.round },
  tile: { flex: 1, aspectRatio: 1 },
});
