import type { Category, Color, GarmentType, Occasion, Season } from '../items/vocabulary.ts';

export type ProposedFields = {
  name: string;
  category: Category;
  garmentType: GarmentType;
  colors: Color[];
  seasons: Season[];
  occasions: Occasion[];
};

/** Straight-alpha RGBA pixels in sRGB, row by row. */
export type RgbaImage = { data: Buffer; width: number; height: number };

/** A rectangle in fractions (0 to 1) of the photo's width and height. */
export type BoundingBox = { x: number; y: number; width: number; height: number };

export type AnalyzedGarment = {
  /** Trimmed to the garment's bounds. */
  cutout: RgbaImage;
  fields: ProposedFields;
};

export type DetectedGarment = AnalyzedGarment & { boundingBox: BoundingBox; confidence: number };

/** `photo` is a stored image: encoded, upright and in sRGB, with or without alpha. */
export interface GarmentAnalyzer {
  /** Resolves to null when the photo shows no garment. */
  analyzeGarment(photo: Buffer): Promise<AnalyzedGarment | null>;
  /** Resolves to every candidate in a full-body photo; the caller applies the confidence threshold. */
  detectGarments(photo: Buffer): Promise<DetectedGarment[]>;
}
