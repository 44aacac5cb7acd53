import { describe, expect, it } from 'vitest';
import { detectColors } from '../../src/analysis/colors/detectColors.ts';
import { estimateIlluminant } from '../../src/analysis/colors/illuminant.ts';
import type { RgbaImage } from '../../src/analysis/garmentAnalyzer.ts';
import type { Color } from '../../src/items/vocabulary.ts';

const SIZE = 100;

/** Each entry of `hexColors` fills an equal horizontal band. */
function createBands(...hexColors: string[]): RgbaImage {
  const bandPixelCount = (SIZE * SIZE) / hexColors.length;
  const bands = hexColors.map((hex) => Buffer.alloc(bandPixelCount * 4, `${hex.slice(1)}ff`, 'hex'));
  return { data: Buffer.concat(bands), width: SIZE, height: SIZE };
}

function detectColorsInPhoto(garment: string, background: string): Color[] {
  const upperHalf = { data: Uint8Array.of(255, 0), width: 1, height: 2 };
  return detectColors(createBands(garment), estimateIlluminant(createBands(garment, background), upperHalf));
}

describe('detectColors', () => {
  it.each<[Color, string]>([
    ['black', '#1f1d1a'],
    ['white', '#f7f7f5'],
    ['gray', '#9a9a98'],
    ['cream', '#f5ecd4'],
    ['beige', '#d6bf9a'],
    ['brown', '#7a4e2d'],
    ['red', '#c8372d'],
    ['burgundy', '#742235'],
    ['pink', '#eba3b6'],
    ['orange', '#e8833a'],
    ['yellow', '#f0ce4a'],
    ['green', '#4c8f5c'],
    ['olive', '#737440'],
    ['blue', '#4a7bbf'],
    ['navy', '#22325a'],
    ['purple', '#8060ae'],
  ])('names %s for %s', (expectedColor, hex) => {
    expect(detectColors(createBands(hex))).toEqual([expectedColor]);
  });

  it('lists the dominant color first', () => {
    expect(detectColors(createBands('#f7f7f5', '#22325a', '#22325a', '#22325a'))).toEqual(['navy', 'white']);
  });

  it('lists at most three colors', () => {
    expect(detectColors(createBands('#c8372d', '#4c8f5c', '#4a7bbf', '#f0ce4a'))).toHaveLength(3);
  });

  it('ignores a small print', () => {
    expect(detectColors(createBands('#c8372d', ...Array<string>(9).fill('#1f1d1a')))).toEqual(['black']);
  });

  it('does not report a shadow as a second color', () => {
    expect(detectColors(createBands('#f4f4f4', '#f4f4f4', '#e4e4e4', '#b8b8b8'))).toEqual(['white']);
  });

  it('keeps white white under a warm lamp', () => {
    expect(detectColorsInPhoto('#dcc9a8', '#d6c2a0')).toEqual(['white']);
  });

  it('keeps white white in a dim room', () => {
    expect(detectColorsInPhoto('#aaaaaa', '#4a3626')).toEqual(['white']);
  });

  it('keeps denim blue under a warm lamp', () => {
    expect(detectColorsInPhoto('#5f666d', '#dcc9a8')).toEqual(['blue']);
  });

  it('does not take a pine floor for warm light', () => {
    expect(detectColorsInPhoto('#e6e8ec', '#d8c2a2')).toEqual(['white']);
  });

  it('keeps beige beige on a white sheet', () => {
    expect(detectColorsInPhoto('#d6bf9a', '#f0f0f0')).toEqual(['beige']);
  });
});
