import type { Category, Item, TryOnJob } from '../types/records';
import { LIMITS } from './limits';

const CATEGORIES_BY_PROMINENCE: Category[] = [
  'dress',
  'top',
  'bottom',
  'outerwear',
  'shoes',
  'bag',
  'accessory',
  'other',
];

/** An outfit can hold more items than a try-on, so the most prominent ones are kept. */
export function chooseTryOnItems(items: readonly Item[]): Item[] {
  const getRank = (item: Item): number => CATEGORIES_BY_PROMINENCE.indexOf(item.category);
  return items
    .filter((item) => item.status === 'active')
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, LIMITS.tryOnItemCount);
}

export function isTryOnPending({ status }: TryOnJob): boolean {
  return status === 'queued' || status === 'running';
}
