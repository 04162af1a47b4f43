import { handleListCrystals } from '../controllers/crystal.controller.ts';
import { catalogueSchema } from '../validators/crystal.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const crystalRoutes = [
  defineRoute({
    method: 'get',
    path: '/crystals',
    operationId: 'listCrystals',
    summary: 'Returns the whole catalogue, A to Z, or 304 when If-None-Match equals its ETag.',
    access: 'public',
    response: catalogueSchema,
    controller: handleListCrystals,
  }),
];
