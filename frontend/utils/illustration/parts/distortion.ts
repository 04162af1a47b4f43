import { createSequence } from '@/utils/sequence';
import { closeContour } from '../geometry/contours';
import { interpolatePoint, type Point } from '../geometry/point';
import type { Shape } from '../types';

const MAX_SEGMENT_LENGTH = 5;

function subdivideLine(line: Point[]): Point[] {
  return line.flatMap((end, index) => {
    const start = line[index - 1] ?? end;
    const count =
      1 + Math.floor(Math.hypot(end[0] - start[0], end[1] - start[1]) / MAX_SEGMENT_LENGTH);
    return createSequence(count, (_, step) => interpolatePoint(start, end, (step + 1) / count));
  });
}

/** The displacement depends only on position, so faces that share an edge still meet. */
function displacePoint([x, y]: Point): Point {
  return [
    x + 1.7 * Math.sin(y * 0.17 + x * 0.06) + 0.55 * Math.sin(y * 0.71 + x * 0.4),
    y + 1.4 * Math.sin(x * 0.19 - y * 0.05) + 0.55 * Math.sin(x * 0.67 - y * 0.37),
  ];
}

/** Bends the straight edges of `shape`, so that flat faces look broken. */
export function distortShape(shape: Shape): Shape {
  const lines = shape.fill ? shape.contours.map(closeContour) : shape.contours;
  return { ...shape, contours: lines.map((line) => subdivideLine(line).map(displacePoint)) };
}
