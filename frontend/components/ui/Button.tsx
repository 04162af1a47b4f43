import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { MAX_BUTTON_FONT_SCALE, type ColorToken } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'border border-border bg-surface', color: 'foreground' },
  danger: { className: 'bg-danger-surface', color: 'danger' },
  accent: { className: 'bg-accent', color: 'onAccent' },
  heroOutline: { className: 'border border-white/40', color: 'onHero' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  accessibilityLabel,
  className,
}: ButtonProps): ReactNode {
  const colors = useThemeColors();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-70',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={color} />}
      <Text
        variant="bodyStrong"
        color={color}
        maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
