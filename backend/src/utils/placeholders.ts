import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm';

/** Returns a placeholder for each name, as the `values` or `set` of a prepared statement. */
export function createPlaceholders<Name extends string>(...names: Name[]): Record<Name, SQL> {
  const entries = names.map((name) => [name, sql.placeholder(name).getSQL()]);
  return Object.fromEntries(entries) as Record<Name, SQL>;
}

/** Returns a placeholder for each column of `table`. Each encodes its value as its column does. */
export function createRowPlaceholders<RowTable extends Table>(
  table: RowTable,
): Record<keyof RowTable['$inferSelect'], SQL> {
  const entries = Object.entries(getTableColumns(table)).map(([name, column]) => [
    name,
    sql.param(sql.placeholder(name), column).getSQL(),
  ]);
  return Object.fromEntries(entries);
}
