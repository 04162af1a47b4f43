import { expect } from 'vitest';
import { basketLines } from '../../../src/models/basket.model.ts';
import { customers } from '../../../src/models/customer.model.ts';
import { liveReservations } from '../../../src/models/liveReservation.model.ts';
import { orderLines, orders } from '../../../src/models/order.model.ts';
import { pointsEntries } from '../../../src/models/pointsEntry.model.ts';
import { prizes } from '../../../src/models/prize.model.ts';
import { products } from '../../../src/models/product.model.ts';
import { stockMovements, stockReservations } from '../../../src/models/stock.model.ts';
import { listRows } from './shopSimulation.ts';

const TABLES = {
  basketLines,
  customers,
  liveReservations,
  orderLines,
  orders,
  pointsEntries,
  prizes,
  products,
  stockMovements,
  stockReservations,
};

function readState(context) {
  return Object.fromEntries(
    Object.entries(TABLES).map(([name, table]) => [name, listRows(context, table)]),
  );
}

function filterRows(rows, fields) {
  return rows.filter((row) => Object.entries(fields).every(([name, value]) => row[name] === value));
}

function sumColumn(rows, columnName, fields = {}) {
  return filterRows(rows, fields).reduce((total, row) => total + row[columnName], 0);
}

function listLinesOfOrders(state, orderRows) {
  return orderRows.flatMap((order) => filterRows(state.orderLines, { orderId: order.id }));
}

function listPendingLines(state) {
  return listLinesOfOrders(state, filterRows(state.orders, { state: 'pending' }));
}

function listPaidOrders(state) {
  return state.orders.filter((order) => order.state === 'paid' || order.state === 'shipped');
}

function listShortfalls({ collectedOrderIds }, orderRows) {
  return orderRows.flatMap((order) => (collectedOrderIds.has(order.id) ? [] : order.flags));
}

function assertStockConserved(simulation, state) {
  const soldOrders = state.orders.filter(
    (order) => order.state === 'paid' || simulation.shippedOrderIds.has(order.id),
  );
  const shippedPrizes = state.prizes.filter((prize) => prize.shippedAt);
  for (const { id: productId, stockOnHand } of state.products) {
    const outgoingQty =
      sumColumn(listLinesOfOrders(state, soldOrders), 'qty', { productId }) -
      sumColumn(listShortfalls(simulation, soldOrders), 'qty', { productId }) +
      filterRows(shippedPrizes, { productId }).length;
    expect(stockOnHand + outgoingQty).toBe(simulation.suppliedStock[productId]);
    expect(stockOnHand).toBe(sumColumn(state.stockMovements, 'stockDelta', { productId }));
  }
}

function assertReservationsMatchOwners({ oversoldProductIds }, state) {
  const owners = [
    ...filterRows(state.liveReservations, { status: 'active' }),
    ...state.prizes
      .filter(({ status }) => status === 'awarded' || status === 'inBasket')
      .map((prize) => ({ ...prize, qty: 1 })),
  ];
  const ownerIds = owners.map((owner) => owner.id);
  const expectedReservations = [
    ...owners,
    ...listPendingLines(state).filter(
      (line) => !ownerIds.includes(line.prizeId ?? line.liveReservationId),
    ),
    ...filterRows(state.stockReservations, { ownerType: 'website' }),
  ];
  for (const { id: productId, stockOnHand, reservedStock } of state.products) {
    expect(reservedStock).toBe(sumColumn(expectedReservations, 'qty', { productId }));
    expect(reservedStock).toBe(sumColumn(state.stockReservations, 'qty', { productId }));
    if (!oversoldProductIds.has(productId)) expect(reservedStock).toBeLessThanOrEqual(stockOnHand);
  }
}

function assertPointsConserved(simulation, state) {
  for (const { id: customerId, pointsBalance } of state.customers) {
    const paidOrders = filterRows(listPaidOrders(state), { customerId });
    const spentPoints =
      sumColumn(paidOrders, 'pointsRedeemed') -
      sumColumn(listShortfalls(simulation, paidOrders), 'pointCount', { reason: 'missingPoints' });
    expect(pointsBalance + spentPoints).toBe(simulation.grantedPoints[customerId]);
    expect(pointsBalance).toBe(sumColumn(state.pointsEntries, 'pointsDelta', { customerId }));
    if (!simulation.debitedCustomerIds.has(customerId))
      expect(pointsBalance).toBeGreaterThanOrEqual(0);
  }
}

function assertPrizesRedeemedOnce(state) {
  const paidOrders = listPaidOrders(state);
  const orderedCount = filterRows(listLinesOfOrders(state, paidOrders), { source: 'prize' }).length;
  const flags = paidOrders.flatMap((order) => order.flags);
  const missingCount = filterRows(flags, { reason: 'missingPrize' }).length;
  const redeemedPrizes = filterRows(state.prizes, { status: 'redeemed', shippedAt: null });
  expect(redeemedPrizes).toHaveLength(orderedCount - missingCount);
}

function assertBasketLinesMatchOwners(state) {
  const owners = [
    ...filterRows(state.prizes, { status: 'inBasket' }),
    ...filterRows(state.liveReservations, { status: 'active' }),
  ];
  const expectedIds = owners.filter((owner) => owner.customerId).map((owner) => owner.id);
  const actualIds = state.basketLines.flatMap(
    (line) => line.prizeId ?? line.liveReservationId ?? [],
  );
  expect(actualIds.sort()).toEqual(expectedIds.sort());
}

export function assertInvariants(simulation) {
  const state = readState(simulation.context);
  assertStockConserved(simulation, state);
  assertReservationsMatchOwners(simulation, state);
  assertPointsConserved(simulation, state);
  assertPrizesRedeemedOnce(state);
  assertBasketLinesMatchOwners(state);
}

/** The customer's pending order costs what `basket` showed, and uses only points and units that exist. */
export function assertCheckoutWithinLimits(context, customerId, basket) {
  const state = readState(context);
  const [order] = filterRows(state.orders, { customerId, state: 'pending' });
  const [{ pointsBalance }] = filterRows(state.customers, { id: customerId });
  expect(order.totalMinor).toBe(basket.totalMinor);
  expect(order.totalMinor).toBeGreaterThanOrEqual(0);
  expect(order.pointsRedeemed).toBeLessThanOrEqual(Math.max(0, pointsBalance));

  const checkouts = [
    ...listPendingLines(state),
    ...filterRows(state.stockReservations, { ownerType: 'website' }),
  ];
  for (const { productId } of listLinesOfOrders(state, [order])) {
    const [{ stockOnHand }] = filterRows(state.products, { id: productId });
    expect(sumColumn(checkouts, 'qty', { productId })).toBeLessThanOrEqual(stockOnHand);
  }
}
