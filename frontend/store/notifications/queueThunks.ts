import { convertToApiError } from '@/api/apiError';
import { generatedApi } from '@/api/generated/endpoints';
import { readInstallationId } from '@/database/installationRepository';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { selectStockAlertCrystalIds } from '@/store/collection/wishlistSlice';
import { FETCH_ONCE } from '@/store/requestOptions';
import type { AppThunk } from '@/store/types';
import { isNotificationRecent } from '@/utils/queuedNotifications';
import { invalidateDeviceRegistration, syncDeviceRegistration } from './deviceThunks';
import { selectIsPermissionGranted } from './permissionSlice';
import { presentNewNotifications } from './presentationThunks';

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

/** Shows the notifications in the customer's queue, oldest first. */
export function syncCustomerNotifications(): AppThunk {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState()) || !selectIsPermissionGranted(getState())) return;
    const queue = await dispatch(
      generatedApi.endpoints.listCustomerNotifications.initiate(undefined, FETCH_ONCE),
    );
    if (!queue.isSuccess) return;
    const recentItems = queue.data.items.filter((item) => isNotificationRecent(item, new Date()));
    await dispatch(presentNewNotifications(recentItems.reverse()));
  };
}
