import {
  handleAddBasketLine,
  handleAddPrizeToBasket,
  handleGetBasket,
  handleRemoveBasketLine,
  handleSetBasketPoints,
  handleUpdateBasketLine,
} from '../controllers/basket.controller.ts';
import {
  basketLineUpdateSchema,
  basketPointsSchema,
  basketSchema,
  newBasketLineSchema,
} from '../validators/basket.validator.ts';
import { idParamsSchema } from '../validators/common.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const basketRoutes = [
  defineRoute({
    method: 'get',
    path: '/basket',
    operationId: 'getBasket',
    summary: 'Returns the basket at current prices and stock.',
    access: 'customer',
    response: basketSchema,
    controller: handleGetBasket,
  }),
  defineRoute({
    method: 'post',
    path: '/basket/lines',
    operationId: 'addBasketLine',
    summary: 'Adds units of a product to the basket.',
    access: 'customer',
    body: newBasketLineSchema,
    response: basketSchema,
    controller: handleAddBasketLine,
  }),
  defineRoute({
    method: 'patch',
    path: '/basket/lines/:id',
    operationId: 'updateBasketLine',
    summary: 'Sets the quantity of a line.',
    access: 'customer',
    params: idParamsSchema,
    body: basketLineUpdateSchema,
    response: basketSchema,
    controller: handleUpdateBasketLine,
  }),
  defineRoute({
    method: 'delete',
    path: '/basket/lines/:id',
    operationId: 'removeBasketLine',
    summary: 'Removes a line. A live reservation is released, and a prize returns to awarded.',
    access: 'customer',
    params: idParamsSchema,
    response: basketSchema,
    controller: handleRemoveBasketLine,
  }),
  defineRoute({
    method: 'post',
    path: '/basket/points',
    operationId: 'setBasketPoints',
    summary: 'Sets the points to redeem, reduced to the most that the basket accepts.',
    access: 'customer',
    body: basketPointsSchema,
    response: basketSchema,
    controller: handleSetBasketPoints,
  }),
  defineRoute({
    method: 'post',
    path: '/basket/prizes/:id',
    operationId: 'addPrizeToBasket',
    summary: 'Adds an awarded prize to the basket at no charge.',
    access: 'customer',
    params: idParamsSchema,
    response: basketSchema,
    controller: handleAddPrizeToBasket,
  }),
];
