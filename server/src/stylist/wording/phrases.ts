import type { Category, GarmentType } from '../../items/vocabulary.ts';
import { getGarmentType, type Garment } from '../engine/garment.ts';
import { COLORS_BY_WORD, MATERIAL_WORDS } from '../intent/garmentWords.ts';
import { isEnglishWord } from '../intent/spelling.ts';

const NUMBER_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const MAX_LISTED_ITEM_COUNT = 3;
const listFormat = new Intl.ListFormat('en-US');

const TYPE_NOUNS: Partial<Record<GarmentType, string>> = {
  't-shirt': 'T-shirt',
  'long-sleeve': 'long-sleeve top',
  'tank-top': 'tank top',
  other: 'piece',
};

export const CATEGORY_NOUNS: Record<Category, string> = {
  top: 'tops',
  bottom: 'bottoms',
  dress: 'dresses',
  outerwear: 'jackets and coats',
  shoes: 'shoes',
  bag: 'bags',
  accessory: 'accessories',
  other: 'other pieces',
};

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatList(phrases: string[]): string {
  return listFormat.format(phrases);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${NUMBER_WORDS[count] ?? count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

export function formatTimes(count: number): string {
  return ['never', 'once', 'twice'][count] ?? formatCount(count, 'time');
}

export function formatDuration(dayCount: number): string {
  if (dayCount < 14) return formatCount(dayCount, 'day');
  if (dayCount < 63) return formatCount(Math.floor(dayCount / 7), 'week');
  return dayCount < 365 ? formatCount(Math.floor(dayCount / 30), 'month') : 'over a year';
}

/** True for "Wool coat" and "Black Chelsea boots", false for "North Face jacket" and "Black Pants". */
function startsWithCommonWord(name: string): boolean {
  const firstWord = /^\p{Lu}\p{Ll}+(?![\p{L}'’])/u.exec(name)?.[0].toLowerCase() ?? '';
  const hasProperNoun = / \p{Lu}\p{Ll}/u.test(name);
  const isTitleCase = / \p{Lu}\p{Ll}+$/u.test(name);
  const isDescriptive = COLORS_BY_WORD.has(firstWord) || MATERIAL_WORDS.has(firstWord);
  return hasProperNoun ? !isTitleCase && isDescriptive : isDescriptive || isEnglishWord(firstWord);
}

/** The item's name as it reads inside a sentence: "black pants", but "Levi's 501". */
export function getNoun(garment: Garment): string {
  const name = garment.name.replace(/^(the|my) /i, '');
  if (name === '') {
    const type = getGarmentType(garment);
    return [garment.colors[0], TYPE_NOUNS[type] ?? type].filter(Boolean).join(' ');
  }
  return startsWithCommonWord(name) ? name.charAt(0).toLowerCase() + name.slice(1) : name;
}

export function formatGarment(garment: Garment): string {
  return `the ${getNoun(garment)}`;
}

/** Names the first few of `garments`, and counts the rest. */
export function formatGarments(garments: Garment[], maxCount = MAX_LISTED_ITEM_COUNT): string {
  const restCount = garments.length - maxCount;
  if (restCount <= 1) return formatList(garments.map(formatGarment));
  return formatList([...garments.slice(0, maxCount).map(formatGarment), formatCount(restCount, 'other')]);
}

function isPlural(garment: Garment): boolean {
  return /[^s]s$|sunglasses/.test(getGarmentType(garment));
}

/** Picks the form that agrees with `garment`: "the shirt goes", "the jeans go". */
export function inflectForGarment(garment: Garment, singular: string, plural: string): string {
  return isPlural(garment) ? plural : singular;
}

/** For a garment that the user does not own: "a white shirt", "black boots". */
export function formatUnownedGarment(garment: Garment): string {
  const noun = getNoun(garment);
  return inflectForGarment(garment, `${/^[aeiou]/.test(noun) ? 'an' : 'a'} ${noun}`, noun);
}

export function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences
    .filter((sentence) => typeof sentence === 'string')
    .map(capitalizeFirstLetter)
    .join(' ');
}

export function formatBullets(heading: string, lines: string[]): string {
  return [heading, ...lines.map((line) => `• ${capitalizeFirstLetter(line)}`)].join('\n');
}
