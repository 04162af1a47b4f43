import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { getBackgroundColors } from '@/utils/illustration/color';
import { drawCrystal } from '@/utils/illustration/drawCrystal';
import type { IllustratedCrystal } from '@/utils/illustration/types';
import { SceneSvg } from './SceneSvg';

interface CrystalIllustrationProps {
  crystal: IllustratedCrystal;
  /** The height at the top, such as the status bar's, that shows only background. */
  topInset?: number;
}

/** Fills its parent, of any aspect ratio, with a drawing of `crystal` on a tinted background. */
export function CrystalIllustration({
  crystal,
  topInset = 0,
}: CrystalIllustrationProps): ReactNode {
  const isDarkTheme = useColorScheme() === 'dark';
  // A recycled list row redraws at low priority, so that drawing does not block scrolling.
  const drawnCrystal = useDeferredValue(crystal);
  const scene = useMemo(() => drawCrystal(drawnCrystal), [drawnCrystal]);
  const isSceneStale = drawnCrystal.id !== crystal.id;
  const { edge } = getBackgroundColors(crystal.illustrationColours.primary, isDarkTheme);
  const { center } = getBackgroundColors(drawnCrystal.illustrationColours.primary, isDarkTheme);

  return (
    <View
      aria-hidden
      testID="crystal-illustration"
      className="pointer-events-none absolute inset-0"
      style={{ backgroundColor: edge }}
    >
      <View
        collapsable={false}
        className="absolute inset-x-0 bottom-0"
        style={{ top: topInset, opacity: isSceneStale ? 0 : 1 }}
      >
        <SceneSvg scene={scene} backlightColor={center} />
      </View>
    </View>
  );
}
