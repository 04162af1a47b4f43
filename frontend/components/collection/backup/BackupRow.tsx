import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/theme';

/** With less width than this for the text, the action wraps below it. */
const MIN_TEXT_WIDTH = 140;

interface BackupRowProps {
  icon: LucideIcon;
  iconColor?: ColorToken;
  title: string;
  detail: string;
  action?: ReactNode;
  /** Displayed below the text, at the row's full width. */
  children?: ReactNode;
}

export function BackupRow({
  icon,
  iconColor = 'accentForeground',
  title,
  detail,
  action,
  children,
}: BackupRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="px-3.5 py-2">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <View
          className="min-h-11 shrink grow flex-row items-center gap-3"
          style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}
        >
          <Icon icon={icon} color={iconColor} />
          <View className="flex-1">
            <Text variant="bodyStrong" aria-live="polite">
              {title}
            </Text>
            <Text variant="caption" color="foregroundMuted">
              {detail}
            </Text>
          </View>
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}
