import { describe, expect, it } from 'vitest';
import { findGarmentRegions } from '../../src/analysis/fullBody/garmentRegions.ts';
import { LABEL, type Label, LABEL_COUNT } from '../../src/analysis/fullBody/labels.ts';
import { labelOutfit } from '../../src/analysis/fullBody/outfitLabels.ts';

const WIDTH = 10;

/** Rows of one gray level and one set of label probabilities. */
type Band = { rowCount: number; gray: number; probabilities: Partial<Record<Label, number>> };

function createEvidence(
  bands: Band[],
  presenceByLabel: Band['probabilities'],
): Parameters<typeof labelOutfit>[0] {
  const listProbabilities = (probabilities: Band['probabilities']): number[] => {
    const byName: Partial<Record<string, number>> = probabilities;
    return Object.keys(LABEL).map((label) => byName[label] ?? 0);
  };
  const pixels = bands.flatMap((band) => Array.from({ length: band.rowCount * WIDTH }, () => band));
  const size = { width: WIDTH, height: pixels.length / WIDTH };
  return {
    labels: {
      ...size,
      channelCount: LABEL_COUNT,
      data: Float32Array.from(pixels.flatMap(({ probabilities }) => listProbabilities(probabilities))),
    },
    grid: { ...size, data: Buffer.from(pixels.flatMap(({ gray }) => [gray, gray, gray, 255])) },
    presence: Float32Array.from(listProbabilities(presenceByLabel)),
  };
}

describe('labelOutfit', () => {
  it('merges a dress that the pixels split among three labels', () => {
    const evidence = createEvidence(
      [
        { rowCount: 8, gray: 40, probabilities: { top: 0.5, dress: 0.4, outerwear: 0.1 } },
        { rowCount: 5, gray: 40, probabilities: { outerwear: 0.5, dress: 0.45 } },
        { rowCount: 30, gray: 40, probabilities: { dress: 0.9, bottom: 0.1 } },
      ],
      { dress: 0.8, top: 0.3, outerwear: 0.2, bottom: 0.1 },
    );

    expect(new Set(labelOutfit(evidence).data)).toEqual(new Set([LABEL.dress]));
  });

  it('takes a dress that starts at the waist, beneath a top, for a skirt', () => {
    const evidence = createEvidence(
      [
        { rowCount: 20, gray: 230, probabilities: { top: 1 } },
        { rowCount: 30, gray: 40, probabilities: { dress: 0.9, bottom: 0.1 } },
      ],
      { top: 0.9, dress: 0.9, bottom: 0.1 },
    );

    expect(new Set(labelOutfit(evidence).data)).toEqual(new Set([LABEL.top, LABEL.bottom]));
  });

  it('gives an uncertain sleeve to the garment of the same color', () => {
    const evidence = createEvidence(
      [
        { rowCount: 3, gray: 40, probabilities: { top: 0.55, outerwear: 0.45 } },
        { rowCount: 15, gray: 40, probabilities: { outerwear: 0.95, top: 0.05 } },
        { rowCount: 10, gray: 230, probabilities: { top: 1 } },
        { rowCount: 20, gray: 120, probabilities: { bottom: 1 } },
      ],
      { top: 0.9, outerwear: 0.9, bottom: 0.9 },
    );

    expect(labelOutfit(evidence).data[0]).toBe(LABEL.outerwear);
  });
});

describe('findGarmentRegions', () => {
  function measureBagConfidence(bag: number): number | undefined {
    const evidence = createEvidence(
      [
        { rowCount: 98, gray: 40, probabilities: { dress: 1 } },
        { rowCount: 1, gray: 200, probabilities: { bag, dress: (1 - bag) / 2, hair: (1 - bag) / 2 } },
      ],
      { dress: 1, bag },
    );
    return findGarmentRegions(evidence, labelOutfit(evidence)).find(({ label }) => label === 'bag')
      ?.confidence;
  }

  it('rates a small, uncertain region below the threshold', () => {
    expect(measureBagConfidence(0.36)).toBeLessThan(0.5);
  });

  it('is confident in a skirt that the parser took for a dress', () => {
    const evidence = createEvidence(
      [
        { rowCount: 20, gray: 230, probabilities: { top: 1 } },
        { rowCount: 30, gray: 40, probabilities: { dress: 0.95, bottom: 0.05 } },
      ],
      { top: 0.9, dress: 0.95, bottom: 0.02 },
    );

    const skirt = findGarmentRegions(evidence, labelOutfit(evidence)).find(({ label }) => label === 'bottom');

    expect(skirt?.confidence).toBeGreaterThan(0.5);
  });

  it('rates a small, certain region above the threshold', () => {
    expect(measureBagConfidence(0.95)).toBeGreaterThan(0.5);
  });
});
