import {
  PRECIPITATION,
  RELATIVE_DAYS,
  SEASON_NAMES,
  TEMPERATURE_RANGES,
  WEEKDAYS,
  WEEKEND,
} from './circumstances.ts';
import { COLORS_BY_WORD, FUNCTION_WORDS, GARMENT_TERMS, MATERIAL_WORDS } from './garmentWords.ts';
import * as intentKeywords from './intentKeywords.ts';
import { MONTHS } from './namedDates.ts';
import { EVENTS } from './occasionKeywords.ts';
import { HOLIDAYS, RELATIVE_PERIODS } from './pastPeriods.ts';

const keywordSources = [
  ...Object.values(intentKeywords),
  EVENTS,
  RELATIVE_DAYS,
  WEEKDAYS,
  WEEKEND,
  MONTHS,
  HOLIDAYS,
  RELATIVE_PERIODS,
  TEMPERATURE_RANGES,
  PRECIPITATION,
  SEASON_NAMES,
];

/** Every word that the parser acts on, the most frequent first, as targets for spelling correction. */
export const KEYWORD_VOCABULARY: ReadonlySet<string> = new Set([
  ...FUNCTION_WORDS,
  ...COLORS_BY_WORD.keys(),
  ...[...GARMENT_TERMS.keys()].flatMap((phrase) => phrase.split(' ')),
  ...MATERIAL_WORDS,
  ...keywordSources.flatMap((source) =>
    Array.isArray(source) ? source.flatMap(([keywords]) => keywords.words) : source.words,
  ),
  'degrees',
  'celsius',
  'fahrenheit',
]);
