import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../utils/ApiError.ts';

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ApiError(404, 'ROUTE_NOT_FOUND', `No route matches ${request.method} ${request.path}`);
};

/** Express and its body parsers report a malformed request as an error with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    'status' in error &&
    Number(error.status) >= 400 &&
    Number(error.status) < 500
  );
}

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isClientError(error)) {
    const code = error.status === 413 ? 'BODY_TOO_LARGE' : 'INVALID_REQUEST';
    return new ApiError(error.status, code, error.message);
  }
  return new ApiError(500, 'INTERNAL_ERROR', 'Something went wrong at our end. Please try again.');
}

export function createErrorMiddleware(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message } = convertToApiError(error);
    if (status >= 500) logger.error({ err: error }, 'unhandled request error');
    // Express's own handler would print the error without the logger's redaction.
    if (response.headersSent) response.destroy();
    else response.status(status).json({ code, message });
  };
}
