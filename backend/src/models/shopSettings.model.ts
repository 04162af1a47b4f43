import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row for each setting that staff have changed from its default. */
export const shopSettings = sqliteTable('shop_settings', {
  name: text().primaryKey(),
  value: text({ mode: 'json' }),
});
