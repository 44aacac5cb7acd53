import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWearToday } from '../../components/calendar/useWearToday';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { DetailTitle } from '../../components/common/DetailTitle';
import { IconButton } from '../../components/common/IconButton';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { SectionHeader } from '../../components/common/SectionHeader';
import { StackHeader } from '../../components/common/StackHeader';
import { StatisticsCard } from '../../components/common/StatisticsCard';
import { useTitleVisibility } from '../../components/common/useTitleVisibility';
import { OutfitHero } from '../../components/outfit/OutfitHero';
import { OutfitItemRow } from '../../components/outfit/OutfitItemRow';
import { ShareLinkSheet } from '../../components/outfit/ShareLinkSheet';
import { ToolRow } from '../../components/outfit/ToolRow';
import { formatShortDate } from '../../domain/dates';
import { getDuplicateFields, isOutfitIncomplete } from '../../domain/outfits';
import { formatCount, formatSeasons, formatTerms } from '../../domain/vocabulary';
import { getOutfitWear } from '../../domain/wearStatistics';
import { playSuccessHaptic } from '../../services/haptics';
import { useActiveShareLink, useItemsByIds } from '../../stores/outfitHooks';
import { useRecord, useRecordActions } from '../../stores/recordHooks';
import { useIsOnline } from '../../stores/useSyncStatus';
import { useToast } from '../../stores/useToast';
import { useWearStatistics } from '../../stores/useWearStatistics';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import type { StackScreenProps } from '../../types/navigation';
import type { Outfit } from '../../types/records';

type Props = StackScreenProps<'OutfitDetail'>;

export function OutfitDetailScreen(props: Props): ReactElement {
  const outfit = useRecord('outfit', props.route.params.outfitId);
  return outfit ? <OutfitDetail {...props} outfit={outfit} /> : <MissingRecordScreen recordName="outfit" />;
}

function describeDeletion(isShared: boolean, isOnline: boolean): string {
  const description = 'Its collage is deleted too. Your items and your calendar stay as they are.';
  if (!isShared) return description;
  return `${description} Its link stops working${isOnline ? '' : ' once you’re back online'}.`;
}

function OutfitDetail({ navigation, outfit }: Props & { outfit: Outfit }): ReactElement {
  const outfitId = outfit.id;
  const items = useItemsByIds(outfit.itemIds);
  const isShared = useActiveShareLink(outfitId) !== undefined;
  const isOnline = useIsOnline();
  const { wearCount, lastWornOn } = getOutfitWear(useWearStatistics(), outfitId);
  const { createRecord, deleteRecords } = useRecordActions();
  const { showToast } = useToast();
  const wearToday = useWearToday();
  const [openSheet, setOpenSheet] = useState<'share' | 'delete' | null>(null);
  const { isTitleHidden, handleTitleLayout, handleScroll } = useTitleVisibility();
  const isIncomplete = isOutfitIncomplete(items);
  const isEmpty = items.length === 0;
  const tags = [formatTerms(outfit.occasions), formatSeasons(outfit.seasons)].filter(Boolean).join(' · ');
  const editOutfit = (): void => navigation.navigate('OutfitBuilder', { outfitId });

  function duplicateOutfit(): void {
    const duplicateId = createRecord('outfit', getDuplicateFields(outfit));
    playSuccessHaptic();
    showToast({ message: 'Outfit duplicated' });
    navigation.replace('OutfitDetail', { outfitId: duplicateId });
  }

  function deleteOutfit(): void {
    navigation.goBack();
    deleteRecords('outfit', [outfitId]);
    showToast({ message: 'Outfit deleted' });
  }

  return (
    <Screen>
      <StackHeader title={isTitleHidden ? outfit.name : undefined}>
        <IconButton icon="trash-can-outline" label="Delete" onPress={() => setOpenSheet('delete')} />
      </StackHeader>
      <ScreenScrollView onScroll={handleScroll}>
        <OutfitHero outfit={outfit} isIncomplete={isIncomplete} isShared={isShared} onAddItems={editOutfit} />
        <DetailTitle title={outfit.name} subtitle={tags} onEdit={editOutfit} onLayout={handleTitleLayout} />
        <ToolRow
          tools={[
            {
              icon: 'view-dashboard-edit-outline',
              label: 'Make collage',
              isDisabled: isEmpty,
              onPress: () => navigation.navigate('Collage', { outfitId }),
            },
            { icon: 'link-variant', label: 'Share link', onPress: () => setOpenSheet('share') },
            {
              icon: 'auto-fix',
              label: 'Try on',
              isDisabled: isEmpty,
              onPress: () => navigation.navigate('TryOn', { itemIds: outfit.itemIds }),
            },
            { icon: 'content-copy', label: 'Duplicate', isDisabled: isIncomplete, onPress: duplicateOutfit },
          ]}
        />
        <StatisticsCard
          statistics={[
            { label: 'Wears', value: wearCount.toLocaleString() },
            { label: 'Last worn', value: lastWornOn ? formatShortDate(lastWornOn) : 'Never' },
          ]}
        />
        <View style={styles.items}>
          <SectionHeader title={formatCount(items.length, 'item')} />
          {items.map((item) => (
            <OutfitItemRow
              key={item.id}
              item={item}
              onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
            />
          ))}
        </View>
      </ScreenScrollView>
      <BottomBar>
        <Button
          icon="calendar-check-outline"
          label="Log as worn today"
          isDisabled={isEmpty}
          onPress={() => wearToday({ outfit })}
          style={layoutStyles.fill}
        />
      </BottomBar>
      <ShareLinkSheet outfit={outfit} isOpen={openSheet === 'share'} onClose={() => setOpenSheet(null)} />
      <ConfirmSheet
        title={`Delete “${outfit.name}”?`}
        description={describeDeletion(isShared, isOnline)}
        confirmLabel="Delete outfit"
        isOpen={openSheet === 'delete'}
        onConfirm={deleteOutfit}
        onClose={() => setOpenSheet(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  items: { gap: spacing.sm },
});
