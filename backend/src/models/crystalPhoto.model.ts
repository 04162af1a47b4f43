import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const crystalPhotos = sqliteTable(
  'crystal_photos',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    /** Not a foreign key, because a photo may be imported before its entry exists. */
    crystalId: text().notNull(),
    imageId: text().notNull(),
    /**
     * Ascending display order. An import writes the photo's manifest index. Staff changes write
     * negative values, so a later import always sorts after them.
     */
    sortIndex: integer().notNull(),
    title: text().notNull(),
    author: text().notNull(),
    licence: text().notNull(),
    sourceUrl: text(),
    /** Identifies the manifest entry, and never changes. Null for a staff upload. */
    manifestSourceUrl: text(),
    /** A removed photo keeps its row, so that an import does not restore it. */
    removedAt: text(),
  },
  (table) => [
    uniqueIndex('crystal_photos_manifest_entry').on(table.crystalId, table.manifestSourceUrl),
  ],
);

export type CrystalPhotoRow = typeof crystalPhotos.$inferSelect;
