import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createGarmentDetector } from '../../src/analysis/fullBody/garmentDetector.ts';
import type { HumanParser } from '../../src/analysis/fullBody/humanParser.ts';
import type { DetectedGarment, RgbaImage } from '../../src/analysis/garmentAnalyzer.ts';
import type { Category } from '../../src/items/vocabulary.ts';
import {
  createFakeHumanParser,
  createFakeMatteModel,
  drawEmptyPhoto,
  drawFigurePhoto,
  drawShape,
  FIGURE_COLORS,
  FIGURE_HEIGHT,
  FIGURE_WIDTH,
  findNearestColor,
  LONG_COAT,
} from './figure.ts';

const JEANS_TAG_INDEX = 25;

function detectGarments(photo: Buffer, parser = createFakeHumanParser()): Promise<DetectedGarment[]> {
  return createGarmentDetector(createFakeMatteModel(), parser)(photo);
}

async function detectGarment(
  category: Category,
  photo: Buffer,
  parser?: HumanParser,
): Promise<DetectedGarment> {
  const garment = (await detectGarments(photo, parser)).find(({ fields }) => fields.category === category);
  if (!garment) throw new Error(`No garment has category ${category}`);
  return garment;
}

function listOpaqueColors(cutout: RgbaImage): string[] {
  const colors = new Set<string>();
  for (let index = 0; index < cutout.width * cutout.height; index++) {
    if (cutout.data[index * 4 + 3]! > 200) colors.add(findNearestColor(FIGURE_COLORS, cutout, index));
  }
  return [...colors];
}

describe('detectGarments', () => {
  it('finds each garment that the person wears', async () => {
    const garments = await detectGarments(await drawFigurePhoto());

    const confident = garments.filter(({ confidence }) => confidence >= 0.5);
    expect(confident.map(({ fields }) => fields.category)).toEqual(['top', 'bottom', 'shoes']);
  });

  it('returns both shoes as one item', async () => {
    const { boundingBox } = await detectGarment('shoes', await drawFigurePhoto());

    expect(boundingBox.x * FIGURE_WIDTH).toBeCloseTo(100, -1);
    expect(boundingBox.width * FIGURE_WIDTH).toBeCloseTo(100, -1);
  });

  it('leaves a shoe-colored patch at the knee out of the pair', async () => {
    const photo = await drawFigurePhoto(drawShape('shoes', 'M102 400h40v30h-40z'));

    const { boundingBox } = await detectGarment('shoes', photo);

    expect(boundingBox.y * FIGURE_HEIGHT).toBeGreaterThan(525);
  });

  it('keeps the photo’s resolution in the cutout of a long coat', async () => {
    const photo = sharp(await drawFigurePhoto(LONG_COAT)).resize({ height: 2048, kernel: 'nearest' });

    const { cutout, boundingBox } = await detectGarment('outerwear', await photo.toBuffer());

    expect(cutout.height).toBeGreaterThan(1024);
    expect(cutout.height).toBeCloseTo(boundingBox.height * 2048);
  });

  it('keeps the skin out of a cutout', async () => {
    const { cutout } = await detectGarment('top', await drawFigurePhoto());

    expect(listOpaqueColors(cutout)).not.toContain('skin');
  });

  it('leaves a stray patch of the same label out of the garment', async () => {
    const photo = await drawFigurePhoto(drawShape('top', 'M110 450h16v16h-16z'));

    const { boundingBox } = await detectGarment('top', photo);

    expect((boundingBox.y + boundingBox.height) * FIGURE_HEIGHT).toBeLessThan(300);
  });

  it('keeps only the largest piece of a bag', async () => {
    const photo = await drawFigurePhoto(drawShape('bag', 'M110 150h50v50h-50zM104 420h30v40h-30z'));

    const { boundingBox } = await detectGarment('bag', photo);

    expect((boundingBox.y + boundingBox.height) * FIGURE_HEIGHT).toBeLessThan(220);
  });

  it('keeps a small print inside the garment', async () => {
    const photo = await drawFigurePhoto(drawShape('shoes', 'M140 200h14v14h-14z'));

    const { cutout } = await detectGarment('top', photo);

    expect(listOpaqueColors(cutout)).toContain('shoes');
  });

  it('ignores a smaller subject beside the person', async () => {
    const photo = await drawFigurePhoto(drawShape('top', 'M10 150h50v140h-50z'));

    const { boundingBox } = await detectGarment('top', photo);

    expect(boundingBox.x * FIGURE_WIDTH).toBeGreaterThan(75);
  });

  it('proposes the type that the parser tags and the color of the cutout', async () => {
    const parser = createFakeHumanParser({ tagIndex: JEANS_TAG_INDEX });

    const { fields } = await detectGarment('bottom', await drawFigurePhoto(), parser);

    expect(fields).toMatchObject({ garmentType: 'jeans', colors: ['navy'] });
  });

  it('finds nothing in a photo with no subject', async () => {
    expect(await detectGarments(await drawEmptyPhoto())).toEqual([]);
  });

  it('finds nothing when the subject is not a person', async () => {
    const parser = createFakeHumanParser({ personProbability: 0.1 });

    expect(await detectGarments(await drawFigurePhoto(), parser)).toEqual([]);
  });
});
