import type { OwnerId } from '@/types/session';
import type { Transaction } from './Database';

// The table lists every account that has signed in on this device.

export async function insertJournalAccount(
  transaction: Transaction,
  ownerId: OwnerId,
): Promise<void> {
  await transaction.runAsync('INSERT OR IGNORE INTO journal_accounts (owner_id) VALUES (?)', [
    ownerId,
  ]);
}

export async function countJournalAccounts(transaction: Transaction): Promise<number> {
  return (await transaction.getAllAsync('SELECT owner_id FROM journal_accounts', [])).length;
}

/** Returns 0 for a guest, and for an account that has declined the guest draws. */
export async function countImportableDraws(
  transaction: Transaction,
  ownerId: OwnerId,
): Promise<number> {
  const rows = await transaction.getAllAsync(
    `SELECT draw.date FROM daily_draws AS draw, journal_accounts AS account
     WHERE draw.owner_id = 'guest' AND account.owner_id = ? AND NOT has_declined_guest_draws`,
    [ownerId],
  );
  return rows.length;
}

export async function markGuestDrawsDeclined(
  transaction: Transaction,
  ownerId: OwnerId,
): Promise<void> {
  await transaction.runAsync(
    'UPDATE journal_accounts SET has_declined_guest_draws = 1 WHERE owner_id = ?',
    [ownerId],
  );
}

export async function clearGuestDrawsDeclined(transaction: Transaction): Promise<void> {
  await transaction.runAsync(
    'UPDATE journal_accounts SET has_declined_guest_draws = 0 WHERE has_declined_guest_draws',
    [],
  );
}
