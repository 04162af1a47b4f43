import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { customers } from './customer.model.ts';
import { liveReservations } from './liveReservation.model.ts';
import { liveSessions } from './liveSession.model.ts';
import { prizes } from './prize.model.ts';
import { products } from './product.model.ts';

/** A customer has no row until they first redeem points. */
export const baskets = sqliteTable('baskets', {
  customerId: text()
    .primaryKey()
    .references(() => customers.id, { onDelete: 'cascade' }),
  pointsToRedeem: integer().notNull(),
});

/**
 * A line with neither `prizeId` nor `liveReservationId` is an ordinary line. A basket has at most
 * one for each product, and it reserves no stock before checkout.
 */
export const basketLines = sqliteTable(
  'basket_lines',
  {
    sequenceNumber: integer().primaryKey(),
    /** Not indexed, because a line is only ever looked up within its customer's basket. */
    id: text().notNull(),
    customerId: text()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    productId: text()
      .notNull()
      .references(() => products.id),
    qty: integer().notNull(),
    /** For an ordinary line, the price that the customer last accepted. For others, the fixed price. */
    unitPriceMinor: integer().notNull(),
    liveSessionId: text().references(() => liveSessions.id),
    liveReservationId: text().references(() => liveReservations.id),
    prizeId: text().references(() => prizes.id),
  },
  (table) => [
    index('basket_lines_customer').on(table.customerId),
    index('basket_lines_product').on(table.productId),
    index('basket_lines_live_session')
      .on(table.liveSessionId)
      .where(sql`live_session_id is not null`),
    uniqueIndex('basket_lines_live_reservation')
      .on(table.liveReservationId)
      .where(sql`live_reservation_id is not null`),
    uniqueIndex('basket_lines_prize')
      .on(table.prizeId)
      .where(sql`prize_id is not null`),
  ],
);

export type BasketLineRow = typeof basketLines.$inferSelect;
