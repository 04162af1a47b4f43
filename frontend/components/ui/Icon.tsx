import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ICON_STROKE_WIDTH, type ColorToken } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  fill?: ColorToken;
}

export function Icon({ icon: Glyph, size = 20, color = 'foreground', fill }: IconProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        strokeWidth={ICON_STROKE_WIDTH}
      />
    </View>
  );
}
