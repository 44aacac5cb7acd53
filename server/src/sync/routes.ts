import { Router } from 'express';
import { createSessionMiddleware, getSession, getUserId } from '../auth/sessionMiddleware.ts';
import type { AppDependencies } from '../dependencies.ts';
import { pullChanges } from './pullService.ts';
import { pushEdits } from './pushService.ts';
import { pullQuerySchema, pushRequestSchema } from './schemas.ts';

export function createSyncRouter(dependencies: AppDependencies): Router {
  const router = Router();
  const requireSession = createSessionMiddleware(dependencies);

  router.get('/sync', requireSession, async (request, response) => {
    const { since } = pullQuerySchema.parse(request.query);
    const page = await pullChanges(dependencies.pool, getSession(request), since);
    response.json({ ...page, serverTime: dependencies.clock.now().toISOString() });
  });

  router.post('/sync', requireSession, async (request, response) => {
    const { edits } = pushRequestSchema.parse(request.body);
    response.json({ results: await pushEdits(dependencies, getUserId(request), edits) });
  });

  return router;
}
