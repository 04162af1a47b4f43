import { subDays } from 'date-fns/subDays';
import type { AppContext } from '../../src/config/context.ts';
import { addBasketLine, setBasketPoints } from '../../src/services/basket/basketUpdate.service.ts';
import { startCheckout } from '../../src/services/basket/checkout.service.ts';
import { requireOrder } from '../../src/services/orders/order.service.ts';
import { applyOrderEvent } from '../../src/services/orders/orderEvent.service.ts';
import { importOrder } from '../../src/services/orders/orderImport.service.ts';
import { appendPointsEntry } from '../../src/services/basket/points.service.ts';
import type { NewBasketLine } from '../../src/validators/basket.validator.ts';
import { TEST_CUSTOMERS } from '../testLogins.ts';
import { calculateEarnedPoints } from '../website/pricing.ts';
import { createPastContext } from './pastContext.ts';

const { rowan, morgan } = TEST_CUSTOMERS;

function awardPoints(
  context: AppContext,
  customerId: string,
  pointsDelta: number,
  reason: string,
): void {
  appendPointsEntry(context, { customerId, kind: 'websiteAdjustment', pointsDelta, reason });
}

function awardOrderPoints(context: AppContext, orderId: string): void {
  const { number, totalMinor } = requireOrder(context, orderId);
  awardPoints(context, rowan.id, calculateEarnedPoints(totalMinor), `Earned on order ${number}`);
}

function seedWebsiteOrder(context: AppContext): void {
  const id = 'website-order-2318';
  importOrder(context, {
    id,
    customerId: rowan.id,
    number: 'W-2318',
    placedAt: context.getNow().toISOString(),
    totalMinor: 3600,
    status: 'shipped',
  });
  awardOrderPoints(context, id);
}

/** Returns the order id. */
function seedPaidOrder(context: AppContext, lines: NewBasketLine[], pointsToRedeem = 0): string {
  for (const line of lines) addBasketLine(context, rowan.id, line);
  setBasketPoints(context, rowan.id, pointsToRedeem);
  const { orderId } = startCheckout(context, rowan.id);
  applyOrderEvent(context, orderId, 'paid');
  awardOrderPoints(context, orderId);
  return orderId;
}

/** Leaves Rowan with three orders and 500 points, and Morgan with 1,000 points. */
export function seedOrderHistory(context: AppContext): void {
  const getContextDaysAgo = (dayCount: number): AppContext =>
    createPastContext(context, subDays(context.getNow(), dayCount));

  awardPoints(getContextDaysAgo(90), morgan.id, 1000, 'Points from our website');
  awardPoints(getContextDaysAgo(70), rowan.id, 100, 'Welcome to Fernstone');
  seedWebsiteOrder(getContextDaysAgo(62));

  const shippedLines = [
    { productId: 'malachite-palm-stone', qty: 1 },
    { productId: 'carnelian-tumble', qty: 2 },
    { productId: 'snowflake-obsidian-palm-stone', qty: 1 },
  ];
  const shippedOrderId = seedPaidOrder(getContextDaysAgo(19), shippedLines, 200);
  applyOrderEvent(getContextDaysAgo(17), shippedOrderId, 'shipped');

  seedPaidOrder(getContextDaysAgo(2), [
    { productId: 'apophyllite-cluster', qty: 1 },
    { productId: 'pyrite-cube-cluster', qty: 1 },
  ]);
}
