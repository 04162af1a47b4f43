import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  artwork?: ReactNode;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  artwork,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center p-4">
      {artwork}
      {icon && (
        <View className="rounded-full border border-border p-2">
          <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-accent-surface">
            <Icon icon={icon} size={30} color="accentForeground" />
          </View>
        </View>
      )}
      <Text role="heading" variant="heading" className="mt-5 text-center">
        {title}
      </Text>
      <Text color="foregroundMuted" className="mt-2 max-w-80 text-center">
        {message}
      </Text>
      <View className="mt-5 min-w-48 gap-2">{children}</View>
    </View>
  );
}
