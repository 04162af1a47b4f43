import { Mutex } from 'async-mutex';
import { migrateDatabase } from './migrateDatabase';

type SqlValue = string | number | null;

/** The subset of expo-sqlite's SQLiteDatabase that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** What a repository function receives. */
export type Transaction = Pick<SqlConnection, 'runAsync' | 'getAllAsync'>;

export interface Database {
  /** Runs `task` atomically, after every earlier task. Calling it from inside a task deadlocks. */
  runTransaction<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

/** Opens and migrates the connection on first use. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  // withTransactionAsync includes any concurrent query on its connection, so access is serialised.
  const mutex = new Mutex();
  let connection: SqlConnection | undefined;

  async function openMigratedConnection(): Promise<SqlConnection> {
    const newConnection = await openConnection();
    await newConnection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    await migrateDatabase(newConnection);
    return newConnection;
  }

  return {
    runTransaction: <Result>(task: (transaction: Transaction) => Promise<Result>) =>
      mutex.runExclusive(async () => {
        connection ??= await openMigratedConnection();
        const transaction = connection;
        let result!: Result;
        await connection.withTransactionAsync(async () => {
          result = await task(transaction);
        });
        return result;
      }),
  };
}
