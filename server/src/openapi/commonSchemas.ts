import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso.datetime({ offset: true });
/** A calendar date in the user's own time zone, such as 2027-01-15. */
export const dateSchema = z.iso.date().refine((date) => !date.startsWith('0000'), 'must be after the year 0');
export const mediaKeySchema = z.string().regex(/^[\w-]{1,120}$/);
export const idParamsSchema = z.object({ id: idSchema });

/** PostgreSQL cannot store NUL characters or unpaired surrogates, so text that has them is refused. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'must not contain NUL or an unpaired surrogate');
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'must be an IANA time zone');

const errorCodeSchema = z
  .enum([
    'invalid_request',
    'unauthorized',
    'account_deleted',
    'link_expired',
    'not_found',
    'payload_too_large',
    'unreadable_image',
    'image_too_large',
    'rate_limited',
    'upload_limit_reached',
    'item_limit_reached',
    'chat_limit_reached',
    'try_on_limit_reached',
    'item_processing',
    'last_closet',
    'label_name_taken',
    'unknown_city',
    'weather_unavailable',
    'mail_unavailable',
    'service_unavailable',
    'internal_error',
  ])
  .meta({ id: 'ErrorCode' });

export const errorDetailSchema = z
  .object({ code: errorCodeSchema, message: z.string(), resetsAt: timestampSchema.optional() })
  .meta({ id: 'ErrorDetail' });

export const errorResponseSchema = z.object({ error: errorDetailSchema }).meta({ id: 'ErrorResponse' });

export type ErrorCode = z.infer<typeof errorCodeSchema>;
