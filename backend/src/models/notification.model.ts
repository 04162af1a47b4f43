import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { NotificationKind } from '../validators/notification.validator.ts';
import { customers } from './customer.model.ts';

export const customerNotifications = sqliteTable(
  'customer_notifications',
  {
    id: text().primaryKey(),
    customerId: text()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    kind: text().$type<NotificationKind>().notNull(),
    targetId: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('customer_notifications_customer').on(table.customerId, table.createdAt),
    index('customer_notifications_created').on(table.createdAt),
  ],
);
