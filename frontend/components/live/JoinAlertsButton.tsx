import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useGetShopSettingsQuery } from '@/api/shopSettingsApi';
import { Button } from '@/components/ui/Button';
import { useAppDispatch } from '@/hooks/useAppStore';
import { openExternalLink } from '@/store/linkThunks';

/** Renders nothing if the shop has no messaging channel. */
export function JoinAlertsButton(): ReactNode {
  const dispatch = useAppDispatch();
  const messagingUrl = useGetShopSettingsQuery().data?.messagingUrl;
  if (!messagingUrl) return null;
  return (
    <Button
      label="Join alerts"
      icon={MessageCircle}
      variant="heroOutline"
      className="grow"
      onPress={() => dispatch(openExternalLink(messagingUrl))}
    />
  );
}
