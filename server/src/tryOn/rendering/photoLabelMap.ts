import { findConnectedComponents } from '../../analysis/connectedComponents.ts';
import { type LabelMap, OUTSIDE_MATTE, selectLabels } from '../../analysis/fullBody/labelMap.ts';
import { LABEL, type Label } from '../../analysis/fullBody/labels.ts';
import { labelOutfit } from '../../analysis/fullBody/outfitLabels.ts';
import type { ParsedPerson } from '../../analysis/fullBody/personParsing.ts';

/** The smallest component of each label that can stay in front, as a share of the label map. */
const MIN_AREA_FRACTIONS: [Label, number][] = [
  ['background', 0.002],
  ['bag', 0.008],
  ['hair', 0.001],
  ['shoes', 0.002],
  ['skin', 0.0004],
];

/** Relabels specks as `accessory`, which is replaced along with the clothes around it. */
function removeSpecks(labelMap: LabelMap): void {
  for (const [label, minAreaFraction] of MIN_AREA_FRACTIONS) {
    const { componentIndices, areas } = findConnectedComponents(selectLabels(labelMap, [label]), 1);
    componentIndices.forEach((component, pixel) => {
      if (component >= 0 && areas[component]! < minAreaFraction * labelMap.data.length) {
        labelMap.data[pixel] = LABEL.accessory;
      }
    });
  }
}

/** Returns the person's labels at the size of the photo. */
export function createPhotoLabelMap(person: ParsedPerson): LabelMap {
  const { matte, bounds } = person;
  const labelMap = labelOutfit(person);
  removeSpecks(labelMap);
  const data = new Uint8Array(matte.data.length).fill(OUTSIDE_MATTE);
  for (let y = 0; y < bounds.height; y++) {
    const rowStart = Math.floor(((y + 0.5) * labelMap.height) / bounds.height) * labelMap.width;
    for (let x = 0; x < bounds.width; x++) {
      const column = Math.floor(((x + 0.5) * labelMap.width) / bounds.width);
      data[(bounds.top + y) * matte.width + bounds.left + x] = labelMap.data[rowStart + column]!;
    }
  }
  return { ...matte, data };
}
