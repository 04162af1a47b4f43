import { sql, type SQL } from 'drizzle-orm';

/** Returns a placeholder for each name, as the `values` or `set` of a prepared statement. */
export function createPlaceholders<Name extends string>(...names: Name[]): Record<Name, SQL> {
  const entries = names.map((name) => [name, sql.placeholder(name).getSQL()]);
  return Object.fromEntries(entries) as Record<Name, SQL>;
}
