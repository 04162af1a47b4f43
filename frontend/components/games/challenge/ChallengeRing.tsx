import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { EnamelPin } from '@/components/games/badges/EnamelPin';
import type { ColorToken } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { ChallengeProgress } from '@/hooks/useWeeklyChallenge';
import { createRingSegmentPaths } from '@/utils/enamelShapes';
import { createEllipsePath } from '@/utils/svgPaths';
import { GOAL_PRESENTATIONS } from './challengeGoals';

const PIN_FRAME_PATH = createEllipsePath(0, 0, 56);

interface ChallengeRingProps {
  progress: ChallengeProgress;
  color?: ColorToken;
}

/** Fills its parent with the goal's artwork, inside a ring with one segment for each step. */
export function ChallengeRing({ progress, color = 'accent' }: ChallengeRingProps): ReactNode {
  const colors = useThemeColors();
  const { goal } = progress.challenge;

  return (
    <View aria-hidden className="h-full w-full items-center justify-center">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="-60 -60 120 120">
          {createRingSegmentPaths(goal.targetCount, 56).map((path, index) => (
            <Path
              key={path}
              d={path}
              fill="none"
              stroke={colors[color]}
              strokeOpacity={index < progress.count ? 1 : 0.2}
              strokeWidth={5}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
      <View className="h-5/6 w-5/6">
        <EnamelPin artwork={GOAL_PRESENTATIONS[goal.type].artwork} framePath={PIN_FRAME_PATH} />
      </View>
    </View>
  );
}
