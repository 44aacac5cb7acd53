import { Router } from 'express';
import { createSessionMiddleware, getUserId } from '../auth/sessionMiddleware.ts';
import type { AppDependencies } from '../dependencies.ts';
import { requestAccountDeletion } from './deletion.ts';
import { writeExportArchive } from './exportArchive.ts';

export function createAccountRouter(dependencies: AppDependencies): Router {
  const router = Router();
  const requireSession = createSessionMiddleware(dependencies);

  router.get('/account/export', requireSession, async (request, response) => {
    await writeExportArchive(dependencies, getUserId(request), response.attachment('hemline-export.zip'));
  });

  router.delete('/account', requireSession, async (request, response) => {
    await requestAccountDeletion(dependencies, getUserId(request));
    response.status(204).end();
  });

  return router;
}
