import { isExists, parseISO } from 'date-fns';
import { createKeywordTable, findKeywordValue } from './keywords.ts';

const MONTH_LISTS = [
  'january, jan',
  'february, feb',
  'march, mar',
  'april, apr',
  'may',
  'june, jun',
  'july, jul',
  'august, aug',
  'september, sept, sep',
  'october, oct',
  'november, nov',
  'december, dec',
];

/** The values are month indexes, from 0. */
export const MONTHS = createKeywordTable(MONTH_LISTS.map((list, monthIndex) => [list, monthIndex]));

const MONTH = `(?<month>${MONTHS.flatMap(([{ words }]) => words).join('|')})`;
const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th)?`;
const YEAR = String.raw`(?:(?: /)? (?<year>(?:19|20)\d\d))?`;
const DATE_PATTERNS = [
  new RegExp(String.raw`\b${MONTH}(?: /| the)? ${DAY}${YEAR}\b`),
  new RegExp(String.raw`\b${DAY}(?: of)? ${MONTH}${YEAR}\b`),
];
const DAY_OF_MONTH_PATTERN = /\bon the (?<day>\d{1,2})(?:st|nd|rd|th)(?= \/|$)/;
/** Any day of a month comes back within eight years, February 29 included. */
const MAX_MONTH_DISTANCE = 8 * 12;

/** Rewrites "on 12/24", "on 24/12" and "2026-12-24" with the month's name. "On 3/4" is March 4. */
export function spellOutNumericDates(sentence: string): string {
  const formatDate = (month: string, day: string, year = '') =>
    `${MONTHS[Number(month) - 1]?.[0].words[0] ?? month} ${day} ${year}`;
  return sentence
    .replace(/\b(\d{4})-(\d\d)-(\d\d)\b/g, (_, year, month, day) => formatDate(month, day, year))
    .replace(/(?<=\bon )(\d\d?)\/(\d\d?)(?:\/(\d{4}))?\b/gi, (_, first, second, year) =>
      Number(first) > 12 ? formatDate(second, first, year) : formatDate(first, second, year),
    );
}

/** The nearest date from `today`, in `direction`, with `day` and, when it is given, `monthIndex`. */
export function findNearestDate(
  { monthIndex, day }: { monthIndex?: number; day: number },
  today: string,
  direction: 'past' | 'future',
): Date | undefined {
  const todayDate = parseISO(today);
  const step = direction === 'past' ? -1 : 1;
  for (let distance = 0; distance <= MAX_MONTH_DISTANCE; distance++) {
    const date = new Date(todayDate.getFullYear(), todayDate.getMonth() + step * distance, day);
    const isMatch = date.getDate() === day && date.getMonth() === (monthIndex ?? date.getMonth());
    if (isMatch && (direction === 'past' ? date <= todayDate : date >= todayDate)) return date;
  }
  return undefined;
}

/** Reads "dec 24", "24th of december 2026" and "on the 24th". `direction` settles what the text leaves out. */
export function parseNamedDate(text: string, today: string, direction: 'past' | 'future'): Date | undefined {
  const groups = [...DATE_PATTERNS, DAY_OF_MONTH_PATTERN]
    .map((pattern) => pattern.exec(text)?.groups)
    .find(Boolean);
  if (groups === undefined) return undefined;

  const [year, day] = [Number(groups.year), Number(groups.day)];
  const monthIndex = findKeywordValue(groups.month ?? '', MONTHS);
  if (groups.year === undefined || monthIndex === undefined) {
    return findNearestDate({ monthIndex, day }, today, direction);
  }
  return isExists(year, monthIndex, day) ? new Date(year, monthIndex, day) : undefined;
}
