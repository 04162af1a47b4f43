import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useThemeColors } from '@/hooks/useThemeColors';

const LARGE_CRYSTAL_PATH = 'M32 1 58 30V108L32 124 6 108V30ZM6 30 32 42 58 30M32 1V124';
const SMALL_CRYSTAL_PATH = 'M78 42 96 62V114L78 126 60 114V62ZM60 62 78 70 96 62M78 42V126';

interface CrystalMotifProps {
  opacity?: number;
}

/** The line drawing in the top right corner of its parent. */
export function CrystalMotif({ opacity = 0.4 }: CrystalMotifProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="pointer-events-none absolute right-0 top-0">
      <Svg width={88} height={128}>
        <Path
          d={LARGE_CRYSTAL_PATH + SMALL_CRYSTAL_PATH}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={opacity}
        />
      </Svg>
    </View>
  );
}
