import * as fc from 'fast-check';
import { createWearLog } from '../../test/recordFactories';
import { computeWearStatistics, getCostPerWear, getItemWear, getOutfitWear } from './wearStatistics';

describe('computeWearStatistics', () => {
  it('counts an outfit log once for each of its items', () => {
    const statistics = computeWearStatistics([
      createWearLog({ date: '2026-03-01', outfitId: 'outfit', itemIds: ['shirt', 'jeans'] }),
    ]);

    expect(['shirt', 'jeans'].map((id) => getItemWear(statistics, id).wearCount)).toEqual([1, 1]);
  });

  it('counts two logs on one date as two wears', () => {
    const fields = { date: '2026-03-01', itemIds: ['shirt'] };

    const statistics = computeWearStatistics([createWearLog(fields), createWearLog(fields)]);

    expect(getItemWear(statistics, 'shirt').wearCount).toBe(2);
  });

  it('counts an item that one log lists twice once', () => {
    const statistics = computeWearStatistics([
      createWearLog({ date: '2026-03-01', itemIds: ['shirt', 'shirt'] }),
    ]);

    expect(getItemWear(statistics, 'shirt').wearCount).toBe(1);
  });

  it('takes the latest date as last worn, whatever the order of the logs', () => {
    const wearLogs = ['2026-01-09', '2026-03-01', '2025-12-31'].map((date) =>
      createWearLog({ date, itemIds: ['shirt'] }),
    );

    expect(getItemWear(computeWearStatistics(wearLogs), 'shirt').lastWornOn).toBe('2026-03-01');
  });

  it('does not count loose items as a wear of an outfit', () => {
    const statistics = computeWearStatistics([
      createWearLog({ date: '2026-03-01', outfitId: 'outfit', itemIds: ['shirt', 'jeans'] }),
      createWearLog({ date: '2026-03-02', itemIds: ['shirt', 'jeans'] }),
    ]);

    expect(getOutfitWear(statistics, 'outfit')).toEqual({ wearCount: 1, lastWornOn: '2026-03-01' });
  });

  it('reports an item without logs as never worn', () => {
    expect(getItemWear(computeWearStatistics([]), 'shirt')).toEqual({ wearCount: 0, lastWornOn: null });
  });
});

describe('getCostPerWear', () => {
  it.each([
    [6000, 3, 2000],
    [1000, 3, 333],
    [2000, 3, 667],
    [201, 2, 101],
    [1, 3, 0],
    [0, 2, 0],
  ])('divides %i cents by %i wears into %i cents', (priceCents, wearCount, expected) => {
    expect(getCostPerWear(priceCents, wearCount)).toBe(expected);
  });

  it('is null without a price', () => {
    expect(getCostPerWear(null, 3)).toBeNull();
  });

  it('is null without a wear', () => {
    expect(getCostPerWear(6000, 0)).toBeNull();
  });

  it('equals exact integer division with a half rounded up', () => {
    const property = fc.property(
      fc.nat(2_000_000_000),
      fc.integer({ min: 1, max: 10_000 }),
      (priceCents, wearCount) => {
        const expected = (2n * BigInt(priceCents) + BigInt(wearCount)) / (2n * BigInt(wearCount));
        expect(getCostPerWear(priceCents, wearCount)).toBe(Number(expected));
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
