import { memo, useId, type ReactNode } from 'react';
import Svg, { Circle, ClipPath, Defs, Path } from 'react-native-svg';
import { createGlowGradient } from '@/utils/illustration/gradients';
import { VIEW_BOX_SIZE, type Scene } from '@/utils/illustration/scene';
import type { Paint } from '@/utils/illustration/types';
import { GradientDefinition } from './GradientDefinition';

interface SceneSvgProps {
  scene: Scene;
  /** The colour of the light behind the specimen. */
  backlightColor: string;
}

/** Renders `scene` centred in its parent. */
export const SceneSvg = memo(function SceneSvg({
  scene,
  backlightColor,
}: SceneSvgProps): ReactNode {
  const idPrefix = useId();
  const backlightId = `${idPrefix}backlight`;
  const getGradientId = (index: number): string => `${idPrefix}gradient${index}`;
  const getClipId = (index: number): string => `${idPrefix}clip${index}`;
  const formatPaint = (paint: Paint = 'none'): string =>
    typeof paint === 'string' ? paint : `url(#${getGradientId(scene.gradients.indexOf(paint))})`;

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
      <Defs>
        <GradientDefinition id={backlightId} gradient={createGlowGradient(backlightColor)} />
        {scene.gradients.map((gradient, index) => (
          <GradientDefinition key={index} id={getGradientId(index)} gradient={gradient} />
        ))}
        {scene.clipPaths.map((data, index) => (
          <ClipPath key={index} id={getClipId(index)}>
            <Path d={data} />
          </ClipPath>
        ))}
      </Defs>
      <Circle
        cx={VIEW_BOX_SIZE / 2}
        cy={VIEW_BOX_SIZE / 2}
        r={VIEW_BOX_SIZE * 0.85}
        fill={`url(#${backlightId})`}
      />
      {scene.paths.map((path, index) => (
        <Path
          key={index}
          d={path.data}
          fill={formatPaint(path.fill)}
          fillOpacity={path.opacity}
          stroke={formatPaint(path.stroke)}
          strokeOpacity={path.opacity}
          strokeWidth={path.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
          clipPath={path.clipIndex === undefined ? undefined : `url(#${getClipId(path.clipIndex)})`}
        />
      ))}
    </Svg>
  );
});
