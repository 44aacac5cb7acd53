import type { RgbaImage } from '../../analysis/garmentAnalyzer.ts';
import type { Mask, PixelRectangle } from '../../analysis/pixels.ts';
import type { Point } from './geometry.ts';

/** Returns the whole pixels that `points` span. */
export function findPointBounds(points: Point[]): PixelRectangle {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, Math.floor(x));
    top = Math.min(top, Math.floor(y));
    right = Math.max(right, Math.ceil(x));
    bottom = Math.max(bottom, Math.ceil(y));
  }
  return { left, top, width: right - left, height: bottom - top };
}

/** Returns null when the rectangles do not overlap. */
export function intersectAreas(first: PixelRectangle, second: PixelRectangle): PixelRectangle | null {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  const width = Math.min(first.left + first.width, second.left + second.width) - left;
  const height = Math.min(first.top + first.height, second.top + second.height) - top;
  return width > 0 && height > 0 ? { left, top, width, height } : null;
}

/** Returns `area` with `margin` on every side, as far as it lies in `image`, or null when none of it does. */
export function growArea(
  area: PixelRectangle,
  margin: number,
  image: RgbaImage | Mask,
): PixelRectangle | null {
  const { left, top, width, height } = area;
  return intersectAreas(
    { left: left - margin, top: top - margin, width: width + 2 * margin, height: height + 2 * margin },
    { left: 0, top: 0, width: image.width, height: image.height },
  );
}

export function cropMask(mask: Mask, { left, top, width, height }: PixelRectangle): Mask {
  const data = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = (top + row) * mask.width + left;
    data.set(mask.data.subarray(start, start + width), row * width);
  }
  return { data, width, height };
}

export function cropImage(image: RgbaImage, { left, top, width, height }: PixelRectangle): RgbaImage {
  const data = Buffer.alloc(width * height * 4);
  for (let row = 0; row < height; row++) {
    const start = ((top + row) * image.width + left) * 4;
    image.data.copy(data, row * width * 4, start, start + width * 4);
  }
  return { data, width, height };
}

/** Overwrites the pixels of `target` in `area` with `source`, which has the size of `area`. */
export function pasteImage(
  target: RgbaImage,
  source: RgbaImage,
  { left, top, width, height }: PixelRectangle,
): void {
  for (let row = 0; row < height; row++) {
    source.data.copy(
      target.data,
      ((top + row) * target.width + left) * 4,
      row * width * 4,
      (row + 1) * width * 4,
    );
  }
}
