import type { Item, WritableFields } from '../types/records';
import { getChangedFields } from './changedFields';
import { formatPriceInput, parsePrice } from './money';

/** The item editor's values. The brand and the price are the text as typed. */
export type ItemDraft = Pick<
  Item,
  | 'name'
  | 'category'
  | 'garmentType'
  | 'colors'
  | 'seasons'
  | 'occasions'
  | 'labelIds'
  | 'currency'
  | 'purchasedOn'
  | 'notes'
  | 'closetId'
> & { brand: string; price: string };

export type ParsedDraft =
  | { isValid: true; fields: Partial<WritableFields['item']> }
  | { isValid: false; priceError: 'format' | 'range' };

export function createItemDraft(item: Item, decimalSeparator: string): ItemDraft {
  return { ...item, brand: item.brand ?? '', price: formatPriceInput(item.price, decimalSeparator) };
}

/** The entries of `changes` that differ from `draft`, which drops a change that the user took back. */
export function getEffectiveChanges(draft: ItemDraft, changes: Partial<ItemDraft>): Partial<ItemDraft> {
  return getChangedFields(draft, changes);
}

/** Converts only the fields in `changes`, so that another device's edits to the others survive. */
export function parseDraftChanges(changes: Partial<ItemDraft>, decimalSeparator: string): ParsedDraft {
  const { name, brand, notes, price, ...otherFields } = changes;
  const parsedPrice = price === undefined ? undefined : parsePrice(price, decimalSeparator);
  if (parsedPrice?.isValid === false) return { isValid: false, priceError: parsedPrice.reason };

  return {
    isValid: true,
    fields: {
      ...otherFields,
      name: name?.trim(),
      notes: notes?.trim(),
      brand: brand === undefined ? undefined : brand.trim() || null,
      price: parsedPrice?.cents,
    },
  };
}
