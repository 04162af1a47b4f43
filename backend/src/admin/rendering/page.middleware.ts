import { randomUUID } from 'node:crypto';
import type { ErrorRequestHandler, Request, RequestHandler } from 'express';
import type { AppContext } from '../../config/context.ts';
import { convertToApiError } from '../../middleware/error.middleware.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { getCsrfToken } from '../access/security.middleware.ts';
import type { Flash } from '../adminTypes.ts';
import { parseListQuery } from '../forms/listQuery.ts';

function takeFlash({ session }: Request): Flash | undefined {
  const flash = session?.flash;
  delete session?.flash;
  return flash;
}

/** Sets the locals that handlers, the layout and the macros read. */
export function createPageMiddleware(context: AppContext): RequestHandler {
  return (request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    Object.assign(response.locals, {
      context,
      now: context.getNow().toISOString(),
      currentUrl: request.originalUrl,
      currentSection: request.path.split('/')[1],
      query: { ...request.query },
      search: parseListQuery(request).search,
      submissionId: randomUUID(),
      getCsrfToken: () => getCsrfToken(request),
      takeFlash: () => takeFlash(request),
    });
    next();
  };
}

export const rejectUnknownPage: RequestHandler = () => {
  throw new ApiError(404, 'PAGE_NOT_FOUND', 'There is no page at this address.');
};

export function createErrorPageMiddleware({ logger }: AppContext): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, message } = convertToApiError(error);
    if (status >= 500) logger.error({ err: error }, 'unhandled back office error');
    response.status(status).render('error', { status, message });
  };
}
