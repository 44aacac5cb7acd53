import sharp from 'sharp';
import { detectColors } from './colors/detectColors.ts';
import { estimateIlluminant, type Illuminant, NEUTRAL_ILLUMINANT } from './colors/illuminant.ts';
import { createCutout } from './cutout.ts';
import type { GarmentAnalyzer } from './garmentAnalyzer.ts';
import type { GarmentClassifier } from './garmentClassifier.ts';
import { computeGarmentMatte } from './garmentMatte.ts';
import { cleanMatte } from './matteCleanup.ts';
import type { MatteModel } from './matteModel.ts';
import { decodeImage, extractAlpha, type Mask, readRgbaImage } from './pixels.ts';
import { proposeFields } from './proposeFields.ts';

/** Less transparency than this is a rounded corner or a border, not a removed background. */
const MIN_TRANSPARENT_FRACTION = 0.05;
const MIN_GARMENT_FRACTION = 0.01;
const ILLUMINANT_IMAGE_SIZE = 128;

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

/** Resolves to the photo's alpha if its background has already been removed, and otherwise to null. */
async function findExistingMask(photo: Buffer): Promise<Mask | null> {
  if (!(await sharp(photo).metadata()).hasAlpha) return null;
  const alpha = extractAlpha(await decodeImage(photo));
  return 1 - measureCoverage(alpha) >= MIN_TRANSPARENT_FRACTION ? alpha : null;
}

async function segmentGarment(
  matteModel: MatteModel,
  photo: Buffer,
): Promise<{ mask: Mask; illuminant: Illuminant }> {
  const existingMask = await findExistingMask(photo);
  if (existingMask) return { mask: existingMask, illuminant: NEUTRAL_ILLUMINANT };
  const [matte, smallImage] = await Promise.all([
    computeGarmentMatte(matteModel, photo),
    readRgbaImage(sharp(photo).resize(ILLUMINANT_IMAGE_SIZE, ILLUMINANT_IMAGE_SIZE, { fit: 'fill' })),
  ]);
  const mask = cleanMatte(matte);
  return { mask, illuminant: estimateIlluminant(smallImage, mask) };
}

export function createOnnxGarmentAnalyzer({
  matteModel,
  classifier,
  detectGarments,
}: Dependencies): GarmentAnalyzer {
  return {
    async analyzeGarment(photo) {
      const { mask, illuminant } = await segmentGarment(matteModel, photo);
      if (measureCoverage(mask) < MIN_GARMENT_FRACTION) return null;
      const cutout = await createCutout(photo, mask);
      if (!cutout) return null;

      const colors = detectColors(cutout, illuminant);
      const garmentType = await classifier.classifyCutout(cutout);
      const isDenim = garmentType === 'pants' && (colors[0] === 'blue' || colors[0] === 'navy');
      return { cutout, fields: proposeFields(isDenim ? 'jeans' : garmentType, colors) };
    },
    detectGarments,
  };
}
