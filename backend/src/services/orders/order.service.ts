import { and, desc, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import {
  orderLines,
  orders,
  type OrderLineRow,
  type OrderRow,
  type OrderState,
} from '../../models/order.model.ts';
import { products } from '../../models/product.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import {
  createCursorCondition,
  createPage,
  createPageLimit,
  FIRST_PAGE_CURSOR,
} from '../../utils/pagination.ts';
import type { Page } from '../../validators/common.validator.ts';
import type { Cursor } from '../../validators/cursor.validator.ts';
import type { Order } from '../../validators/order.validator.ts';
import {
  productSummaryColumns,
  serializeProductSummary,
  type ProductSummaryRow,
} from '../products/productSummary.service.ts';

const PAGE_SIZE = 20;

const STATUS_BY_STATE: Record<OrderState, Pick<Order, 'status' | 'cancellationReason'>> = {
  pending: { status: 'pending', cancellationReason: null },
  paid: { status: 'paid', cancellationReason: null },
  shipped: { status: 'shipped', cancellationReason: null },
  cancelled: { status: 'cancelled', cancellationReason: 'website' },
  expired: { status: 'cancelled', cancellationReason: 'expired' },
  replaced: { status: 'cancelled', cancellationReason: 'replaced' },
};

type PendingOrderRow = OrderRow & { expiresAt: string; checkoutToken: string };

const getStatements = memoizeByDatabase((database) => {
  const hasCustomer = eq(orders.customerId, sql.placeholder('customerId'));
  return {
    selectById: database
      .select()
      .from(orders)
      .where(eq(orders.id, sql.placeholder('orderId')))
      .prepare(),
    selectPending: database
      .select()
      .from(orders)
      .where(and(hasCustomer, isNotNull(orders.expiresAt)))
      .prepare(),
    selectPage: database
      .select()
      .from(orders)
      .where(and(hasCustomer, createCursorCondition(orders.placedAt, orders.sequenceNumber)))
      .orderBy(desc(orders.placedAt), desc(orders.sequenceNumber))
      .limit(createPageLimit(PAGE_SIZE))
      .prepare(),
    selectLines: database
      // The line's own title, copied at checkout, replaces the product's.
      .select({ ...productSummaryColumns, ...getTableColumns(orderLines) })
      .from(orderLines)
      .innerJoin(products, eq(products.id, orderLines.productId))
      .where(eq(orderLines.orderId, sql.placeholder('orderId')))
      .orderBy(orderLines.id)
      .prepare(),
  };
});

function rejectUnknownOrder(): never {
  throw new ApiError(404, 'ORDER_NOT_FOUND', 'We could not find that order.');
}

export function findOrder(context: AppContext, orderId: string): OrderRow | undefined {
  return getStatements(context.database).selectById.get({ orderId });
}

export function requireOrder(context: AppContext, orderId: string): OrderRow {
  return findOrder(context, orderId) ?? rejectUnknownOrder();
}

/** A customer has at most one pending order from the app. */
export function findPendingOrder(context: AppContext, customerId: string): PendingOrderRow | null {
  const order = getStatements(context.database).selectPending.get({ customerId });
  return order ? (order as PendingOrderRow) : null;
}

export function listOrderLines(
  context: AppContext,
  orderId: string,
): (OrderLineRow & ProductSummaryRow)[] {
  return getStatements(context.database).selectLines.all({ orderId });
}

export function serializeOrder(context: AppContext, order: OrderRow): Order {
  const lines = listOrderLines(context, order.id).map((line) => ({
    id: String(line.id),
    productId: line.productId,
    ...serializeProductSummary(context, line),
    qty: line.qty,
    unitPriceMinor: line.unitPriceMinor,
    source: line.source,
  }));
  return {
    id: order.id,
    number: order.number,
    origin: order.origin,
    ...STATUS_BY_STATE[order.state],
    isUnderReview: order.flaggedAt !== null,
    lines,
    subtotalMinor: order.totalMinor + order.pointsRedeemed,
    pointsRedeemed: order.pointsRedeemed,
    totalMinor: order.totalMinor,
    placedAt: order.placedAt,
    expiresAt: order.expiresAt,
    paidAt: order.paidAt,
    shippedAt: order.shippedAt,
    cancelledAt: order.cancelledAt,
  };
}

/** Another customer's order gets the same 404 as one that does not exist. */
export function getCustomerOrder(context: AppContext, customerId: string, orderId: string): Order {
  const order = requireOrder(context, orderId);
  return order.customerId === customerId ? serializeOrder(context, order) : rejectUnknownOrder();
}

/** Lists newest first. */
export function listOrders(
  context: AppContext,
  customerId: string,
  cursor: Cursor = FIRST_PAGE_CURSOR,
): Page<Order> {
  return createPage(getStatements(context.database).selectPage.all({ customerId, ...cursor }), {
    pageSize: PAGE_SIZE,
    getSortKey: (row) => [row.placedAt, row.sequenceNumber],
    serializeRow: (row) => serializeOrder(context, row),
  });
}
