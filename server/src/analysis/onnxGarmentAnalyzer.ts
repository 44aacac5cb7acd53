import { detectColors } from './colors/detectColors.ts';
import { estimateIlluminant, type Illuminant, NEUTRAL_ILLUMINANT } from './colors/illuminant.ts';
import { createCutout } from './cutout.ts';
import type { GarmentAnalyzer, RgbaImage } from './garmentAnalyzer.ts';
import type { GarmentClassifier } from './garmentClassifier.ts';
import { computeGarmentMatte } from './garmentMatte.ts';
import { cleanMatte } from './matteCleanup.ts';
import type { MatteModel } from './matteModel.ts';
import { decodeImage, extractAlpha, type Mask } from './pixels.ts';
import { proposeFields } from './proposeFields.ts';

/** Less transparency than this is a rounded corner or a border, not a removed background. */
const MIN_TRANSPARENT_FRACTION = 0.05;
const MIN_GARMENT_FRACTION = 0.01;

type Dependencies = {
  matteModel: MatteModel;
  classifier: GarmentClassifier;
  detectGarments: GarmentAnalyzer['detectGarments'];
};

function measureCoverage({ data }: Mask): number {
  let sum = 0;
  for (let index = 0; index < data.length; index++) sum += data[index]!;
  return sum / 255 / data.length;
}

async function segmentGarment(
  matteModel: MatteModel,
  image: RgbaImage,
): Promise<{ mask: Mask; illuminant: Illuminant }> {
  const alpha = extractAlpha(image);
  if (1 - measureCoverage(alpha) >= MIN_TRANSPARENT_FRACTION) {
    return { mask: alpha, illuminant: NEUTRAL_ILLUMINANT };
  }
  const mask = cleanMatte(await computeGarmentMatte(matteModel, image));
  return { mask, illuminant: estimateIlluminant(image, mask) };
}

export function createOnnxGarmentAnalyzer({
  matteModel,
  classifier,
  detectGarments,
}: Dependencies): GarmentAnalyzer {
  return {
    async analyzeGarment(photo) {
      const image = await decodeImage(photo);
      const { mask, illuminant } = await segmentGarment(matteModel, image);
      if (measureCoverage(mask) < MIN_GARMENT_FRACTION) return null;
      const cutout = await createCutout(image, mask);
      if (!cutout) return null;

      const colors = detectColors(cutout, illuminant);
      const garmentType = await classifier.classifyCutout(cutout);
      const isDenim = garmentType === 'pants' && (colors[0] === 'blue' || colors[0] === 'navy');
      return { cutout, fields: proposeFields(isDenim ? 'jeans' : garmentType, colors) };
    },
    detectGarments,
  };
}
