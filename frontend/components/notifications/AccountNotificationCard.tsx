import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { TextButton } from '@/components/ui/TextButton';
import { useAppSelector } from '@/hooks/useAppStore';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { selectIsSignedIn } from '@/store/account/sessionSlice';

/** These notifications have no setting: they need only an account and the system permission. */
export function AccountNotificationCard(): ReactNode {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const requireSignIn = useRequireSignIn();
  const { isPermissionMissing, requestPermission } = useNotificationPermission();

  function renderStatus(): ReactNode {
    if (!isSignedIn) return <TextButton label="Sign in" onPress={requireSignIn} />;
    if (isPermissionMissing) return <TextButton label="Turn on" onPress={requestPermission} />;
    return <Tag label="On" tone="success" icon={Check} />;
  }

  return (
    <Card>
      <ListRow
        icon={Gift}
        title="Claims, gifts and friends"
        subtitle="Includes claim deadlines"
        trailing={renderStatus()}
      />
    </Card>
  );
}
