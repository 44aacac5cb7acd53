import { z } from 'zod';

/** 22 characters of base64url. */
export const shareTokenParamsSchema = z.object({ token: z.string().regex(/^[\w-]{22}$/) });

export const shareResponseSchema = z.object({ token: z.string(), url: z.url() });

export type ShareResponse = z.infer<typeof shareResponseSchema>;
