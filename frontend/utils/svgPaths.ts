import type { Point } from './illustration/geometry/point';

export function formatPoint([x, y]: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns the SVG path data of an ellipse centred on (`x`, `y`); a circle by default. */
export function createEllipsePath(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

/** Returns the SVG path data of a four-pointed star centred on (`x`, `y`). */
export function createStarPath(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y}`;
  return (
    `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}` +
    `${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`
  );
}
