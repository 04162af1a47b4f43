import initSqlJs from 'sql.js';

/** Returns an in-memory SQLite database with expo-sqlite's interface. */
export async function createSqlConnection() {
  const database = new (await initSqlJs()).Database();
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
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
