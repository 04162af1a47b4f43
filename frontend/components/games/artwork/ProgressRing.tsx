import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { ColorToken } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { EnamelArtwork } from '@/types/artwork';
import { createRingSegmentPaths } from '@/utils/enamelShapes';
import { EnamelPin } from './EnamelPin';

export interface ProgressRingProps {
  artwork: EnamelArtwork;
  count: number;
  targetCount: number;
  color?: ColorToken;
}

/** Fills its parent with `artwork` in a ring of `targetCount` segments, `count` of them bright. */
export function ProgressRing({
  artwork,
  count,
  targetCount,
  color = 'accent',
}: ProgressRingProps): ReactNode {
  const colors = useThemeColors();
  const segmentPaths = createRingSegmentPaths(targetCount, 56);

  return (
    <View aria-hidden className="h-full w-full items-center justify-center">
      <View className="h-5/6 w-5/6">
        <EnamelPin artwork={artwork} />
      </View>
      <Svg width="100%" height="100%" viewBox="-60 -60 120 120" style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={colors[color]} strokeWidth={5} strokeLinecap="round">
          <Path d={segmentPaths.join('')} strokeOpacity={0.2} />
          {count > 0 && <Path d={segmentPaths.slice(0, count).join('')} />}
        </G>
      </Svg>
    </View>
  );
}
