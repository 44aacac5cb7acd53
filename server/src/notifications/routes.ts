import { Router } from 'express';
import { createSessionMiddleware, getSession } from '../auth/sessionMiddleware.ts';
import { createOpenAppPage } from '../auth/signInContent.ts';
import type { AppDependencies } from '../dependencies.ts';
import { sendPage } from '../html/pageLayout.ts';
import { withUserLock } from '../sync/userTransaction.ts';
import { createUnsubscribePage } from './notificationContent.ts';
import { findEmailSubscription, savePushToken } from './notificationRepository.ts';
import { openScreenQuerySchema, pushTokenRequestSchema, unsubscribeQuerySchema } from './schemas.ts';
import { unsubscribeFromEmail } from './unsubscribe.ts';

export function createNotificationRouter(dependencies: AppDependencies): Router {
  const router = Router();
  const requireSession = createSessionMiddleware(dependencies);

  router.put('/notifications/push-token', requireSession, async (request, response) => {
    const pushToken = pushTokenRequestSchema.parse(request.body);
    const { id, userId } = getSession(request);
    await withUserLock(dependencies, userId, (transaction) => savePushToken(transaction, id, pushToken));
    response.status(204).end();
  });

  router.get('/notifications/open', (request, response) => {
    const { path } = openScreenQuerySchema.parse(request.query);
    sendPage(response, {
      ...createOpenAppPage(dependencies.config.appLinkUrl + path),
      title: 'Open Hemline',
    });
  });

  router.get('/notifications/unsubscribe', async (request, response) => {
    const { token } = unsubscribeQuerySchema.parse(request.query);
    sendPage(response, createUnsubscribePage(await findEmailSubscription(dependencies.pool, token)));
  });

  router.post('/notifications/unsubscribe', async (request, response) => {
    const { token } = unsubscribeQuerySchema.parse(request.query);
    sendPage(response, createUnsubscribePage(await unsubscribeFromEmail(dependencies, token)));
  });

  return router;
}
