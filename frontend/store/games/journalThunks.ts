import {
  deleteSyncedDrawsOfOtherOwners,
  moveGuestDraws,
  readDraws,
} from '@/database/dailyDrawRepository';
import type { Transaction } from '@/database/Database';
import {
  clearGuestDrawsDeclined,
  countImportableDraws,
  countJournalAccounts,
  insertJournalAccount,
} from '@/database/journalAccountRepository';
import { selectOwnerId } from '@/store/account/sessionSlice';
import type { AppThunk } from '@/store/types';
import type { OwnerId } from '@/types/session';
import { journalLoaded } from './journalSlice';

export type JournalWrite = (transaction: Transaction, ownerId: OwnerId) => Promise<void>;

/** Runs `writeRows` for `ownerId`, then shows the result unless the account has changed. */
export function updateJournal(ownerId: OwnerId, writeRows: JournalWrite): AppThunk {
  return async (dispatch, getState, { database }) => {
    const journal = await database.runTransaction(async (transaction) => {
      await writeRows(transaction, ownerId);
      return {
        draws: await readDraws(transaction, ownerId),
        importableDrawCount: await countImportableDraws(transaction, ownerId),
      };
    });
    if (selectOwnerId(getState()) === ownerId) dispatch(journalLoaded(journal));
  };
}

/**
 * Guest draws join an account unasked only if no other account has used the device. Otherwise
 * they may be someone else's, so the customer is asked once after each sign-in.
 */
async function switchJournalOwner(transaction: Transaction, ownerId: OwnerId): Promise<void> {
  await deleteSyncedDrawsOfOtherOwners(transaction, ownerId);
  if (ownerId === 'guest') return clearGuestDrawsDeclined(transaction);
  await insertJournalAccount(transaction, ownerId);
  if ((await countJournalAccounts(transaction)) === 1) await moveGuestDraws(transaction, ownerId);
}

/** Must run after the session has loaded, and after each account change. */
export function loadJournal(): AppThunk {
  return (dispatch, getState) =>
    dispatch(updateJournal(selectOwnerId(getState()), switchJournalOwner));
}
