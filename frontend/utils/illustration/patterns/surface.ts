import type { Random } from '@/utils/random';
import { createSequence } from '@/utils/sequence';
import { jitterPoint } from '../geometry/contours';
import { movePoint, type Point } from '../geometry/point';

/** A pattern covers a disc of this radius around the origin. */
export const PATTERN_RADIUS = 52;

const GOLDEN_ANGLE = 137.5;

/** Returns `count` positions that cover the pattern disc evenly but irregularly. */
export function scatterPoints(random: Random, count: number): Point[] {
  const phase = random.nextFloat(0, 360);
  return createSequence(count, (_, index) => {
    const distance = PATTERN_RADIUS * Math.sqrt((index + 0.5) / count);
    const position = movePoint([0, 0], phase + index * GOLDEN_ANGLE, distance);
    return jitterPoint(random, position, (PATTERN_RADIUS * 0.6) / Math.sqrt(count));
  });
}

/** Enlarges the centre of a flat pattern and compresses its rim, so that it looks domed. */
export function curvePoints(points: Point[]): Point[] {
  return points.map((point) => {
    const factor =
      1.3 / Math.sqrt(1 + (0.75 * (point[0] ** 2 + point[1] ** 2)) / PATTERN_RADIUS ** 2);
    return [point[0] * factor, point[1] * factor];
  });
}
