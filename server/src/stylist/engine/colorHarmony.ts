import { COLORS, type Color } from '../../items/vocabulary.ts';

export const NEUTRAL_COLORS: readonly Color[] = ['black', 'white', 'gray', 'cream', 'beige', 'brown', 'navy'];

/** Each pair is listed once, under either of its colors. */
const CLASSIC_PAIRS: Partial<Record<Color, Color[]>> = {
  black: ['white', 'gray', 'cream', 'beige', 'red'],
  white: ['navy', 'blue', 'beige', 'olive', 'green', 'yellow'],
  gray: ['navy', 'burgundy', 'pink', 'blue', 'purple', 'yellow'],
  cream: ['brown', 'navy', 'olive', 'burgundy', 'green', 'blue', 'orange', 'purple'],
  beige: ['navy', 'blue', 'olive', 'burgundy', 'brown', 'green'],
  brown: ['blue', 'navy', 'olive', 'green'],
  navy: ['red', 'pink', 'yellow', 'burgundy', 'orange'],
};

const CLASHING_PAIRS: Partial<Record<Color, Color[]>> = {
  red: ['green', 'orange', 'pink', 'purple', 'burgundy', 'yellow', 'olive'],
  orange: ['pink', 'purple', 'green', 'burgundy'],
  yellow: ['purple', 'pink'],
  green: ['purple', 'olive'],
};

export const HARMONY = { classic: 1, neutral: 0.5, bold: -0.5, clashing: -2 } as const;

function hasPair(pairs: Partial<Record<Color, Color[]>>, first: Color, second: Color): boolean {
  return Boolean(pairs[first]?.includes(second) || pairs[second]?.includes(first));
}

/** Blue, which is mostly denim, and olive combine as freely as the neutrals. */
function isVersatile(color: Color): boolean {
  return NEUTRAL_COLORS.includes(color) || color === 'blue' || color === 'olive';
}

function classifyPair(first: Color, second: Color): number {
  if (hasPair(CLASSIC_PAIRS, first, second)) return HARMONY.classic;
  if (hasPair(CLASHING_PAIRS, first, second)) return HARMONY.clashing;
  return isVersatile(first) || isVersatile(second) ? HARMONY.neutral : HARMONY.bold;
}

// Computed once, because ranking looks up tens of thousands of pairs.
const HARMONY_BY_COLORS = new Map<Color | undefined, Map<Color | undefined, number>>(
  COLORS.map((first) => [first, new Map(COLORS.map((second) => [second, classifyPair(first, second)]))]),
);

/** One of the values of `HARMONY`. An unknown color counts as neutral. */
export function getColorHarmony(first: Color | undefined, second: Color | undefined): number {
  return HARMONY_BY_COLORS.get(first)?.get(second) ?? HARMONY.neutral;
}
