import type { StylistContext } from '../stylist.ts';
import type { ClosetIndex } from './closetIndex.ts';
import type { Intent, OutfitDetails } from './intent.ts';
import * as keywords from './intentKeywords.ts';
import { findItemReferences, type ItemReference, type LocatedReference } from './itemReferences.ts';
import { findKeywordValue, hasKeyword, replaceKeywords } from './keywords.ts';
import { splitIntoWords, splitSentenceIntoWords } from './normalizeText.ts';
import { parseDetails } from './parseDetails.ts';
import { parseLookupFollowUp, parseWearQuestion } from './parseWearQuestion.ts';
import { correctSpelling } from './spelling.ts';
import { KEYWORD_VOCABULARY } from './vocabulary.ts';

export type ParserContext = Pick<StylistContext, 'today' | 'units'> & {
  closetIndex: ClosetIndex;
  /** What "it" and "them" stand for: the clothes that the previous message was about. */
  getSubject: () => ItemReference | undefined;
  getLastIntent: () => Intent | undefined;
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
  { event, weather }: OutfitDetails,
  reference?: ItemReference,
): Intent | undefined {
  const topic = findKeywordValue(text, keywords.TOPICS);
  if (topic !== undefined) return { type: 'unsupported', topic };

  if (hasKeyword(text, keywords.SHOPPING) && !hasKeyword(text, keywords.GOING_SHOPPING)) {
    return { type: 'shopping', reference, event, weather };
  }
  const isAboutTrends = hasKeyword(text, keywords.TRENDS) && !hasKeyword(text, keywords.ALTERNATIVE);
  return isAboutTrends && reference === undefined ? { type: 'trends' } : undefined;
}

function parseInventoryQuestion(
  text: string,
  { event, weather }: OutfitDetails,
  reference?: ItemReference,
): Intent | undefined {
  const isPairing = reference !== undefined && hasKeyword(text, keywords.PAIRING);
  return hasKeyword(text, keywords.INVENTORY) && !isPairing
    ? { type: 'inventory', reference, event, weather }
    : undefined;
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
  const [option] = included;
  if (included.length === 1 && option?.term && hasKeyword(text, keywords.OPEN_CHOICE)) {
    // "Which jacket?" leaves the choice among coats too.
    return {
      type: 'choice',
      details: { ...details, included: [{ ...option, matches: option.looseMatches }] },
    };
  }
  if (isComparison) return { type: 'compatibility', details };
  if (details.replacesRest || hasKeyword(text, keywords.REPLACEMENT) || (excluded.length > 0 && !isPairing))
    return undefined;
  if (hasKeyword(text, keywords.SUITABILITY) && (!isOnlyColors || details.event !== undefined)) {
    return { type: 'suitability', details: { ...details, adjustments: [] } };
  }
  return isPairing ? { type: 'pairing', details } : undefined;
}

function parseOutfitRequest(text: string, details: OutfitDetails): Intent | undefined {
  const { day, event, weather, adjustments, included, excluded, hasUnknownPlans } = details;
  const mentionsClothes = included.length + excluded.length > 0;
  const isRefinement = mentionsClothes || adjustments.length > 0;
  const isAlternative = hasKeyword(text, keywords.ALTERNATIVE);
  const isContinuation = hasKeyword(text, keywords.CONTINUATION);
  const mentionsOutfit = hasKeyword(text, keywords.OUTFIT);
  const mentionsComingDay = day !== undefined && day.offset >= 0;

  if (hasKeyword(text, keywords.WEATHER_QUESTION) && !mentionsOutfit && !mentionsClothes) {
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

/** Whether `question` has a capitalized word that is no keyword after "in", as in "in Lisbon". */
function hasPlaceName(question: string): boolean {
  const name = /\b(?:in|(?:trip|flying|traveling|travelling) to) (\p{Lu}\p{Ll}+(?: \p{Lu}\p{Ll}+)?)/u.exec(
    question,
  )?.[1];
  return name !== undefined && splitIntoWords(name).some((word) => !KEYWORD_VOCABULARY.has(word));
}

export function parseIntent(question: string, context: ParserContext): Intent {
  const { closetIndex, getSubject, getLastIntent, today } = context;
  const vocabularies = [KEYWORD_VOCABULARY, closetIndex.nameWords];
  const typedWords = splitSentenceIntoWords(question);
  const words = replaceIdioms(typedWords.map((word) => correctSpelling(word, vocabularies)));
  const references = findItemReferences(words, closetIndex);
  const text = maskReferences(words, references);

  if (hasKeyword(text, keywords.EXPLANATION)) return { type: 'explanation' };
  if (references.length === 0) {
    const position = findKeywordValue(text, keywords.EARLIER_OUTFIT);
    if (position !== undefined) return { type: 'earlierOutfit', position };
    if (hasKeyword(text, keywords.WARMTH_CHECK)) return { type: 'warmthCheck' };
  }

  const details = { ...parseDetails(text, words, references, context), hasPlaceName: hasPlaceName(question) };
  // In "what shoes go with it?", the shoes are the answer and "it" is still the subject.
  const namesNoSubject =
    references.length === 0 || (references.length === 1 && hasKeyword(text, keywords.OPEN_CHOICE));
  const refersToSubject =
    namesNoSubject && hasKeyword(text, keywords.PRONOUN) && !hasKeyword(text, keywords.ALTERNATIVE);
  const subject = refersToSubject ? getSubject() : undefined;
  if (subject !== undefined) details.included.push(subject);

  const reference = references[0] ?? subject;
  return (
    parseClosetQuestion(text, details, reference) ??
    parseWearQuestion(text, typedWords, today, reference) ??
    parseLookupFollowUp(text, today, getLastIntent) ??
    parseInventoryQuestion(text, details, reference) ??
    parseItemQuestion(text, details) ??
    parseOutfitRequest(text, details) ?? { type: findKeywordValue(text, keywords.SMALL_TALK) ?? 'unknown' }
  );
}
