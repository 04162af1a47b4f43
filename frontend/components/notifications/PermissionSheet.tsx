import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import {
  selectIsSettingsOfferOpen,
  settingsOfferClosed,
} from '@/store/notifications/permissionSlice';

/** Offers the system settings after a refused request for the notification permission. */
export function PermissionSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const { linkOpener } = useServices();
  const isOpen = useAppSelector(selectIsSettingsOfferOpen);

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Notifications are off"
      message="Your phone isn’t letting Fernstone send notifications. Allow them in Settings, then come back and try again."
      confirmLabel="Open Settings"
      cancelLabel="Not now"
      onConfirm={() => linkOpener.openSystemSettings()}
      onClose={() => dispatch(settingsOfferClosed())}
    />
  );
}
