import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasActiveFilters } from '../../domain/itemFilters';
import { CATEGORY_PLURAL_NAMES, formatCount } from '../../domain/vocabulary';
import { layoutStyles } from '../../styles/layoutStyles';
import { spacing } from '../../styles/metrics';
import { CATEGORIES } from '../../types/vocabulary';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ChipRow } from '../common/ChipRow';
import { COLOR_CHOICES, OCCASION_CHOICES, SEASON_CHOICES } from '../common/ChoiceChips';
import { FilterChip } from '../common/FilterChip';
import { SearchField } from '../common/SearchField';
import { CategoryPills } from './CategoryPills';
import type { ItemSearch } from './useItemSearch';
import { useLabelChoices } from './useLabelChoices';

const CATEGORY_CHOICES = CATEGORIES.map((value) => ({ value, label: CATEGORY_PLURAL_NAMES[value] }));

type Props = { search: ItemSearch };

export function ClosetFilters({ search }: Props): ReactElement {
  const { filters, updateFilters, clearFilters, matchingItems, matchingItemsInAllCategories } = search;
  const labelChoices = useLabelChoices();
  const resultCount = formatCount(matchingItems.length, 'item');
  const confirmLabel = `Show ${resultCount}`;

  return (
    <View>
      <View style={styles.search}>
        <SearchField
          placeholder="Search name, brand or label"
          value={filters.query}
          onChangeText={(query) => updateFilters({ query })}
        />
      </View>
      <CategoryPills
        items={matchingItemsInAllCategories}
        selectedCategories={filters.categories}
        onChange={(categories) => updateFilters({ categories })}
      />
      <ChipRow>
        <FilterChip
          label="Color"
          choices={COLOR_CHOICES}
          selectedValues={filters.colors}
          confirmLabel={confirmLabel}
          onChange={(colors) => updateFilters({ colors })}
        />
        <FilterChip
          label="Season"
          choices={SEASON_CHOICES}
          selectedValues={filters.seasons}
          confirmLabel={confirmLabel}
          onChange={(seasons) => updateFilters({ seasons })}
        />
        <FilterChip
          label="Occasion"
          choices={OCCASION_CHOICES}
          selectedValues={filters.occasions}
          confirmLabel={confirmLabel}
          onChange={(occasions) => updateFilters({ occasions })}
        />
        <FilterChip
          label="Label"
          choices={labelChoices}
          selectedValues={filters.labelIds}
          confirmLabel={confirmLabel}
          emptyMessage="You have no labels yet. Add one when you edit an item."
          onChange={(labelIds) => updateFilters({ labelIds })}
        />
        <FilterChip
          label="Category"
          choices={CATEGORY_CHOICES}
          selectedValues={filters.categories}
          confirmLabel={confirmLabel}
          onChange={(categories) => updateFilters({ categories })}
        />
      </ChipRow>
      {hasActiveFilters(filters) && (
        <View style={[layoutStyles.row, styles.results]}>
          <AppText aria-live="polite" variant="captionMedium" color="textSecondary" style={layoutStyles.fill}>
            {resultCount}
          </AppText>
          <Button variant="text" size="small" label="Clear" onPress={clearFilters} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  results: { marginVertical: -spacing.xs, paddingLeft: spacing.gutter, paddingRight: 2 },
});
