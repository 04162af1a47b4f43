import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { customers } from './customer.model.ts';

export const refreshTokens = sqliteTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    customerId: text()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    /** Shared by every token that descends from one sign-in. */
    sessionId: text().notNull(),
    /** The token that was exchanged for this one. */
    parentTokenHash: text(),
    expiresAt: text().notNull(),
  },
  (table) => [
    index('refresh_tokens_customer').on(table.customerId),
    index('refresh_tokens_session').on(table.sessionId),
  ],
);
