import { z } from 'zod';
import {
  closetSchema,
  itemSchema,
  labelSchema,
  notificationPrefSchema,
  outfitSchema,
  personPhotoSchema,
  userSchema,
  wearLogSchema,
} from './recordSchemas.ts';

const calendarEntryFieldsSchema = wearLogSchema.pick({
  date: true,
  outfitId: true,
  outfitName: true,
  itemIds: true,
  note: true,
});

/** The fields that an upsert may set. An entity that is absent here is written by the server only. */
export const WRITABLE_FIELD_SCHEMAS = {
  user: userSchema.pick({
    units: true,
    locationMode: true,
    city: true,
    lat: true,
    lon: true,
    timeZone: true,
    currency: true,
  }),
  closet: closetSchema.pick({ name: true, sortOrder: true }),
  label: labelSchema.pick({ name: true }),
  item: itemSchema
    .pick({
      closetId: true,
      name: true,
      category: true,
      garmentType: true,
      colors: true,
      seasons: true,
      occasions: true,
      labelIds: true,
      brand: true,
      price: true,
      currency: true,
      purchasedOn: true,
      notes: true,
    })
    .extend({
      status: z.enum(['review', 'active', 'archived']),
      cutoutImageKey: z.null().describe('Null shows the original photo instead of the cutout.'),
      failureReason: z.null().describe('Null dismisses a failure.'),
    }),
  outfit: outfitSchema.pick({
    name: true,
    itemIds: true,
    seasons: true,
    occasions: true,
    collageImageKey: true,
    collageLayout: true,
  }),
  wearLog: calendarEntryFieldsSchema,
  outfitPlan: calendarEntryFieldsSchema,
  personPhoto: personPhotoSchema.pick({ imageKey: true }),
  notificationPref: notificationPrefSchema.pick({ push: true, email: true }),
};

export type WritableEntity = keyof typeof WRITABLE_FIELD_SCHEMAS;
