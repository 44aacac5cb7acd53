import { shiftDate } from '../calendarDates.ts';
import { FUNCTION_WORDS } from './garmentWords.ts';
import type { Intent } from './intent.ts';
import {
  ADJACENT_DAYS,
  CONTINUATION,
  LAST_WORN,
  MOST_WORN,
  NEGLECTED,
  PAIRING,
  WEAR_LOOKUP,
} from './intentKeywords.ts';
import type { ItemReference } from './itemReferences.ts';
import { findKeywordValue, hasKeyword } from './keywords.ts';
import { parsePastPeriod } from './pastPeriods.ts';

/** Words of a question about the past that say nothing about the occasion. */
const LOOKUP_WORDS = new Set(
  `was were had been we our us them he she his her their there then from as same again ever often many much long since
   time times day days week weekend month year ago lately recently earlier before night
   show tell remind remember look up find went saw see met meet hey hi thanks exactly clothes outfits`.split(
    /\s+/,
  ),
);

function selectSearchWords(words: string[], reference?: ItemReference): string[] {
  const itemWords = reference?.phrase.split(' ') ?? [];
  return [...new Set(words)].filter(
    (word) =>
      /\p{Letter}/u.test(word) &&
      !FUNCTION_WORDS.has(word) &&
      !LOOKUP_WORDS.has(word) &&
      !itemWords.includes(word),
  );
}

/** `typedWords` have no spelling corrections, which would turn a name in a calendar note into a keyword. */
export function parseWearQuestion(
  text: string,
  typedWords: string[],
  today: string,
  reference?: ItemReference,
): Intent | undefined {
  const period = parsePastPeriod(text, today);
  // In "what can I wear today that I never wear?", the day is not the one to count wears in.
  const countedPeriod = period?.label === undefined ? undefined : period;
  const isPairing = reference !== undefined && hasKeyword(text, PAIRING);
  if (hasKeyword(text, MOST_WORN) && !isPairing)
    return { type: 'mostWorn', reference, period: countedPeriod };
  if (hasKeyword(text, NEGLECTED) && !isPairing)
    return { type: 'neglected', reference, period: countedPeriod };

  const searchWords = selectSearchWords(typedWords, reference);
  const lookup: Intent = { type: 'wearLookup', reference, period, searchWords };
  if (hasKeyword(text, WEAR_LOOKUP)) return lookup;
  if (!hasKeyword(text, LAST_WORN)) return undefined;
  const isAboutOccasion = reference === undefined && searchWords.length > 0;
  return period !== undefined || isAboutOccasion ? lookup : { type: 'lastWorn', reference };
}

/** Reads "and the day before?" and "what about Monday?" after a question about what the user wore. */
export function parseLookupFollowUp(
  text: string,
  today: string,
  getLastIntent: () => Intent | undefined,
): Intent | undefined {
  const dayOffset = findKeywordValue(text, ADJACENT_DAYS);
  const period = hasKeyword(text, CONTINUATION) ? parsePastPeriod(text, today) : undefined;
  const isPast =
    period !== undefined && period.from < today && !/\b(next|this \w+day|wear|outfit)\b/.test(text);
  if (dayOffset === undefined && !isPast) return undefined;

  const lastIntent = getLastIntent();
  if (lastIntent?.type !== 'wearLookup' || lastIntent.period === undefined) return undefined;
  if (dayOffset === undefined) return { ...lastIntent, period, searchWords: [] };
  const date = shiftDate(lastIntent.period.from, dayOffset);
  return { type: 'wearLookup', period: { from: date, to: date }, searchWords: [] };
}
