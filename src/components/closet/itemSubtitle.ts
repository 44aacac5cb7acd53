import { CATEGORY_NAMES } from '../../domain/vocabulary';
import type { Item } from '../../types/records';

/** "Outerwear · Northfield", or the category alone for an item without a brand. */
export function formatItemSubtitle({ category, brand }: Item): string {
  return [CATEGORY_NAMES[category], brand].filter(Boolean).join(' · ');
}
