import { Router } from 'express';
import type { AppDependencies } from '../dependencies.ts';
import { sendPage } from '../html/pageLayout.ts';
import { openLinkQuerySchema, signInEmailRequestSchema, verifyRequestSchema } from './schemas.ts';
import { createSessionMiddleware, getSession } from './sessionMiddleware.ts';
import { deleteSession } from './sessionRepository.ts';
import { createOpenAppPage } from './signInContent.ts';
import { sendSignInLink, verifySignInToken } from './signInService.ts';

export function createAuthRouter(dependencies: AppDependencies): Router {
  const router = Router();
  const requireSession = createSessionMiddleware(dependencies);

  router.post('/auth/email', async (request, response) => {
    const { email } = signInEmailRequestSchema.parse(request.body);
    await sendSignInLink(dependencies, email, request.ip ?? 'unknown');
    response.status(202).end();
  });

  router.get('/auth/open', (request, response) => {
    const { token } = openLinkQuerySchema.parse(request.query);
    const appUrl = `${dependencies.config.appLinkUrl}sign-in?${new URLSearchParams({ token })}`;
    sendPage(response, createOpenAppPage(appUrl));
  });

  router.post('/auth/verify', async (request, response) => {
    response.json(await verifySignInToken(dependencies, verifyRequestSchema.parse(request.body)));
  });

  router.post('/auth/sign-out', requireSession, async (request, response) => {
    await deleteSession(dependencies.pool, getSession(request).id);
    response.status(204).end();
  });

  return router;
}
