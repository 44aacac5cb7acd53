import type { Color } from '../../items/vocabulary.ts';
import { getGarmentType, type Garment } from '../engine/garment.ts';
import { hasNameWord, listGarmentsOfTypes, type ClosetIndex } from './closetIndex.ts';
import {
  COLORS_BY_WORD,
  FILLER_ADJECTIVES,
  FUNCTION_WORDS,
  GARMENT_TERMS,
  MATERIAL_WORDS,
  SIMILAR_COLORS,
  type GarmentTerm,
} from './garmentWords.ts';
import { KEYWORD_VOCABULARY } from './vocabulary.ts';

const MAX_NAME_WORD_COUNT = 16;
/** Each reference is a pass over the closet, so a message that lists hundreds must not be read in full. */
const MAX_REFERENCE_COUNT = 8;
const POSSESSIVE_WORDS = ['my', 'the', 'these', 'those'];

/** Words of a question that name clothes, such as "black pants", "heels" or "red". */
export type ItemReference = {
  phrase: string;
  term: GarmentTerm | null;
  colors: Color[];
  /** The garments that fit the words best. */
  matches: Garment[];
  /** `matches`, and the garments that someone might loosely call by these words. */
  looseMatches: Garment[];
};

/** A reference, with the indexes of its first word and of the word after it. */
export type LocatedReference = ItemReference & { startIndex: number; endIndex: number };

function isSimilarColor(first: Color, second: Color): boolean {
  return first === second || SIMILAR_COLORS.some((pair) => pair.includes(first) && pair.includes(second));
}

/** The garments that pass the first of `predicates` that any garment passes. */
function filterByFirstMatch(
  garments: Garment[],
  ...predicates: ((garment: Garment) => boolean)[]
): Garment[] {
  const predicate = predicates.find((candidate) => garments.some(candidate));
  return predicate === undefined ? [] : garments.filter(predicate);
}

function resolveDescription(modifiers: string[], headWords: string[], index: ClosetIndex): ItemReference {
  const term = GARMENT_TERMS.get(headWords.join(' ')) ?? null;
  const colors = modifiers.flatMap((word) => COLORS_BY_WORD.get(word) ?? []);
  const nameWords = modifiers.filter((word) => !COLORS_BY_WORD.has(word) && !FILLER_ADJECTIVES.has(word));

  const isNamed = (garment: Garment) => modifiers.every((word) => hasNameWord(garment, word, index));
  const hasType = (garment: Garment) => term === null || term.types.includes(getGarmentType(garment));
  const hasColors = (garment: Garment) => colors.every((color) => garment.colors.includes(color));
  const hasSimilarColor = (garment: Garment) =>
    colors.some((color) => garment.colors.some((other) => isSimilarColor(color, other)));

  const garments =
    term === null ? index.garments : listGarmentsOfTypes([...term.types, ...term.relatedTypes], index);
  const looseMatches = garments.filter(
    (garment) => hasColors(garment) || isNamed(garment) || (term !== null && hasSimilarColor(garment)),
  );
  const hasNameWords = (garment: Garment) => nameWords.every((word) => hasNameWord(garment, word, index));
  // Without a garment word or a color, only the name words identify anything.
  const candidates =
    looseMatches.some(hasNameWords) || term === null ? looseMatches.filter(hasNameWords) : looseMatches;
  const closestMatches = filterByFirstMatch(
    candidates,
    (garment) => hasType(garment) && hasColors(garment),
    hasColors,
    hasType,
    () => true,
  );
  // "Chinos" means the pants with that name when there are some, but "pants" means all pants.
  const isSpecificHead =
    term !== null &&
    !term.types.some((type) => type.startsWith(headWords.join('-'))) &&
    term.types.length === 1;
  const matches = filterByFirstMatch(
    closestMatches,
    (garment) => isSpecificHead && headWords.every((word) => hasNameWord(garment, word, index)),
    () => true,
  );
  return { phrase: [...modifiers, ...headWords].join(' '), term, colors, matches, looseMatches: candidates };
}

/** "Dress" is a verb in "how should I dress" and "dress it up", and "top" an adverb in "on top". */
function isNoun(words: string[], wordIndex: number): boolean {
  const context = words.slice(Math.max(0, wordIndex - 1), wordIndex + 2).join(' ');
  return !/\b(i|to|should|me|we) (dress|layer)\b|^dress \w+$|\bdress (code|up|down|me|it)\b|\bon top\b|\b(black|white) tie\b|\bsuits? (me|my|the)\b/.test(
    context,
  );
}

function isModifier(word: string | undefined, index: ClosetIndex): word is string {
  if (word === undefined || FUNCTION_WORDS.has(word) || !/\p{Letter}/u.test(word)) return false;
  return (
    COLORS_BY_WORD.has(word) ||
    MATERIAL_WORDS.has(word) ||
    FILLER_ADJECTIVES.has(word) ||
    index.nameWords.has(word)
  );
}

function findFullName(words: string[], endIndex: number, index: ClosetIndex): LocatedReference | null {
  if (!index.nameWords.has(words[endIndex - 1] ?? '')) return null;
  for (
    let startIndex = Math.max(0, endIndex - MAX_NAME_WORD_COUNT);
    startIndex < endIndex - 1;
    startIndex++
  ) {
    const nameWords = words.slice(startIndex, endIndex);
    const matches = index.garmentsByName.get(nameWords.join(' ')) ?? [];
    if (matches.length === 0 || isModifier(words[startIndex - 1], index)) continue;
    const { term, colors, looseMatches } = resolveDescription(
      nameWords.slice(0, -1),
      nameWords.slice(-1),
      index,
    );
    const reference = { phrase: nameWords.join(' '), term, colors, matches };
    return {
      ...reference,
      looseMatches: term === null ? matches : [...new Set([...matches, ...looseMatches])],
      startIndex,
      endIndex,
    };
  }
  return null;
}

function findDescription(words: string[], endIndex: number, index: ClosetIndex): LocatedReference | null {
  const headLength =
    [2, 1].find(
      (length) => length <= endIndex && GARMENT_TERMS.has(words.slice(endIndex - length, endIndex).join(' ')),
    ) ?? 0;
  if (!isNoun(words, endIndex - 1)) return null;

  let startIndex = endIndex - headLength;
  // Two garment words in a row, as in "jeans sweater", are a list unless one name has both.
  while (isModifier(words[startIndex - 1], index) && !GARMENT_TERMS.has(words[startIndex - 1] ?? ''))
    startIndex--;
  const modifiers = words.slice(startIndex, endIndex - headLength);

  const isIdentified =
    headLength > 0 ||
    modifiers.some((word) => COLORS_BY_WORD.has(word) || MATERIAL_WORDS.has(word)) ||
    (POSSESSIVE_WORDS.includes(words[startIndex - 1] ?? '') && modifiers.some((word) => !isKeyword(word)));
  if (!isIdentified) return null;
  return {
    ...resolveDescription(modifiers, words.slice(endIndex - headLength, endIndex), index),
    startIndex,
    endIndex,
  };
}

function isKeyword(word: string): boolean {
  return FILLER_ADJECTIVES.has(word) || KEYWORD_VOCABULARY.has(word);
}

/** The references in `words`, in order. English puts the garment word last, so the scan runs backward. */
export function findItemReferences(words: string[], index: ClosetIndex): LocatedReference[] {
  const references: LocatedReference[] = [];
  for (let endIndex = words.length; endIndex > 0 && references.length < MAX_REFERENCE_COUNT;) {
    const reference = findFullName(words, endIndex, index) ?? findDescription(words, endIndex, index);
    if (reference !== null) references.unshift(reference);
    endIndex = reference?.startIndex ?? endIndex - 1;
  }
  return references;
}

/** A reference to exactly `garment`, for when it is known without parsing. */
export function createReference(garment: Garment): ItemReference {
  return { phrase: garment.name, term: null, colors: [], matches: [garment], looseMatches: [garment] };
}
