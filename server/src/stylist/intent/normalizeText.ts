import { spellOutNumericDates } from './namedDates.ts';

/** Stands for any punctuation that ends a clause. */
const CLAUSE_BREAK = '/';

const SENTENCE_REPLACEMENTS: [RegExp, string][] = [
  [/[’‘`]/g, "'"],
  [/\b(can'?t|cannot)\b/g, 'can not'],
  [/\bwon'?t\b/g, 'will not'],
  [/\b(do|does|did|have|has|had|is|are|was|should|would|could)n'?t\b/g, '$1 not'],
  [/\b(what|when|how|that|there|it|where)'?s\b/g, '$1 is'],
  [/\bi'?m\b/g, 'i am'],
  [/\bive\b/g, 'i have'],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
  [/'re\b/g, ' are'],
  [/'d\b/g, ' would'],
  [/\bw\/o\b/g, ' without '],
  [/\bw\//g, ' with '],
  [/(^|\s)[-−–](?=\d)/g, ' minus '],
  [/(\d)[.,]\d\b/g, '$1'],
  [/[°º]/g, ' degrees '],
  [/(\d)([cf]|deg|degrees)\b/g, '$1 $2'],
  [/(\p{Letter})\1{2,}/gu, '$1$1'],
  [/\b(i|to) (where|ware|were|wer|war)\b(?! (to|going))/g, '$1 wear'],
];

const WORD_PATTERN = /[\p{Letter}\p{Number}]+|[&+]|[,.;:!?—]+/gu;
const PUNCTUATION_PATTERN = /^[,.;:!?—]/;

const SHORTHAND = new Map(
  Object.entries({
    '&': 'and',
    '+': 'and',
    '2day': 'today',
    '2moro': 'tomorrow',
    '2morrow': 'tomorrow',
    '2nite': 'tonight',
    abt: 'about',
    bday: 'birthday',
    colour: 'color',
    colourful: 'colorful',
    colours: 'colors',
    diff: 'different',
    dunno: 'do not know',
    fave: 'favorite',
    favourite: 'favorite',
    gimme: 'give me',
    gonna: 'going to',
    grey: 'gray',
    idk: 'i do not know',
    pls: 'please',
    plz: 'please',
    shud: 'should',
    smth: 'something',
    sth: 'something',
    tmr: 'tomorrow',
    tmrw: 'tomorrow',
    tmw: 'tomorrow',
    tonite: 'tonight',
    u: 'you',
    ur: 'your',
    w: 'with',
    wanna: 'want to',
    wat: 'what',
    wen: 'when',
    wit: 'with',
    wot: 'what',
    wut: 'what',
  }),
);

/** Lowercase words without accents, apostrophes or shorthand, with `CLAUSE_BREAK` between clauses. */
export function splitIntoWords(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{Mark}'’]/gu, '');
  const words: string[] = [];
  for (const token of plainText.match(WORD_PATTERN) ?? []) {
    const expansion = SHORTHAND.get(token);
    if (PUNCTUATION_PATTERN.test(token)) words.push(CLAUSE_BREAK);
    else if (expansion === undefined) words.push(token);
    else words.push(...expansion.split(' '));
  }
  while (words.at(-1) === CLAUSE_BREAK) words.pop();
  return words;
}

/** Like `splitIntoWords`, and also spells out contractions, dates and temperatures, which item names do not have. */
export function splitSentenceIntoWords(sentence: string): string[] {
  return splitIntoWords(
    SENTENCE_REPLACEMENTS.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      spellOutNumericDates(sentence).toLowerCase(),
    ),
  );
}
