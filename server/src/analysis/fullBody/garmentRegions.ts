import { findConnectedComponents, removeSmallComponents } from '../connectedComponents.ts';
import type { Mask } from '../pixels.ts';
import { computeConfidence } from './confidence.ts';
import { type LabelMap, OUTSIDE_MATTE, selectLabels } from './labelMap.ts';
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
  belt: 0.008,
  scarf: 0.03,
};
/** Keeps the second shoe, leg or front panel, and drops specks. */
const MIN_COMPONENT_AREA_RATIO = 0.15;
const MAX_HOLE_AREA_RATIO = 0.04;

export type GarmentRegion = { label: GarmentLabel; mask: Mask; confidence: number };

function countPixels({ data }: Mask): number {
  return data.reduce((count, coverage) => count + (coverage > 0 ? 1 : 0), 0);
}

/** Fills small enclosed holes, such as a button or a print, unless they show skin or the background. */
function fillHoles(mask: Mask, labelMap: LabelMap): Mask {
  const inverse = { ...mask, data: mask.data.map((coverage) => 255 - coverage) };
  const { componentIndices, areas } = findConnectedComponents(inverse, 1);
  const maxArea = countPixels(mask) * MAX_HOLE_AREA_RATIO;
  const isFillable = areas.map((area) => area < maxArea);
  labelMap.data.forEach((label, pixel) => {
    if (label === OUTSIDE_MATTE || label === LABEL.skin) isFillable[componentIndices[pixel]!] = false;
  });
  return {
    ...mask,
    data: mask.data.map((coverage, pixel) => (isFillable[componentIndices[pixel]!] ? 255 : coverage)),
  };
}

/** Returns one region per garment label that is present, so a pair of shoes is one region. */
export function findGarmentRegions(
  person: Pick<ParsedPerson, 'labels' | 'presence'>,
  labelMap: LabelMap,
): GarmentRegion[] {
  const personArea = labelMap.data.filter(
    (label) => label !== OUTSIDE_MATTE && label !== LABEL.background,
  ).length;
  return GARMENT_LABELS.flatMap((label) => {
    const components = removeSmallComponents(selectLabels(labelMap, [label]), 1, MIN_COMPONENT_AREA_RATIO);
    const area = countPixels(components);
    if (area === 0) return [];
    let probabilitySum = 0;
    components.data.forEach((coverage, pixel) => {
      if (coverage > 0) probabilitySum += person.labels.data[pixel * LABEL_COUNT + LABEL[label]]!;
    });
    const meanProbability = probabilitySum / area;
    const confidence = computeConfidence({
      meanProbability,
      areaRatio: area / personArea / MIN_AREA_FRACTION[label],
      // Hats, belts and scarves have no whole-image output.
      presenceProbability: person.presence[LABEL[label]] ?? meanProbability,
    });
    return [{ label, mask: fillHoles(components, labelMap), confidence }];
  });
}
