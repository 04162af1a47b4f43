import { movePoint, type Point } from './geometry/point';
import type { Gradient, GradientStop } from './types';

/** `angle` is in degrees clockwise: 0 runs from left to right, 90 from top to bottom. */
export function createLinearGradient(angle: number, ...stops: GradientStop[]): Gradient {
  const start = movePoint([0.5, 0.5], angle, -0.5);
  const end = movePoint([0.5, 0.5], angle, 0.5);
  return { type: 'linear', start, end, stops };
}

export function createRadialGradient(
  center: Point,
  radius: number,
  ...stops: GradientStop[]
): Gradient {
  return { type: 'radial', center, radius, stops };
}

/** Fades from `color` at the centre to transparent, in place of a blur filter. */
export function createGlowGradient(color: string): Gradient {
  return createRadialGradient(
    [0.5, 0.5],
    0.5,
    [0, color],
    [0.35, color, 0.72],
    [0.72, color, 0.18],
    [1, color, 0],
  );
}
