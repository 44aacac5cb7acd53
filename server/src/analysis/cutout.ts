import type { RgbaImage } from './garmentAnalyzer.ts';
import {
  findMaskBounds,
  type Mask,
  openMask,
  openRgbaImage,
  type PixelRectangle,
  readMask,
  readRgbaImage,
} from './pixels.ts';

/** The width of a large phone screen. The matte has no finer detail, and encoding time grows with area. */
const MAX_CUTOUT_SIZE = 1280;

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
export async function createCutout(image: RgbaImage, mask: Mask): Promise<RgbaImage | null> {
  const maskBounds = findMaskBounds(mask);
  if (!maskBounds) return null;
  const cutout = await readRgbaImage(
    openRgbaImage(image)
      .extract(scaleRectangle(maskBounds, image.width / mask.width, image.height / mask.height))
      .resize(MAX_CUTOUT_SIZE, MAX_CUTOUT_SIZE, { fit: 'inside', withoutEnlargement: true }),
  );
  const alpha = await readMask(
    openMask(mask).extract(maskBounds).resize(cutout.width, cutout.height, { fit: 'fill', kernel: 'linear' }),
  );
  for (let index = 0; index < alpha.data.length; index++) {
    cutout.data[index * 4 + 3] = alpha.data[index]!;
  }
  return cutout;
}
