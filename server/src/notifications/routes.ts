import { Router, type Request, type Response } from 'express';
import { createSessionMiddleware, getSession } from '../auth/sessionMiddleware.ts';
import { createOpenAppPage } from '../auth/signInContent.ts';
import type { AppDependencies } from '../dependencies.ts';
import { sendPage } from '../html/pageLayout.ts';
import { withUserLock } from '../sync/userTransaction.ts';
import { createUnsubscribePage } from './notificationContent.ts';
import { findEmailSubscription, savePushToken, type Subscription } from './notificationRepository.ts';
import { openScreenQuerySchema, pushTokenRequestSchema, unsubscribeQuerySchema } from './schemas.ts';
import { unsubscribeFromEmail } from './unsubscribe.ts';

/** Undefined for a malformed token, such as one that a mail client has truncated. */
function getUnsubscribeToken(request: Request): string | undefined {
  return unsubscribeQuerySchema.safeParse(request.query).data?.token;
}

function sendUnsubscribePage(response: Response, subscription: Subscription | null): void {
  sendPage(response.status(subscription ? 200 : 410), createUnsubscribePage(subscription));
}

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
    const token = getUnsubscribeToken(request);
    sendUnsubscribePage(response, token ? await findEmailSubscription(dependencies.pool, token) : null);
  });

  router.post('/notifications/unsubscribe', async (request, response) => {
    const token = getUnsubscribeToken(request);
    sendUnsubscribePage(response, token ? await unsubscribeFromEmail(dependencies, token) : null);
  });

  return router;
}
