import { useState, type ReactElement } from 'react';
import type { ItemSort } from '../../domain/itemSorting';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';

const SORT_OPTIONS: { sort: ItemSort; title: string; icon: IconName }[] = [
  { sort: 'newest', title: 'Newest', icon: 'clock-outline' },
  { sort: 'name', title: 'Name', icon: 'sort-alphabetical-ascending' },
  { sort: 'price', title: 'Highest price', icon: 'tag-outline' },
  { sort: 'mostWorn', title: 'Most worn', icon: 'heart-outline' },
  { sort: 'leastRecentlyWorn', title: 'Least recently worn', icon: 'history' },
  { sort: 'costPerWear', title: 'Highest cost per wear', icon: 'calculator-variant-outline' },
];

type Props = { currentSort: ItemSort; onChange: (sort: ItemSort) => void };

export function SortButton({ currentSort, onChange }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectSort(sort: ItemSort): void {
    setIsOpen(false);
    onChange(sort);
  }

  return (
    <>
      <IconButton icon="sort-variant" label="Sort" onPress={() => setIsOpen(true)} />
      <Sheet title="Sort by" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {SORT_OPTIONS.map(({ sort, title, icon }) => (
          <OptionRow
            key={sort}
            icon={icon}
            title={title}
            isSelected={sort === currentSort}
            onPress={() => selectSort(sort)}
          />
        ))}
      </Sheet>
    </>
  );
}
