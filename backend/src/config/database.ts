import SQLite from 'better-sqlite3';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { MIGRATIONS_DIRECTORY } from './paths.ts';

export type Database = BetterSQLite3Database & { $client: SQLite.Database };

/** Opens or creates the database at `databasePath` and applies pending migrations. */
export function openDatabase(databasePath: string): Database {
  const client = new SQLite(databasePath);
  client.pragma('journal_mode = WAL');
  client.pragma('synchronous = FULL');
  const database = drizzle({ client, casing: 'snake_case' });

  // drizzle-kit alters a table by recreating it, and dropping the old one would cascade deletes.
  // SQLite ignores this pragma inside the migration's own transaction.
  client.pragma('foreign_keys = OFF');
  migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  client.pragma('foreign_keys = ON');
  return database;
}

/**
 * Returns a getter that calls `createValue` once per database.
 * Use it for prepared statements and in-memory caches.
 */
export function memoizeByDatabase<Value extends object>(
  createValue: (database: Database) => Value,
): (database: Database) => Value {
  const valuesByDatabase = new WeakMap<Database, Value>();
  return (database) => {
    let value = valuesByDatabase.get(database);
    if (!value) {
      value = createValue(database);
      valuesByDatabase.set(database, value);
    }
    return value;
  };
}

const getTransactionRunner = memoizeByDatabase((database) =>
  database.$client.transaction((task: () => unknown) => task()),
);

/** Runs the synchronous `task` atomically. A nested call becomes a savepoint. */
export function runTransaction<Result>(database: Database, task: () => Result): Result {
  return getTransactionRunner(database).immediate(task) as Result;
}
