import {
  handleCreateWebsiteReservation,
  handleGetWebsiteCheckout,
  handleReceiveWebhook,
  handleReleaseWebsiteReservation,
} from '../controllers/website.controller.ts';
import { createWebhookMiddleware } from '../middleware/webhook.middleware.ts';
import { idParamsSchema } from '../validators/common.validator.ts';
import {
  webhookEventSchema,
  webhookHeadersSchema,
  webhookResultSchema,
} from '../validators/webhook.validator.ts';
import {
  checkoutTokenParamsSchema,
  websiteCheckoutSchema,
  websiteReservationRequestSchema,
  websiteReservationSchema,
} from '../validators/website.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const websiteRoutes = [
  defineRoute({
    method: 'post',
    path: '/website/webhooks',
    operationId: 'receiveWebsiteWebhook',
    summary: 'Accepts a website event, authenticated by its Standard Webhooks signature.',
    access: 'public',
    createMiddleware: createWebhookMiddleware,
    body: webhookEventSchema,
    response: webhookResultSchema,
    openApi: { requestParams: { header: webhookHeadersSchema } },
    controller: handleReceiveWebhook,
  }),
  defineRoute({
    method: 'get',
    path: '/website/checkouts/:token',
    operationId: 'getWebsiteCheckout',
    summary: 'Exchanges a checkout token for its pending order and the app’s return URL.',
    access: 'website',
    params: checkoutTokenParamsSchema,
    response: websiteCheckoutSchema,
    controller: handleGetWebsiteCheckout,
  }),
  defineRoute({
    method: 'post',
    path: '/website/reservations',
    operationId: 'createWebsiteReservation',
    summary: 'Reserves stock for a sale on the website, for 30 minutes.',
    access: 'website',
    body: websiteReservationRequestSchema,
    response: websiteReservationSchema,
    controller: handleCreateWebsiteReservation,
  }),
  defineRoute({
    method: 'delete',
    path: '/website/reservations/:id',
    operationId: 'releaseWebsiteReservation',
    summary: 'Releases every product of a reservation. An unknown id changes nothing.',
    access: 'website',
    params: idParamsSchema,
    controller: handleReleaseWebsiteReservation,
  }),
];
