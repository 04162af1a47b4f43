import type { Transaction } from './Database';

/** Returns the customer whose backup this device last used, to which every `backedUpAt` refers. */
export async function readBackupCustomerId(transaction: Transaction): Promise<string | null> {
  const [row] = await transaction.getAllAsync<{ customerId: string }>(
    'SELECT customer_id AS customerId FROM backup_account',
    [],
  );
  return row?.customerId ?? null;
}

/** Also clears every `backedUpAt`, since the new account's backup may hold other versions. */
export async function replaceBackupCustomerId(
  transaction: Transaction,
  customerId: string,
): Promise<void> {
  await transaction.runAsync('REPLACE INTO backup_account (id, customer_id) VALUES (1, ?)', [
    customerId,
  ]);
  await transaction.runAsync('UPDATE collection_items SET backed_up_at = NULL', []);
  await transaction.runAsync('UPDATE wishlist_items SET backed_up_at = NULL', []);
}
