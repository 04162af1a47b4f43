import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { orders } from './order.model.ts';
import { products } from './product.model.ts';

export type StockMovementType =
  'initial' | 'websiteAdjustment' | 'staffAdjustment' | 'sale' | 'cancellation' | 'prizeShipment';

/** The append-only record of every change to `products.stockOnHand`. */
export const stockMovements = sqliteTable(
  'stock_movements',
  {
    id: integer().primaryKey(),
    productId: text()
      .notNull()
      .references(() => products.id),
    type: text().$type<StockMovementType>().notNull(),
    stockDelta: integer().notNull(),
    /** Set for a sale and its cancellation. */
    orderId: text().references(() => orders.id),
    createdAt: text().notNull(),
  },
  (table) => [
    index('stock_movements_product').on(table.productId),
    index('stock_movements_order').on(table.orderId),
  ],
);

type ReservationOwnerType = 'order' | 'prize' | 'liveReservation' | 'website';

/** Units that are on hand but not for sale. Releasing a reservation deletes its row. */
export const stockReservations = sqliteTable(
  'stock_reservations',
  {
    id: integer().primaryKey(),
    productId: text()
      .notNull()
      .references(() => products.id),
    qty: integer().notNull(),
    ownerType: text().$type<ReservationOwnerType>().notNull(),
    ownerId: text().notNull(),
    /** The pending order that includes these units, whatever their owner. */
    pendingOrderId: text().references(() => orders.id),
    /** Set only for the website's reservations. Every other owner has its own expiry. */
    expiresAt: text(),
  },
  (table) => [
    index('stock_reservations_owner').on(table.ownerType, table.ownerId),
    index('stock_reservations_product').on(table.productId),
    index('stock_reservations_pending_order').on(table.pendingOrderId),
    index('stock_reservations_expiry')
      .on(table.expiresAt)
      .where(sql`expires_at is not null`),
  ],
);

export type StockReservationRow = typeof stockReservations.$inferSelect;
