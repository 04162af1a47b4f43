import { useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { getBackgroundColors } from '@/utils/illustration/color';
import { drawCrystal } from '@/utils/illustration/drawCrystal';
import type { IllustratedCrystal } from '@/utils/illustration/types';
import { SceneSvg } from './SceneSvg';

interface CrystalIllustrationProps {
  crystal: IllustratedCrystal;
}

/** Fills its parent, of any aspect ratio, with a drawing of `crystal` on a tinted background. */
export function CrystalIllustration({ crystal }: CrystalIllustrationProps): ReactNode {
  const isDarkTheme = useColorScheme() === 'dark';
  const scene = useMemo(() => drawCrystal(crystal), [crystal]);
  const background = getBackgroundColors(crystal.illustrationColours.primary, isDarkTheme);

  return (
    <View
      aria-hidden
      testID="crystal-illustration"
      className="pointer-events-none absolute inset-0"
      style={{ backgroundColor: background.edge }}
    >
      <SceneSvg scene={scene} backlightColor={background.center} />
    </View>
  );
}
