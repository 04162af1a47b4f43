import { clsx } from 'clsx';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsOffline } from '@/store/lifecycleSlice';
import { Icon } from './Icon';
import { Text } from './Text';

interface OfflineBannerProps {
  /** What still works on this screen, in a few words. */
  detail?: string;
  className?: string;
}

/** Renders nothing while the app is online. */
export function OfflineBanner({ detail, className }: OfflineBannerProps): ReactNode {
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline) return null;
  return (
    <View
      role="alert"
      className={clsx(
        'flex-row items-center gap-2.5 rounded-control bg-accent-surface px-3.5 py-2.5',
        className,
      )}
    >
      <Icon icon={WifiOff} size={16} color="accentForeground" />
      <View className="flex-1 flex-row flex-wrap gap-x-1.5">
        <Text variant="captionStrong" color="accentForeground">
          {"You're offline"}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="accentForeground">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}
