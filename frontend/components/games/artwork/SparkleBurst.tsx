import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { GOLD } from '@/constants/enamel/palette';
import { createRingPoints } from '@/utils/enamelShapes';
import { createStarPath } from '@/utils/svgPaths';

const DELAY_MS = 300;
const TIMING = { duration: 1700, easing: Easing.out(Easing.cubic) };

const SPARKLES_PATH = createRingPoints(35, 94, 66, 84, 56, 76)
  .map(([x, y], index) => createStarPath(x, y, 2 + (index % 3) * 1.8))
  .join('');

/** Plays once over its parent when it mounts. With reduced motion it stays invisible. */
export function SparkleBurst(): ReactNode {
  const progress = useSharedValue(0);
  const burstStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.9, 1], [0, 1, 1, 0]),
    transform: [{ scale: 0.3 + progress.get() }, { rotate: `${progress.get() * 20}deg` }],
  }));

  useEffect(() => {
    progress.set(withDelay(DELAY_MS, withTiming(1, TIMING)));
  }, [progress]);

  return (
    <Animated.View aria-hidden pointerEvents="none" style={[StyleSheet.absoluteFill, burstStyle]}>
      <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
        <Path d={SPARKLES_PATH} fill={GOLD.light} stroke={GOLD.shade} strokeWidth={0.5} />
      </Svg>
    </Animated.View>
  );
}
