import { findConnectedComponents, removeSmallComponents } from '../connectedComponents.ts';
import type { Mask } from '../pixels.ts';
import { computeConfidence, type RegionEvidence } from './confidence.ts';
import { countPixels, type LabelMap, OUTSIDE_MATTE, selectLabels } from './labelMap.ts';
import { GARMENT_LABELS, type GarmentLabel, LABEL, LABEL_COUNT } from './labels.ts';
import type { ParsedPerson } from './personParsing.ts';

/** The share of the person below which a garment shows too little of itself to make an item. */
const MIN_AREA_FRACTION: Record<GarmentLabel, number> = {
  top: 0.04,
  bottom: 0.04,
  dress: 0.04,
  outerwear: 0.04,
  shoes: 0.008,
  bag: 0.008,
  hat: 0.012,
  belt: 0.02,
  scarf: 0.05,
};
/** A region below this share of its minimum area is not worth a cutout. */
const MIN_CANDIDATE_AREA_RATIO = 0.6;
/** Keeps the second shoe, leg or front panel, and drops specks. */
const MIN_COMPONENT_AREA_RATIO = 0.15;
const MAX_HOLE_AREA_RATIO = 0.04;
/** How much higher one foot can be than the other, in fractions of the person's height. */
const MAX_FOOT_OFFSET = 0.12;

export type GarmentRegion = { label: GarmentLabel; mask: Mask; confidence: number };

/** Keeps the two components that reach lowest, which drops a sock top or a strap taken for a shoe. */
function keepLowestPair(mask: Mask): Mask {
  const { componentIndices, areas } = findConnectedComponents(mask, 1);
  const pair = areas
    .map((_, component) => ({ component, lastPixel: componentIndices.lastIndexOf(component) }))
    .sort((first, second) => second.lastPixel - first.lastPixel)
    .filter(
      ({ lastPixel }, _, [lowest]) => lowest!.lastPixel - lastPixel < MAX_FOOT_OFFSET * mask.data.length,
    )
    .slice(0, 2)
    .map(({ component }) => component);
  return { ...mask, data: mask.data.map((_, pixel) => (pair.includes(componentIndices[pixel]!) ? 255 : 0)) };
}

/** Fills small enclosed holes, such as a button or a print, unless they show skin or the background. */
function fillHoles(mask: Mask, labelMap: LabelMap): Mask {
  const inverse = { ...mask, data: mask.data.map((coverage) => 255 - coverage) };
  const { componentIndices, areas } = findConnectedComponents(inverse, 1);
  const maxArea = countPixels(mask, 255) * MAX_HOLE_AREA_RATIO;
  const isFillable = areas.map((area) => area < maxArea);
  labelMap.data.forEach((label, pixel) => {
    const hole = componentIndices[pixel]!;
    if (hole >= 0 && (label === OUTSIDE_MATTE || label === LABEL.skin)) isFillable[hole] = false;
  });
  return {
    ...mask,
    data: mask.data.map((coverage, pixel) =>
      coverage > 0 || isFillable[componentIndices[pixel]!] ? 255 : 0,
    ),
  };
}

function measureEvidence(
  { labels, presence }: Pick<ParsedPerson, 'labels' | 'presence'>,
  region: Mask,
  channels: number[],
): Omit<RegionEvidence, 'areaRatio'> {
  let probabilitySum = 0;
  region.data.forEach((coverage, pixel) => {
    if (coverage === 0) return;
    for (const channel of channels) probabilitySum += labels.data[pixel * LABEL_COUNT + channel]!;
  });
  const meanProbability = probabilitySum / countPixels(region, 255);
  // Hats, belts and scarves have no whole-image output.
  const presenceProbability = Math.max(...channels.map((channel) => presence[channel] ?? meanProbability));
  return { meanProbability, presenceProbability };
}

/** Returns one region per garment label that is present, so a pair of shoes is one region. */
export function findGarmentRegions(
  person: Pick<ParsedPerson, 'labels' | 'presence'>,
  labelMap: LabelMap,
): GarmentRegion[] {
  const personArea =
    labelMap.data.length - countPixels(labelMap, OUTSIDE_MATTE) - countPixels(labelMap, LABEL.background);
  const hasDress = countPixels(labelMap, LABEL.dress) > MIN_AREA_FRACTION.dress * personArea;
  return GARMENT_LABELS.flatMap((label) => {
    // A bag is one piece, and the parser also gives its label to patches elsewhere.
    const minAreaRatio = label === 'bag' ? 1 : MIN_COMPONENT_AREA_RATIO;
    const pieces = removeSmallComponents(selectLabels(labelMap, [label]), 1, minAreaRatio);
    const components = label === 'shoes' ? keepLowestPair(pieces) : pieces;
    const area = countPixels(components, 255);
    const areaRatio = area / personArea / MIN_AREA_FRACTION[label];
    if (area === 0 || areaRatio < MIN_CANDIDATE_AREA_RATIO) return [];
    // Without a dress in the outfit, the evidence for one supports the skirt that was taken for it.
    const channels = label === 'bottom' && !hasDress ? [LABEL.bottom, LABEL.dress] : [LABEL[label]];
    const confidence = computeConfidence({ ...measureEvidence(person, components, channels), areaRatio });
    return [{ label, mask: fillHoles(components, labelMap), confidence }];
  });
}
