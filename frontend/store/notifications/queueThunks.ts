import { Mutex } from 'async-mutex';
import { convertToApiError } from '@/api/apiError';
import { generatedApi, type QueuedNotification } from '@/api/generated/endpoints';
import { readInstallationId } from '@/database/installationRepository';
import { isNotificationLogged, writeLogEntry } from '@/database/notificationLogRepository';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { selectStockAlertCrystalIds } from '@/store/collection/wishlistSlice';
import type { AppThunk } from '@/store/types';
import { isNotificationCurrent } from '@/utils/queuedNotifications';
import { invalidateDeviceRegistration, syncDeviceRegistration } from './deviceThunks';
import { selectIsPermissionGranted } from './permissionSlice';
import { FETCH_ONCE } from './queryOptions';

// Overlapping syncs fetch the same notifications.
const presentationMutex = new Mutex();

function presentNewNotifications(notifications: QueuedNotification[]): AppThunk {
  return (_dispatch, _getState, { database, pushGateway }) =>
    presentationMutex.runExclusive(async () => {
      for (const { id, title, body, kind, targetId } of notifications) {
        const wasPresented = await database.runTransaction((transaction) =>
          isNotificationLogged(transaction, id),
        );
        if (wasPresented) continue;
        await pushGateway.presentLocal(id, title, { body, kind, targetId });
        await database.runTransaction((transaction) => writeLogEntry(transaction, id, new Date()));
      }
    });
}

/** Registers the wished crystals, and shows the alerts in the device's queue. */
export function syncStockAlerts(): AppThunk {
  return async (dispatch, getState, { database }) => {
    const installationId = await database.runTransaction(readInstallationId);
    if (!installationId) return;
    const isRegistered = await dispatch(syncDeviceRegistration(installationId));
    const hasSubscriptions = selectStockAlertCrystalIds(getState()).length > 0;
    if (!isRegistered || !hasSubscriptions || !selectIsPermissionGranted(getState())) return;

    const queue = await dispatch(
      generatedApi.endpoints.listDeviceNotifications.initiate({ id: installationId }, FETCH_ONCE),
    );
    if (queue.isSuccess) {
      await dispatch(presentNewNotifications(queue.data.items));
    } else if (convertToApiError(queue.error).code === 'DEVICE_NOT_FOUND') {
      await dispatch(invalidateDeviceRegistration());
      await dispatch(syncDeviceRegistration(installationId));
    }
  };
}

/** Fetches the customer's live baskets, and shows the notifications in their queue, oldest first. */
export function syncCustomerNotifications(): AppThunk {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    const [queue, baskets] = await Promise.all([
      dispatch(generatedApi.endpoints.listCustomerNotifications.initiate(undefined, FETCH_ONCE)),
      dispatch(generatedApi.endpoints.listLiveBaskets.initiate(undefined, FETCH_ONCE)),
    ]);
    if (!queue.isSuccess || !baskets.isSuccess) return;
    const currentNotifications = queue.data.items.filter((notification) =>
      isNotificationCurrent(notification, baskets.data.items, new Date()),
    );
    await dispatch(presentNewNotifications(currentNotifications.reverse()));
  };
}
