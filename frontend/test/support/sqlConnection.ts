import { Mutex } from 'async-mutex';
import initSqlJs from 'sql.js';

/** Returns an in-memory SQLite database with expo-sqlite's interface. */
export async function createSqlConnection() {
  const database = new (await initSqlJs()).Database();
  // A simulated restart leaves the earlier store running, so their transactions must not overlap.
  const mutex = new Mutex();

  async function runTransaction(task) {
    database.exec('BEGIN');
    try {
      await task();
      database.exec('COMMIT');
    } catch (error) {
      database.exec('ROLLBACK');
      throw error;
    }
  }

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, params) {
      database.run(sql, params);
      return { changes: database.getRowsModified() };
    },
    async getAllAsync(sql, params) {
      const rows = [];
      database.each(sql, params, (row) => rows.push(row));
      return rows;
    },
    withTransactionAsync: (task) => mutex.runExclusive(() => runTransaction(task)),
  };
}

/** Makes later writes fail as they do on a full device: all of them, or those to `tableName`. */
export async function failDatabaseWrites(services, tableName = '') {
  const connection = await services.openSqlConnection();
  const { runAsync } = connection;
  connection.runAsync = (sql, params) =>
    sql.includes(tableName)
      ? Promise.reject(new Error('database or disk is full'))
      : runAsync(sql, params);
}
