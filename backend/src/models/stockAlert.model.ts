import { index, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { devices } from './device.model.ts';
import { products } from './product.model.ts';

/** The latest time that each product arrived in stock. */
export const restocks = sqliteTable('restocks', {
  productId: text()
    .primaryKey()
    .references(() => products.id, { onDelete: 'cascade' }),
  restockedAt: text().notNull(),
});

export const stockAlertSubscriptions = sqliteTable(
  'stock_alert_subscriptions',
  {
    deviceId: text()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    crystalId: text().notNull(),
    subscribedAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.deviceId, table.crystalId] })],
);

/** The alerts that devices have fetched. They outlive a subscription, so the daily limit does too. */
export const stockAlerts = sqliteTable(
  'stock_alerts',
  {
    id: text().primaryKey(),
    deviceId: text()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    crystalId: text().notNull(),
    productId: text().notNull(),
    deliveredAt: text().notNull(),
    /** YYYY-MM-DD in the shop's time zone. */
    deliveredOn: text().notNull(),
  },
  (table) => [
    uniqueIndex('stock_alerts_daily_limit').on(table.deviceId, table.crystalId, table.deliveredOn),
    index('stock_alerts_delivered').on(table.deliveredAt),
  ],
);

export type StockAlertRow = typeof stockAlerts.$inferSelect;
