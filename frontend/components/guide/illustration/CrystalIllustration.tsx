import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { IllustratedCrystal } from '@/utils/illustration/types';

interface CrystalIllustrationProps {
  crystal: IllustratedCrystal;
}

/** Fills its parent, of any aspect ratio, with a drawing of `crystal` on a tinted background. */
export function CrystalIllustration({ crystal }: CrystalIllustrationProps): ReactNode {
  const { primary, secondary } = crystal.illustrationColours;
  return (
    <View aria-hidden testID="crystal-illustration" className="absolute inset-0 bg-surface-muted">
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path d="M50 14 34 34V78L50 86Z" fill={secondary} />
        <Path d="M50 14 66 34V78L50 86Z" fill={primary} />
      </Svg>
    </View>
  );
}
