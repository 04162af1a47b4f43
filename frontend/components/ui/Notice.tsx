import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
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
  const isTextLarge = useIsTextLarge();
  const { className: toneClassName, color } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className={clsx(
        'rounded-control px-3.5',
        isTextLarge ? 'items-start' : 'flex-row items-center gap-2.5',
        toneClassName,
        className,
      )}
    >
      {!isTextLarge && <Icon icon={icon} size={16} color={color} />}
      <Text
        variant="captionMedium"
        color={color}
        className={clsx('py-2.5', !isTextLarge && 'flex-1')}
      >
        {message}
      </Text>
      {action}
    </View>
  );
}
