import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { Quiz } from '@/api/generated/endpoints';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { QuizScore } from '@/types/quiz';
import { createRingSegmentPaths } from '@/utils/enamelShapes';
import { QuizPin } from './QuizPin';

interface ScoreRingProps extends QuizScore {
  kind: Quiz['kind'];
}

/** Fills its parent with the quiz's artwork, ringed by one bright segment for each right answer. */
export function ScoreRing({ kind, score, total }: ScoreRingProps): ReactNode {
  const { accent } = useThemeColors();
  const segmentPaths = createRingSegmentPaths(total, 56);

  return (
    <View aria-hidden className="h-full w-full items-center justify-center">
      <View className="h-5/6 w-5/6">
        <QuizPin kind={kind} />
      </View>
      <Svg width="100%" height="100%" viewBox="-60 -60 120 120" style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={accent} strokeWidth={5} strokeLinecap="round">
          <Path d={segmentPaths.join('')} strokeOpacity={0.2} />
          {score > 0 && <Path d={segmentPaths.slice(0, score).join('')} />}
        </G>
      </Svg>
    </View>
  );
}
