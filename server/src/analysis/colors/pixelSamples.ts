import type { RgbaImage } from '../garmentAnalyzer.ts';
import { decodeSrgbChannel, type LinearRgb } from './oklab.ts';

const GRID_SIZE = 56;

/** Reads a regular grid of pixels. `isIncluded` gets the position in fractions (0 to 1) and the alpha. */
export function samplePixels(
  { data, width, height }: RgbaImage,
  isIncluded: (point: { x: number; y: number; alpha: number }) => boolean,
): LinearRgb[] {
  const samples: LinearRgb[] = [];
  for (let row = 0; row < GRID_SIZE; row++) {
    for (let column = 0; column < GRID_SIZE; column++) {
      const x = (column + 0.5) / GRID_SIZE;
      const y = (row + 0.5) / GRID_SIZE;
      const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
      if (!isIncluded({ x, y, alpha: data[offset + 3]! })) continue;
      samples.push({
        red: decodeSrgbChannel(data[offset]!),
        green: decodeSrgbChannel(data[offset + 1]!),
        blue: decodeSrgbChannel(data[offset + 2]!),
      });
    }
  }
  return samples;
}
