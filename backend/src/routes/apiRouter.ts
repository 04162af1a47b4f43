import express, { Router, type RequestHandler } from 'express';
import type { AppContext } from '../config/context.ts';
import { createAuthMiddleware } from '../middleware/auth.middleware.ts';
import { parseInput } from '../validators/parseInput.ts';
import { apiRoutes } from './apiRoutes.ts';
import type { Route } from './defineRoute.ts';

const DEFAULT_BODY_LIMIT = '100kb';

function createRouteHandler(context: AppContext, route: Route): RequestHandler {
  return async (request, response) => {
    // Most responses depend on the caller. A controller overrides this for cacheable content.
    response.setHeader('Cache-Control', 'no-store');
    const result = await route.controller({
      context,
      request,
      response,
      customerId: response.locals.customerId,
      params: route.params && parseInput(route.params, request.params, 'params'),
      query: route.query && parseInput(route.query, request.query, 'query'),
      body: route.body && parseInput(route.body, request.body, 'body'),
    });
    if (result === undefined) response.status(204).end();
    else if (result !== response) response.json(result);
  };
}

function getFirstSegment(path: string): string | undefined {
  return path.split('/', 2)[1];
}

/** Express tries a router's routes one by one, so each first path segment has its own router. */
export function createApiRouter(context: AppContext): RequestHandler {
  const routersBySegment = new Map(apiRoutes.map(({ path }) => [getFirstSegment(path), Router()]));
  for (const route of apiRoutes) {
    const router = routersBySegment.get(getFirstSegment(route.path))!;
    router[route.method](
      route.path,
      createAuthMiddleware(context, route.access),
      route.createMiddleware?.(context) ?? [],
      route.body ? express.json({ limit: route.bodyLimit ?? DEFAULT_BODY_LIMIT }) : [],
      createRouteHandler(context, route),
    );
  }
  return (request, response, next) => {
    const router = routersBySegment.get(getFirstSegment(request.path));
    if (router) router(request, response, next);
    else next();
  };
}
