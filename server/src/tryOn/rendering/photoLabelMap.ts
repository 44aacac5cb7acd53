import { findRegions } from '../../analysis/connectedComponents.ts';
import { type LabelMap, OUTSIDE_MATTE } from '../../analysis/fullBody/labelMap.ts';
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
    for (const { runs, area } of findRegions(labelMap, LABEL[label], LABEL[label])) {
      if (area >= minAreaFraction * labelMap.data.length) continue;
      for (const { start, end } of runs) labelMap.data.fill(LABEL.accessory, start, end);
    }
  }
}

/** Returns the person's labels at the size of the photo. */
export function createPhotoLabelMap(person: ParsedPerson): LabelMap {
  const { matte, bounds } = person;
  const labelMap = labelOutfit(person);
  removeSpecks(labelMap);
  const data = new Uint8Array(matte.data.length).fill(OUTSIDE_MATTE);
  const columns = Int32Array.from({ length: bounds.width }, (_, x) =>
    Math.floor(((x + 0.5) * labelMap.width) / bounds.width),
  );
  for (let y = 0; y < bounds.height; y++) {
    const sourceStart = Math.floor(((y + 0.5) * labelMap.height) / bounds.height) * labelMap.width;
    const targetStart = (bounds.top + y) * matte.width + bounds.left;
    for (let x = 0; x < columns.length; x++)
      data[targetStart + x] = labelMap.data[sourceStart + columns[x]!]!;
  }
  return { ...matte, data };
}
