import type { Sharp } from 'sharp';
import { LIMITS } from '../limits.ts';

export const THUMBNAIL_CONTENT_TYPE = 'image/webp';
const THUMBNAIL_SIDE_PIXELS = 480;

export type EncodedImage = {
  data: Buffer;
  thumbnail: Buffer;
  contentType: 'image/jpeg' | 'image/webp';
  width: number;
  height: number;
};

export function resizeToFit(image: Sharp, sidePixels: number): Sharp {
  return image.clone().resize(sidePixels, sidePixels, { fit: 'inside', withoutEnlargement: true });
}

/**
 * Encodes an image upright, in 8-bit sRGB and without metadata: as WebP if it has alpha, otherwise as JPEG.
 * WebP's effort is 0, because the next level takes three times as long for a cutout and saves under a tenth.
 */
export async function encodeImage(
  source: Sharp,
  { keepsAlpha } = { keepsAlpha: true },
): Promise<EncodedImage> {
  const hasAlpha = keepsAlpha && (await source.metadata()).hasAlpha;
  const image = source
    .autoOrient()
    .flatten(!hasAlpha && { background: 'white' })
    .toColorspace('srgb');
  const fullImage = resizeToFit(image, LIMITS.imageSidePixels);
  const encoder = hasAlpha
    ? fullImage.webp({ quality: 88, effort: 0 })
    : fullImage.jpeg({ quality: 88, optimizeCoding: false });
  const [{ data, info }, thumbnail] = await Promise.all([
    encoder.toBuffer({ resolveWithObject: true }),
    resizeToFit(image, THUMBNAIL_SIDE_PIXELS).webp({ quality: 82, effort: 0 }).toBuffer(),
  ]);
  const contentType = hasAlpha ? 'image/webp' : 'image/jpeg';
  return { data, thumbnail, contentType, width: info.width, height: info.height };
}
