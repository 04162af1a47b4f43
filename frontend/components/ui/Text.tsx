import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

const VARIANT_CLASSES = {
  figure: 'font-display text-figure',
  title: 'font-display text-title',
  heading: 'font-display text-heading',
  section: 'font-display text-section',
  row: 'font-display text-row',
  body: 'font-sans text-body',
  bodyMedium: 'font-sans-medium text-body',
  bodyStrong: 'font-sans-semibold text-body',
  caption: 'font-sans text-caption',
  captionMedium: 'font-sans-medium text-caption',
  captionStrong: 'font-sans-semibold text-caption',
  label: 'font-sans-semibold text-overline',
  overline: 'font-sans-semibold text-overline uppercase tracking-[1px]',
};

type TextVariant = keyof typeof VARIANT_CLASSES;

// Large styles scale less than body text, as the system's own do, so that a word still fits a line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.2,
  title: 1.3,
  heading: 1.4,
  section: 1.6,
  row: 1.6,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Gives every digit the same width, for counters. */
  hasTabularFigures?: boolean;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  hasTabularFigures,
  className,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useThemeColors();
  return (
    <NativeText
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[
        { color: colors[color] },
        hasTabularFigures && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
    />
  );
}
