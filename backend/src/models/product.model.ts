import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const products = sqliteTable(
  'products',
  {
    id: text().primaryKey(),
    /** Not a foreign key, because the website may name a crystal before its entry exists. */
    crystalId: text(),
    title: text().notNull(),
    description: text().notNull().default(''),
    deliveryName: text(),
    priceMinor: integer().notNull(),
    /** Staff uploads, from `storeProductImage`. They are shown before `imageUrls`. */
    imageIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    /** Images that the website hosts. */
    imageUrls: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    isOneOfAKind: integer({ mode: 'boolean' }).notNull(),
    /** An unpublished product cannot be seen or bought, but can be a prize or a live reservation. */
    isPublished: integer({ mode: 'boolean' }).notNull().default(true),
    /** Never later than `publicFrom`. Lists sort by it, newest first. */
    earlyAccessFrom: text().notNull(),
    publicFrom: text().notNull(),
    /** The sum of the product's stock movements. Only a website adjustment can make it negative. */
    stockOnHand: integer().notNull().default(0),
    /** The sum of the product's stock reservations. */
    reservedStock: integer().notNull().default(0),
    /** The product's search terms, separated by spaces. */
    searchText: text().notNull().default(''),
    /** The timestamp of the newest upsert applied. Stock changes do not move it. */
    updatedAt: text().notNull(),
  },
  (table) => {
    // The columns after `id` let a list reject a row without reading it from the table.
    const listColumns = [
      table.earlyAccessFrom,
      table.id,
      table.isPublished,
      table.publicFrom,
      table.priceMinor,
    ] as const;
    return [
      index('products_list').on(...listColumns),
      index('products_price').on(table.priceMinor),
      index('products_crystal_list').on(table.crystalId, ...listColumns),
      index('products_delivery_list').on(table.deliveryName, ...listColumns),
      index('products_in_stock_list')
        .on(...listColumns)
        .where(sql`stock_on_hand > reserved_stock`),
      index('products_with_delivery_list')
        .on(...listColumns)
        .where(sql`delivery_name is not null`),
    ];
  },
);

export type ProductRow = typeof products.$inferSelect;

/** The search index. Its key yields the products that have a word prefix, already in list order. */
export const productSearchPrefixes = sqliteTable(
  'product_search_prefixes',
  {
    prefix: text().notNull(),
    earlyAccessFrom: text().notNull(),
    productId: text()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.prefix, table.earlyAccessFrom, table.productId] }),
    index('product_search_prefixes_product').on(table.productId),
  ],
);
