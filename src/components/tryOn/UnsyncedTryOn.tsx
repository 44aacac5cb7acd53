import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../stores/useSyncStatus';
import { radii, spacing } from '../../styles/metrics';
import { EmptyState } from '../common/EmptyState';
import { MissingRecordScreen } from '../common/MissingRecordScreen';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';
import { StackHeader } from '../common/StackHeader';

/** A notification can open a try-on that this device has not pulled, so it syncs before calling it gone. */
export function UnsyncedTryOn(): ReactElement {
  const { isOnline, syncError, syncNow } = useSyncStatus();
  const [hasTriedSync, setHasTriedSync] = useState(false);

  useEffect(() => {
    void syncNow().then(() => setHasTriedSync(true));
  }, [syncNow]);

  if (hasTriedSync && isOnline && !syncError) return <MissingRecordScreen recordName="preview" />;
  return (
    <Screen>
      <StackHeader title="Preview" />
      {hasTriedSync ? (
        <EmptyState
          icon="cloud-off-outline"
          title="Can’t load this preview"
          message={syncError ?? 'Check your connection and try again.'}
          action={{ label: 'Retry', onPress: syncNow }}
        />
      ) : (
        <Skeleton style={styles.skeleton} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { aspectRatio: 3 / 4, margin: spacing.gutter, borderRadius: radii.card },
});
