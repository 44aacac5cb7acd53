import { z } from 'zod';
import { idSchema, mediaKeySchema } from '../openapi/commonSchemas.ts';

export const uploadFieldsSchema = z.object({
  id: idSchema,
  mediaType: z.enum(['garment', 'person', 'collage']).meta({ id: 'MediaType' }),
});
export const uploadResponseSchema = z.object({ key: mediaKeySchema });
export const mediaParamsSchema = z.object({ key: mediaKeySchema });
export const mediaQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
