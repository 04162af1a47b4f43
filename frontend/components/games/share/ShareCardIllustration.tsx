import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SceneSvg } from '@/components/guide/illustration/SceneSvg';
import { getBackgroundColors } from '@/utils/illustration/color';
import { drawCrystal } from '@/utils/illustration/drawCrystal';
import type { IllustratedCrystal } from '@/utils/illustration/types';

interface ShareCardIllustrationProps {
  crystal: IllustratedCrystal;
}

/** Fills its parent with the drawing of `crystal`, always on its dark-theme background. */
export function ShareCardIllustration({ crystal }: ShareCardIllustrationProps): ReactNode {
  const scene = useMemo(() => drawCrystal(crystal), [crystal]);
  const { center, edge } = getBackgroundColors(crystal.illustrationColours.primary, true);
  return (
    <View
      testID="share-card-illustration"
      className="absolute inset-0"
      style={{ backgroundColor: edge }}
    >
      <SceneSvg scene={scene} backlightColor={center} />
    </View>
  );
}
