import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** Warns that a switch that is on has no effect. Renders nothing while the permission is granted. */
export function PermissionNotice(): ReactNode {
  const { isPermissionMissing, requestPermission } = useNotificationPermission();
  if (!isPermissionMissing) return null;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message="Your phone is blocking notifications from Fernstone."
      action={
        <TextButton
          label="Allow"
          accessibilityLabel="Allow notifications"
          color="warning"
          onPress={requestPermission}
        />
      }
    />
  );
}
