/** A position on the page. `y` increases downwards, and a specimen is about 100 units wide. */
export type Point = [x: number, y: number];

export interface Bounds {
  center: Point;
  width: number;
  height: number;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** `angle` is in degrees clockwise: 0 moves right, 90 down and -90 up. */
export function movePoint(point: Point, angle: number, distance: number): Point {
  const radians = toRadians(angle);
  return [point[0] + Math.cos(radians) * distance, point[1] + Math.sin(radians) * distance];
}

/** Returns the direction from `start` to `end`, in degrees from -180 to 180. */
export function getAngle(start: Point, end: Point): number {
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

export function translatePoints(points: Point[], offset: Point): Point[] {
  return points.map((point) => [point[0] + offset[0], point[1] + offset[1]]);
}

export function scalePoints(points: Point[], origin: Point, factor: number): Point[] {
  return points.map((point) => interpolatePoint(origin, point, factor));
}

/** Rotates `points` clockwise about the origin by `angle` degrees. */
export function rotatePoints(points: Point[], angle: number): Point[] {
  const [cos, sin] = movePoint([0, 0], angle, 1);
  return points.map((point) => [point[0] * cos - point[1] * sin, point[0] * sin + point[1] * cos]);
}

export function getBounds(points: Point[]): Bounds {
  const xs = points.map((point) => point[0]);
  const ys = points.map((point) => point[1]);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  return {
    center: [(left + right) / 2, (top + bottom) / 2],
    width: right - left,
    height: bottom - top,
  };
}

export function getCentroid(points: Point[]): Point {
  return points.reduce((mean, point, index) => interpolatePoint(mean, point, 1 / (index + 1)));
}
