import type { Random } from '@/utils/random';
import { createSequence, getCyclicItem } from '@/utils/sequence';
import { interpolatePoint, movePoint, toRadians, type Point } from './point';

/** Returns one item for each of `count` angles, in degrees, evenly spaced around a circle. */
export function createRing<Item>(
  count: number,
  createItem: (angle: number, index: number) => Item,
): Item[] {
  return createSequence(count, (_, index) => createItem((index * 360) / count, index));
}

/** A spline through a regular octagon has this fraction of the octagon's radius. */
const OCTAGON_SPLINE_RATIO = 0.925;

/** Returns the spline control points of an ellipse. */
export function createEllipse(center: Point, radiusX: number, radiusY = radiusX): Point[] {
  return createRing(8, (angle) => {
    const unit = movePoint([0, 0], angle, 1 / OCTAGON_SPLINE_RATIO);
    return [center[0] + unit[0] * radiusX, center[1] + unit[1] * radiusY];
  });
}

/** Returns a small irregular patch. */
export function createBlob(random: Random, center: Point, radius: number, pointCount = 7): Point[] {
  return createRing(pointCount, (angle) =>
    movePoint(center, angle + random.nextOffset(14), radius * random.nextFloat(0.5, 1.35)),
  );
}

/** Returns smooth noise, roughly from -1 to 1, that repeats every 360 degrees. */
export function createNoise(random: Random, frequencies: number[]): (angle: number) => number {
  const waves = frequencies.map((frequency) => ({ frequency, phase: random.nextFloat(0, 360) }));
  return (angle) =>
    waves.reduce(
      (sum, { frequency, phase }, index) =>
        sum + (0.6 * Math.sin(toRadians(angle * frequency + phase))) / (index + 1),
      0,
    );
}

/** Splits each segment of `line` at a midpoint displaced by up to `amplitude`, `depth` times. */
export function roughenLine(random: Random, line: Point[], amplitude: number, depth = 2): Point[] {
  if (depth === 0) return line;
  const subdividedLine = line.flatMap((point, index): Point[] => {
    if (index === 0) return [point];
    const midpoint = interpolatePoint(getCyclicItem(line, index - 1), point, 0.5);
    return [jitterPoint(random, midpoint, amplitude), point];
  });
  return roughenLine(random, subdividedLine, amplitude / 2, depth - 1);
}

export function jitterPoint(random: Random, point: Point, amplitude: number): Point {
  return [point[0] + random.nextOffset(amplitude), point[1] + random.nextOffset(amplitude)];
}

/** Returns a random point inside `outline`, which must be star-shaped around `center`. */
export function samplePoint(random: Random, outline: Point[], center: Point): Point {
  const index = Math.floor(random.nextFloat(0, outline.length));
  const nextPoint = getCyclicItem(outline, index + 1);
  const edgePoint = interpolatePoint(
    getCyclicItem(outline, index),
    nextPoint,
    random.nextFloat(0, 1),
  );
  return interpolatePoint(center, edgePoint, Math.sqrt(random.nextFloat(0, 0.92)));
}

/** Returns a segment so short that its round stroke caps draw a dot. */
export function createSpeck(random: Random, position: Point): Point[] {
  return [position, movePoint(position, random.nextFloat(0, 360), random.nextFloat(0.1, 0.6))];
}

export function closeContour(points: Point[]): Point[] {
  return [...points, ...points.slice(0, 1)];
}
