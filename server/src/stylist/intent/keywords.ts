/** Alternative phrases, matched against normalized text as whole words. */
export type Keywords = { words: string[]; pattern: RegExp };

/** Keywords with the value that each stands for, in order of precedence. */
export type KeywordTable<Value> = [Keywords, Value][];

const MAX_GAP_WORD_COUNT = 6;

function createPhrasePattern(phrase: string): string {
  return phrase
    .replace(/[a-z]{2,}(?<!s)\b/g, '$&(?:e?s)?')
    .replaceAll(' * ', ` (?:\\S+ ){0,${MAX_GAP_WORD_COUNT}}`);
}

/**
 * `list` holds comma-separated phrases. In a phrase, a word also matches its plural, `(a|b)` is a choice,
 * `*` stands for a few words, and `^` and `$` anchor it to the start and the end of the text.
 */
export function createKeywords(list: string): Keywords {
  const phrases = list.split(',').map((phrase) => phrase.trim().replace(/\s+/g, ' '));
  return {
    words: list.match(/[a-z]+/g) ?? [],
    pattern: new RegExp(`(?<=^| )(?:${phrases.map(createPhrasePattern).join('|')})(?= |$)`, 'g'),
  };
}

export function createKeywordTable<Value>(rows: [string, Value][]): KeywordTable<Value> {
  return rows.map(([list, value]) => [createKeywords(list), value]);
}

export function hasKeyword(text: string, { pattern }: Keywords): boolean {
  return text.search(pattern) !== -1;
}

export function replaceKeywords(text: string, { pattern }: Keywords, replacement: string): string {
  return text.replace(pattern, replacement).replace(/ {2,}/g, ' ').trim();
}

/** The value of the first row of `table` that has a phrase in `text`. */
export function findKeywordValue<Value>(text: string, table: KeywordTable<Value>): Value | undefined {
  return table.find(([keywords]) => hasKeyword(text, keywords))?.[1];
}
