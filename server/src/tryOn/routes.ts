import { Router } from 'express';
import { createSessionMiddleware, getUserId } from '../auth/sessionMiddleware.ts';
import type { AppDependencies } from '../dependencies.ts';
import { tryOnRequestSchema } from './schemas.ts';
import { getTryOnQuota, requestTryOn } from './tryOnService.ts';

export function createTryOnRouter(dependencies: AppDependencies): Router {
  const router = Router();
  const requireSession = createSessionMiddleware(dependencies);

  router.post('/tryon', requireSession, async (request, response) => {
    const tryOnRequest = tryOnRequestSchema.parse(request.body);
    response.status(202).json(await requestTryOn(dependencies, getUserId(request), tryOnRequest));
  });

  router.get('/tryon/quota', requireSession, async (request, response) => {
    response.json(await getTryOnQuota(dependencies, getUserId(request)));
  });

  return router;
}
