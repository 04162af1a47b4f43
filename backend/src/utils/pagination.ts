import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Page } from '../validators/common.validator.ts';
import { formatCursor, type Cursor } from '../validators/cursor.validator.ts';

/** Sorts after every stored timestamp. */
export const FIRST_PAGE_CURSOR: Cursor = { cursorTimestamp: '~', cursorId: '' };

/** Matches the rows that follow a `Cursor`, bound by name, in a list sorted newest first. */
export function createCursorCondition(timestampColumn: SQLiteColumn, idColumn: SQLiteColumn): SQL {
  const cursor = sql`(${sql.placeholder('cursorTimestamp')}, ${sql.placeholder('cursorId')})`;
  return sql`(${timestampColumn}, ${idColumn}) < ${cursor}`;
}

/**
 * Returns the LIMIT of a page's query: one extra row, which shows that another page follows.
 * It is a literal, because SQLite recompiles a statement on every run if its LIMIT is a parameter.
 * Remove the cast once Drizzle's `limit` is typed to accept SQL.
 */
export function createPageLimit(pageSize: number): Placeholder {
  return sql.raw(String(pageSize + 1)) as unknown as Placeholder;
}

/** `rows` come from a query limited by `createPageLimit(pageSize)`. */
export function slicePage<Row>(
  rows: Row[],
  pageSize: number,
  getCursor: (row: Row) => string,
): Page<Row> {
  const cursorRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return { items: rows.slice(0, pageSize), nextCursor: cursorRow ? getCursor(cursorRow) : null };
}

interface PageOptions<Row, Item> {
  pageSize: number;
  getSortKey: (row: Row) => [timestamp: string, id: string | number];
  serializeRow: (row: Row) => Item;
}

/** As `slicePage`, for a query that uses `createCursorCondition`. */
export function createPage<Row, Item>(
  rows: Row[],
  { pageSize, getSortKey, serializeRow }: PageOptions<Row, Item>,
): Page<Item> {
  const page = slicePage(rows, pageSize, (row) => formatCursor(...getSortKey(row)));
  return { items: page.items.map(serializeRow), nextCursor: page.nextCursor };
}
