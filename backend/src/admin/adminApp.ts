import express, { type Express } from 'express';
import type { AppContext } from '../config/context.ts';
import { createSignInRouter } from './access/access.router.ts';
import {
  createSecurityHeadersMiddleware,
  createSessionCookieMiddleware,
  isServedOverHttps,
  requireCsrfToken,
} from './access/security.middleware.ts';
import { requireSignedInStaff } from './access/staffSession.middleware.ts';
import { parseFormBody } from './forms/formBody.middleware.ts';
import { createAssetRouter } from './rendering/assets.ts';
import {
  createErrorPageMiddleware,
  createPageMiddleware,
  rejectUnknownPage,
} from './rendering/page.middleware.ts';
import { configureTemplateEngine } from './rendering/templateEngine.ts';
import { createSectionRouter } from './sectionRouter.ts';

export function createAdminApp(context: AppContext): Express {
  const app = express();
  app.set('etag', false);
  configureTemplateEngine(app);
  // The cookie is Secure when `request.protocol` is https. TLS ends at a proxy, so take the
  // protocol from PUBLIC_URL, which is right whatever headers the proxy sends.
  if (isServedOverHttps(context.environment)) {
    Object.defineProperty(app.request, 'protocol', { value: 'https' });
  }

  app.use(createSecurityHeadersMiddleware(context.environment));
  app.use(createAssetRouter());
  app.use(createSessionCookieMiddleware(context.environment), createPageMiddleware(context));
  app.use(createSignInRouter());
  app.use(requireSignedInStaff, parseFormBody, requireCsrfToken, createSectionRouter());
  app.use(rejectUnknownPage, createErrorPageMiddleware(context));
  return app;
}
