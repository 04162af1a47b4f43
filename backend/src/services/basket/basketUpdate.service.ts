import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { findOrdinaryLine, isOrdinaryLine } from '../../utils/basketRules.ts';
import {
  MAX_LINE_QTY,
  type Basket,
  type BasketLine,
  type NewBasketLine,
} from '../../validators/basket.validator.ts';
import { getBasket } from './basket.service.ts';
import { getPurchasableQty } from './basketAvailability.service.ts';
import {
  capPointsToRedeem,
  deleteBasketLine,
  insertBasketLine,
  storePointsToRedeem,
  updateBasketLine,
} from './basketStorage.service.ts';
import { closeLiveReservation } from '../live/liveReservation.service.ts';
import { requireLiveSession } from '../live/liveSessionLookup.service.ts';
import {
  assertPrizeRedeemable,
  findPrize,
  rejectUnknownPrize,
  updatePrize,
} from '../prizes/prize.service.ts';
import { getStockLevel, rejectInsufficientStock } from '../stock/stock.service.ts';
import { getVisibleProduct } from '../products/visibleProduct.service.ts';

const MAX_LINE_COUNT = 100;

/** Applies `change` in one transaction and returns the resulting basket. */
export function updateBasket(
  context: AppContext,
  customerId: string,
  change: (basket: Basket) => void,
): Basket {
  return runTransaction(context.database, () => {
    const basket = getBasket(context, customerId);
    // A request that the cap has reduced must not rise again when the basket grows.
    capPointsToRedeem(context, customerId, basket.pointsToRedeem);
    change(basket);
    return getBasket(context, customerId);
  });
}

function requireLine(basket: Basket, lineId: string): BasketLine {
  const line = basket.lines.find(({ id }) => id === lineId);
  if (!line) throw new ApiError(404, 'LINE_NOT_FOUND', 'That is no longer in your basket.');
  return line;
}

function assertQtyAvailable(qty: number, maxQty: number): void {
  if (qty <= maxQty) return;
  if (maxQty === MAX_LINE_QTY) {
    throw new ApiError(409, 'QTY_LIMIT', `You can buy up to ${MAX_LINE_QTY} of each piece.`);
  }
  rejectInsufficientStock(maxQty);
}

function assertUnitsAddable(
  context: AppContext,
  { lines, pendingOrder }: Basket,
  { productId, qty }: NewBasketLine,
): void {
  const stock = { productId, ...getStockLevel(context, productId) };
  const maxQty = getPurchasableQty(context, stock, pendingOrder?.id);
  const currentQty = findOrdinaryLine(lines, productId)?.qty ?? 0;
  const isInBasket = lines.some((line) => line.productId === productId);
  if (isInBasket && currentQty === maxQty && maxQty < MAX_LINE_QTY) {
    throw new ApiError(409, 'INSUFFICIENT_STOCK', 'The last one is already in your basket.');
  }
  assertQtyAvailable(currentQty + qty, maxQty);
}

/** Adds to the product's ordinary line if the basket has one. */
export function addBasketLine(
  context: AppContext,
  customerId: string,
  input: NewBasketLine,
): Basket {
  const { productId } = input;
  return updateBasket(context, customerId, (basket) => {
    const { priceMinor } = getVisibleProduct(context, customerId, productId);
    if (input.liveSessionId) requireLiveSession(context, input.liveSessionId);
    assertUnitsAddable(context, basket, input);

    const line = findOrdinaryLine(basket.lines, productId);
    const qty = input.qty + (line?.qty ?? 0);
    const liveSessionId = input.liveSessionId ?? line?.liveSessionId ?? null;
    const values = { qty, unitPriceMinor: priceMinor, liveSessionId };
    if (line) return updateBasketLine(context, customerId, { id: line.id, ...values });
    if (basket.lines.length >= MAX_LINE_COUNT) {
      const message = `A basket holds up to ${MAX_LINE_COUNT} different pieces.`;
      throw new ApiError(409, 'BASKET_FULL', message);
    }
    insertBasketLine(context, { customerId, productId, ...values });
  });
}

/** A reduction always succeeds, even to a quantity that is still more than the stock. */
export function setBasketLineQty(
  context: AppContext,
  customerId: string,
  lineId: string,
  qty: number,
): Basket {
  return updateBasket(context, customerId, (basket) => {
    const line = requireLine(basket, lineId);
    if (!isOrdinaryLine(line)) {
      throw new ApiError(409, 'QTY_FIXED', 'The quantity of a live claim or a gift can’t change.');
    }
    if (qty > line.qty) assertQtyAvailable(qty, line.maxQty);
    updateBasketLine(context, customerId, { ...line, qty });
  });
}

/** A live reservation's unit goes back on sale. A prize returns to `awarded` and keeps its unit. */
export function removeBasketLine(context: AppContext, customerId: string, lineId: string): Basket {
  return updateBasket(context, customerId, (basket) => {
    const { liveReservationId, prizeId } = requireLine(basket, lineId);
    deleteBasketLine(context, customerId, lineId);
    if (liveReservationId) closeLiveReservation(context, liveReservationId, 'removed');
    if (prizeId) updatePrize(context, prizeId, { status: 'awarded' });
  });
}

/** A request above the cap is reduced to it. */
export function setBasketPoints(
  context: AppContext,
  customerId: string,
  requestedPoints: number,
): Basket {
  return updateBasket(context, customerId, ({ maxRedeemablePoints }) =>
    storePointsToRedeem(context, customerId, Math.min(requestedPoints, maxRedeemablePoints)),
  );
}

export function addPrizeToBasket(context: AppContext, customerId: string, prizeId: string): Basket {
  return updateBasket(context, customerId, () => {
    const prize = findPrize(context, prizeId);
    if (prize?.customerId !== customerId) rejectUnknownPrize();
    assertPrizeRedeemable(prize);
    const { status, productId } = prize;
    if (status === 'inBasket') {
      throw new ApiError(409, 'PRIZE_IN_BASKET', 'This gift is already in your basket.');
    }
    if (productId === null) {
      const message = 'We’re still choosing your gift. We’ll tell you when it’s ready.';
      throw new ApiError(409, 'PRIZE_UNASSIGNED', message);
    }
    insertBasketLine(context, { customerId, productId, prizeId, qty: 1, unitPriceMinor: 0 });
    updatePrize(context, prizeId, { status: 'inBasket' });
  });
}
