/** Channel indexes of the parser's `labels` output. Mirrors training/human_parser/dataset.py. */
export const LABEL = {
  background: 0,
  top: 1,
  bottom: 2,
  dress: 3,
  outerwear: 4,
  shoes: 5,
  bag: 6,
  skin: 7,
  hair: 8,
  legwear: 9,
  hat: 10,
  glasses: 11,
  belt: 12,
  scarf: 13,
  accessory: 14,
} as const;

export const LABEL_COUNT = Object.keys(LABEL).length;

export type Label = keyof typeof LABEL;

/** The labels that become items. Glasses would show the face, and `accessory` is mostly jewelry. */
export const GARMENT_LABELS = [
  'top',
  'bottom',
  'dress',
  'outerwear',
  'shoes',
  'bag',
  'hat',
  'belt',
  'scarf',
] as const satisfies Label[];

export type GarmentLabel = (typeof GARMENT_LABELS)[number];
