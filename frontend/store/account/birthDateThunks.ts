import { accountApi } from '@/api/accountApi';
import {
  deleteSyncedBirthDateEdit,
  readUnsyncedBirthDates,
  writeBirthDateEdit,
} from '@/database/birthDateRepository';
import { writeSettings } from '@/database/settingsRepository';
import { settingsChanged } from '@/store/settingsSlice';
import type { AppThunk } from '@/store/types';
import { enqueueAccountTask } from './accountQueue';
import { selectCustomerId } from './sessionSlice';

/**
 * Sets the `birthDate` setting without it counting as the user's edit: `meta` tells the listener
 * in accountListeners.ts to ignore the action.
 */
function setDisplayedBirthDate(birthDate: string | null): AppThunk {
  return (dispatch, _getState, { database }) => {
    dispatch({ ...settingsChanged({ birthDate }), meta: { isDerived: true } });
    return database.runTransaction((transaction) => writeSettings(transaction, { birthDate }));
  };
}

/** Displays the customer's unsent edit, else `serverBirthDate`, else the guest date. */
function refreshDisplayedBirthDate(
  customerId: string | null,
  serverBirthDate: string | null,
): AppThunk {
  return async (dispatch, getState, { database }) => {
    const { editsByCustomerId, guestBirthDate } =
      await database.runTransaction(readUnsyncedBirthDates);
    if (selectCustomerId(getState()) !== customerId) return;
    const edit = customerId === null ? undefined : editsByCustomerId[customerId];
    await dispatch(
      setDisplayedBirthDate(edit === undefined ? (serverBirthDate ?? guestBirthDate) : edit),
    );
  };
}

function storeServerBirthDate(customerId: string, birthDate: string | null): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.runTransaction((transaction) =>
      deleteSyncedBirthDateEdit(transaction, customerId, birthDate),
    );
    await dispatch(refreshDisplayedBirthDate(customerId, birthDate));
  };
}

function exchangeBirthDate(customerId: string): AppThunk {
  return async (dispatch, getState, { database }) => {
    const { editsByCustomerId } = await database.runTransaction(readUnsyncedBirthDates);
    // A request carries the token of whoever is signed in when it is sent.
    if (selectCustomerId(getState()) !== customerId) return;
    const birthDate = editsByCustomerId[customerId];
    const { getCustomer, updateCustomer } = accountApi.endpoints;
    const { data: customer, error } =
      birthDate === undefined
        ? await dispatch(getCustomer.initiate(undefined, { subscribe: false, forceRefetch: true }))
        : await dispatch(updateCustomer.initiate({ body: { birthDate } }, { track: false }));
    if (customer && !error) await dispatch(storeServerBirthDate(customer.id, customer.birthDate));
  };
}

/** Uploads the customer's unsent edit, or downloads their date. A failed request changes nothing. */
export function syncBirthDate(): AppThunk {
  return enqueueAccountTask(exchangeBirthDate);
}

/** Stores the user's edit as belonging to whoever is signed in, and uploads it. */
export function recordBirthDateEdit(birthDate: string | null): AppThunk {
  return async (dispatch, getState, { database }) => {
    const customerId = selectCustomerId(getState());
    await database.runTransaction((transaction) =>
      writeBirthDateEdit(transaction, customerId, birthDate),
    );
    await dispatch(syncBirthDate());
  };
}

/** Removes the previous account's date from the device, and fetches the new account's. */
export function switchBirthDateAccount(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(refreshDisplayedBirthDate(selectCustomerId(getState()), null));
    await dispatch(syncBirthDate());
  };
}

/** Erases the device's copies once the server has erased its own. It sends no request. */
export function eraseBirthDate(customerId: string): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.runTransaction((transaction) =>
      writeBirthDateEdit(transaction, customerId, null),
    );
    await dispatch(storeServerBirthDate(customerId, null));
  };
}
