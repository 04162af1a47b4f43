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

  const lastIndex = points.length - 1;
  const getCurveEnd = (index: number): Point =>
    index === lastIndex && !isClosed
      ? points[index]
      : interpolatePoint(points[index], points[(index + 1) % points.length], 0.5);
  const curves = points.map(
    (point, index) => `Q${formatPoint(point)} ${formatPoint(getCurveEnd(index))}`,
  );
  return `M${formatPoint(isClosed ? getCurveEnd(lastIndex) : points[0])}${curves.join('')}${ending}`;
}
