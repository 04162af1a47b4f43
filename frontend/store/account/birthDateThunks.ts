import { accountApi } from '@/api/accountApi';
import {
  deleteUnsyncedBirthDate,
  markBirthDateSynced,
  readUnsyncedBirthDates,
  replaceUnsyncedBirthDate,
} from '@/database/birthDateRepository';
import { writeSettings } from '@/database/settingsRepository';
import { FETCH_ONCE, UNTRACKED } from '@/store/requestOptions';
import { saveRows } from '@/store/saveRows';
import { settingsChanged } from '@/store/settingsSlice';
import type { AppThunk } from '@/store/types';
import type { OwnerId } from '@/types/session';
import { getOwnerId } from '@/utils/ownerId';
import { enqueueAccountTask } from './accountQueue';
import { selectOwnerId } from './sessionSlice';

/** Sets `birthDate` to the owner's unsynced date, else `serverBirthDate`, else the guest's date. */
function refreshBirthDateSetting(ownerId: OwnerId, serverBirthDate: string | null): AppThunk {
  return async (dispatch, getState, { database }) => {
    const unsyncedDates = await database.runTransaction(readUnsyncedBirthDates);
    if (selectOwnerId(getState()) !== ownerId) return;
    const ownDate = unsyncedDates.has(ownerId) ? unsyncedDates.get(ownerId) : serverBirthDate;
    const birthDate = ownDate ?? unsyncedDates.get('guest') ?? null;
    dispatch(settingsChanged({ birthDate }));
    await database.runTransaction((transaction) => writeSettings(transaction, { birthDate }));
  };
}

function exchangeBirthDate(customerId: string): AppThunk {
  return async (dispatch, getState, { database }) => {
    const ownerId = getOwnerId(customerId);
    const birthDate = (await database.runTransaction(readUnsyncedBirthDates)).get(ownerId);
    if (selectOwnerId(getState()) !== ownerId) return;

    const { getCustomer, updateCustomer } = accountApi.endpoints;
    const { data: customer, error } =
      birthDate === undefined
        ? await dispatch(getCustomer.initiate(undefined, FETCH_ONCE))
        : await dispatch(updateCustomer.initiate({ body: { birthDate } }, UNTRACKED));
    if (error || customer?.id !== customerId) return;

    await database.runTransaction((transaction) =>
      markBirthDateSynced(transaction, ownerId, customer.birthDate),
    );
    await dispatch(refreshBirthDateSetting(ownerId, customer.birthDate));
  };
}

/** Uploads the customer's unsynced date, or downloads theirs. A failed request changes nothing. */
export function syncBirthDate(): AppThunk {
  return enqueueAccountTask(exchangeBirthDate);
}

/** Stores the user's edit as belonging to whoever is signed in, and uploads a customer's. */
export function saveBirthDate(birthDate: string | null): AppThunk {
  return async (dispatch, getState) => {
    const ownerId = selectOwnerId(getState());
    dispatch(settingsChanged({ birthDate }));
    const isSaved = await dispatch(
      saveRows('We couldn’t save your date of birth.', async (transaction) => {
        await writeSettings(transaction, { birthDate });
        await replaceUnsyncedBirthDate(transaction, ownerId, birthDate);
      }),
    );
    if (isSaved) await dispatch(syncBirthDate());
  };
}

/** Removes the previous account's date from the device, and fetches the new account's. */
export function switchBirthDateAccount(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(refreshBirthDateSetting(selectOwnerId(getState()), null));
    await dispatch(syncBirthDate());
  };
}

/** Erases the device's copies once the server has erased its own. It sends no request. */
export function eraseBirthDate(customerId: string): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const ownerId = getOwnerId(customerId);
    await database.runTransaction((transaction) => deleteUnsyncedBirthDate(transaction, ownerId));
    await dispatch(refreshBirthDateSetting(ownerId, null));
  };
}
