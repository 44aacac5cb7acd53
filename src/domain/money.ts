import { LIMITS } from './limits';

export type ParsedPrice =
  { isValid: true; cents: number | null } | { isValid: false; reason: 'format' | 'range' };

// A currency sign or a three-letter code on either side of the amount, as in "€ 60", "US$60" and "60 EUR".
const CURRENCY_PATTERN = /^(?:[a-z]{0,2}[$£¥\u20a0-\u20c0]|[a-z]{3})|(?:[$£¥\u20a0-\u20c0]|[a-z]{3})$/gi;
const UNGROUPED_PATTERN = /^(?<units>\d*)(?:[.,](?<fraction>\d{0,2}))?$/;
// The backreference keeps one grouping separator throughout, and the decimal separator must differ from it.
const GROUPED_PATTERN =
  /^(?<units>[1-9]\d{0,2}(?<separator>[.,'’\s])(?:\d{2,3}\k<separator>)*\d{3})(?:(?!\k<separator>)[.,](?<fraction>\d{0,2}))?$/;

/** Arabic and Persian keypads type their own digits, which start at U+0660 and U+06F0, and separator. */
function toLatinNumerals(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('\u066b', '.');
}

/** Reads a typed price. `decimalSeparator` is the locale's, and decides what "1,299" means. */
export function parsePrice(text: string, decimalSeparator: string): ParsedPrice {
  if (text.trim() === '') return { isValid: true, cents: null };

  const amount = toLatinNumerals(text).trim().replace(CURRENCY_PATTERN, '').trim();
  const groups = (UNGROUPED_PATTERN.exec(amount) ?? GROUPED_PATTERN.exec(amount))?.groups;
  // Where the comma is the decimal separator, "1,299" has three decimals and is not a price.
  const hasThreeDecimals =
    /^\d+[.,]\d{3}$/.test(amount) && amount.includes(toLatinNumerals(decimalSeparator));
  if (!groups || !/\d/.test(amount) || hasThreeDecimals) return { isValid: false, reason: 'format' };

  const units = Number(groups.units?.replace(/\D/g, ''));
  const cents = units * 100 + Number((groups.fraction ?? '').padEnd(2, '0'));
  return cents <= LIMITS.priceCents ? { isValid: true, cents } : { isValid: false, reason: 'range' };
}

/** The text that a price field starts with. */
export function formatPriceInput(cents: number | null, decimalSeparator: string): string {
  return cents === null ? '' : (cents / 100).toFixed(2).replace('.', decimalSeparator);
}

// Building an Intl.NumberFormat costs far more than using one, and lists format a price per row.
const currencyFormats = new Map<string, Intl.NumberFormat>();

/** Formats `cents` in the device's locale; a missing amount is a dash. */
export function formatMoney(cents: number | null, currency: string): string {
  if (cents === null) return '—';
  const format =
    currencyFormats.get(currency) ?? new Intl.NumberFormat(undefined, { style: 'currency', currency });
  currencyFormats.set(currency, format);
  return format.format(cents / 100);
}
