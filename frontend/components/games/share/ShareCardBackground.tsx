import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Path, Rect } from 'react-native-svg';
import { GradientDefinition } from '@/components/guide/illustration/GradientDefinition';
import { DARK_COLORS, HERO_GRADIENT } from '@/constants/theme';
import { createGlowGradient, createLinearGradient } from '@/utils/illustration/gradients';
import { createStarPath } from '@/utils/svgPaths';
import { CARD_HEIGHT_PIXELS, CARD_WIDTH_PIXELS } from './cardDimensions';

const { accent } = DARK_COLORS;
const FILL_GRADIENT = createLinearGradient(75, [0, HERO_GRADIENT[0]], [1, HERO_GRADIENT[1]]);

const OUTER_BORDER_PATH = 'M28 28H1052V1322H28Z';
const INNER_BORDER_PATH =
  'M88 40H992A48 48 0 0 0 1040 88V1262A48 48 0 0 0 992 1310H88A48 48 0 0 0 40 1262V88A48 48 0 0 0 88 40Z';
const CORNER_STARS_PATH = [52, 1028]
  .flatMap((x) => [52, 1298].map((y) => createStarPath(x, y, 16)))
  .join('');

export function ShareCardBackground(): ReactNode {
  const fillId = useId();
  const glowId = useId();
  return (
    <View className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox={`0 0 ${CARD_WIDTH_PIXELS} ${CARD_HEIGHT_PIXELS}`}>
        <Defs>
          <GradientDefinition id={fillId} gradient={FILL_GRADIENT} />
          <GradientDefinition id={glowId} gradient={createGlowGradient(accent)} />
        </Defs>
        <Rect width={CARD_WIDTH_PIXELS} height={CARD_HEIGHT_PIXELS} fill={`url(#${fillId})`} />
        <Circle cx={540} cy={520} r={600} fill={`url(#${glowId})`} fillOpacity={0.2} />
        <Path d={OUTER_BORDER_PATH} fill="none" stroke={accent} strokeWidth={2} />
        <Path
          d={INNER_BORDER_PATH}
          fill="none"
          stroke={accent}
          strokeWidth={2}
          strokeOpacity={0.4}
        />
        <Path d={CORNER_STARS_PATH} fill={accent} />
      </Svg>
    </View>
  );
}
