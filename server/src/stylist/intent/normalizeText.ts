/** Stands for any punctuation that ends a clause. */
export const CLAUSE_BREAK = '/';

const REPLACEMENTS: [RegExp, string][] = [
  [/\p{Mark}/gu, ''],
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
  [/'/g, ''],
  [/\bw\/o\b/g, ' without '],
  [/\bw\//g, ' with '],
  [/[&+]/g, ' and '],
  [/(^|\s)[-−–](?=\d)/g, ' minus '],
  [/(\d)[.,]\d\b/g, '$1'],
  [/[°º]/g, ' degrees '],
  [/(\d)([cf]|deg|degrees)\b/g, '$1 $2'],
  [/(\p{Letter})\1{2,}/gu, '$1$1'],
  [/[^\p{Letter}\p{Number},.;:!?—]+/gu, ' '],
  [/[,.;:!?—]+/g, ` ${CLAUSE_BREAK} `],
  [/\b(i|to) (where|ware|were|wer|war)\b(?! (to|going))/g, '$1 wear'],
];

const SHORTHAND = new Map(
  Object.entries({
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

/** Lowercase words without accents, contractions or shorthand, with `CLAUSE_BREAK` between clauses. */
export function splitIntoWords(text: string): string[] {
  const words = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFD').toLowerCase(),
  )
    .split(' ')
    .filter((word) => word !== '')
    .flatMap((word) => SHORTHAND.get(word)?.split(' ') ?? word);
  return words.slice(0, words.findLastIndex((word) => word !== CLAUSE_BREAK) + 1);
}
