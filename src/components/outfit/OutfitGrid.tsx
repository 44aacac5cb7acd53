import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatOutfitSummary } from '../../domain/outfits';
import { getOutfitWear } from '../../domain/wearStatistics';
import { useWearStatistics } from '../../stores/useWearStatistics';
import { sizes, spacing } from '../../styles/metrics';
import type { Outfit } from '../../types/records';
import { useSyncRefreshControl } from '../common/useSyncRefreshControl';
import { OutfitCard } from './OutfitCard';

type Props = { outfits: Outfit[]; onPressOutfit: (outfit: Outfit) => void };

export function OutfitGrid({ outfits, onPressOutfit }: Props): ReactElement {
  const wearStatistics = useWearStatistics();
  const refreshControl = useSyncRefreshControl();
  return (
    <FlashList
      data={outfits}
      numColumns={2}
      keyExtractor={(outfit) => outfit.id}
      renderItem={({ item: outfit }) => (
        <OutfitCard
          outfit={outfit}
          summary={formatOutfitSummary(outfit, getOutfitWear(wearStatistics, outfit.id).wearCount)}
          onPress={() => onPressOutfit(outfit)}
          style={styles.card}
        />
      )}
      refreshControl={refreshControl}
      // A new outfit is added at the top, and has to come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.gutter - spacing.gridGap / 2,
    paddingBottom: sizes.floatingButtonClearance,
  },
  card: { paddingHorizontal: spacing.gridGap / 2, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
