import {
  requestNotificationPermission,
  selectIsPermissionGranted,
} from '@/store/notifications/permissionSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';

interface NotificationPermission {
  /** True when the system would show no notification: never asked, refused or withdrawn. */
  isPermissionMissing: boolean;
  /** Prompts if necessary, and resolves to whether notifications are allowed. */
  requestPermission: () => Promise<boolean>;
}

/**
 * Gates a switch on the system's notification permission. After a refusal the root navigator
 * opens a sheet that offers Settings, so the caller only has to leave its switch off.
 */
export function useNotificationPermission(): NotificationPermission {
  const dispatch = useAppDispatch();
  return {
    isPermissionMissing: useAppSelector(selectIsPermissionGranted) === false,
    requestPermission: () => dispatch(requestNotificationPermission()),
  };
}
