import { measureMatte } from './matteCleanup.ts';
import { MATTE_SIZE, type MatteModel } from './matteModel.ts';
import { type ImageSource, type Mask, openImage, openMask, readMask, readRgbaImage } from './pixels.ts';

const MARGIN_PIXELS = 200;
const INNER_SIZE = MATTE_SIZE - 2 * MARGIN_PIXELS;
/** The fraction of the photo below which a matte is doubted. A print alone can give a confident matte. */
const MIN_OPAQUE_FRACTION = { confident: 0.05, faint: 0.15, empty: 1 };

async function computeMatteWithMargin(matteModel: MatteModel, image: ImageSource): Promise<Mask> {
  // A margin of one color would make the photo's rectangle the object; repeated edge pixels do not.
  const paddedImage = await readRgbaImage(
    openImage(image).resize(INNER_SIZE, INNER_SIZE, { fit: 'fill' }).extend({
      top: MARGIN_PIXELS,
      bottom: MARGIN_PIXELS,
      left: MARGIN_PIXELS,
      right: MARGIN_PIXELS,
      extendWith: 'copy',
    }),
  );
  const matte = await matteModel.computeMatte(paddedImage);
  return readMask(
    openMask(matte).extract({
      top: MARGIN_PIXELS,
      left: MARGIN_PIXELS,
      width: INNER_SIZE,
      height: INNER_SIZE,
    }),
  );
}

/**
 * ISNet can take a garment that fills the frame for the background, and find only its print or nothing.
 * A small matte therefore gets a second inference with the photo scaled down inside a margin.
 */
export async function computeGarmentMatte(matteModel: MatteModel, image: ImageSource): Promise<Mask> {
  const matte = await matteModel.computeMatte(image);
  const { opaqueFraction, certainty } = measureMatte(matte);
  if (opaqueFraction >= MIN_OPAQUE_FRACTION[certainty]) return matte;
  const secondMatte = await computeMatteWithMargin(matteModel, image);
  return measureMatte(secondMatte).opaqueFraction > opaqueFraction ? secondMatte : matte;
}
