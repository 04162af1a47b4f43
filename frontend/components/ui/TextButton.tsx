import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { MAX_BUTTON_FONT_SCALE, type ColorToken } from '@/constants/theme';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function TextButton({
  label,
  onPress,
  color = 'accentForeground',
  isDisabled,
  accessibilityLabel,
  className,
}: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 items-center justify-center active:opacity-60',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <Text
        variant="bodyStrong"
        maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
        color={color}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
