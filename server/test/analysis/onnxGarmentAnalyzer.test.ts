import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { getGarmentImagePath } from '../../dev/demo/artwork/garmentImages.ts';
import type { GarmentName } from '../../dev/demo/artwork/garments.ts';
import {
  composeFullBodyPhoto,
  composeGarmentPhoto,
  composeWallPhoto,
} from '../../dev/demo/artwork/photos.ts';
import type { AnalyzedGarment, GarmentAnalyzer } from '../../src/analysis/garmentAnalyzer.ts';
import { loadImageModels } from '../../src/analysis/imageModels.ts';
import { createIsnetMatteModel } from '../../src/analysis/matteModel.ts';
import { decodeImage, extractAlpha, resizeMask } from '../../src/analysis/pixels.ts';
import { MIN_CONFIDENCE } from '../../src/items/garmentExtraction.ts';
import type { Category } from '../../src/items/vocabulary.ts';

const INFERENCE_TIMEOUT_MS = 120_000;

let analyzer: GarmentAnalyzer;

beforeAll(async () => {
  analyzer = (await loadImageModels()).garmentAnalyzer;
}, INFERENCE_TIMEOUT_MS);

async function analyzeGarment(photo: Buffer): Promise<AnalyzedGarment> {
  const garment = await analyzer.analyzeGarment(photo);
  expect(garment).not.toBeNull();
  return garment!;
}

function readArtwork(garmentName: GarmentName): Promise<Buffer> {
  return readFile(getGarmentImagePath(garmentName));
}

describe('a photo of a shirt on a wooden floor', () => {
  let shirt: AnalyzedGarment;

  beforeAll(async () => {
    shirt = await analyzeGarment(await composeGarmentPhoto('blue-shirt'));
  }, INFERENCE_TIMEOUT_MS);

  it('is proposed as a blue top', () => {
    expect(shirt.fields).toMatchObject({ category: 'top', colors: ['blue'] });
  });

  it('gives a trimmed, opaque cutout with the outline of the shirt', async () => {
    const actual = extractAlpha(shirt.cutout);
    const artworkAlpha = extractAlpha(await decodeImage(await readArtwork('blue-shirt')));
    const expected = await resizeMask(artworkAlpha, actual.width, actual.height);

    const wrongPixels = actual.data.filter((alpha, index) => Math.abs(alpha - expected.data[index]!) > 32);

    expect(wrongPixels.length / actual.data.length).toBeLessThan(0.06);
  });
});

describe('a photo with no garment', () => {
  it('gives null for a wall', { timeout: INFERENCE_TIMEOUT_MS }, async () => {
    expect(await analyzer.analyzeGarment(await composeWallPhoto())).toBeNull();
  });

  it('gives null for a fully transparent image', async () => {
    const photo = sharp({ create: { width: 50, height: 50, channels: 4, background: 'transparent' } });

    expect(await analyzer.analyzeGarment(await photo.png().toBuffer())).toBeNull();
  });
});

describe('an image that is already transparent', () => {
  it("keeps a dark garment's alpha", async () => {
    const artwork = await readArtwork('black-t-shirt');
    const padded = sharp(artwork).extend({ top: 40, left: 40, background: 'transparent' });

    const { cutout } = await analyzeGarment(await padded.png().toBuffer());

    const expectedAlpha = extractAlpha(await decodeImage(artwork));
    expect(Buffer.compare(extractAlpha(cutout).data, expectedAlpha.data)).toBe(0);
  });

  it.each<[GarmentName, Category]>([
    ['white-t-shirt', 'top'],
    ['beige-pants', 'bottom'],
    ['floral-dress', 'dress'],
    ['navy-blazer', 'outerwear'],
    ['white-sneakers', 'shoes'],
  ])('classifies %s as %s', async (garmentName, expectedCategory) => {
    const { fields } = await analyzeGarment(await readArtwork(garmentName));

    expect(fields.category).toBe(expectedCategory);
  });

  it('calls blue pants jeans', async () => {
    const { fields } = await analyzeGarment(await readArtwork('blue-jeans'));

    expect(fields.name).toBe('Blue jeans');
  });
});

describe('full-body detection', { timeout: INFERENCE_TIMEOUT_MS }, () => {
  it('finds the top, the bottom and the shoes of a standing figure', async () => {
    const garments = await analyzer.detectGarments(await composeFullBodyPhoto());

    const cards = garments.filter(({ confidence }) => confidence >= MIN_CONFIDENCE);
    expect(cards.map(({ fields }) => fields.category)).toEqual(['top', 'bottom', 'shoes']);
  });

  it('finds nothing in a photo of a shirt on the floor', async () => {
    expect(await analyzer.detectGarments(await composeGarmentPhoto('blue-shirt'))).toEqual([]);
  });
});

describe('createIsnetMatteModel', () => {
  it('rejects with the path of a missing model file', async () => {
    await expect(createIsnetMatteModel('missing-model.onnx')).rejects.toThrow('missing-model.onnx');
  });
});
