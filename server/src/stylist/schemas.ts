import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { createTextSchema, idSchema } from '../openapi/commonSchemas.ts';
import { chatMessageSchema } from '../sync/recordSchemas.ts';

export const chatRequestSchema = z.object({
  id: idSchema.describe("The id of the user's message. Sending it again returns the first reply."),
  closetId: idSchema,
  text: createTextSchema(1, LIMITS.chatMessageLength),
  itemId: idSchema.optional().describe('The item that the question is about.'),
});

export const chatResponseSchema = z.object({ reply: chatMessageSchema });

export const suggestionQuerySchema = z.object({ closetId: idSchema });

export const suggestionSchema = chatMessageSchema
  .pick({ text: true, outfitSuggestion: true })
  .meta({ id: 'Suggestion' });

export const swapRequestSchema = z.object({
  closetId: idSchema,
  itemId: idSchema.describe('The item to replace.'),
  keptItemIds: z.array(idSchema).max(LIMITS.maxOutfitItemCount).describe('The rest of the outfit.'),
  messageId: idSchema.optional().describe('The reply that suggested the outfit, for its day and occasion.'),
});

export const swapResponseSchema = z.object({
  alternativeItemIds: z.array(idSchema).describe('Best first. Empty when nothing else fits.'),
});

export type ChatRequest = z.infer<typeof chatRequestSchema>;
export type SwapRequest = z.infer<typeof swapRequestSchema>;
