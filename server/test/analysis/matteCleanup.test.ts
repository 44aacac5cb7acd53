import { describe, expect, it } from 'vitest';
import { cleanMatte } from '../../src/analysis/matteCleanup.ts';
import { findMaskBounds, type Mask, type PixelRectangle } from '../../src/analysis/pixels.ts';

const SIZE = 200;
const GARMENT: PixelRectangle = { left: 50, top: 60, width: 100, height: 120 };

type Patch = PixelRectangle & { coverage?: number };

function createMatte(...patches: Patch[]): Mask {
  const data = new Uint8Array(SIZE * SIZE);
  for (const { left, top, width, height, coverage = 255 } of patches) {
    for (let y = top; y < top + height; y++) data.fill(coverage, y * SIZE + left, y * SIZE + left + width);
  }
  return { data, width: SIZE, height: SIZE };
}

function getCoverage(mask: Mask, x: number, y: number): number | undefined {
  return mask.data[y * SIZE + x];
}

describe('cleanMatte', () => {
  it('removes faint residue beside the garment', () => {
    const matte = createMatte(GARMENT, { left: 150, top: 80, width: 20, height: 40, coverage: 50 });

    expect(findMaskBounds(cleanMatte(matte))).toEqual(GARMENT);
  });

  it('removes a small separate object', () => {
    const matte = createMatte(GARMENT, { left: 5, top: 100, width: 20, height: 20 });

    expect(findMaskBounds(cleanMatte(matte))).toEqual(GARMENT);
  });

  it('keeps both shoes of a pair', () => {
    const matte = createMatte(
      { left: 20, top: 60, width: 60, height: 100 },
      { left: 110, top: 60, width: 50, height: 90 },
    );

    expect(getCoverage(cleanMatte(matte), 130, 100)).toBe(255);
  });

  it('makes a garment opaque when half of it is faint', () => {
    const matte = createMatte(
      GARMENT,
      { ...GARMENT, width: 50, coverage: 100 },
      { ...GARMENT, width: 25, coverage: 40 },
    );

    expect(getCoverage(cleanMatte(matte), 70, 100)).toBe(255);
  });

  it('fills a faint patch inside the garment', () => {
    const matte = createMatte(GARMENT, { left: 90, top: 100, width: 20, height: 20, coverage: 30 });

    expect(getCoverage(cleanMatte(matte), 100, 110)).toBe(255);
  });

  it('keeps a real opening, such as a handle', () => {
    const matte = createMatte(GARMENT, { left: 70, top: 70, width: 60, height: 30, coverage: 0 });

    expect(getCoverage(cleanMatte(matte), 100, 85)).toBe(0);
  });

  it('removes the hook of a hanger', () => {
    const matte = createMatte(
      GARMENT,
      { left: 94, top: 35, width: 12, height: 8 },
      { left: 99, top: 43, width: 2, height: 17 },
    );

    expect(findMaskBounds(cleanMatte(matte))).toEqual(GARMENT);
  });

  it('keeps thin shoulder straps', () => {
    const matte = createMatte(
      GARMENT,
      { left: 65, top: 35, width: 2, height: 25 },
      { left: 133, top: 35, width: 2, height: 25 },
    );

    expect(findMaskBounds(cleanMatte(matte))?.top).toBe(35);
  });

  it('finds nothing in a matte that is faint everywhere', () => {
    expect(findMaskBounds(cleanMatte(createMatte({ ...GARMENT, coverage: 40 })))).toBeNull();
  });
});
