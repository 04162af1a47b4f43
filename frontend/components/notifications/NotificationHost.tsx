import type { ReactNode } from 'react';
import { useListLiveBasketsQuery } from '@/api/shopApi';
import { useAppSelector } from '@/hooks/useAppStore';
import { useNotificationEvents } from '@/hooks/useNotificationEvents';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { selectIsPermissionGranted } from '@/store/notifications/permissionSlice';
import { PermissionSheet } from './PermissionSheet';

/** Everything that notifications need mounted on every screen. Render it after the navigator. */
export function NotificationHost(): ReactNode {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isPermissionGranted = useAppSelector(selectIsPermissionGranted);
  useNotificationEvents();
  // While subscribed, buying or removing a reservation refetches the list and cancels its reminder.
  useListLiveBasketsQuery(undefined, { skip: !isSignedIn || !isPermissionGranted });

  return <PermissionSheet />;
}
