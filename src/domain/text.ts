// Letters with a stroke and ligatures have no Unicode decomposition.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** Lowercases `text` and strips accents and apostrophes, so that "cafe" finds "Café" and "levis" finds "Levi’s". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[øłđıßæœ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Removes what the server cannot store: NUL, and half of a surrogate pair left by a length limit. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '');
}

/** Orders by code unit, which suits ISO dates and ids. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function isSameName(firstName: string, secondName: string): boolean {
  return firstName.trim().toLowerCase() === secondName.trim().toLowerCase();
}
