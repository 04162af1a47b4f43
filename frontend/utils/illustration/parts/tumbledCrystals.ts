import type { Random } from '@/utils/random';
import { getCyclicItem } from '@/utils/sequence';
import { createRing, jitterPoint } from '../geometry/contours';
import {
  getBounds,
  interpolatePoint,
  movePoint,
  rotatePoints,
  type Point,
} from '../geometry/point';
import type { DrawingContext, Shape } from '../types';
import { drawGroundShadow } from './lighting';
import { drawPolish } from './polish';

/** Strokes thinner than this would be invisible on the smaller crystal. */
const MIN_SMALL_CRYSTAL_STROKE_WIDTH = 0.8;

/** Replaces each corner with two (Chaikin's algorithm). */
function cutCorners(points: Point[], fraction: number): Point[] {
  return points.flatMap((point, index) =>
    [fraction, 1 - fraction].map((position) =>
      interpolatePoint(point, getCyclicItem(points, index + 1), position),
    ),
  );
}

/** Returns a rounded polygon that runs clockwise from its level bottom edge. */
function createTumbledOutline(random: Random): Point[] {
  const cornerCount = random.nextItem([5, 5, 6]);
  const flattening = random.nextFloat(0.8, 0.96);
  const skew = random.nextOffset(0.2);
  const corners = createRing(cornerCount, (angle, index): Point => {
    const irregularity = index < 2 ? 0.1 : 1;
    const direction = 90 - 180 / cornerCount + angle + random.nextOffset(20) * irregularity;
    const [x, y] = movePoint([0, 0], direction, 50 + random.nextOffset(6) * irregularity);
    return [x + y * skew, Math.min(y, 38) * flattening];
  });
  const bevelledCorners = cutCorners(corners, 0.17).map((corner) =>
    jitterPoint(random, corner, 1.3),
  );
  return cutCorners(cutCorners(bevelledCorners, 0.25), 0.25);
}

/** Returns the point at which `outline` touches the ground. */
function getBase(outline: Point[]): Point {
  const { center, height } = getBounds(outline);
  return [0, center[1] + height / 2 - 2];
}

function drawTumbledCrystal(
  { material }: DrawingContext,
  outline: Point[],
  pattern: Shape[],
): Shape[] {
  return [
    ...drawGroundShadow(getBase(outline), getBounds(outline).width * 0.52),
    { contours: [outline], isSmooth: true, fill: material.getPrimary(0) },
    ...pattern.map((shape) => ({ ...shape, clip: outline })),
    ...drawPolish(material, outline),
  ];
}

/** Draws a crystal at full size, with `pattern` turned, then shrinks it so that it rests at `base`. */
function drawSmallCrystal(context: DrawingContext, base: Point, pattern: Shape[]): Shape[] {
  const outline = createTumbledOutline(context.random);
  const scale = context.random.nextFloat(0.32, 0.42);
  const center = movePoint(base, -90, getBase(outline)[1] * scale);
  const placePoints = (points: Point[]): Point[] =>
    points.map((point) => [center[0] + point[0] * scale, center[1] + point[1] * scale]);
  const turnedPattern = pattern
    .filter(({ fill, strokeWidth = 0 }) => fill || strokeWidth >= MIN_SMALL_CRYSTAL_STROKE_WIDTH)
    .map((shape) => ({
      ...shape,
      contours: shape.contours.map((points) => rotatePoints(points, 130)),
    }));
  const clip = placePoints(outline);
  return drawTumbledCrystal(context, outline, turnedPattern).map((shape) => ({
    ...shape,
    contours: shape.contours.map(placePoints),
    strokeWidth: shape.strokeWidth && shape.strokeWidth * 0.55,
    clip: shape.clip && clip,
  }));
}

/** Draws a tumbled crystal that bears `pattern`, and often a smaller one in front of it. */
export function drawTumbledCrystals(context: DrawingContext, pattern: Shape[]): Shape[] {
  const outline = createTumbledOutline(context.random);
  const largeCrystal = drawTumbledCrystal(context, outline, pattern);
  const smallCrystalSide = context.random.nextItem([-1, 0, 1]);
  if (smallCrystalSide === 0) return largeCrystal;

  const smallCrystalBase: Point = [smallCrystalSide * 35, getBase(outline)[1] + 7];
  return [...largeCrystal, ...drawSmallCrystal(context, smallCrystalBase, pattern)];
}
