import {
  addDays,
  endOfMonth,
  endOfYear,
  format,
  isWeekend,
  parseISO,
  previousDay,
  startOfISOWeek,
  startOfMonth,
  startOfYear,
  sub,
} from 'date-fns';
import { toCalendarDate, type DateRange } from '../calendarDates.ts';
import { WEEKDAYS, WEEKEND } from './circumstances.ts';
import { createKeywordTable, findKeywordValue, hasKeyword } from './keywords.ts';
import { findNearestDate, MONTHS, parseNamedDate } from './namedDates.ts';

/** `label` is a phrase such as "last week". A single day has none, because replies name its date. */
export type PastPeriod = DateRange & { label?: string };

type Unit = 'days' | 'weeks' | 'months' | 'years';

export const RELATIVE_PERIODS = createKeywordTable<[count: number, unit: Unit]>([
  ['day before yesterday', [2, 'days']],
  ['yesterday, last night', [1, 'days']],
  ['today, tonight, this (morning|afternoon|evening)', [0, 'days']],
  ['last week', [1, 'weeks']],
  ['(this|past|the) week', [0, 'weeks']],
  ['last month', [1, 'months']],
  ['(this|past|the) month', [0, 'months']],
  ['last year', [1, 'years']],
  ['(this|past|the) year', [0, 'years']],
]);

/** "The Christmas party" is an occasion on some other day, so a holiday counts only after these words. */
export const HOLIDAYS = createKeywordTable([
  ['(on|for|at|last) (christmas|xmas) eve', { monthIndex: 11, day: 24 }],
  ['(on|for|at|last) (christmas|xmas)', { monthIndex: 11, day: 25 }],
  ['(on|for|at|last) new year day', { monthIndex: 0, day: 1 }],
  ['(on|for|at|last) (new year|nye)', { monthIndex: 11, day: 31 }],
  ['(on|for|at|last) valentine', { monthIndex: 1, day: 14 }],
  ['(on|for|at|last) halloween', { monthIndex: 9, day: 31 }],
]);

const COUNT_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];
const AGO_PATTERN = /\b(?<count>\d{1,3}|[a-z]+)(?: of)? (?<unit>day|night|week|month|year)s? (?:ago|back)\b/;
const UNITS_BY_WORD: Record<string, Unit> = { week: 'weeks', month: 'months', year: 'years' };

function createPeriod(from: Date, to = from, label?: string): PastPeriod {
  return { from: toCalendarDate(from), to: toCalendarDate(to), label };
}

function createMonthPeriod(date: Date): PastPeriod {
  return createPeriod(startOfMonth(date), endOfMonth(date), `in ${format(date, 'MMMM')}`);
}

/** The day, or the whole calendar week, month or year, that lies `count` units before `today`. */
function createRelativePeriod([count, unit]: [number, Unit], today: Date): PastPeriod {
  const date = sub(today, { [unit]: count });
  switch (unit) {
    case 'days':
      return createPeriod(date);
    case 'weeks': {
      const monday = startOfISOWeek(date);
      const label = ['this week', 'last week'][count] ?? `in the week of ${format(monday, 'MMMM d')}`;
      return createPeriod(monday, addDays(monday, 6), label);
    }
    case 'months':
      return createMonthPeriod(date);
    case 'years':
      return createPeriod(startOfYear(date), endOfYear(date), `in ${date.getFullYear()}`);
  }
}

function parseDistance(text: string): [number, Unit] | undefined {
  const { count, unit = '' } = AGO_PATTERN.exec(text)?.groups ?? {};
  if (count === undefined) return findKeywordValue(text, RELATIVE_PERIODS);
  const countWord = { a: 'one', couple: 'two', few: 'three' }[count] ?? count;
  const value = Number(count) || COUNT_WORDS.indexOf(countWord) + 1;
  return value > 0 ? [value, UNITS_BY_WORD[unit] ?? 'days'] : undefined;
}

/** Reads the day or the days that a question about the past names. */
export function parsePastPeriod(text: string, today: string): PastPeriod | undefined {
  const todayDate = parseISO(today);
  const holiday = findKeywordValue(text, HOLIDAYS);
  const date = parseNamedDate(text, today, 'past') ?? (holiday && findNearestDate(holiday, today, 'past'));
  if (date !== undefined) return createPeriod(date);

  const distance = parseDistance(text);
  const relativePeriod = distance && createRelativePeriod(distance, todayDate);
  const weekday = findKeywordValue(text, WEEKDAYS);
  if (weekday !== undefined) {
    // "Monday last week" counts back from the end of that week.
    const isInWeek = relativePeriod !== undefined && distance?.[1] === 'weeks';
    return createPeriod(previousDay(isInWeek ? addDays(parseISO(relativePeriod.to), 1) : todayDate, weekday));
  }
  if (hasKeyword(text, WEEKEND)) {
    const isCurrentWeekend = isWeekend(todayDate) && !/\blast\b/.test(text);
    const sunday = addDays(startOfISOWeek(todayDate), isCurrentWeekend ? 6 : -1);
    return createPeriod(addDays(sunday, -1), sunday, 'over the weekend');
  }

  const monthIndex = findKeywordValue(/\b(?:in|last|during) (\w+)/.exec(text)?.[1] ?? '', MONTHS);
  const firstOfMonth =
    monthIndex === undefined ? undefined : findNearestDate({ monthIndex, day: 1 }, today, 'past');
  return firstOfMonth === undefined ? relativePeriod : createMonthPeriod(firstOfMonth);
}
