import type { OwnerId } from '@/types/session';
import type { Transaction } from './Database';

/**
 * Returns the dates that the server does not have. A customer's awaits upload, and null is a
 * removal. The guest's is never uploaded, because it may be anyone's.
 */
export async function readUnsyncedBirthDates(
  transaction: Transaction,
): Promise<Map<OwnerId, string | null>> {
  const rows = await transaction.getAllAsync<{ ownerId: OwnerId; birthDate: string | null }>(
    'SELECT owner_id AS ownerId, birth_date AS birthDate FROM unsynced_birth_dates',
    [],
  );
  return new Map(rows.map((row) => [row.ownerId, row.birthDate]));
}

/** Also deletes the guest's date, which would otherwise be displayed in place of the owner's. */
export async function deleteUnsyncedBirthDate(
  transaction: Transaction,
  ownerId: OwnerId,
): Promise<void> {
  await transaction.runAsync(`DELETE FROM unsynced_birth_dates WHERE owner_id IN ('guest', ?)`, [
    ownerId,
  ]);
}

export async function replaceUnsyncedBirthDate(
  transaction: Transaction,
  ownerId: OwnerId,
  birthDate: string | null,
): Promise<void> {
  await deleteUnsyncedBirthDate(transaction, ownerId);
  await transaction.runAsync(
    'INSERT INTO unsynced_birth_dates (owner_id, birth_date) VALUES (?, ?)',
    [ownerId, birthDate],
  );
}

/** Keeps a date that differs from `serverBirthDate`, since it was entered during the request. */
export async function markBirthDateSynced(
  transaction: Transaction,
  ownerId: OwnerId,
  serverBirthDate: string | null,
): Promise<void> {
  await transaction.runAsync(
    'DELETE FROM unsynced_birth_dates WHERE owner_id = ? AND birth_date IS ?',
    [ownerId, serverBirthDate],
  );
}
