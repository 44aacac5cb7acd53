import { describe, expect, it } from 'vitest';
import { computeGarmentMatte } from '../../src/analysis/garmentMatte.ts';
import { measureMatte } from '../../src/analysis/matteCleanup.ts';
import { MATTE_SIZE, type MatteModel } from '../../src/analysis/matteModel.ts';

const IMAGE = { data: Buffer.alloc(4 * 4 * 4, 255), width: 4, height: 4 };

/** Answers each call with the next matte, whose top rows are opaque over the given fraction of its area. */
function createFakeMatteModel(...opaqueFractions: number[]): MatteModel {
  return {
    async computeMatte() {
      const data = new Uint8Array(MATTE_SIZE ** 2);
      data.fill(255, 0, data.length * opaqueFractions.shift()!);
      return { data, width: MATTE_SIZE, height: MATTE_SIZE };
    },
  };
}

describe('computeGarmentMatte', () => {
  it('keeps a confident matte of a small object', async () => {
    const matte = await computeGarmentMatte(createFakeMatteModel(0.0625, 1), IMAGE);

    expect(measureMatte(matte).opaqueFraction).toBe(0.0625);
  });

  it('uses a second inference when the first finds nothing', async () => {
    const matte = await computeGarmentMatte(createFakeMatteModel(0, 0.5), IMAGE);

    expect(measureMatte(matte).opaqueFraction).toBe(0.5);
  });
});
