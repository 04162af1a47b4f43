import type { Transaction } from './Database';

export async function readInstallationId(transaction: Transaction): Promise<string | null> {
  const [row] = await transaction.getAllAsync<{ id: string }>('SELECT id FROM installation', []);
  return row?.id ?? null;
}

/** Does nothing if an id is already stored. */
export async function insertInstallationId(transaction: Transaction, id: string): Promise<void> {
  await transaction.runAsync(
    'INSERT INTO installation (id) SELECT ? WHERE NOT EXISTS (SELECT 1 FROM installation)',
    [id],
  );
}
