import { LIMITS } from '../../limits.ts';
import { detectColors } from '../colors/detectColors.ts';
import { estimateIlluminant } from '../colors/illuminant.ts';
import { createCutout } from '../cutout.ts';
import type { DetectedGarment, GarmentAnalyzer, RgbaImage } from '../garmentAnalyzer.ts';
import type { MatteModel } from '../matteModel.ts';
import { decodeImage, findMaskBounds, openRgbaImage, readRgbaImage } from '../pixels.ts';
import { proposeFields } from '../proposeFields.ts';
import { type GarmentAlpha, renderGarmentAlpha } from './garmentAlpha.ts';
import { findGarmentRegions } from './garmentRegions.ts';
import { chooseGarmentType } from './garmentTypes.ts';
import type { HumanParser } from './humanParser.ts';
import { labelOutfit } from './outfitLabels.ts';
import { parsePerson } from './personParsing.ts';

async function cutOutGarment(
  photo: RgbaImage,
  { mask, bounds }: GarmentAlpha,
): Promise<Pick<DetectedGarment, 'cutout' | 'boundingBox'> | null> {
  const maskBounds = findMaskBounds(mask);
  const crop = await readRgbaImage(openRgbaImage(photo).extract(bounds));
  const cutout = await createCutout(crop, mask, LIMITS.imageSidePixels);
  if (!maskBounds || !cutout) return null;
  const boundingBox = {
    x: (bounds.left + maskBounds.left) / photo.width,
    y: (bounds.top + maskBounds.top) / photo.height,
    width: maskBounds.width / photo.width,
    height: maskBounds.height / photo.height,
  };
  return { cutout, boundingBox };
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
    const illuminant = estimateIlluminant(photo, person.matte);
    const garments = await Promise.all(
      findGarmentRegions(person, labelMap).map(async ({ label, mask, confidence }) => {
        const alpha = await renderGarmentAlpha(person, labelMap, mask);
        const garment = alpha && (await cutOutGarment(photo, alpha));
        if (!garment) return null;
        const garmentType = chooseGarmentType(label, mask, person.tags);
        return {
          ...garment,
          confidence,
          fields: proposeFields(garmentType, detectColors(garment.cutout, illuminant)),
        };
      }),
    );
    return garments.filter((garment) => garment !== null);
  };
}
