import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
  className?: string;
}

export function Notice({
  message,
  tone = 'accent',
  icon = Info,
  action,
  className,
}: NoticeProps): ReactNode {
  const { className: toneClassName, color } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className={clsx(
        'flex-row items-center gap-2.5 rounded-control px-3.5',
        toneClassName,
        className,
      )}
    >
      <Icon icon={icon} size={16} color={color} />
      <Text variant="captionMedium" color={color} className="flex-1 py-2.5">
        {message}
      </Text>
      {action}
    </View>
  );
}
