import {
  handleGetLatestDelivery,
  handleGetProduct,
  handleListProducts,
} from '../controllers/product.controller.ts';
import { createPageSchema, idParamsSchema } from '../validators/common.validator.ts';
import {
  latestDeliverySchema,
  productQuerySchema,
  productSchema,
} from '../validators/product.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const productRoutes = [
  defineRoute({
    method: 'get',
    path: '/products',
    operationId: 'listProducts',
    summary: 'Lists the products that the caller may see, newest first.',
    access: 'optional',
    query: productQuerySchema,
    response: createPageSchema(productSchema),
    controller: handleListProducts,
  }),
  defineRoute({
    method: 'get',
    path: '/products/:id',
    operationId: 'getProduct',
    summary: 'Returns a product, if the caller may see it.',
    access: 'optional',
    params: idParamsSchema,
    response: productSchema,
    controller: handleGetProduct,
  }),
  defineRoute({
    method: 'get',
    path: '/deliveries/latest',
    operationId: 'getLatestDelivery',
    summary: 'Returns the newest named delivery that the caller may see.',
    access: 'optional',
    response: latestDeliverySchema,
    controller: handleGetLatestDelivery,
  }),
];
