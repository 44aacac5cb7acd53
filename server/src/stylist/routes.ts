import { Router } from 'express';
import { createSessionMiddleware, getUserId } from '../auth/sessionMiddleware.ts';
import type { AppDependencies } from '../dependencies.ts';
import { sendChatMessage } from './chatService.ts';
import { chatRequestSchema, suggestionQuerySchema, swapRequestSchema } from './schemas.ts';
import { findAlternativeItemIds, suggestTodaysOutfit } from './suggestionService.ts';

export function createStylistRouter(dependencies: AppDependencies): Router {
  const router = Router();
  const requireSession = createSessionMiddleware(dependencies);

  router.post('/chat', requireSession, async (request, response) => {
    const chatRequest = chatRequestSchema.parse(request.body);
    response.json({ reply: await sendChatMessage(dependencies, getUserId(request), chatRequest) });
  });

  router.get('/stylist/suggestion', requireSession, async (request, response) => {
    const { closetId } = suggestionQuerySchema.parse(request.query);
    response.json(await suggestTodaysOutfit(dependencies, getUserId(request), closetId));
  });

  router.post('/stylist/swap', requireSession, async (request, response) => {
    const swapRequest = swapRequestSchema.parse(request.body);
    response.json({
      alternativeItemIds: await findAlternativeItemIds(dependencies, getUserId(request), swapRequest),
    });
  });

  return router;
}
