import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { errorDetailSchema, idSchema, timestampSchema } from '../openapi/commonSchemas.ts';
import { RECORD_SCHEMAS } from './recordSchemas.ts';

const entitySchema = z.object(RECORD_SCHEMAS).keyof().meta({ id: 'Entity' });

export const pullQuerySchema = z.object({ since: z.coerce.number().int().min(0).default(0) });

const changeSchema = z
  .union(
    entitySchema.options.map((entity) =>
      z.object({
        entity: z.literal(entity),
        id: idSchema,
        record: z.union([RECORD_SCHEMAS[entity], z.null()]),
      }),
    ),
  )
  .meta({ id: 'Change' });

export const pullResponseSchema = z.object({
  cursor: z.int(),
  hasMore: z.boolean(),
  serverTime: timestampSchema,
  changes: z.array(changeSchema),
});

/** `fields` is validated per edit, so that one invalid edit does not refuse the batch. */
export const editSchema = z
  .object({
    entity: entitySchema,
    id: idSchema,
    operation: z.enum(['upsert', 'delete']),
    fields: z.record(z.string(), z.unknown()).nullish().describe('Any of the entity’s WritableFields.'),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Edit' });

export const pushRequestSchema = z.object({ edits: z.array(editSchema).max(LIMITS.editsPerSync) });

export const pushResponseSchema = z.object({
  results: z.array(
    z.object({ status: z.enum(['applied', 'rejected']), error: errorDetailSchema.optional() }),
  ),
});
