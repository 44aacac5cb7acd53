import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { createTextSchema, timeZoneSchema } from '../openapi/commonSchemas.ts';
import { userSchema } from '../sync/recordSchemas.ts';

const signInTokenSchema = createTextSchema(1, 200);

export const signInEmailRequestSchema = z.object({
  email: z.string().trim().toLowerCase().max(LIMITS.emailLength).check(z.email()),
});

export const openLinkQuerySchema = z.object({ token: signInTokenSchema });

export const verifyRequestSchema = z.object({
  token: signInTokenSchema,
  timeZone: timeZoneSchema
    .optional()
    .describe('Without it, the account keeps its time zone, or starts in UTC.'),
  currency: userSchema.shape.currency.optional().describe('The default for a new account.'),
  units: userSchema.shape.units.optional().describe('The default for a new account.'),
});

export const verifyResponseSchema = z.object({ sessionToken: z.string(), user: userSchema });
