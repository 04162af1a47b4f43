import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { ZodiacSign } from '@/api/generated/endpoints';
import { ICON_STROKE_WIDTH } from '@/constants/theme';
import { ZODIAC_GLYPH_PATHS } from '@/constants/zodiac';

const GLYPH_SIZE = 24;

interface ZodiacGlyphProps {
  sign: ZodiacSign;
  color: string;
  /** In the units of the enclosing Svg, as is `size`. */
  center: [x: number, y: number];
  size: number;
  strokeWidth?: number;
}

/** The symbol of `sign`, for use inside an Svg. */
export function ZodiacGlyph({
  sign,
  color,
  center: [x, y],
  size,
  strokeWidth = ICON_STROKE_WIDTH,
}: ZodiacGlyphProps): ReactNode {
  return (
    <Path
      d={ZODIAC_GLYPH_PATHS[sign]}
      transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / GLYPH_SIZE})`}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
