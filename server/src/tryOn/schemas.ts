import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { idSchema, mediaKeySchema, timestampSchema } from '../openapi/commonSchemas.ts';
import type { EntityRecord } from '../sync/recordSchemas.ts';

export const tryOnRequestSchema = z.object({
  id: idSchema,
  personImageKey: mediaKeySchema,
  itemIds: z
    .array(idSchema)
    .min(1)
    .max(LIMITS.tryOnItemCount)
    .refine((itemIds) => new Set(itemIds).size === itemIds.length, 'must not contain duplicates'),
});

export const tryOnQuotaSchema = z
  .object({ remainingCount: z.int(), resetsAt: timestampSchema })
  .meta({ id: 'TryOnQuota' });

export type TryOnRequest = z.infer<typeof tryOnRequestSchema>;
export type TryOnQuota = z.infer<typeof tryOnQuotaSchema>;
export type TryOnJob = EntityRecord<'tryOnJob'>;
