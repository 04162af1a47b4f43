import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Order, OrderLine } from '@/api/generated/endpoints';
import { describeCheckoutResult, type OrderStatusText } from './checkoutResult';
import { formatLocalDate } from './localDate';

const RECENT_SHIPMENT_DAYS = 7;

interface OrderStep {
  label: string;
  /** Null for a future step, and for a past one whose time the website did not report. */
  occurredAt: string | null;
  status: 'complete' | 'upcoming' | 'cancelled';
}

export function isOrderPaid({ status }: Order): boolean {
  return status === 'paid' || status === 'shipped';
}

export function listOrderSteps(order: Order): OrderStep[] {
  const placed: OrderStep = { label: 'Placed', occurredAt: order.placedAt, status: 'complete' };
  const paid: OrderStep = { label: 'Paid', occurredAt: order.paidAt, status: 'complete' };
  const shipping: OrderStep = { label: 'Shipping', occurredAt: null, status: 'upcoming' };
  switch (order.status) {
    case 'pending':
      return [placed, { label: 'Payment', occurredAt: null, status: 'upcoming' }, shipping];
    case 'paid':
      return [placed, paid, shipping];
    case 'shipped':
      return [placed, paid, { label: 'Shipped', occurredAt: order.shippedAt, status: 'complete' }];
    case 'cancelled':
      return [
        ...(order.paidAt ? [placed, paid] : [placed]),
        { label: 'Cancelled', occurredAt: order.cancelledAt, status: 'cancelled' },
      ];
  }
}

export function describeOrderStatus(order: Order): OrderStatusText {
  const checkoutResult = describeCheckoutResult(order);
  if (!isOrderPaid(order) || order.isUnderReview) return checkoutResult;
  return order.status === 'paid'
    ? { title: 'Being wrapped', message: 'Thank you! We’re getting your order ready to post.' }
    : { title: 'Sent with care', message: 'We’ve posted your order. We hope you love it.' };
}

export function countRecentShipments(orders: Order[], now: Date): number {
  return orders.filter(
    ({ status, shippedAt }) =>
      status === 'shipped' &&
      shippedAt !== null &&
      differenceInCalendarDays(now, shippedAt) <= RECENT_SHIPMENT_DAYS,
  ).length;
}

/** Returns the parameters with which `/collection/edit` prefills one unit of `line`. */
export function createCollectionPrefill(order: Order, line: OrderLine): Record<string, string> {
  return {
    ...(line.crystalId !== null && { crystalId: line.crystalId }),
    customName: line.title,
    acquiredOn: formatLocalDate(new Date(order.paidAt ?? order.placedAt)),
    pricePaidMinor: String(line.unitPriceMinor),
  };
}
