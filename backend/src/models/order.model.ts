import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { LineSource } from '../validators/basket.validator.ts';
import type { OrderStatus } from '../validators/order.validator.ts';
import { customers } from './customer.model.ts';
import { products } from './product.model.ts';

/** The API reports `expired` and `replaced` as cancelled, but both still accept a payment. */
export type OrderState = OrderStatus | 'expired' | 'replaced';

/** A reason for staff to review an order. Each count is what the order could not be given. */
export type OrderFlag =
  | { reason: 'missingStock' | 'missingPrize'; productId: string; qty: number }
  | { reason: 'missingPoints'; pointCount: number }
  | { reason: 'shippedAfterCancellation' };

export const orders = sqliteTable(
  'orders',
  {
    sequenceNumber: integer().primaryKey(),
    id: text().notNull().unique(),
    number: text().notNull(),
    /** Null once the customer is deleted. The order stays, because the website may still report on it. */
    customerId: text().references(() => customers.id, { onDelete: 'set null' }),
    /** An order from the website has no lines and never changes stock or points. */
    origin: text({ enum: ['app', 'website'] }).notNull(),
    state: text().$type<OrderState>().notNull(),
    totalMinor: integer().notNull(),
    pointsRedeemed: integer().notNull().default(0),
    basketChecksum: text(),
    /** Not hashed, because a repeated checkout returns it again. Only the website can exchange it. */
    checkoutToken: text().unique(),
    placedAt: text().notNull(),
    /** Set exactly while an order from the app is pending. */
    expiresAt: text(),
    paidAt: text(),
    shippedAt: text(),
    cancelledAt: text(),
    flags: text({ mode: 'json' }).$type<OrderFlag[]>().notNull().default([]),
    /** Set exactly while `flags` await staff. */
    flaggedAt: text(),
    resolutionNote: text(),
  },
  (table) => [
    index('orders_customer').on(table.customerId, table.placedAt),
    index('orders_placement_time').on(table.placedAt),
    uniqueIndex('orders_pending_customer')
      .on(table.customerId)
      .where(sql`expires_at is not null`),
    index('orders_expiry')
      .on(table.expiresAt)
      .where(sql`expires_at is not null`),
    index('orders_flagged')
      .on(table.flaggedAt)
      .where(sql`flagged_at is not null`),
  ],
);

export type OrderRow = typeof orders.$inferSelect;

/** A copy of a basket line at checkout. It outlives the prize or live reservation that it names. */
export const orderLines = sqliteTable(
  'order_lines',
  {
    id: integer().primaryKey(),
    orderId: text()
      .notNull()
      .references(() => orders.id),
    productId: text()
      .notNull()
      .references(() => products.id),
    title: text().notNull(),
    qty: integer().notNull(),
    unitPriceMinor: integer().notNull(),
    source: text().$type<LineSource>().notNull(),
    prizeId: text(),
    liveReservationId: text(),
  },
  (table) => [index('order_lines_order').on(table.orderId)],
);

export type OrderLineRow = typeof orderLines.$inferSelect;
