import type { Item, Occasion, Season, WritableFields } from '../types/records';

/** What the user set for several items. A field that is undefined stays as it is on each item. */
export type BulkEdit = {
  seasons?: Season[];
  occasions?: Occasion[];
  labelIds?: string[];
  brand?: string;
  closetId?: string;
};

/** The values that every one of `lists` has. */
export function getCommonValues<Value>(lists: readonly (readonly Value[])[]): Value[] {
  return (lists[0] ?? []).filter((value) => lists.every((list) => list.includes(value)));
}

/** Labels that only some of the items had are not in `edit.labelIds`, and those items keep them. */
export function getBulkUpdates(
  items: readonly Item[],
  edit: BulkEdit,
): { id: string; fields: Partial<WritableFields['item']> }[] {
  const commonLabelIds = getCommonValues(items.map((item) => item.labelIds));
  return items.map((item) => {
    const ownLabelIds = item.labelIds.filter((labelId) => !commonLabelIds.includes(labelId));
    return {
      id: item.id,
      fields: {
        ...edit,
        brand: edit.brand?.trim() || undefined,
        labelIds: edit.labelIds && [...new Set([...ownLabelIds, ...edit.labelIds])],
      },
    };
  });
}
