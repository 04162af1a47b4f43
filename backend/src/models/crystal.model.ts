import { sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { CrystalContent } from '../validators/crystal.validator.ts';

export const crystals = sqliteTable(
  'crystals',
  {
    id: text().primaryKey(),
    content: text({ mode: 'json' }).$type<CrystalContent>().notNull(),
    /** Once set, launch content no longer replaces `content`. */
    staffEditedAt: text(),
  },
  () => [index('crystals_name').on(sql`lower(content ->> 'name')`)],
);
