import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { ItemImage } from '../../components/common/ItemImage';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { Touchable } from '../../components/common/Touchable';
import { BeforeAfterSlider } from '../../components/tryOn/BeforeAfterSlider';
import { SavePreviewButton } from '../../components/tryOn/SavePreviewButton';
import { TryOnFailure } from '../../components/tryOn/TryOnFailure';
import { TryOnProgress } from '../../components/tryOn/TryOnProgress';
import { UnsyncedTryOn } from '../../components/tryOn/UnsyncedTryOn';
import { getItemName } from '../../domain/vocabulary';
import { useItemsByIds } from '../../stores/outfitHooks';
import { useRecord, useRecordActions } from '../../stores/recordHooks';
import { spacing } from '../../styles/metrics';
import type { StackScreenProps } from '../../types/navigation';
import type { TryOnJob } from '../../types/records';

export function TryOnResultScreen({ navigation, route }: StackScreenProps<'TryOnResult'>): ReactElement {
  const { deleteRecords, deleteRecordsWithUndo } = useRecordActions();
  const insets = useSafeAreaInsets();
  // A discarded job stays on screen during the closing animation.
  const [discardedJob, setDiscardedJob] = useState<TryOnJob>();
  const job = useRecord('tryOnJob', route.params.jobId) ?? discardedJob;
  const items = useItemsByIds(job?.itemIds ?? []);
  if (!job) return <UnsyncedTryOn />;

  const discardPreview = (): void => {
    setDiscardedJob(job);
    deleteRecordsWithUndo('tryOnJob', [job.id], 'Preview discarded');
    navigation.goBack();
  };

  const tryAgain = (): void => {
    setDiscardedJob(job);
    deleteRecords('tryOnJob', [job.id]);
    navigation.popTo('TryOn', { itemIds: job.itemIds });
  };

  if (job.status === 'failed') {
    return (
      <Screen>
        <StackHeader title="Preview">
          <IconButton icon="trash-can-outline" label="Discard" onPress={discardPreview} />
        </StackHeader>
        <TryOnFailure job={job} onTryAgain={tryAgain} />
      </Screen>
    );
  }
  if (!job.resultImageKey) {
    return (
      <Screen>
        <StackHeader title="Preview" />
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <TryOnProgress job={job} />
        </View>
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title="Preview" />
      <View style={styles.content}>
        <BeforeAfterSlider beforeImageKey={job.personImageKey} afterImageKey={job.resultImageKey} />
        <View style={styles.items}>
          {items.map((item) => (
            <Touchable
              key={item.id}
              aria-label={getItemName(item)}
              onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
            >
              <ItemImage item={item} style={styles.item} />
            </Touchable>
          ))}
        </View>
        <AppText variant="caption" color="textSecondary" isCentered>
          A preview shows color and proportion, not fit.
        </AppText>
      </View>
      <BottomBar>
        <Button variant="neutral" label="Discard" onPress={discardPreview} />
        <SavePreviewButton imageKey={job.resultImageKey} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  items: { flexDirection: 'row', justifyContent: 'center', gap: spacing.gridGap },
  item: { width: 56 },
});
