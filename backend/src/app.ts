import cors from 'cors';
import express, { type Express } from 'express';
import { createAdminApp } from './admin/adminApp.ts';
import { ADMIN_BASE_PATH } from './admin/adminPaths.ts';
import type { AppContext } from './config/context.ts';
import { createErrorMiddleware, rejectUnknownRoute } from './middleware/error.middleware.ts';
import { createLoggingMiddleware } from './middleware/logging.middleware.ts';
import { dataSecurityHeaders } from './middleware/securityHeaders.middleware.ts';
import { createApiRouter } from './routes/apiRouter.ts';
import { API_BASE_PATH } from './routes/apiRoutes.ts';
import { createMediaRouter } from './routes/mediaRouter.ts';
import { MEDIA_BASE_PATH } from './services/media/publicImage.service.ts';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.environment.TRUSTED_PROXY_COUNT);
  // Cacheable responses set their own ETag; hashing every other body would be wasted work.
  app.set('etag', false);
  app.set('x-powered-by', false);

  app.use(createLoggingMiddleware(context.logger));
  // The back office sets its own security headers and renders its own errors.
  app.use(ADMIN_BASE_PATH, createAdminApp(context));
  app.use(dataSecurityHeaders);
  // Any origin may call the API, because it authenticates by bearer token and never by cookie.
  app.use(API_BASE_PATH, cors({ exposedHeaders: ['ETag'], maxAge: 600 }), createApiRouter(context));
  app.use(MEDIA_BASE_PATH, cors(), createMediaRouter(context));
  app.use(rejectUnknownRoute);
  app.use(createErrorMiddleware(context.logger));
  return app;
}
