import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { customers } from './customer.model.ts';

/** The names under which customers appear in a live session's chat. */
export const chatHandles = sqliteTable(
  'chat_handles',
  {
    /** As `normalizeChatHandle` returns it. */
    chatHandle: text().primaryKey(),
    customerId: text()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
  },
  (table) => [index('chat_handles_customer').on(table.customerId)],
);
