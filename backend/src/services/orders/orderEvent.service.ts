import { eq, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../../config/database.ts';
import { orders, type OrderRow, type OrderState } from '../../models/order.model.ts';
import { createPlaceholders } from '../../utils/placeholders.ts';
import { findPendingOrder, requireOrder } from './order.service.ts';
import { flagOrder, settleOrder } from './orderPayment.service.ts';
import { refundOrder, restockAndRefundOrder } from './orderRefund.service.ts';
import { releaseOrderStock } from '../stock/stockReservation.service.ts';

/** The website reports the first three. The backend raises the others. */
type OrderEvent = 'paid' | 'shipped' | 'cancelled' | 'expired' | 'replaced';

interface Transition {
  nextState: OrderState;
  /** Each receives the order as it was before the transition. */
  effects: ((context: AppContext, order: OrderRow) => void)[];
}

/** Null ignores an event, which makes a repeated or out-of-order one harmless. */
type TransitionsByEvent = Record<OrderEvent, Transition | null>;

const ABANDONED_TRANSITIONS: TransitionsByEvent = {
  paid: { nextState: 'paid', effects: [cancelReplacement, settleOrder] },
  shipped: { nextState: 'shipped', effects: [cancelReplacement, settleOrder] },
  cancelled: { nextState: 'cancelled', effects: [] },
  expired: null,
  replaced: null,
};

const ORDER_TRANSITIONS: Record<OrderState, TransitionsByEvent> = {
  pending: {
    paid: { nextState: 'paid', effects: [settleOrder] },
    shipped: { nextState: 'shipped', effects: [settleOrder] },
    cancelled: { nextState: 'cancelled', effects: [releaseOrder] },
    expired: { nextState: 'expired', effects: [releaseOrder] },
    replaced: { nextState: 'replaced', effects: [releaseOrder] },
  },
  expired: ABANDONED_TRANSITIONS,
  replaced: ABANDONED_TRANSITIONS,
  paid: {
    paid: null,
    shipped: { nextState: 'shipped', effects: [] },
    cancelled: { nextState: 'cancelled', effects: [restockAndRefundOrder] },
    expired: null,
    replaced: null,
  },
  shipped: {
    paid: null,
    shipped: null,
    // The units have left the shop, so staff restock them if they come back.
    cancelled: { nextState: 'cancelled', effects: [refundOrder] },
    expired: null,
    replaced: null,
  },
  cancelled: {
    paid: null,
    shipped: { nextState: 'cancelled', effects: [flagUnexpectedShipment] },
    cancelled: null,
    expired: null,
    replaced: null,
  },
};

const getStatements = memoizeByDatabase((database) => ({
  updateState: database
    .update(orders)
    .set({ ...createPlaceholders('state', 'paidAt', 'shippedAt', 'cancelledAt'), expiresAt: null })
    .where(eq(orders.id, sql.placeholder('orderId')))
    .prepare(),
  selectExpired: database
    .select({ id: orders.id })
    .from(orders)
    .where(lte(orders.expiresAt, sql.placeholder('now')))
    .prepare(),
}));

function releaseOrder(context: AppContext, order: OrderRow): void {
  releaseOrderStock(context, order.id);
}

function cancelReplacement(context: AppContext, { customerId }: OrderRow): void {
  const replacement = customerId ? findPendingOrder(context, customerId) : null;
  if (replacement) applyOrderEvent(context, replacement.id, 'replaced');
}

function flagUnexpectedShipment(context: AppContext, order: OrderRow): void {
  if (!order.shippedAt) flagOrder(context, order.id, [{ reason: 'shippedAfterCancellation' }]);
}

/** The only writer of an order's state. Throws a 404 for an unknown `orderId`. */
export function applyOrderEvent(context: AppContext, orderId: string, event: OrderEvent): void {
  runTransaction(context.database, () => {
    const order = requireOrder(context, orderId);
    const transition = ORDER_TRANSITIONS[order.state][event];
    if (!transition) return;

    const now = context.getNow().toISOString();
    const isPaid = transition.nextState === 'paid' || transition.nextState === 'shipped';
    getStatements(context.database).updateState.run({
      orderId,
      state: transition.nextState,
      paidAt: order.paidAt ?? (isPaid ? now : null),
      shippedAt: order.shippedAt ?? (event === 'shipped' ? now : null),
      cancelledAt: isPaid ? null : (order.cancelledAt ?? now),
    });
    if (order.origin !== 'app') return;
    for (const applyEffect of transition.effects) applyEffect(context, order);
  });
}

export function expireOrders(context: AppContext): void {
  const now = context.getNow().toISOString();
  for (const { id } of getStatements(context.database).selectExpired.all({ now })) {
    applyOrderEvent(context, id, 'expired');
  }
}
