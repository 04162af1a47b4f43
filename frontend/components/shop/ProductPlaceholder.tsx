import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { useThemeColors } from '@/hooks/useThemeColors';

const OUTLINE_PATH =
  'M38 74 25 55 27 43 38 46 46 60V74ZM63 74 75 59 74 49 64 51 55 63V74ZM41 74 39 36 50 22 61 36 59 74Z';
const FACET_PATH = 'M50 22 52 40 51 74M39 36 52 40 61 36M27 43 40 66M74 49 60 69';

/** Fills its parent with a neutral drawing, for a product with no image and no guide entry. */
export function ProductPlaceholder(): ReactNode {
  const colors = useThemeColors();
  return (
    <View aria-hidden testID="product-placeholder" className="absolute inset-0 bg-accent-surface">
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Ellipse cx={50} cy={75} rx={27} ry={4} fill={colors.accent} opacity={0.35} />
        <G stroke={colors.accentForeground} strokeWidth={0.9} strokeLinejoin="round">
          <Path d={OUTLINE_PATH} fill={colors.surface} />
          <Path d={FACET_PATH} fill="none" opacity={0.5} />
        </G>
      </Svg>
    </View>
  );
}
