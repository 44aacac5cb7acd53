import * as schema from '../services/api/schema';
import type { Category, GarmentType } from './records';

export const CATEGORIES = schema.categoryValues;
export const COLORS = schema.colorValues;
export const SEASONS = schema.seasonValues;
export const OCCASIONS = schema.occasionValues;

export const GARMENT_TYPES_BY_CATEGORY: Record<Category, readonly GarmentType[]> = {
  top: schema.topGarmentTypeValues,
  bottom: schema.bottomGarmentTypeValues,
  dress: schema.dressGarmentTypeValues,
  outerwear: schema.outerwearGarmentTypeValues,
  shoes: schema.shoesGarmentTypeValues,
  bag: schema.bagGarmentTypeValues,
  accessory: schema.accessoryGarmentTypeValues,
  other: schema.otherGarmentTypeValues,
};
