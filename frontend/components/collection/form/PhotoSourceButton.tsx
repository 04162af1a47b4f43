import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface PhotoSourceButtonProps {
  icon: LucideIcon;
  label: string;
  isCompact: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PhotoSourceButton({
  icon,
  label,
  isCompact,
  isDisabled,
  onPress,
}: PhotoSourceButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'flex-1 items-center justify-center gap-1.5 bg-accent-surface px-1.5 py-2 active:opacity-70',
        isCompact ? 'min-h-12 flex-row rounded-control' : 'min-h-28 rounded-card',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} size={isCompact ? 18 : 28} color="accentForeground" />
      <Text variant="captionStrong" color="accentForeground" className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
