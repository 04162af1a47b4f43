import type { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import type { Access } from '../middleware/auth.middleware.ts';
import { errorSchema } from '../validators/common.validator.ts';
import { API_BASE_PATH, apiRoutes } from './apiRoutes.ts';
import type { Route } from './defineRoute.ts';

const SECURITY_BY_ACCESS: Record<Access, ZodOpenApiOperationObject['security']> = {
  public: [],
  optional: [{}, { accessToken: [] }],
  customer: [{ accessToken: [] }],
  website: [{ websiteApiKey: [] }],
};

function describeJsonContent(schema: z.ZodType): ZodOpenApiContentObject {
  return { 'application/json': { schema } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: SECURITY_BY_ACCESS[route.access],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: route.body && { required: true, content: describeJsonContent(route.body) },
    ...route.openApi,
    responses: {
      ...(route.openApi?.responses ??
        (route.response
          ? { 200: { description: 'Success', content: describeJsonContent(route.response) } }
          : { 204: { description: 'Success' } })),
      '4XX': { description: 'Refused', content: describeJsonContent(errorSchema) },
    },
  };
}

export function createOpenApiDocument(): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of apiRoutes) {
    const pathTemplate = route.path.replace(/:(\w+)/g, '{$1}');
    paths[pathTemplate] = { ...paths[pathTemplate], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Fernstone API', version: '1.0.0' },
    servers: [{ url: API_BASE_PATH }],
    components: {
      securitySchemes: {
        accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        websiteApiKey: { type: 'http', scheme: 'bearer' },
      },
    },
    paths,
  });
}
