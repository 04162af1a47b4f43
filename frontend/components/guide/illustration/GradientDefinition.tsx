import type { ReactNode } from 'react';
import { LinearGradient, RadialGradient, Stop } from 'react-native-svg';
import type { Gradient } from '@/utils/illustration/types';

interface GradientDefinitionProps {
  id: string;
  gradient: Gradient;
}

export function GradientDefinition({ id, gradient }: GradientDefinitionProps): ReactNode {
  const stops = gradient.stops.map(([offset, color, opacity = 1]) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));

  if (gradient.type === 'radial') {
    const [centerX, centerY] = gradient.center;
    return (
      <RadialGradient id={id} cx={centerX} cy={centerY} r={gradient.radius}>
        {stops}
      </RadialGradient>
    );
  }
  const { start, end } = gradient;
  return (
    <LinearGradient id={id} x1={start[0]} y1={start[1]} x2={end[0]} y2={end[1]}>
      {stops}
    </LinearGradient>
  );
}
