import { getBasket } from '../services/basket/basket.service.ts';
import {
  addBasketLine,
  addPrizeToBasket,
  removeBasketLine,
  setBasketLineQty,
  setBasketPoints,
} from '../services/basket/basketUpdate.service.ts';
import type {
  Basket,
  BasketLineUpdate,
  BasketPoints,
  NewBasketLine,
} from '../validators/basket.validator.ts';
import type { IdParams } from '../validators/common.validator.ts';
import type { CustomerRequest } from './request.ts';

export function handleGetBasket({ context, customerId }: CustomerRequest): Basket {
  return getBasket(context, customerId);
}

export function handleAddBasketLine({
  context,
  customerId,
  body,
}: CustomerRequest<{ body: NewBasketLine }>): Basket {
  return addBasketLine(context, customerId, body);
}

export function handleUpdateBasketLine({
  context,
  customerId,
  params,
  body,
}: CustomerRequest<{ params: IdParams; body: BasketLineUpdate }>): Basket {
  return setBasketLineQty(context, customerId, params.id, body.qty);
}

export function handleRemoveBasketLine({
  context,
  customerId,
  params,
}: CustomerRequest<{ params: IdParams }>): Basket {
  return removeBasketLine(context, customerId, params.id);
}

export function handleSetBasketPoints({
  context,
  customerId,
  body,
}: CustomerRequest<{ body: BasketPoints }>): Basket {
  return setBasketPoints(context, customerId, body.pointsToRedeem);
}

export function handleAddPrizeToBasket({
  context,
  customerId,
  params,
}: CustomerRequest<{ params: IdParams }>): Basket {
  return addPrizeToBasket(context, customerId, params.id);
}
