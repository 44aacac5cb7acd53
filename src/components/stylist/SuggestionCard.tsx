import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { hasSameItems } from '../../domain/calendarEntries';
import { isOutfitIncomplete, suggestOutfitName } from '../../domain/outfits';
import { getItemName } from '../../domain/vocabulary';
import { playSuccessHaptic } from '../../services/haptics';
import { useItemsByIds, useOutfits } from '../../stores/outfitHooks';
import { useRecordActions } from '../../stores/recordHooks';
import { useItemSwap } from '../../stores/useItemSwap';
import { useIsOnline } from '../../stores/useSyncStatus';
import { useToast } from '../../stores/useToast';
import { colors } from '../../styles/colors';
import { layoutStyles } from '../../styles/layoutStyles';
import { radii, sizes, spacing } from '../../styles/metrics';
import { useWearToday } from '../calendar/useWearToday';
import { CollageThumbnail } from '../collage/CollageThumbnail';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

type Props = {
  suggestedItemIds: readonly string[];
  /** The reply that holds the suggestion. Today's pick has none. */
  messageId?: string;
};

export function SuggestionCard({ suggestedItemIds, messageId }: Props): ReactElement {
  const navigation = useNavigation();
  const { createRecord } = useRecordActions();
  const { showToast } = useToast();
  const wearToday = useWearToday();
  const isOnline = useIsOnline();
  const { itemIds: swappedItemIds, pendingItemId, swapItem } = useItemSwap(suggestedItemIds, messageId);
  const items = useItemsByIds(swappedItemIds).filter((item) => item.status === 'active');
  const itemIds = items.map((item) => item.id);
  const savedOutfit = useOutfits().find((outfit) => hasSameItems(outfit.itemIds, itemIds));

  if (items.length === 0) {
    return <Banner icon="hanger" tone="neutral" message="These pieces are no longer in your closet" />;
  }

  const openOutfit = (outfitId: string): void => navigation.navigate('OutfitDetail', { outfitId });

  function saveOutfit(): void {
    const fields = { name: suggestOutfitName(items), itemIds, seasons: [], occasions: [] };
    const outfitId = createRecord('outfit', { ...fields, collageImageKey: null, collageLayout: null });
    playSuccessHaptic();
    showToast({ message: 'Saved to Outfits', actionLabel: 'View', onAction: () => openOutfit(outfitId) });
  }

  return (
    <Card role="group" aria-label="Suggested outfit" style={styles.card}>
      <View style={styles.body}>
        <View style={styles.collage}>
          <CollageThumbnail itemIds={itemIds} style={styles.thumbnail} />
        </View>
        <View style={layoutStyles.fill}>
          {items.map((item, index) => (
            <View key={index} style={[styles.row, index > 0 && styles.dividedRow]}>
              <Touchable
                style={styles.name}
                onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
              >
                <AppText variant="captionMedium" numberOfLines={2}>
                  {getItemName(item)}
                </AppText>
              </Touchable>
              {pendingItemId === item.id ? (
                <ActivityIndicator
                  aria-label="Finding another"
                  color={colors.textSecondary}
                  style={styles.swap}
                />
              ) : (
                <IconButton
                  icon="swap-horizontal"
                  color="textSecondary"
                  label={`Swap ${getItemName(item)}`}
                  isDisabled={!isOnline || pendingItemId !== null}
                  style={styles.swap}
                  onPress={() => swapItem(item)}
                />
              )}
            </View>
          ))}
        </View>
      </View>
      <View style={layoutStyles.row}>
        <Button
          variant="neutral"
          size="medium"
          label={savedOutfit ? 'Saved' : 'Save outfit'}
          icon={savedOutfit && 'check'}
          isDisabled={isOutfitIncomplete(items)}
          style={layoutStyles.fill}
          onPress={savedOutfit ? () => openOutfit(savedOutfit.id) : saveOutfit}
        />
        <Button
          size="medium"
          label="Wear today"
          style={layoutStyles.fill}
          onPress={() => wearToday(savedOutfit ? { outfit: savedOutfit } : { itemIds })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 10 },
  body: { flexDirection: 'row', gap: spacing.md },
  collage: { width: '45%', justifyContent: 'center', borderRadius: radii.tile, backgroundColor: colors.tile },
  thumbnail: { backgroundColor: 'transparent' },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  name: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.xs },
  swap: { width: sizes.touchTarget, marginRight: -spacing.sm },
});
