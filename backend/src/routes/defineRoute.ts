import type { RequestHandler, Response } from 'express';
import type { z } from 'zod';
import type { ZodOpenApiOperationObject } from 'zod-openapi';
import type { AppContext } from '../config/context.ts';
import type { ApiRequest } from '../controllers/request.ts';
import type { Access } from '../middleware/auth.middleware.ts';

/** One API operation. The Express router and `openapi.json` are both built from it. */
export interface Route<
  RouteAccess extends Access = Access,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax, relative to `/api/v1`. */
  path: string;
  /** Becomes the name of the app's RTK Query endpoint. */
  operationId: string;
  summary: string;
  access: RouteAccess;
  params?: z.ZodType<Params, Record<string, unknown>>;
  query?: z.ZodType<Query, Record<string, unknown>>;
  body?: z.ZodType<Body>;
  /** Overrides the default size limit of a JSON body, for example `'2mb'`. */
  bodyLimit?: string;
  /** The schema of a 200 response. Omit it for a 204. */
  response?: z.ZodType<Result>;
  /** Runs after authentication and before body parsing: rate limits, uploads, signatures. */
  createMiddleware?: (context: AppContext) => RequestHandler[];
  /** Overrides generated OpenAPI fields, for a request or response that is not JSON. */
  openApi?: Partial<ZodOpenApiOperationObject>;
  /** Returns the JSON body, nothing for a 204, or `response` after sending it directly. */
  controller: (
    request: ApiRequest<{
      params: NoInfer<Params>;
      query: NoInfer<Query>;
      body: NoInfer<Body>;
      customerId: RouteAccess extends 'customer' ? string : string | null;
    }>,
  ) => NoInfer<Result> | Response | Promise<NoInfer<Result> | Response>;
}

/** Type-checks `route.controller` against the route's schemas and access level. */
export function defineRoute<RouteAccess extends Access, Params, Query, Body, Result = void>(
  route: Route<RouteAccess, Params, Query, Body, Result>,
): Route {
  return route as unknown as Route;
}
