import type { Transaction } from './Database';

export async function isNotificationLogged(transaction: Transaction, id: string): Promise<boolean> {
  const rows = await transaction.getAllAsync('SELECT 1 FROM notification_log WHERE id = ?', [id]);
  return rows.length > 0;
}

export async function readFiredIds(transaction: Transaction, now: Date): Promise<Set<string>> {
  const rows = await transaction.getAllAsync<{ id: string }>(
    'SELECT id FROM notification_log WHERE fires_at <= ?',
    [now.toISOString()],
  );
  return new Set(rows.map((row) => row.id));
}

/** Records that the system was asked to show notification `id` at `date`. */
export async function writeLogEntry(
  transaction: Transaction,
  id: string,
  date: Date,
): Promise<void> {
  await transaction.runAsync('REPLACE INTO notification_log (id, fires_at) VALUES (?, ?)', [
    id,
    date.toISOString(),
  ]);
}

export async function deleteLogEntry(transaction: Transaction, id: string): Promise<void> {
  await transaction.runAsync('DELETE FROM notification_log WHERE id = ?', [id]);
}

export async function deleteLogEntriesBefore(
  transaction: Transaction,
  cutoff: Date,
): Promise<void> {
  await transaction.runAsync('DELETE FROM notification_log WHERE fires_at < ?', [
    cutoff.toISOString(),
  ]);
}
