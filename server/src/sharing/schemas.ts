import { z } from 'zod';

/** Any text is accepted, so that a malformed token gets the same answer as an unknown one. */
export const shareTokenParamsSchema = z.object({ token: z.string() });

export const shareResponseSchema = z.object({ token: z.string(), url: z.url() });

export type ShareResponse = z.infer<typeof shareResponseSchema>;
