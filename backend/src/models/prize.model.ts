import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PrizeKind, PrizeStatus } from '../validators/prize.validator.ts';
import { customers } from './customer.model.ts';
import { orders } from './order.model.ts';
import { products } from './product.model.ts';

export const prizes = sqliteTable(
  'prizes',
  {
    id: text().primaryKey(),
    customerId: text()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    kind: text().$type<PrizeKind>().notNull(),
    idempotencyKey: text().notNull().unique(),
    status: text().$type<PrizeStatus>().notNull(),
    /** Null until staff assign one, if none was in stock. */
    productId: text().references(() => products.id),
    awardedAt: text().notNull(),
    /** Null while the prize has no product. */
    expiresAt: text(),
    /** The paid order that redeemed the prize. */
    orderId: text().references(() => orders.id),
    /** When staff redeemed the prize by shipping it without an order. */
    shippedAt: text(),
  },
  (table) => [
    index('prizes_customer').on(table.customerId, table.awardedAt, table.id),
    index('prizes_award_time').on(table.awardedAt),
    index('prizes_expiry').on(table.status, table.expiresAt),
    index('prizes_order').on(table.orderId),
  ],
);

export type PrizeRow = typeof prizes.$inferSelect;
