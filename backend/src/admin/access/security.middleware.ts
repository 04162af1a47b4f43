import { createHmac } from 'node:crypto';
import cookieSession from 'cookie-session';
import { csrfSync } from 'csrf-sync';
import { milliseconds } from 'date-fns/milliseconds';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Environment } from '../../config/environment.ts';
import { ADMIN_BASE_PATH } from '../adminPaths.ts';

export function isServedOverHttps({ PUBLIC_URL }: Environment): boolean {
  return new URL(PUBLIC_URL).protocol === 'https:';
}

export function createSecurityHeadersMiddleware(environment: Environment): RequestHandler {
  const isHttps = isServedOverHttps(environment);
  const imageOrigins = [environment.PUBLIC_URL, environment.WEBSITE_URL].map(
    (url) => new URL(url).origin,
  );
  return helmet({
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        styleSrc: ["'self'"],
        // The website may keep product images on any https host.
        imgSrc: ["'self'", 'data:', 'https:', ...imageOrigins],
        // On plain http, this would send requests for stylesheets and forms to an https port.
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    strictTransportSecurity: isHttps,
  });
}

/** The signed cookie holds the session token, the CSRF token and the flash message. */
export function createSessionCookieMiddleware({ JWT_SECRET }: Environment): RequestHandler {
  return cookieSession({
    name: 'fernstone_staff',
    // A derived key, so that a signature from one system is never valid in the other.
    secret: createHmac('sha256', JWT_SECRET).update('staff session cookie').digest('hex'),
    path: ADMIN_BASE_PATH,
    httpOnly: true,
    sameSite: 'lax',
    // The stored session's idle timeout ends a sign-in long before this does.
    maxAge: milliseconds({ days: 90 }),
  });
}

export const { csrfSynchronisedProtection: requireCsrfToken, generateToken: getCsrfToken } =
  csrfSync({
    size: 32,
    getTokenFromRequest: (request) => request.body?.csrfToken,
    errorConfig: { message: 'That page was out of date, so nothing was saved. Please try again.' },
  });
