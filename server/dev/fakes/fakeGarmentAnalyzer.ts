import sharp from 'sharp';
import type { AnalyzedGarment, BoundingBox, GarmentAnalyzer } from '../../src/analysis/garmentAnalyzer.ts';
import { decodeImage } from '../../src/analysis/pixels.ts';
import { proposeFields } from '../../src/analysis/proposeFields.ts';
import type { Color, GarmentType } from '../../src/items/vocabulary.ts';

type FixedGarment = {
  garmentType: GarmentType;
  color: Color;
  svg: string;
  boundingBox: BoundingBox;
  confidence: number;
};

const MAX_BLANK_PHOTO_DEVIATION = 8;

function createSvg(width: number, height: number, fill: string, path: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><path fill="${fill}" d="${path}"/></svg>`;
}

const T_SHIRT: FixedGarment = {
  garmentType: 't-shirt',
  color: 'navy',
  svg: createSvg(
    320,
    300,
    '#26355D',
    'M115 0q45 45 90 0l60 22 55 85-52 30-23-34v197H75V103l-23 34-52-30 55-85z',
  ),
  boundingBox: { x: 0.28, y: 0.18, width: 0.44, height: 0.3 },
  confidence: 0.95,
};

const OUTFIT: FixedGarment[] = [
  T_SHIRT,
  {
    garmentType: 'jeans',
    color: 'blue',
    svg: createSvg(180, 380, '#4A6FA0', 'M20 0h140l20 380h-66L90 120 66 380H0z'),
    boundingBox: { x: 0.34, y: 0.46, width: 0.32, height: 0.42 },
    confidence: 0.9,
  },
  {
    garmentType: 'boots',
    color: 'brown',
    svg: createSvg(240, 200, '#6B4429', 'M8 0h100l8 95q30 35 95 48 29 8 29 57H90l-20-14v14H0z'),
    boundingBox: { x: 0.33, y: 0.87, width: 0.34, height: 0.1 },
    confidence: 0.7,
  },
  {
    garmentType: 'hat',
    color: 'beige',
    svg: createSvg(260, 130, '#CDB58E', 'M55 95Q55 0 130 0t75 95l55 35H0z'),
    boundingBox: { x: 0.4, y: 0.02, width: 0.2, height: 0.07 },
    confidence: 0.3,
  },
];

async function isBlankPhoto(photo: Buffer): Promise<boolean> {
  const { channels } = await sharp(photo).stats();
  return channels.every(({ stdev }) => stdev <= MAX_BLANK_PHOTO_DEVIATION);
}

async function renderGarment({ svg, garmentType, color }: FixedGarment): Promise<AnalyzedGarment> {
  return { cutout: await decodeImage(Buffer.from(svg)), fields: proposeFields(garmentType, [color]) };
}

/**
 * Finds nothing in a single-color photo. Any other photo is a "Navy T-shirt", or as a full-body
 * photo that T-shirt, "Blue jeans", "Brown boots", and a "Beige hat" with a confidence of 0.3.
 */
export function createFakeGarmentAnalyzer(): GarmentAnalyzer {
  return {
    async analyzeGarment(photo) {
      return (await isBlankPhoto(photo)) ? null : renderGarment(T_SHIRT);
    },
    async detectGarments(photo) {
      if (await isBlankPhoto(photo)) return [];
      return Promise.all(
        OUTFIT.map(async (garment) => ({
          ...(await renderGarment(garment)),
          boundingBox: garment.boundingBox,
          confidence: garment.confidence,
        })),
      );
    },
  };
}
