import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAccountRouter } from './account/routes.ts';
import { createAuthRouter } from './auth/routes.ts';
import type { AppDependencies } from './dependencies.ts';
import { createHealthRouter } from './health/routes.ts';
import { handleError, handleUnknownRoute } from './http/errorHandler.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { createItemRouter } from './items/routes.ts';
import { LIMITS } from './limits.ts';
import { createMediaRouter } from './media/routes.ts';
import { createNotificationRouter } from './notifications/routes.ts';
import { createSharingRouter } from './sharing/routes.ts';
import { createStylistRouter } from './stylist/routes.ts';
import { createSyncRouter } from './sync/routes.ts';
import { createTryOnRouter } from './tryOn/routes.ts';
import { createWeatherRouter } from './weather/routes.ts';

export function createApp(dependencies: AppDependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  app.use(
    helmet({
      // Pages have no scripts. They refer only to their own origin, which is plain HTTP on a LAN.
      contentSecurityPolicy: { directives: { scriptSrc: ["'none'"], upgradeInsecureRequests: null } },
      // Chat apps embed a shared collage in their link previews.
      crossOriginResourcePolicy: { policy: 'cross-origin' },
    }),
  );
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: LIMITS.jsonBodyBytes }));

  app.use(createSyncRouter(dependencies));
  app.use(createMediaRouter(dependencies));
  app.use(createItemRouter(dependencies));
  app.use(createAuthRouter(dependencies));
  app.use(createHealthRouter(dependencies));
  app.use(createSharingRouter(dependencies));
  app.use(createWeatherRouter(dependencies));
  app.use(createStylistRouter(dependencies));
  app.use(createTryOnRouter(dependencies));
  app.use(createNotificationRouter(dependencies));
  app.use(createAccountRouter(dependencies));

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
