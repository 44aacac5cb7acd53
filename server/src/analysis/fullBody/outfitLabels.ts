import { countPixels, createLabelMap, type LabelMap } from './labelMap.ts';
import { LABEL, LABEL_COUNT } from './labels.ts';
import type { ParsedPerson } from './personParsing.ts';

const { top, bottom, dress, outerwear } = LABEL;
/** The labels that the parser confuses, because one garment can look like any of them up close. */
const CLOTHING_LABELS: number[] = [top, bottom, dress, outerwear];

/** The combinations that people wear, with their share of the training photos. */
const OUTFITS: { labels: number[]; prior: number }[] = [
  { labels: [top, bottom], prior: 0.28 },
  { labels: [top, bottom, outerwear], prior: 0.24 },
  { labels: [bottom, outerwear], prior: 0.13 },
  { labels: [dress], prior: 0.11 },
  { labels: [dress, outerwear], prior: 0.08 },
  { labels: [top, dress], prior: 0.07 },
  { labels: [top, dress, outerwear], prior: 0.03 },
  { labels: [outerwear], prior: 0.02 },
  { labels: [bottom, dress], prior: 0.02 },
  { labels: [top, outerwear], prior: 0.01 },
];

/** Keeps one overconfident probability from vetoing a label. */
const MIN_PROBABILITY = 0.02;
/** The weight of the mean pixel evidence against the whole-image evidence and the prior. */
const PIXEL_EVIDENCE_WEIGHT = 10;
/** More labels always explain more pixels, so each one has to pay for itself. */
const LABEL_COST = 0.5;
/** Lets a clear glimpse of another garment, such as a collar under a coat, keep its own label. */
const OUTSIDE_OUTFIT_WEIGHT = 0.1;
/** The highest that a waistband sits, in fractions of the person's height from the top. */
const WAIST_LEVEL = 0.3;
const MAX_SKIRT_SHARE_ABOVE_WAIST = 0.05;

type Evidence = Pick<ParsedPerson, 'labels' | 'grid' | 'presence'>;

function listClothingPixels(labelMap: LabelMap): number[] {
  const pixels: number[] = [];
  labelMap.data.forEach((label, pixel) => CLOTHING_LABELS.includes(label) && pixels.push(pixel));
  return pixels;
}

/** Returns the outfit that best explains the pixel and whole-image probabilities together. */
function chooseOutfit({ labels, presence }: Evidence, pixels: number[]): number[] {
  const candidates = OUTFITS.map((outfit) => {
    let pixelLogLikelihood = 0;
    for (const pixel of pixels) {
      let probability = MIN_PROBABILITY;
      for (const label of outfit.labels) probability += labels.data[pixel * LABEL_COUNT + label]!;
      pixelLogLikelihood += Math.log(probability) / pixels.length;
    }
    let presenceLogLikelihood = 0;
    for (const label of CLOTHING_LABELS) {
      const probability = outfit.labels.includes(label) ? presence[label]! : 1 - presence[label]!;
      presenceLogLikelihood += Math.log(probability + MIN_PROBABILITY);
    }
    const score =
      PIXEL_EVIDENCE_WEIGHT * pixelLogLikelihood +
      presenceLogLikelihood +
      Math.log(outfit.prior) -
      LABEL_COST * outfit.labels.length;
    return { labels: outfit.labels, score };
  });
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best)).labels;
}

/** Returns a key that is equal for similar colors. The square root gives dark colors finer steps. */
function getColorKey({ grid }: Evidence, pixel: number): number {
  let key = 0;
  for (let offset = pixel * 4; offset < pixel * 4 + 3; offset++) {
    key = key * 8 + Math.floor(Math.sqrt(grid.data[offset]!) / 2);
  }
  return key;
}

/** Returns the summed label probabilities of each color, so that one fabric votes as one region. */
function poolVotesByColor(evidence: Evidence, pixels: number[]): Map<number, Float32Array> {
  const votesByColor = new Map<number, Float32Array>();
  for (const pixel of pixels) {
    const key = getColorKey(evidence, pixel);
    const votes = votesByColor.get(key) ?? new Float32Array(LABEL_COUNT).fill(1);
    for (const label of CLOTHING_LABELS) votes[label]! += evidence.labels.data[pixel * LABEL_COUNT + label]!;
    votesByColor.set(key, votes);
  }
  return votesByColor;
}

/** A "dress" that shows only from the waist down, beneath a top, makes a better item as a skirt. */
function relabelSkirt(labelMap: LabelMap, outfit: number[]): LabelMap {
  const upperBody = { ...labelMap, data: labelMap.data.subarray(0, WAIST_LEVEL * labelMap.data.length) };
  const isSkirt =
    outfit.includes(top) &&
    countPixels(upperBody, dress) < MAX_SKIRT_SHARE_ABOVE_WAIST * countPixels(labelMap, dress);
  return isSkirt
    ? { ...labelMap, data: labelMap.data.map((label) => (label === dress ? bottom : label)) }
    : labelMap;
}

/** Labels the person's pixels, dividing the clothing among the garments of one plausible outfit. */
export function labelOutfit(evidence: Evidence): LabelMap {
  const labelMap = createLabelMap(evidence);

  const pixels = listClothingPixels(labelMap);
  const outfit = chooseOutfit(evidence, pixels);
  const votesByColor = poolVotesByColor(evidence, pixels);
  for (const pixel of pixels) {
    const votes = votesByColor.get(getColorKey(evidence, pixel))!;
    let bestScore = 0;
    for (const label of CLOTHING_LABELS) {
      const probability = evidence.labels.data[pixel * LABEL_COUNT + label]! + MIN_PROBABILITY;
      const score = probability * votes[label]! * (outfit.includes(label) ? 1 : OUTSIDE_OUTFIT_WEIGHT);
      if (score <= bestScore) continue;
      bestScore = score;
      labelMap.data[pixel] = label;
    }
  }
  return relabelSkirt(labelMap, outfit);
}
