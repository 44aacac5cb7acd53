import type { ReactElement } from 'react';
import { countByCategory } from '../../domain/itemFilters';
import { CATEGORY_PLURAL_NAMES } from '../../domain/vocabulary';
import type { Category, Item } from '../../types/records';
import { CATEGORIES } from '../../types/vocabulary';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';

type Props = {
  /** The items to count, before the category filter. */
  items: readonly Item[];
  selectedCategories: readonly Category[];
  onChange: (categories: Category[]) => void;
};

export function CategoryPills({ items, selectedCategories, onChange }: Props): ReactElement {
  const counts = countByCategory(items);
  const visibleCategories = CATEGORIES.filter(
    (category) => counts.has(category) || selectedCategories.includes(category),
  );

  return (
    <ChipRow>
      <Chip
        variant="pill"
        label="All"
        count={items.length}
        isSelected={selectedCategories.length === 0}
        onPress={() => onChange([])}
      />
      {visibleCategories.map((category) => (
        <Chip
          key={category}
          variant="pill"
          label={CATEGORY_PLURAL_NAMES[category]}
          count={counts.get(category) ?? 0}
          isSelected={selectedCategories.includes(category)}
          onPress={() => onChange([category])}
        />
      ))}
    </ChipRow>
  );
}
