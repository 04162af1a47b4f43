import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Tag({ label, tone = 'accent', icon, className }: TagProps): ReactNode {
  const { className: toneClassName, color } = TONES[tone];
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-card px-2 py-[3px]',
        toneClassName,
        className,
      )}
    >
      {icon && <Icon icon={icon} size={12} color={color} />}
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
