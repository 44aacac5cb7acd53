import { ImageManipulator, SaveFormat, type ActionCrop } from 'expo-image-manipulator';
import { LIMITS } from '../../domain/limits';
import type { PixelSize, PhotoEdit } from './deviceServices';

// At this quality even 2048 x 2048 pixels of noise stay under LIMITS.imageBytes.
const COMPRESSION_QUALITY = 0.85;
// A file's name can be wrong or lack an extension, so its first bytes decide whether it can have alpha.
const ALPHA_FORMAT_SIGNATURE = /^(.PNG|GIF8|RIFF.{4}WEBP|.{4}ftypavif)/s;
export const HEADER_BYTE_COUNT = 12;

export type RenderedPhoto = PixelSize & { uri: string; extension: string };

/** Rounds the edges rather than the size, because Android rejects a rectangle that overshoots by a pixel. */
function getCropRectangle(crop: NonNullable<PhotoEdit['crop']>, size: PixelSize): ActionCrop['crop'] {
  const originX = Math.min(Math.round(crop.x * size.width), size.width - 1);
  const originY = Math.min(Math.round(crop.y * size.height), size.height - 1);
  const right = Math.min(Math.round((crop.x + crop.width) * size.width), size.width);
  const bottom = Math.min(Math.round((crop.y + crop.height) * size.height), size.height);
  return { originX, originY, width: Math.max(right - originX, 1), height: Math.max(bottom - originY, 1) };
}

function getUploadSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(LIMITS.imageSidePixels / Math.max(width, height), 1);
  return { width: Math.max(Math.round(width * scale), 1), height: Math.max(Math.round(height * scale), 1) };
}

/** Applies `edit`, downscales to the upload limit and encodes the result as a temporary file. */
export async function renderPhoto(
  source: { uri: string; header: Uint8Array },
  edit?: PhotoEdit,
): Promise<RenderedPhoto> {
  const context = ImageManipulator.manipulate(source.uri);
  try {
    if (edit?.rotationDegrees) {
      context.rotate(edit.rotationDegrees);
    }
    const uprightImage = await context.renderAsync();
    let size: PixelSize = { width: uprightImage.width, height: uprightImage.height };
    // The garbage collector does not see the native bitmap, which is 190 MB for 48 megapixels.
    uprightImage.release();

    if (edit?.crop) {
      const cropRectangle = getCropRectangle(edit.crop, size);
      context.crop(cropRectangle);
      size = cropRectangle;
    }
    const image = await context.resize(getUploadSize(size)).renderAsync();

    const canHaveAlpha = ALPHA_FORMAT_SIGNATURE.test(String.fromCharCode(...source.header));
    const format = canHaveAlpha ? SaveFormat.WEBP : SaveFormat.JPEG;
    const { uri, width, height } = await image.saveAsync({ format, compress: COMPRESSION_QUALITY });
    image.release();
    return { uri, width, height, extension: format };
  } finally {
    context.release();
  }
}
