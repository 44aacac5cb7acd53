import { format, type Day as Weekday } from 'date-fns';
import type { Season } from '../../items/vocabulary.ts';
import { countDaysBetween, toCalendarDate } from '../calendarDates.ts';
import type { Conditions } from '../engine/scoring.ts';
import type { StylistContext } from '../stylist.ts';
import { createKeywords, createKeywordTable, findKeywordValue, hasKeyword } from './keywords.ts';
import { parseNamedDate } from './namedDates.ts';

/** `offset` counts days from today. `label` is a phrase such as "tomorrow" or "on Friday". */
export type Day = { offset: number; label: string };

export type StatedWeather = {
  /** The range of the day's high, in °C. Both ends are equal when the user gave a number. */
  temperatureRange?: [number, number];
  precipitation?: Conditions['precipitation'];
  season?: Season;
};

export const TODAY: Day = { offset: 0, label: 'today' };
export const TOMORROW: Day = { offset: 1, label: 'tomorrow' };
const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const RELATIVE_DAYS = createKeywordTable<Day>([
  ['day after tomorrow, in (2|two) days', { offset: 2, label: 'the day after tomorrow' }],
  ['tomorrow', TOMORROW],
  ['yesterday, last night', { offset: -1, label: 'yesterday' }],
  ['next week, in a week', { offset: 7, label: 'next week' }],
  ['next month, in a month', { offset: 30, label: 'next month' }],
  ['tonight, this evening', { offset: 0, label: 'tonight' }],
  ['today, this (morning|afternoon), right now, ootd', TODAY],
]);

export const WEEKDAYS = createKeywordTable<Weekday>([
  ['monday, mon', 1],
  ['tuesday, tue', 2],
  ['wednesday, wed', 3],
  ['thursday, thu, thur', 4],
  ['friday, fri', 5],
  ['saturday, sat', 6],
  ['sunday, on sun', 0],
]);

export const WEEKEND = createKeywords('weekend');

export const TEMPERATURE_RANGES = createKeywordTable<[number, number]>([
  [
    'freezing, frosty, icy, arctic, below (zero|freezing), sub zero, (very|so|really|bitterly|super) cold, skiing',
    [-10, 2],
  ],
  ['heat wave, heatwave, scorching, boiling, sweltering, roasting, (very|so|really|super) hot', [31, 38]],
  ['cold', [0, 9]],
  ['hot, heat, humid, muggy, tropical', [27, 33]],
  ['chilly, nippy, brisk, crisp, cool (out|outside|day|weather|evening|morning)', [7, 13]],
  ['mild', [14, 20]],
  [
    'warm (out|outside|day|weather|evening|and sunny), (it is|it will be|going to be|if it|it get) * warm, balmy',
    [22, 28],
  ],
  ['beach (holiday|vacation|trip), pool party', [22, 38]],
]);

export const PRECIPITATION = createKeywordTable<Conditions['precipitation']>([
  [
    '(not|no) (rain|raining|rainy|snow|snowing), not going to rain, stopped raining, sunny, sunshine, is dry, stay dry out',
    'none',
  ],
  ['snow, snowing, snowy, blizzard, sleet, skiing', 'snow'],
  [
    'rain, raining, rainy, wet, pouring, drizzle, drizzling, drizzly, storm, stormy, downpour, showers, waterproof',
    'rain',
  ],
]);

export const SEASON_NAMES = createKeywordTable<Season>([
  ['spring', 'spring'],
  ['summer, summery', 'summer'],
  ['autumn, fall, autumnal', 'autumn'],
  ['winter, wintry', 'winter'],
]);

const TEMPERATURE_PATTERNS = [
  /(?<sign>minus |negative )?(?<value>\d{1,3}) (?:(?:degrees?|deg) )?(?<unit>c|f|celsius|fahrenheit)\b/,
  /(?<sign>minus |negative )?(?<value>\d{1,3}) (?:degrees?|deg|out|outside)\b/,
  /(?<sign>minus |negative )(?<value>\d{1,2})\b/,
  /(?:it is|be|high of|only|in the(?: low| mid| high)?)(?: like| about| around)? (?<value>\d{1,3})s?\b(?! (?:\/ \d|[ap]m|o clock|days?|hours?|minutes?|people|of)\b)/,
];
const MAX_PLAUSIBLE_CELSIUS = 50;
const MAX_PLAUSIBLE_FAHRENHEIT = 135;

export function parseDay(text: string, today: string): Day | undefined {
  const date = parseNamedDate(text, today, 'future');
  if (date !== undefined) {
    return { offset: countDaysBetween(today, toCalendarDate(date)), label: `on ${format(date, 'MMMM d')}` };
  }

  const todayIndex = new Date(today).getUTCDay();
  const weekdayIndex = findKeywordValue(text, WEEKDAYS);
  if (weekdayIndex !== undefined) {
    const offset = (weekdayIndex - todayIndex + 7) % 7;
    const name = WEEKDAY_NAMES[weekdayIndex];
    if (/\blast \w+day\b/.test(text)) return { offset: offset - 7, label: `last ${name}` };
    const isNextWeek = offset === 0 && /\bnext\b/.test(text);
    return isNextWeek ? { offset: 7, label: `next ${name}` } : { offset, label: `on ${name}` };
  }
  const relativeDay = findKeywordValue(text, RELATIVE_DAYS);
  if (relativeDay !== undefined || !hasKeyword(text, WEEKEND)) return relativeDay;
  return { offset: todayIndex === 0 ? 0 : 6 - todayIndex, label: 'this weekend' };
}

function parseCelsius(text: string, units: StylistContext['units']): number | undefined {
  const groups = TEMPERATURE_PATTERNS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  if (groups === undefined || Number(groups.value) > MAX_PLAUSIBLE_FAHRENHEIT) return undefined;

  const value = Number(groups.value) * (groups.sign === undefined ? 1 : -1);
  const isFahrenheit = groups.unit?.startsWith('f') ?? (units === 'F' || value > MAX_PLAUSIBLE_CELSIUS);
  return isFahrenheit ? ((value - 32) * 5) / 9 : value;
}

export function parseStatedWeather(text: string, units: StylistContext['units']): StatedWeather | undefined {
  const celsius = parseCelsius(text, units);
  const temperatureRange: StatedWeather['temperatureRange'] =
    celsius === undefined ? findKeywordValue(text, TEMPERATURE_RANGES) : [celsius, celsius];
  const precipitation = findKeywordValue(text, PRECIPITATION);
  const season = findKeywordValue(text, SEASON_NAMES);
  if (!temperatureRange && !precipitation && !season) return undefined;
  return {
    ...(temperatureRange && { temperatureRange }),
    ...(precipitation && { precipitation }),
    ...(season && { season }),
  };
}
