import { useMemo, useState, type ReactElement } from 'react';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { OCCASION_CHOICES, SEASON_CHOICES } from '../../components/common/ChoiceChips';
import { EmptyState } from '../../components/common/EmptyState';
import { FilterChip } from '../../components/common/FilterChip';
import { FloatingAddButton } from '../../components/common/FloatingAddButton';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { OutfitGrid } from '../../components/outfit/OutfitGrid';
import { TryOnButton } from '../../components/tryOn/TryOnButton';
import { LIMITS } from '../../domain/limits';
import { EMPTY_OUTFIT_FILTERS, filterOutfits } from '../../domain/outfits';
import { formatCount } from '../../domain/vocabulary';
import { useOutfits } from '../../stores/outfitHooks';
import { useRecords } from '../../stores/recordHooks';
import type { TabScreenProps } from '../../types/navigation';

type Props = TabScreenProps<'Outfits'>;

export function OutfitsScreen({ navigation }: Props): ReactElement {
  const outfits = useOutfits();
  const [filters, setFilters] = useState(EMPTY_OUTFIT_FILTERS);
  const matchingOutfits = useMemo(() => filterOutfits(outfits, filters), [outfits, filters]);
  const confirmLabel = `Show ${formatCount(matchingOutfits.length, 'outfit')}`;
  const clearFilters = (): void => setFilters(EMPTY_OUTFIT_FILTERS);

  return (
    <Screen>
      <TabHeader title="Outfits">
        <TryOnButton />
      </TabHeader>
      {outfits.length === 0 ? (
        <NoOutfits navigation={navigation} />
      ) : (
        <>
          <ChipRow>
            <Chip
              variant="pill"
              label="All"
              count={outfits.length}
              isSelected={filters.seasons.length + filters.occasions.length === 0}
              onPress={clearFilters}
            />
            <FilterChip
              label="Season"
              choices={SEASON_CHOICES}
              selectedValues={filters.seasons}
              confirmLabel={confirmLabel}
              onChange={(seasons) => setFilters({ ...filters, seasons })}
            />
            <FilterChip
              label="Occasion"
              choices={OCCASION_CHOICES}
              selectedValues={filters.occasions}
              confirmLabel={confirmLabel}
              onChange={(occasions) => setFilters({ ...filters, occasions })}
            />
          </ChipRow>
          {matchingOutfits.length === 0 ? (
            <EmptyState
              icon="filter-variant"
              title="No outfits match"
              message="None of your outfits has these seasons and occasions."
              action={{ label: 'Clear filters', onPress: clearFilters }}
            />
          ) : (
            <>
              <OutfitGrid
                outfits={matchingOutfits}
                onPressOutfit={({ id }) => navigation.navigate('OutfitDetail', { outfitId: id })}
              />
              <FloatingAddButton label="New outfit" onPress={() => navigation.navigate('OutfitBuilder')} />
            </>
          )}
        </>
      )}
    </Screen>
  );
}

function NoOutfits({ navigation }: Pick<Props, 'navigation'>): ReactElement {
  const activeItemCount = useRecords('item').filter((item) => item.status === 'active').length;
  return activeItemCount < LIMITS.minOutfitItemCount ? (
    <EmptyState
      icon="hanger"
      title="Outfits start in your closet"
      message={`Add at least ${LIMITS.minOutfitItemCount} items, then come back to combine them.`}
      action={{ label: 'Go to closet', onPress: () => navigation.navigate('Closet') }}
    />
  ) : (
    <EmptyState
      icon="hanger"
      title="Create your first outfit"
      message="Pick a few pieces and we’ll lay them out."
      action={{ label: 'New outfit', icon: 'plus', onPress: () => navigation.navigate('OutfitBuilder') }}
    />
  );
}
