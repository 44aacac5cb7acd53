import { detectColors } from '../colors/detectColors.ts';
import { estimateIlluminant } from '../colors/illuminant.ts';
import { createCutout } from '../cutout.ts';
import type { BoundingBox, DetectedGarment, GarmentAnalyzer } from '../garmentAnalyzer.ts';
import type { MatteModel } from '../matteModel.ts';
import { decodeImage, findMaskBounds, type Mask, type PixelRectangle } from '../pixels.ts';
import { proposeFields } from '../proposeFields.ts';
import { createAlphaRenderer } from './garmentAlpha.ts';
import { findGarmentRegions } from './garmentRegions.ts';
import { chooseGarmentType } from './garmentTypes.ts';
import type { HumanParser } from './humanParser.ts';
import { labelOutfit } from './outfitLabels.ts';
import { parsePerson } from './personParsing.ts';

function convertToBoundingBox(bounds: PixelRectangle, { width, height }: Mask): BoundingBox {
  return {
    x: bounds.left / width,
    y: bounds.top / height,
    width: bounds.width / width,
    height: bounds.height / height,
  };
}

export function createGarmentDetector(
  matteModel: MatteModel,
  humanParser: HumanParser,
): GarmentAnalyzer['detectGarments'] {
  return async (encodedPhoto) => {
    const photo = await decodeImage(encodedPhoto);
    const person = await parsePerson(matteModel, humanParser, photo);
    if (!person) return [];

    const labelMap = labelOutfit(person);
    const renderAlpha = await createAlphaRenderer(labelMap, person.matte, person.bounds);
    const illuminant = estimateIlluminant(photo, person.matte);
    const garments: DetectedGarment[] = [];
    for (const { label, mask, confidence } of findGarmentRegions(person, labelMap)) {
      const alpha = await renderAlpha(mask);
      const bounds = findMaskBounds(alpha);
      const cutout = await createCutout(photo, alpha);
      if (!bounds || !cutout) continue;
      const garmentType = chooseGarmentType(label, mask, person.tags);
      const fields = proposeFields(garmentType, detectColors(cutout, illuminant));
      garments.push({ cutout, fields, boundingBox: convertToBoundingBox(bounds, alpha), confidence });
    }
    return garments;
  };
}
