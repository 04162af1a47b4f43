import {
  handleListLiveBaskets,
  handleRedeemLiveReservationCode,
} from '../controllers/liveReservation.controller.ts';
import { createCodeThrottle } from '../middleware/throttle.middleware.ts';
import { createListSchema } from '../validators/common.validator.ts';
import { codeRedemptionSchema, liveBasketSchema } from '../validators/liveReservation.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const liveReservationRoutes = [
  defineRoute({
    method: 'get',
    path: '/live/baskets',
    operationId: 'listLiveBaskets',
    summary: 'Lists active live reservations, grouped by session.',
    access: 'customer',
    response: createListSchema(liveBasketSchema),
    controller: handleListLiveBaskets,
  }),
  defineRoute({
    method: 'post',
    path: '/live/codes',
    operationId: 'redeemLiveReservationCode',
    summary: 'Redeems the code of a live reservation, and returns the live baskets.',
    access: 'customer',
    createMiddleware: () => [createCodeThrottle()],
    body: codeRedemptionSchema,
    response: createListSchema(liveBasketSchema),
    controller: handleRedeemLiveReservationCode,
  }),
];
