import SQLite from 'better-sqlite3';
import { count, type SQL } from 'drizzle-orm';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { MIGRATIONS_DIRECTORY } from './paths.ts';

export type Database = BetterSQLite3Database & { $client: SQLite.Database };

function wrapClient(client: SQLite.Database): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/** Opens or creates the database at `databasePath` and applies pending migrations. */
export function openDatabase(databasePath: string): Database {
  const client = new SQLite(databasePath);
  client.pragma('journal_mode = WAL');
  client.pragma('synchronous = FULL');
  // Otherwise erased personal data stays readable in the file's free space.
  client.pragma('secure_delete = ON');
  const database = wrapClient(client);

  // drizzle-kit alters a table by recreating it, and dropping the old one would cascade deletes.
  // SQLite ignores this pragma inside the migration's own transaction.
  client.pragma('foreign_keys = OFF');
  migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  client.pragma('foreign_keys = ON');
  return database;
}

/** Opens the existing database at `databasePath` without migrating it. */
export function openReadOnlyDatabase(databasePath: string): Database {
  return wrapClient(new SQLite(databasePath, { readonly: true }));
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

export function countRows(database: Database, table: SQLiteTable, condition?: SQL): number {
  return database.select({ rowCount: count() }).from(table).where(condition).get()!.rowCount;
}
