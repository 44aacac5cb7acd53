import type { StylistContext } from '../stylist.ts';
import type { Intent, OutfitDetails } from './intent.ts';
import * as keywords from './intentKeywords.ts';
import {
  findItemReferences,
  type ClosetIndex,
  type ItemReference,
  type LocatedReference,
} from './itemReferences.ts';
import { findKeywordValue, hasKeyword } from './keywords.ts';
import { splitIntoWords } from './normalizeText.ts';
import { parseDetails } from './parseDetails.ts';
import { correctSpelling } from './spelling.ts';
import { KEYWORD_VOCABULARY } from './vocabulary.ts';

/** "And tomorrow?" continues the conversation; a longer sentence that only has a day in it need not. */
const MAX_ELLIPTICAL_WORD_COUNT = 3;

export type ParserContext = Pick<StylistContext, 'today' | 'units'> & {
  closetIndex: ClosetIndex;
  /** What "it" and "them" stand for: the clothes that the previous message was about. */
  subject?: ItemReference;
};

/** Hides the words of item names, so that "date night dress" names no occasion and "rain jacket" no weather. */
function maskReferences(words: string[], references: LocatedReference[]): string {
  return references
    .reduceRight(
      (result, { startIndex, endIndex }) => result.toSpliced(startIndex, endIndex - startIndex, 'item'),
      words,
    )
    .join(' ');
}

function parseClosetQuestion(
  text: string,
  details: OutfitDetails,
  reference?: ItemReference,
): Intent | undefined {
  const topic = findKeywordValue(text, keywords.TOPICS);
  if (topic !== undefined) return { type: 'unsupported', topic };

  const isAboutOneItem = reference !== undefined && hasKeyword(text, keywords.PAIRING);
  if (hasKeyword(text, keywords.SHOPPING) && !hasKeyword(text, keywords.GOING_SHOPPING)) {
    return { type: 'shopping', reference, event: details.event, weather: details.weather };
  }
  if (
    hasKeyword(text, keywords.TRENDS) &&
    reference === undefined &&
    !hasKeyword(text, keywords.ALTERNATIVE)
  ) {
    return { type: 'trends' };
  }
  if (hasKeyword(text, keywords.MOST_WORN) && !isAboutOneItem) return { type: 'mostWorn', reference };
  if (hasKeyword(text, keywords.NEGLECTED) && !isAboutOneItem) return { type: 'neglected', reference };
  if (hasKeyword(text, keywords.WORN_ON_DAY)) return { type: 'wornOnDay', day: details.day };
  if (hasKeyword(text, keywords.LAST_WORN)) return { type: 'lastWorn', reference };
  if (hasKeyword(text, keywords.INVENTORY) && !isAboutOneItem && details.event === undefined) {
    return { type: 'inventory', reference };
  }
  return undefined;
}

function parseItemQuestion(text: string, details: OutfitDetails): Intent | undefined {
  const { included, excluded } = details;
  if (included.length === 0) return undefined;

  const isPairing = hasKeyword(text, keywords.PAIRING);
  const isComparison = included.length > 1 && hasKeyword(text, keywords.COMPATIBILITY);
  const isOnlyColors = included.every(({ term, colors }) => term === null && colors.length > 0);
  if (isOnlyColors && (isComparison || hasKeyword(text, keywords.COLOR_QUESTION))) {
    return { type: 'colorAdvice', colors: included.flatMap(({ colors }) => colors) };
  }
  if (isComparison) return { type: 'compatibility', details };
  if (hasKeyword(text, keywords.REPLACEMENT) || (excluded.length > 0 && !isPairing)) return undefined;
  if (hasKeyword(text, keywords.SUITABILITY) && !isOnlyColors) {
    return { type: 'suitability', details: { ...details, adjustments: [] } };
  }
  return isPairing ? { type: 'pairing', details } : undefined;
}

function parseOutfitRequest(text: string, details: OutfitDetails): Intent | undefined {
  const { day, event, weather, adjustments, included, excluded } = details;
  const isRefinement = adjustments.length > 0 || included.length > 0 || excluded.length > 0;
  const isAlternative = hasKeyword(text, keywords.ALTERNATIVE);
  const isOutfitRequest = hasKeyword(text, keywords.OUTFIT);

  if (hasKeyword(text, keywords.WEATHER_QUESTION) && !isOutfitRequest && !isRefinement)
    return { type: 'weather', day };
  if (
    hasKeyword(text, keywords.NEW_REQUEST) &&
    (event !== undefined || (isOutfitRequest && !isAlternative))
  ) {
    return { type: 'outfit', details };
  }
  if (
    isRefinement ||
    isAlternative ||
    (hasKeyword(text, keywords.CONTINUATION) && (day ?? event ?? weather))
  ) {
    return { type: 'followUp', details };
  }
  const isOnlyDay = day !== undefined && text.split(' ').length <= MAX_ELLIPTICAL_WORD_COUNT;
  if (isOutfitRequest || event !== undefined) return { type: 'outfit', details };
  return weather !== undefined || isOnlyDay ? { type: 'followUp', details } : undefined;
}

export function parseIntent(question: string, context: ParserContext): Intent {
  const { closetIndex, subject } = context;
  const vocabularies = [KEYWORD_VOCABULARY, new Set(closetIndex.garmentsByNameWord.keys())];
  const words = splitIntoWords(question).map((word) => correctSpelling(word, vocabularies));
  const references = findItemReferences(words, closetIndex);
  const text = maskReferences(words, references);

  const details = parseDetails(text, words, references, context);
  const refersToSubject =
    subject !== undefined && references.length === 0 && hasKeyword(text, keywords.PRONOUN);
  if (refersToSubject && !hasKeyword(text, keywords.ALTERNATIVE)) details.included.push(subject);

  if (hasKeyword(text, keywords.EXPLANATION)) {
    return { type: 'explanation' };
  }
  return (
    parseClosetQuestion(text, details, references[0] ?? details.included[0]) ??
    parseItemQuestion(text, details) ??
    parseOutfitRequest(text, details) ?? { type: findKeywordValue(text, keywords.SMALL_TALK) ?? 'unknown' }
  );
}
