import { z } from 'zod';
import { CATEGORIES, COLORS, GARMENT_TYPES_BY_CATEGORY, OCCASIONS, SEASONS } from './vocabulary.ts';

export const categorySchema = z.enum(CATEGORIES).meta({ id: 'Category' });
export const colorSchema = z.enum(COLORS).meta({ id: 'Color' });
export const seasonSchema = z.enum(SEASONS).meta({ id: 'Season' });
export const occasionSchema = z.enum(OCCASIONS).meta({ id: 'Occasion' });

/** One named enum per category, so that the app learns which types belong to which category. */
export const garmentTypeSchema = z.union(
  CATEGORIES.map((category) =>
    z.enum(GARMENT_TYPES_BY_CATEGORY[category]).meta({ id: `${category}GarmentType` }),
  ),
);
