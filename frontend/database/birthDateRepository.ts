import type { Transaction } from './Database';

const SETTING_NAME = 'unsyncedBirthDates';

/** The birth dates that the server does not have. */
export interface UnsyncedBirthDates {
  /** Entered while signed out. It is never uploaded, because it may be anyone's. */
  guestBirthDate: string | null;
  /** Each customer's edit that awaits upload. Null is a removal. */
  editsByCustomerId: Partial<Record<string, string | null>>;
}

export async function readUnsyncedBirthDates(
  transaction: Transaction,
): Promise<UnsyncedBirthDates> {
  const [row] = await transaction.getAllAsync<{ valueJson: string }>(
    'SELECT value_json AS valueJson FROM settings WHERE name = ?',
    [SETTING_NAME],
  );
  return row ? JSON.parse(row.valueJson) : { guestBirthDate: null, editsByCustomerId: {} };
}

async function updateUnsyncedBirthDates(
  transaction: Transaction,
  applyChange: (birthDates: UnsyncedBirthDates) => void,
): Promise<void> {
  const birthDates = await readUnsyncedBirthDates(transaction);
  applyChange(birthDates);
  await transaction.runAsync('REPLACE INTO settings (name, value_json) VALUES (?, ?)', [
    SETTING_NAME,
    JSON.stringify(birthDates),
  ]);
}

/** A customer's edit discards the guest date, which would otherwise reappear after a removal. */
export function writeBirthDateEdit(
  transaction: Transaction,
  customerId: string | null,
  birthDate: string | null,
): Promise<void> {
  return updateUnsyncedBirthDates(transaction, (birthDates) => {
    birthDates.guestBirthDate = customerId === null ? birthDate : null;
    if (customerId !== null) birthDates.editsByCustomerId[customerId] = birthDate;
  });
}

/** Keeps an edit that differs from `serverBirthDate`, since it was made during the request. */
export function deleteSyncedBirthDateEdit(
  transaction: Transaction,
  customerId: string,
  serverBirthDate: string | null,
): Promise<void> {
  return updateUnsyncedBirthDates(transaction, ({ editsByCustomerId }) => {
    if (editsByCustomerId[customerId] === serverBirthDate) delete editsByCustomerId[customerId];
  });
}
