import type { ReactElement } from 'react';
import { formatCount } from '../../domain/vocabulary';
import type { Closet } from '../../types/records';
import { OptionRow } from '../common/OptionRow';
import { useClosetItemCounts } from './useClosetItemCounts';

type Props = { closets: readonly Closet[]; selectedId?: string; onSelect: (closet: Closet) => void };

export function ClosetOptions({ closets, selectedId, onSelect }: Props): ReactElement {
  const itemCounts = useClosetItemCounts();
  return (
    <>
      {closets.map((closet) => (
        <OptionRow
          key={closet.id}
          icon="wardrobe-outline"
          title={closet.name}
          description={formatCount(itemCounts.get(closet.id) ?? 0, 'item')}
          isSelected={selectedId === undefined ? undefined : closet.id === selectedId}
          onPress={() => onSelect(closet)}
        />
      ))}
    </>
  );
}
