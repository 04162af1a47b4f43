import { clsx } from 'clsx';
import type { ComponentProps, ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { TYPE_SCALE } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

export type TextInputProps = ComponentProps<typeof NativeTextInput> & {
  ref?: Ref<NativeTextInput>;
};

/** The themed input inside TextField and SearchField. */
export function TextInput({ className, ...inputProps }: TextInputProps): ReactNode {
  const colors = useThemeColors();
  return (
    <NativeTextInput
      placeholderTextColor={colors.foregroundMuted}
      maxFontSizeMultiplier={2}
      // No line height: iOS misaligns a single-line input that has one.
      style={{ fontSize: TYPE_SCALE.body.fontSize }}
      className={clsx('min-h-12 font-sans text-foreground', className)}
      {...inputProps}
    />
  );
}
