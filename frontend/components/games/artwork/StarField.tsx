import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useThemeColors } from '@/hooks/useThemeColors';
import { createRandom } from '@/utils/random';
import { createSequence } from '@/utils/sequence';
import { createEllipsePath, createStarPath } from '@/utils/svgPaths';

const VIEW_BOX_WIDTH = 320;
const VIEW_BOX_HEIGHT = 220;

function scatterShapes(
  createPath: typeof createStarPath,
  count: number,
  maxRadius: number,
): string {
  const { nextFloat } = createRandom(`stars-${count}`);
  return createSequence(count, (fraction) =>
    createPath(
      maxRadius + fraction * (VIEW_BOX_WIDTH - 2 * maxRadius),
      nextFloat(maxRadius, VIEW_BOX_HEIGHT - maxRadius),
      nextFloat(maxRadius / 2, maxRadius),
    ),
  ).join('');
}

const FAINT_STARS_PATH = scatterShapes(createEllipsePath, 70, 1);
const BRIGHT_STARS_PATH = scatterShapes(createStarPath, 16, 7);

/** Fills its parent with stars. Place it behind artwork on a green background, not behind text. */
export function StarField(): ReactNode {
  const { accent } = useThemeColors();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <Path d={FAINT_STARS_PATH} fill={accent} fillOpacity={0.45} />
        <Path d={BRIGHT_STARS_PATH} fill={accent} fillOpacity={0.8} />
      </Svg>
    </View>
  );
}
