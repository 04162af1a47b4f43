import { getCyclicItem } from '@/utils/sequence';
import { interpolatePoint, type Point } from './geometry/point';

export type PointFormatter = (point: Point) => string;

interface ContourStyle {
  isClosed: boolean;
  isSmooth: boolean;
}

/**
 * Returns SVG path data for one contour. A smooth contour is a quadratic B-spline: it passes
 * through the midpoint of each pair of `points`.
 */
export function formatContour(
  points: Point[],
  { isClosed, isSmooth }: ContourStyle,
  formatPoint: PointFormatter,
): string {
  const ending = isClosed ? 'Z' : '';
  if (!isSmooth) return `M${points.map(formatPoint).join('L')}${ending}`;

  const first = getCyclicItem(points, 0);
  const start = isClosed ? interpolatePoint(getCyclicItem(points, -1), first, 0.5) : first;
  const curves = points.map((point, index) => {
    const next = points[index + 1] ?? (isClosed ? first : point);
    return `Q${formatPoint(point)} ${formatPoint(interpolatePoint(point, next, 0.5))}`;
  });
  return `M${formatPoint(start)}${curves.join('')}${ending}`;
}
