import { Router } from 'express';
import { createSessionMiddleware, getUserId } from '../auth/sessionMiddleware.ts';
import type { AppDependencies } from '../dependencies.ts';
import { idParamsSchema } from '../openapi/commonSchemas.ts';
import { requestProcessing } from './processingRequest.ts';
import { processRequestSchema } from './schemas.ts';

export function createItemRouter(dependencies: AppDependencies): Router {
  const requireSession = createSessionMiddleware(dependencies);

  return Router().post('/items/:id/process', requireSession, async (request, response) => {
    const { id } = idParamsSchema.parse(request.params);
    await requestProcessing(dependencies, getUserId(request), id, processRequestSchema.parse(request.body));
    response.status(202).end();
  });
}
