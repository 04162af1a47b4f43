import type { Settings } from '@/types/settings';
import type { Transaction } from './Database';

/** Returns only the settings that the user has changed. */
export async function readSettings(transaction: Transaction): Promise<Partial<Settings>> {
  const rows = await transaction.getAllAsync<{ name: string; valueJson: string }>(
    'SELECT name, value_json AS valueJson FROM settings',
    [],
  );
  return Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.valueJson)]));
}

export async function writeSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await transaction.runAsync('REPLACE INTO settings (name, value_json) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
