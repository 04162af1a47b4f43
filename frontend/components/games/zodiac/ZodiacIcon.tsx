import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import type { ZodiacSign } from '@/api/generated/endpoints';
import type { ColorToken } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { ZodiacGlyph } from './ZodiacGlyph';

interface ZodiacIconProps {
  sign: ZodiacSign;
  size: number;
  color: ColorToken;
}

export function ZodiacIcon({ sign, size, color }: ZodiacIconProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Svg aria-hidden width={size} height={size}>
      <ZodiacGlyph sign={sign} color={colors[color]} center={[size / 2, size / 2]} size={size} />
    </Svg>
  );
}
