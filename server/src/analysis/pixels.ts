import sharp, { type Sharp } from 'sharp';
import type { RgbaImage } from './garmentAnalyzer.ts';

/** One coverage value (0 to 255) per pixel, row by row. */
export type Mask = { data: Uint8Array; width: number; height: number };

/** An opaque photo is best left encoded: decoding it again is faster than resizing it with alpha. */
export type ImageSource = RgbaImage | Buffer;

export type PixelRectangle = { left: number; top: number; width: number; height: number };

export function openRgbaImage({ data, width, height }: RgbaImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

export function openImage(image: ImageSource): Sharp {
  return Buffer.isBuffer(image) ? sharp(image) : openRgbaImage(image);
}

export async function readRgbaImage(pipeline: Sharp): Promise<RgbaImage> {
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function decodeImage(encodedImage: Buffer): Promise<RgbaImage> {
  return readRgbaImage(sharp(encodedImage));
}

export function openMask({ data, width, height }: Mask): Sharp {
  return sharp(data, { raw: { width, height, channels: 1 } });
}

export async function readMask(pipeline: Sharp): Promise<Mask> {
  const { data, info } = await pipeline.toColourspace('b-w').raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Stretches `mask` to exactly `width` × `height`. */
export function resizeMask(mask: Mask, width: number, height: number): Promise<Mask> {
  return readMask(openMask(mask).resize(width, height, { fit: 'fill', kernel: 'linear' }));
}

export function extractAlpha({ data, width, height }: RgbaImage): Mask {
  const alpha = new Uint8Array(width * height);
  for (let index = 0; index < alpha.length; index++) alpha[index] = data[index * 4 + 3]!;
  return { data: alpha, width, height };
}

/** Returns the bounds of the nonzero pixels, or null when there are none. */
export function findMaskBounds({ data, width, height }: Mask): PixelRectangle | null {
  let left = width;
  let right = -1;
  let top = height;
  let bottom = -1;
  for (let y = 0; y < height; y++) {
    let first = 0;
    while (first < width && data[y * width + first] === 0) first++;
    if (first === width) continue;
    let last = width - 1;
    while (data[y * width + last] === 0) last--;
    left = Math.min(left, first);
    right = Math.max(right, last);
    top = Math.min(top, y);
    bottom = y;
  }
  return right < 0 ? null : { left, top, width: right - left + 1, height: bottom - top + 1 };
}
