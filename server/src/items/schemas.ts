import { z } from 'zod';
import { idSchema, mediaKeySchema } from '../openapi/commonSchemas.ts';
import { itemSchema, processingModeSchema } from '../sync/recordSchemas.ts';

export const processRequestSchema = z.object({
  requestId: idSchema,
  closetId: idSchema,
  originalImageKey: mediaKeySchema,
  processingMode: processingModeSchema,
  fullBodyImageKey: mediaKeySchema
    .optional()
    .describe('The full-body photo that a manual crop was taken from.'),
  boundingBox: itemSchema.shape.boundingBox
    .optional()
    .describe('Where that crop lies in the full-body photo.'),
});
