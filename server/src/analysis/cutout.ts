import type { RgbaImage } from './garmentAnalyzer.ts';
import {
  findMaskBounds,
  type ImageSource,
  type Mask,
  openImage,
  openMask,
  type PixelRectangle,
  readMask,
  readRgbaImage,
} from './pixels.ts';

/** About the width of a phone screen. The matte has no finer detail, and encoding time grows with area. */
const DEFAULT_MAX_SIDE_PIXELS = 1024;

function scaleRectangle(rectangle: PixelRectangle, scaleX: number, scaleY: number): PixelRectangle {
  const left = Math.floor(rectangle.left * scaleX);
  const top = Math.floor(rectangle.top * scaleY);
  return {
    left,
    top,
    width: Math.max(1, Math.floor((rectangle.left + rectangle.width) * scaleX) - left),
    height: Math.max(1, Math.floor((rectangle.top + rectangle.height) * scaleY) - top),
  };
}

/**
 * Trims `image` to `mask` and uses the mask as its alpha. `mask` spans the whole image, at any
 * resolution. Resolves to null when the mask is empty.
 */
export async function createCutout(
  image: ImageSource,
  mask: Mask,
  maxSidePixels = DEFAULT_MAX_SIDE_PIXELS,
): Promise<RgbaImage | null> {
  const maskBounds = findMaskBounds(mask);
  if (!maskBounds) return null;
  const imageSize = await openImage(image).metadata();
  const bounds = scaleRectangle(maskBounds, imageSize.width / mask.width, imageSize.height / mask.height);
  const scale = Math.min(1, maxSidePixels / Math.max(bounds.width, bounds.height));
  const width = Math.max(1, Math.round(bounds.width * scale));
  const height = Math.max(1, Math.round(bounds.height * scale));

  const [cutout, { data: alpha }] = await Promise.all([
    readRgbaImage(openImage(image).extract(bounds).resize(width, height, { fit: 'fill' })),
    readMask(openMask(mask).extract(maskBounds).resize(width, height, { fit: 'fill', kernel: 'linear' })),
  ]);
  for (let index = 0; index < alpha.length; index++) cutout.data[index * 4 + 3] = alpha[index]!;
  return cutout;
}
