import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANT_CLASSES = {
  plain: '',
  muted: 'bg-surface-muted',
  surface: 'border border-border bg-surface',
  primary: 'bg-primary',
};

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers; not displayed. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  iconFill?: ColorToken;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  iconFill,
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        VARIANT_CLASSES[variant],
        isDisabled && 'opacity-40',
      )}
    >
      <Icon
        icon={icon}
        color={variant === 'primary' ? 'onPrimary' : 'foreground'}
        fill={iconFill}
      />
      {badgeCount > 0 && (
        <View className="absolute -right-1.5 -top-1.5 min-w-6 items-center rounded-full border-2 border-background bg-primary px-1 py-0.5">
          <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
