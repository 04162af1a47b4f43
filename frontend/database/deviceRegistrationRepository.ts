import type { Transaction } from './Database';

/** Returns the subscriptions that the server has confirmed, or null if they are unknown. */
export async function readRegisteredCrystalIds(transaction: Transaction): Promise<string[] | null> {
  const [row] = await transaction.getAllAsync<{ crystalIdsJson: string }>(
    'SELECT crystal_ids_json AS crystalIdsJson FROM device_registration',
    [],
  );
  return row ? JSON.parse(row.crystalIdsJson) : [];
}

export async function writeRegisteredCrystalIds(
  transaction: Transaction,
  crystalIds: string[] | null,
): Promise<void> {
  await transaction.runAsync(
    'REPLACE INTO device_registration (id, crystal_ids_json) VALUES (1, ?)',
    [JSON.stringify(crystalIds)],
  );
}
