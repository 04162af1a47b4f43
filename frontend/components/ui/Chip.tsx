import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'checkbox' | 'button';
  icon?: LucideIcon;
  /** Shown before the label, for example a colour swatch. */
  leading?: ReactNode;
  accessibilityLabel?: string;
}

/** A 36-point pill inside a 44-point touch target, so wrapped rows need no vertical gap. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'checkbox',
  icon,
  leading,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const color = isSelected ? 'onPrimary' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="max-w-full py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        {leading}
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="captionMedium" color={color} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
