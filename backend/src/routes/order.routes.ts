import {
  handleGetOrder,
  handleListOrders,
  handleStartCheckout,
} from '../controllers/order.controller.ts';
import { handleListPointsEntries } from '../controllers/points.controller.ts';
import { createPageSchema, idParamsSchema } from '../validators/common.validator.ts';
import { pageQuerySchema } from '../validators/cursor.validator.ts';
import {
  checkoutRequestSchema,
  checkoutSchema,
  orderSchema,
} from '../validators/order.validator.ts';
import { pointsEntrySchema } from '../validators/points.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const orderRoutes = [
  defineRoute({
    method: 'post',
    path: '/checkout',
    operationId: 'startCheckout',
    summary: 'Creates a pending order from the basket, or returns it if the basket is unchanged.',
    access: 'customer',
    body: checkoutRequestSchema,
    response: checkoutSchema,
    openApi: {
      requestBody: {
        required: false,
        content: { 'application/json': { schema: checkoutRequestSchema } },
      },
    },
    controller: handleStartCheckout,
  }),
  defineRoute({
    method: 'get',
    path: '/orders',
    operationId: 'listOrders',
    summary: 'Lists orders with their lines, newest first.',
    access: 'customer',
    query: pageQuerySchema,
    response: createPageSchema(orderSchema),
    controller: handleListOrders,
  }),
  defineRoute({
    method: 'get',
    path: '/orders/:id',
    operationId: 'getOrder',
    summary: 'Returns an order with its lines.',
    access: 'customer',
    params: idParamsSchema,
    response: orderSchema,
    controller: handleGetOrder,
  }),
  defineRoute({
    method: 'get',
    path: '/me/points',
    operationId: 'listPointsEntries',
    summary: 'Lists the points ledger, newest first.',
    access: 'customer',
    query: pageQuerySchema,
    response: createPageSchema(pointsEntrySchema),
    controller: handleListPointsEntries,
  }),
];
