import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { memoizeByDatabase, type Database } from '../../config/database.ts';
import { getRowSearchKeys, splitSearchWords } from '../../utils/searchText.ts';

// SQLite's own LIKE and lower() fold only ASCII.
const registerSearchFunction = memoizeByDatabase(({ $client }) =>
  $client.function('search_text', { deterministic: true }, getRowSearchKeys),
);

/**
 * Matches rows where each word of `search` occurs in one of `columns`, ignoring case, accents and
 * punctuation. It scans the table, so it is for staff lists only. An empty `search` is no condition.
 */
export function createSearchCondition(
  database: Database,
  columns: SQLWrapper[],
  search: string,
): SQL | undefined {
  if (!search) return undefined;
  registerSearchFunction(database);
  const searchText = sql`search_text(concat_ws(char(9), ${sql.join(columns, sql`, `)}))`;
  const conditions = splitSearchWords(search).map((word) => sql`instr(${searchText}, ${word}) > 0`);
  return and(...conditions) ?? sql`false`;
}

/** A search column from another table. Unlike a join, it costs nothing while there is no search. */
export function selectRelatedColumn(column: SQLiteColumn, isRelatedRow: SQL): SQL {
  return sql`(select ${column} from ${column.table} where ${isRelatedRow})`;
}
