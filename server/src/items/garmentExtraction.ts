import sharp from 'sharp';
import type { BoundingBox, DetectedGarment, ProposedFields, RgbaImage } from '../analysis/garmentAnalyzer.ts';
import { openRgbaImage } from '../analysis/pixels.ts';
import type { WorkerDependencies } from '../dependencies.ts';
import { encodeImage } from '../media/imageEncoding.ts';
import { readImage, storeImage } from '../media/imageStore.ts';
import type { Media } from '../media/mediaRepository.ts';

export const MIN_CONFIDENCE = 0.5;

/** A garment whose images are stored. */
export type ExtractedGarment = {
  original: Media;
  cutout: Media;
  fields: ProposedFields;
  detection?: { boundingBox: BoundingBox; confidence: number };
};

function toPixelRange(start: number, length: number, sidePixels: number): [offset: number, size: number] {
  const offset = Math.min(Math.max(Math.round(start * sidePixels), 0), sidePixels - 1);
  return [offset, Math.min(Math.max(Math.round(length * sidePixels), 1), sidePixels - offset)];
}

async function storeCutout(
  dependencies: WorkerDependencies,
  userId: string,
  cutout: RgbaImage,
): Promise<Media> {
  return storeImage(dependencies, userId, 'cutout', await encodeImage(openRgbaImage(cutout)));
}

async function storeCrop(
  dependencies: WorkerDependencies,
  photo: Media,
  photoData: Buffer,
  box: BoundingBox,
): Promise<Media> {
  const [left, width] = toPixelRange(box.x, box.width, photo.width);
  const [top, height] = toPixelRange(box.y, box.height, photo.height);
  const crop = await encodeImage(sharp(photoData).extract({ left, top, width, height }));
  return storeImage(dependencies, photo.userId, 'garment', crop);
}

export async function extractSingleGarment(
  dependencies: WorkerDependencies,
  photo: Media,
): Promise<ExtractedGarment[]> {
  const photoData = await readImage(dependencies.mediaStorage, photo.key);
  const garment = await dependencies.garmentAnalyzer.analyzeGarment(photoData);
  if (!garment) return [];
  const cutout = await storeCutout(dependencies, photo.userId, garment.cutout);
  return [{ original: photo, cutout, fields: garment.fields }];
}

/** Each garment's original is its own crop, never the whole person. */
export async function extractFullBodyGarments(
  dependencies: WorkerDependencies,
  photo: Media,
): Promise<ExtractedGarment[]> {
  const photoData = await readImage(dependencies.mediaStorage, photo.key);

  async function storeGarment({ cutout, fields, ...detection }: DetectedGarment): Promise<ExtractedGarment> {
    const [original, storedCutout] = await Promise.all([
      storeCrop(dependencies, photo, photoData, detection.boundingBox),
      storeCutout(dependencies, photo.userId, cutout),
    ]);
    return { original, cutout: storedCutout, fields, detection };
  }

  const candidates = await dependencies.garmentAnalyzer.detectGarments(photoData);
  return Promise.all(candidates.filter(({ confidence }) => confidence >= MIN_CONFIDENCE).map(storeGarment));
}
