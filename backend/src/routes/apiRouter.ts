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

export function createApiRouter(context: AppContext): Router {
  const router = Router();
  for (const route of apiRoutes) {
    router[route.method](
      route.path,
      createAuthMiddleware(context, route.access),
      route.createMiddleware?.(context) ?? [],
      route.body ? express.json({ limit: route.bodyLimit ?? DEFAULT_BODY_LIMIT }) : [],
      createRouteHandler(context, route),
    );
  }
  return router;
}
