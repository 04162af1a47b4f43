import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { convertToPoints } from './cardDimensions';

// Sizes are in image pixels. Each colour token has the same value in both themes.
const VARIANTS = {
  largeTitle: { baseVariant: 'title', color: 'onHero', fontSize: 132, lineHeight: 168 },
  mediumTitle: { baseVariant: 'title', color: 'onHero', fontSize: 96, lineHeight: 132 },
  smallTitle: { baseVariant: 'title', color: 'onHero', fontSize: 72, lineHeight: 102 },
  brand: { baseVariant: 'title', color: 'accent', fontSize: 48, lineHeight: 60 },
  label: { baseVariant: 'row', color: 'onHero', fontSize: 28, lineHeight: 36 },
  overline: { baseVariant: 'overline', color: 'accent', fontSize: 28, lineHeight: 42 },
  caption: { baseVariant: 'body', color: 'onHeroMuted', fontSize: 34, lineHeight: 48 },
  footnote: { baseVariant: 'caption', color: 'onHeroMuted', fontSize: 21, lineHeight: 30 },
  credit: { baseVariant: 'caption', color: 'accent', fontSize: 21, lineHeight: 27 },
} as const;

export type ShareCardTextVariant = keyof typeof VARIANTS;

const OVERLINE_LETTER_SPACING_PIXELS = 5;

interface ShareCardTextProps {
  variant: ShareCardTextVariant;
  numberOfLines?: number;
  children: string;
}

/** Centred text that ignores the system's theme and text size. */
export function ShareCardText({ variant, numberOfLines, children }: ShareCardTextProps): ReactNode {
  const { baseVariant, color, fontSize, lineHeight } = VARIANTS[variant];
  return (
    <Text
      variant={baseVariant}
      color={color}
      allowFontScaling={false}
      numberOfLines={numberOfLines}
      className="text-center"
      style={{
        fontSize: convertToPoints(fontSize),
        lineHeight: convertToPoints(lineHeight),
        letterSpacing: variant === 'overline' ? convertToPoints(OVERLINE_LETTER_SPACING_PIXELS) : 0,
      }}
    >
      {children}
    </Text>
  );
}
