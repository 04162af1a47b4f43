import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { ApiError } from '../utils/ApiError.ts';
import { emailSchema } from '../validators/customer.validator.ts';

const THROTTLE_WINDOW_MS = 15 * 60 * 1000;

/** A server error or a throttle's own refusal says nothing about the client's attempt. */
function isFailedAttempt({ statusCode }: Response): boolean {
  return statusCode >= 400 && statusCode < 500 && statusCode !== 429;
}

/** Refuses a key's requests after `maxFailureCount` failed attempts in 15 minutes. */
export function createFailureThrottle(
  maxFailureCount: number,
  getKey: (request: Request, response: Response) => string,
): RequestHandler {
  return rateLimit({
    windowMs: THROTTLE_WINDOW_MS,
    limit: maxFailureCount,
    keyGenerator: getKey,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, response) => !isFailedAttempt(response),
    handler: (_request, _response, next) =>
      next(new ApiError(429, 'TOO_MANY_ATTEMPTS', 'Too many tries. Please wait 15 minutes.')),
  });
}

/** Throttles a signed-in customer's guesses at a short code. */
export function createCodeThrottle(): RequestHandler {
  return createFailureThrottle(10, (_request, response) => response.locals.customerId);
}

function getAddressKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

function getEmailKey(request: Request): string {
  return emailSchema.safeParse(request.body?.email).data ?? '';
}

/**
 * Throttles failed sign-ins; it needs a parsed body. The strict limit is per address and email,
 * because many devices share an address and one client must not lock a customer out.
 */
export function createSignInThrottles(): RequestHandler[] {
  return [
    createFailureThrottle(10, (request) => `${getAddressKey(request)} ${getEmailKey(request)}`),
    createFailureThrottle(100, getEmailKey),
    createFailureThrottle(1000, getAddressKey),
  ];
}
