import type { StylistContext } from '../stylist.ts';
import type { ClosetIndex } from './closetIndex.ts';
import type { Intent, OutfitDetails } from './intent.ts';
import * as keywords from './intentKeywords.ts';
import { findItemReferences, type ItemReference, type LocatedReference } from './itemReferences.ts';
import { findKeywordValue, hasKeyword, replaceKeywords } from './keywords.ts';
import { splitSentenceIntoWords } from './normalizeText.ts';
import { parseDetails } from './parseDetails.ts';
import { correctSpelling } from './spelling.ts';
import { KEYWORD_VOCABULARY } from './vocabulary.ts';

export type ParserContext = Pick<StylistContext, 'today' | 'units'> & {
  closetIndex: ClosetIndex;
  /** What "it" and "them" stand for: the clothes that the previous message was about. */
  getSubject: () => ItemReference | undefined;
};

function replaceIdioms(words: string[]): string[] {
  return keywords.IDIOMS.reduce(
    (text, [idiom, meaning]) => replaceKeywords(text, idiom, meaning),
    words.join(' '),
  ).split(' ');
}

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
  if (included.length > 1 && hasKeyword(text, keywords.CHOICE) && !isPairing)
    return { type: 'choice', details };
  if (isComparison) return { type: 'compatibility', details };
  if (details.replacesRest || hasKeyword(text, keywords.REPLACEMENT) || (excluded.length > 0 && !isPairing))
    return undefined;
  if (hasKeyword(text, keywords.SUITABILITY) && !isOnlyColors) {
    return { type: 'suitability', details: { ...details, adjustments: [] } };
  }
  return isPairing ? { type: 'pairing', details } : undefined;
}

function parseOutfitRequest(text: string, details: OutfitDetails): Intent | undefined {
  const { day, event, weather, adjustments, included, excluded, hasUnknownPlans } = details;
  const isRefinement = adjustments.length + included.length + excluded.length > 0;
  const isAlternative = hasKeyword(text, keywords.ALTERNATIVE);
  const isContinuation = hasKeyword(text, keywords.CONTINUATION);
  const mentionsOutfit = hasKeyword(text, keywords.OUTFIT);
  const mentionsComingDay = day !== undefined && day.offset >= 0;

  if (hasKeyword(text, keywords.WEATHER_QUESTION) && !mentionsOutfit && !isRefinement) {
    return { type: 'weather', day };
  }
  const startsOver =
    event !== undefined || (hasKeyword(text, keywords.NEW_REQUEST) && mentionsOutfit && !isAlternative);
  if (startsOver && !isContinuation) return { type: 'outfit', details };
  if (isRefinement || isAlternative || startsOver) return { type: 'followUp', details };
  if (isContinuation && (mentionsComingDay || weather !== undefined)) return { type: 'followUp', details };
  if (mentionsOutfit || hasUnknownPlans) return { type: 'outfit', details };
  if (weather !== undefined) return { type: 'followUp', details };
  // "Sort me out for tomorrow" asks for an outfit, and "thanks, see you tomorrow" does not.
  const isSmallTalk = findKeywordValue(text, keywords.SMALL_TALK) === 'thanks';
  return mentionsComingDay && !isSmallTalk ? { type: 'outfit', details } : undefined;
}

export function parseIntent(question: string, context: ParserContext): Intent {
  const { closetIndex, getSubject } = context;
  const vocabularies = [KEYWORD_VOCABULARY, closetIndex.nameWords];
  const words = replaceIdioms(
    splitSentenceIntoWords(question).map((word) => correctSpelling(word, vocabularies)),
  );
  const references = findItemReferences(words, closetIndex);
  const text = maskReferences(words, references);

  const details = parseDetails(text, words, references, context);
  const refersToSubject =
    references.length === 0 && hasKeyword(text, keywords.PRONOUN) && !hasKeyword(text, keywords.ALTERNATIVE);
  const subject = refersToSubject ? getSubject() : undefined;
  if (subject !== undefined) details.included.push(subject);

  if (hasKeyword(text, keywords.EXPLANATION)) {
    return { type: 'explanation' };
  }
  const position = findKeywordValue(text, keywords.EARLIER_OUTFIT);
  if (position !== undefined && references.length === 0) return { type: 'earlierOutfit', position };
  return (
    parseClosetQuestion(text, details, references[0] ?? details.included[0]) ??
    parseItemQuestion(text, details) ??
    parseOutfitRequest(text, details) ?? { type: findKeywordValue(text, keywords.SMALL_TALK) ?? 'unknown' }
  );
}
