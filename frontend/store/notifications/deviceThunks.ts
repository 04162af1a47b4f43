import { isAxiosError } from 'axios';
import isEqual from 'fast-deep-equal';
import {
  readRegisteredCrystalIds,
  writeRegisteredCrystalIds,
} from '@/database/deviceRegistrationRepository';
import { selectStockAlertCrystalIds } from '@/store/collection/wishlistSlice';
import { createSerialQueue } from '@/store/serialQueue';
import type { AppThunk } from '@/store/types';

// Each request replaces the whole list, so they must reach the server in order.
const enqueueRegistration = createSerialQueue();

/** Marks the server's subscriptions as unknown, so that the next sync sends them. */
export function invalidateDeviceRegistration(): AppThunk {
  return (_dispatch, _getState, { database }) =>
    database.runTransaction((transaction) => writeRegisteredCrystalIds(transaction, null));
}

/**
 * Sends the stock alert subscriptions if they have changed, so nothing is sent until the user turns
 * an alert on. Resolves to whether the server has the current list.
 */
export function syncDeviceRegistration(installationId: string): AppThunk<Promise<boolean>> {
  return enqueueRegistration(async (dispatch, getState, { database, httpClient, pushGateway }) => {
    const registeredIds = await database.runTransaction(readRegisteredCrystalIds);
    const crystalIds = [...selectStockAlertCrystalIds(getState())].sort();
    if (isEqual(crystalIds, registeredIds)) return true;

    // The server may apply a request whose response is lost.
    await dispatch(invalidateDeviceRegistration());
    try {
      await pushGateway.registerDevice(httpClient, { installationId, crystalIds });
    } catch (error) {
      if (isAxiosError(error)) return false;
      throw error;
    }
    await database.runTransaction((transaction) =>
      writeRegisteredCrystalIds(transaction, crystalIds),
    );
    return true;
  });
}
