import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { customers } from './customer.model.ts';
import { liveSessions } from './liveSession.model.ts';
import { products } from './product.model.ts';

/** `removed` is the customer's action, and `cancelled` is staff's. */
export type LiveReservationStatus = 'active' | 'purchased' | 'removed' | 'cancelled' | 'expired';

export const liveReservations = sqliteTable(
  'live_reservations',
  {
    id: text().primaryKey(),
    liveSessionId: text()
      .notNull()
      .references(() => liveSessions.id),
    productId: text()
      .notNull()
      .references(() => products.id),
    qty: integer().notNull(),
    /** The price called on air. */
    unitPriceMinor: integer().notNull(),
    /** Null until a viewer who is known only by `chatHandle` redeems `code`. */
    customerId: text().references(() => customers.id, { onDelete: 'cascade' }),
    chatHandle: text(),
    code: text().unique(),
    status: text().$type<LiveReservationStatus>().notNull(),
    createdAt: text().notNull(),
    expiresAt: text().notNull(),
    /** A deadline that staff set. A change to the session never moves `expiresAt` before it. */
    extendedUntil: text(),
  },
  (table) => [
    index('live_reservations_session').on(table.liveSessionId, table.createdAt),
    index('live_reservations_customer').on(table.customerId, table.status),
    index('live_reservations_chat_handle').on(table.chatHandle, table.customerId),
    index('live_reservations_creation_time').on(table.createdAt),
    index('live_reservations_expiry').on(table.status, table.expiresAt),
  ],
);

export type LiveReservationRow = typeof liveReservations.$inferSelect;
