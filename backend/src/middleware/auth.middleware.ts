import { hash, timingSafeEqual } from 'node:crypto';
import type { Request, RequestHandler } from 'express';
import type { AppContext } from '../config/context.ts';
import { verifyAccessToken } from '../services/account/accessToken.service.ts';
import { ApiError } from '../utils/ApiError.ts';

/**
 * - `public`: credentials are ignored.
 * - `optional`: a guest passes, but an invalid token gets a 401 so that the app refreshes it.
 * - `customer`: requires an access token.
 * - `website`: requires `WEBSITE_API_KEY`.
 */
export type Access = 'public' | 'optional' | 'customer' | 'website';

function getBearerToken(request: Request): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function requireCustomerId(context: AppContext, request: Request): string {
  const customerId = verifyAccessToken(context, getBearerToken(request));
  if (!customerId) throw new ApiError(401, 'UNAUTHENTICATED', 'Please sign in to continue.');
  return customerId;
}

function requireWebsiteApiKey(context: AppContext, request: Request): void {
  // timingSafeEqual requires inputs of equal length, so compare digests.
  const actualDigest = hash('sha256', getBearerToken(request), 'buffer');
  const expectedDigest = hash('sha256', context.environment.WEBSITE_API_KEY, 'buffer');
  if (!timingSafeEqual(actualDigest, expectedDigest)) {
    throw new ApiError(
      401,
      'UNAUTHENTICATED',
      'Authorization header must be "Bearer <WEBSITE_API_KEY>"',
    );
  }
}

/** Enforces `access` and sets `response.locals.customerId`, which is null for a guest. */
export function createAuthMiddleware(context: AppContext, access: Access): RequestHandler {
  return (request, response, next) => {
    if (access === 'website') requireWebsiteApiKey(context, request);
    const isTokenChecked =
      access === 'customer' ||
      (access === 'optional' && request.headers.authorization !== undefined);
    response.locals.customerId = isTokenChecked ? requireCustomerId(context, request) : null;
    next();
  };
}
