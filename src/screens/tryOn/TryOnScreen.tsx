import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { Sheet } from '../../components/common/Sheet';
import { StackHeader } from '../../components/common/StackHeader';
import { ItemPickerStep } from '../../components/outfit/ItemPickerStep';
import { PersonPhotoBox } from '../../components/tryOn/PersonPhotoBox';
import { RecentTryOns } from '../../components/tryOn/RecentTryOns';
import { TryOnItemsBox } from '../../components/tryOn/TryOnItemsBox';
import { TryOnQuotaBadge } from '../../components/tryOn/TryOnQuotaBadge';
import { TryOnTips } from '../../components/tryOn/TryOnTips';
import { LIMITS } from '../../domain/limits';
import { formatResetTime } from '../../domain/resetTime';
import { chooseTryOnItems, isTryOnPending } from '../../domain/tryOn';
import { hasErrorCode } from '../../services/api/apiError';
import { getErrorCodeMessage, getErrorMessage } from '../../services/api/errorMessages';
import { useItemsByIds } from '../../stores/outfitHooks';
import { useSelectedPersonPhoto, useTryOn, useTryOnJobs, useTryOnQuota } from '../../stores/tryOnHooks';
import { useIsOnline } from '../../stores/useSyncStatus';
import { useToast } from '../../stores/useToast';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import type { StackScreenProps } from '../../types/navigation';

export function TryOnScreen({ navigation, route }: StackScreenProps<'TryOn'>): ReactElement {
  const { startTryOn, isStarting, isUploadingPhoto } = useTryOn();
  const quota = useTryOnQuota();
  const photo = useSelectedPersonPhoto();
  const jobs = useTryOnJobs();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const [isPickingItems, setIsPickingItems] = useState(false);
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);

  const requestedItems = useItemsByIds(route.params?.itemIds ?? []);
  const items = chooseTryOnItems(requestedItems);
  const itemIds = items.map((item) => item.id);
  const pendingJob = jobs.find(isTryOnPending);

  const selectItems = (selectedIds: string[]): void => navigation.setParams({ itemIds: selectedIds });
  const openJob = (jobId: string): void => navigation.navigate('TryOnResult', { jobId });
  const closePicker = (): void => setIsPickingItems(false);
  usePreventRemove(isPickingItems, closePicker);

  async function generatePreview(): Promise<void> {
    if (!photo) return;
    try {
      const jobId = await startTryOn(photo.imageKey, itemIds);
      if (navigation.isFocused()) openJob(jobId);
    } catch (error) {
      if (hasErrorCode(error, 'try_on_limit_reached')) setIsLimitSheetOpen(true);
      else showToast({ message: getErrorMessage(error), actionLabel: 'Retry', onAction: generatePreview });
    }
  }

  if (isPickingItems) {
    return (
      <ItemPickerStep
        selectedIds={itemIds}
        maxCount={LIMITS.tryOnItemCount}
        onChange={selectItems}
        onDone={closePicker}
      />
    );
  }
  return (
    <Screen>
      <StackHeader title="Try on" />
      <ScreenScrollView>
        {!isOnline && <Banner tone="neutral" icon="cloud-off-outline" message="Try-on needs a connection" />}
        {pendingJob && (
          <Banner
            icon="timer-sand"
            message="Your preview is in progress"
            onPress={() => openJob(pendingJob.id)}
          />
        )}
        <View style={styles.introduction}>
          <AppText color="textSecondary" style={layoutStyles.fill}>
            Preview a look on you
          </AppText>
          <View>{quota && <TryOnQuotaBadge remainingCount={quota.remainingCount} />}</View>
        </View>
        <View style={styles.selection}>
          <PersonPhotoBox />
          <TryOnItemsBox
            items={items}
            omittedCount={requestedItems.length - items.length}
            onPickItems={() => setIsPickingItems(true)}
            onSelectOutfit={selectItems}
          />
        </View>
        {jobs.length > 0 && <RecentTryOns jobs={jobs} onPressJob={(job) => openJob(job.id)} />}
        <TryOnTips />
      </ScreenScrollView>
      <BottomBar>
        <Button
          icon="auto-fix"
          label="Generate"
          isLoading={isStarting}
          isDisabled={!photo || items.length === 0 || !isOnline || isUploadingPhoto}
          onPress={generatePreview}
          style={layoutStyles.fill}
        />
      </BottomBar>
      {quota && (
        <Sheet
          title="That’s all for today"
          description={`${getErrorCodeMessage('try_on_limit_reached')} The limit resets ${formatResetTime(quota.resetsAt)}.`}
          isOpen={isLimitSheetOpen}
          onClose={() => setIsLimitSheetOpen(false)}
        >
          <Button variant="neutral" label="Got it" onPress={() => setIsLimitSheetOpen(false)} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  selection: { flexDirection: 'row', gap: spacing.md },
});
