import type { Category, GarmentType } from '../items/vocabulary.ts';

export type TryOnGarment = {
  /** The item's encoded cutout, or its original photo when it has no cutout. */
  image: Buffer;
  category: Category;
  garmentType: GarmentType | null;
};

export interface TryOnRenderer {
  /** Resolves to a JPEG of the person wearing `garments`, or to null when `personPhoto` shows no person. */
  render(personPhoto: Buffer, garments: TryOnGarment[]): Promise<Buffer | null>;
}
