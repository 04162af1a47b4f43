import { millisecondsInHour } from 'date-fns/constants';
import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { AppContext } from '../config/context.ts';
import { isDeviceRegistered } from '../services/notifications/device.service.ts';
import { ApiError } from '../utils/ApiError.ts';

const MAX_HOURLY_REGISTRATION_COUNT = 300;

/** Limits the new devices of one address, because registration needs no account. */
export function createDeviceThrottle(context: AppContext): RequestHandler {
  return rateLimit({
    windowMs: millisecondsInHour,
    limit: MAX_HOURLY_REGISTRATION_COUNT,
    skip: (request) => isDeviceRegistered(context, String(request.params.id)),
    handler: (_request, _response, next) =>
      next(new ApiError(429, 'TOO_MANY_DEVICES', 'We can’t turn alerts on just now. Try later.')),
  });
}
