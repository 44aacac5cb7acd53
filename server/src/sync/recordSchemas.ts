import { z } from 'zod';
import {
  categorySchema,
  colorSchema,
  garmentTypeSchema,
  occasionSchema,
  seasonSchema,
} from '../items/vocabularySchemas.ts';
import { LIMITS } from '../limits.ts';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  mediaKeySchema,
  timestampSchema,
  timeZoneSchema,
} from '../openapi/commonSchemas.ts';

const baseRecordSchema = z.object({ id: idSchema, createdAt: timestampSchema, updatedAt: timestampSchema });
const currencySchema = z.string().regex(/^[A-Z]{3}$/);
const fractionSchema = z.number().min(0).max(1);
const seasonsSchema = z.array(seasonSchema).max(4);
const occasionsSchema = z.array(occasionSchema).max(6);

export const processingModeSchema = z.enum(['single', 'full_body']).meta({ id: 'ProcessingMode' });
export const notificationTypeSchema = z
  .enum(['weekly_outfit', 'tryon_ready', 'product_news'])
  .meta({ id: 'NotificationType' });

export const userSchema = baseRecordSchema
  .extend({
    email: z.email(),
    units: z.enum(['C', 'F']),
    locationMode: z.enum(['device', 'city']),
    city: createTextSchema(1, LIMITS.cityLength).nullable(),
    lat: z.number().min(-90).max(90).nullable(),
    lon: z.number().min(-180).max(180).nullable(),
    timeZone: timeZoneSchema,
    currency: currencySchema,
  })
  .meta({ id: 'User' });

export const closetSchema = baseRecordSchema
  .extend({ name: createTextSchema(1, LIMITS.closetNameLength), sortOrder: z.int32() })
  .meta({ id: 'Closet' });

export const labelSchema = baseRecordSchema
  .extend({ name: createTextSchema(1, LIMITS.labelNameLength) })
  .meta({ id: 'Label' });

export const itemSchema = baseRecordSchema
  .extend({
    closetId: idSchema,
    status: z.enum(['processing', 'review', 'active', 'archived', 'failed']).meta({ id: 'ItemStatus' }),
    name: createTextSchema(0, LIMITS.itemNameLength),
    category: categorySchema,
    garmentType: z.union([garmentTypeSchema, z.null()]),
    colors: z.array(colorSchema).max(16),
    seasons: seasonsSchema,
    occasions: occasionsSchema,
    labelIds: z.array(idSchema).max(100),
    brand: createTextSchema(0, LIMITS.brandLength).nullable(),
    price: z.int().min(0).max(LIMITS.priceCents).nullable().describe('In cents.'),
    currency: currencySchema,
    purchasedOn: dateSchema.nullable(),
    notes: createTextSchema(0, LIMITS.itemNotesLength),
    originalImageKey: mediaKeySchema,
    originalAspectRatio: z.number().positive().describe('Width divided by height.'),
    cutoutImageKey: mediaKeySchema.nullable(),
    cutoutAspectRatio: z.number().positive().nullable(),
    processingMode: processingModeSchema,
    processingRequestId: idSchema.nullable(),
    isProcessing: z.boolean().describe('True while a request is pending, also for an item past review.'),
    failureReason: z.enum(['no_garment', 'no_garments_detected', 'processing_error']).nullable(),
    duplicateOfItemId: idSchema.nullable(),
    fullBodyImageKey: mediaKeySchema.nullable(),
    boundingBox: z
      .object({ x: fractionSchema, y: fractionSchema, width: fractionSchema, height: fractionSchema })
      .nullable(),
    confidence: fractionSchema.nullable(),
  })
  .meta({ id: 'Item' });

const collagePlacementSchema = z
  .object({
    itemId: idSchema,
    x: fractionSchema.describe('Center, as a fraction of the canvas width.'),
    y: fractionSchema.describe('Center, as a fraction of the canvas height.'),
    width: z.number().positive().max(2).describe('As a fraction of the canvas width.'),
    rotation: z.number().min(-360).max(360).describe('Clockwise, in degrees.'),
  })
  .meta({ id: 'CollagePlacement' });

const collageLayoutSchema = z
  .object({
    backgroundColor: z.string().regex(/^#[0-9A-F]{6}$/),
    placements: z.array(collagePlacementSchema).max(LIMITS.maxOutfitItemCount).describe('Back to front.'),
  })
  .meta({ id: 'CollageLayout' });

export const outfitSchema = baseRecordSchema
  .extend({
    name: createTextSchema(1, LIMITS.outfitNameLength),
    itemIds: z.array(idSchema).max(LIMITS.maxOutfitItemCount),
    seasons: seasonsSchema,
    occasions: occasionsSchema,
    collageImageKey: mediaKeySchema.nullable(),
    collageLayout: z.union([collageLayoutSchema, z.null()]),
  })
  .meta({ id: 'Outfit' });

const calendarEntrySchema = baseRecordSchema.extend({
  date: dateSchema,
  outfitId: idSchema.nullable(),
  outfitName: createTextSchema(1, LIMITS.outfitNameLength).nullable().describe('As it was on that day.'),
  itemIds: z.array(idSchema).min(1).max(LIMITS.wearItemCount),
  note: createTextSchema(0, LIMITS.wearNoteLength),
});

export const wearLogSchema = calendarEntrySchema.meta({ id: 'WearLog' });
const outfitPlanSchema = calendarEntrySchema.meta({ id: 'OutfitPlan' });

export const personPhotoSchema = baseRecordSchema
  .extend({ imageKey: mediaKeySchema })
  .meta({ id: 'PersonPhoto' });

export const notificationPrefSchema = baseRecordSchema
  .extend({ type: notificationTypeSchema, push: z.boolean(), email: z.boolean() })
  .meta({ id: 'NotificationPref' });

const shareLinkSchema = baseRecordSchema
  .extend({ token: z.string(), url: z.url(), outfitId: idSchema, revokedAt: timestampSchema.nullable() })
  .meta({ id: 'ShareLink' });

export const chatMessageSchema = baseRecordSchema
  .extend({
    role: z.enum(['user', 'assistant']),
    text: z.string(),
    outfitSuggestion: z.array(idSchema).nullable(),
  })
  .meta({ id: 'ChatMessage' });

export const tryOnJobSchema = baseRecordSchema
  .extend({
    personImageKey: mediaKeySchema,
    itemIds: z.array(idSchema),
    status: z.enum(['queued', 'running', 'done', 'failed']),
    resultImageKey: mediaKeySchema.nullable(),
    error: z.enum(['no_person', 'timeout', 'rendering_error']).nullable(),
  })
  .meta({ id: 'TryOnJob' });

export const RECORD_SCHEMAS = {
  user: userSchema,
  closet: closetSchema,
  label: labelSchema,
  item: itemSchema,
  outfit: outfitSchema,
  wearLog: wearLogSchema,
  outfitPlan: outfitPlanSchema,
  personPhoto: personPhotoSchema,
  notificationPref: notificationPrefSchema,
  shareLink: shareLinkSchema,
  chatMessage: chatMessageSchema,
  tryOnJob: tryOnJobSchema,
};

export type Entity = keyof typeof RECORD_SCHEMAS;
export type EntityRecord<E extends Entity> = z.infer<(typeof RECORD_SCHEMAS)[E]>;
