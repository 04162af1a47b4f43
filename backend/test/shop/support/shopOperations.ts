import fc from 'fast-check';
import { expect } from 'vitest';
import { liveReservations } from '../../../src/models/liveReservation.model.ts';
import { orders } from '../../../src/models/order.model.ts';
import { prizes } from '../../../src/models/prize.model.ts';
import { stockReservations } from '../../../src/models/stock.model.ts';
import { getBasket } from '../../../src/services/basket/basket.service.ts';
import {
  addBasketLine,
  addPrizeToBasket,
  removeBasketLine,
  setBasketLineQty,
  setBasketPoints,
} from '../../../src/services/basket/basketUpdate.service.ts';
import { startCheckout } from '../../../src/services/basket/checkout.service.ts';
import { requireLiveReservation } from '../../../src/services/live/liveReservation.service.ts';
import { redeemLiveReservationCode } from '../../../src/services/live/liveReservationAssignment.service.ts';
import { cancelLiveReservation } from '../../../src/services/live/liveReservationStaff.service.ts';
import { requireOrder } from '../../../src/services/orders/order.service.ts';
import { applyOrderEvent } from '../../../src/services/orders/orderEvent.service.ts';
import { resolveFlaggedOrder } from '../../../src/services/orders/orderFlag.service.ts';
import { assignPrizeProduct, shipPrize } from '../../../src/services/prizes/prizeStaff.service.ts';
import { getAvailableStock } from '../../../src/services/stock/stock.service.ts';
import { createWebsiteReservation } from '../../../src/services/website/websiteReservation.service.ts';
import { ApiError } from '../../../src/utils/ApiError.ts';
import { createLiveReservation } from '../../support/liveReservationFactory.ts';
import { adjustPoints } from '../../support/orderFactory.ts';
import { createPrize } from '../../support/prizeFactory.ts';
import { updateProduct } from '../../support/productFactory.ts';
import { assertCheckoutWithinLimits } from './shopInvariants.ts';
import { listRows } from './shopSimulation.ts';
import { adjustWebsiteStock, advanceTime, listFlaggedOrders } from './shopState.ts';

const ORDER_EVENTS = ['paid', 'paid', 'shipped', 'cancelled'];
const DURATIONS = [
  { minutes: 20 },
  { minutes: 30 },
  { hours: 23, minutes: 50 },
  { days: 90, minutes: -10 },
];

/** Each operation takes the simulation and a step. It may be refused, like any real request. */
const OPERATIONS = {
  addLine: ({ context }, { customer, product, qty }) =>
    addBasketLine(context, customer.id, { productId: product.id, qty }),
  setLineQty: ({ context }, { customer, qty, pickId }) =>
    setBasketLineQty(context, customer.id, pickId(getBasket(context, customer.id).lines), qty),
  removeLine: ({ context }, { customer, pickId }) =>
    removeBasketLine(context, customer.id, pickId(getBasket(context, customer.id).lines)),
  redeemPoints: ({ context }, { customer, amount }) =>
    setBasketPoints(context, customer.id, amount),
  changePrice: ({ context }, { product, amount }) =>
    updateProduct(context, product, { priceMinor: amount }),
  advanceClock: ({ context }, { duration }) => advanceTime(context, duration),

  checkOutBasket({ context }, { customer }) {
    const basket = getBasket(context, customer.id);
    const placeOrder = () => startCheckout(context, customer.id, basket);
    if (basket.checkoutBlocker) return expect(placeOrder).toThrow(basket.checkoutBlocker.message);
    expect(placeOrder).not.toThrow();
    assertCheckoutWithinLimits(context, customer.id, basket);
  },
  checkOutWithAllPoints(simulation, step) {
    setBasketPoints(simulation.context, step.customer.id, Number.MAX_SAFE_INTEGER);
    OPERATIONS.checkOutBasket(simulation, step);
  },
  sendOrderEvent({ context, shippedOrderIds, oversoldProductIds }, { event, pickId }) {
    const { id, state } = requireOrder(context, pickId(listRows(context, orders)));
    applyOrderEvent(context, id, event);
    const order = requireOrder(context, id);
    if (order.state === 'shipped') shippedOrderIds.add(id);
    if (state === 'pending' && oversoldProductIds.size === 0) expect(order.flags).toEqual([]);
  },
  collectShortfall({ context, collectedOrderIds, debitedCustomerIds }, { pickId }) {
    const order = requireOrder(context, pickId(listFlaggedOrders(context)));
    resolveFlaggedOrder(context, order.id, { action: 'collect', note: 'Collected.' });
    collectedOrderIds.add(order.id);
    debitedCustomerIds.add(order.customerId);
  },

  awardAndAddPrize: ({ context }, { customer, product }) =>
    addPrizeToBasket(context, customer.id, createPrize(context, customer, product).id),
  addPrize: ({ context }, { customer, pickId }) =>
    addPrizeToBasket(context, customer.id, pickId(listRows(context, prizes))),
  assignPrize: ({ context }, { product, pickId }) =>
    assignPrizeProduct(context, pickId(listRows(context, prizes)), product.id),
  shipPrize: ({ context }, { pickId }) => shipPrize(context, pickId(listRows(context, prizes))),

  reserveForCustomer: ({ context }, { customer, product, qty }) =>
    createLiveReservation(context, product, { customerId: customer.id, qty }),
  reserveForHandle: ({ context }, { product }) =>
    createLiveReservation(context, product, { chatHandle: 'luna' }),
  redeemCode({ context }, { customer, pickId }) {
    const { code } = requireLiveReservation(context, pickId(listRows(context, liveReservations)));
    redeemLiveReservationCode(context, customer.id, code ?? '');
  },
  cancelReservation: ({ context }, { pickId }) =>
    cancelLiveReservation(context, pickId(listRows(context, liveReservations))),

  reserveOnWebsite: ({ context }, { product, qty }) =>
    createWebsiteReservation(context, { productId: product.id, qty }),
  sellReservedOnWebsite({ context, suppliedStock }) {
    const row = listRows(context, stockReservations).find(
      ({ ownerType }) => ownerType === 'website',
    );
    if (!row) return;
    adjustWebsiteStock(context, { id: row.productId }, -row.qty, row.ownerId);
    suppliedStock[row.productId] -= row.qty;
  },
  sellUnreservedOnWebsite({ context, suppliedStock, oversoldProductIds }, { product }) {
    if (getAvailableStock(context, product.id) === 0) oversoldProductIds.add(product.id);
    adjustWebsiteStock(context, product, -1);
    suppliedStock[product.id] -= 1;
  },
  restockProduct({ context, suppliedStock }, { product, qty }) {
    adjustWebsiteStock(context, product, qty);
    suppliedStock[product.id] += qty;
  },
  creditPoints({ context, grantedPoints }, { customer, amount }) {
    adjustPoints(context, customer, amount);
    grantedPoints[customer.id] += amount;
  },
  debitPoints({ context, grantedPoints, debitedCustomerIds }, { customer, amount }) {
    adjustPoints(context, customer, -amount);
    grantedPoints[customer.id] -= amount;
    debitedCustomerIds.add(customer.id);
  },
};

/** Favours the buying path, so that most sequences reach late payments and refunds. */
const WEIGHTS = {
  addLine: 5,
  checkOutBasket: 3,
  checkOutWithAllPoints: 6,
  sendOrderEvent: 7,
  advanceClock: 3,
  removeLine: 2,
  awardAndAddPrize: 2,
  reserveForCustomer: 2,
  restockProduct: 2,
};

export const operationArbitrary = fc.record({
  name: fc.oneof(
    ...Object.keys(OPERATIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 1,
    })),
  ),
  customerIndex: fc.nat(1),
  productIndex: fc.nat(2),
  /** Counts back from the newest row. */
  rowIndex: fc.nat(3),
  qty: fc.integer({ min: 1, max: 2 }),
  amount: fc.integer({ min: 1, max: 700 }),
  event: fc.constantFrom(...ORDER_EVENTS),
  duration: fc.constantFrom(...DURATIONS),
});

export function applyOperation(simulation, operation) {
  try {
    OPERATIONS[operation.name](simulation, {
      ...operation,
      customer: simulation.customers[operation.customerIndex],
      product: simulation.products[operation.productIndex],
      pickId: (rows) => rows.at(-1 - (operation.rowIndex % rows.length))?.id ?? 'unknown',
    });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
}
