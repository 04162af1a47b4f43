import { createEllipse, createRing, jitterPoint } from '../geometry/contours';
import {
  getBounds,
  interpolatePoint,
  movePoint,
  rotatePoints,
  scalePoints,
  translatePoints,
  type Point,
} from '../geometry/point';
import { createGlowGradient, createLinearGradient, createRadialGradient } from '../gradients';
import type { Material } from '../material';
import type { Random } from '../random';
import type { DrawingContext, Shape } from '../types';
import { drawGlow, drawGroundShadow, HIGHLIGHT_COLOR, HIGHLIGHT_GRADIENT } from './lighting';

/** Replaces each corner with two (Chaikin's algorithm). */
function cutCorners(points: Point[], fraction: number): Point[] {
  return points.flatMap((point, index) =>
    [fraction, 1 - fraction].map((position) =>
      interpolatePoint(point, points[(index + 1) % points.length], position),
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

/** Returns a crescent that follows `outline` between two directions, in degrees. */
function createCrescent(
  outline: Point[],
  [startAngle, endAngle]: [number, number],
  scale: number,
  thickness: number,
): Point[] {
  const getAngle = ([x, y]: Point): number => (Math.atan2(y, x) * 180) / Math.PI;
  const arc = outline
    .filter((point) => getAngle(point) > startAngle && getAngle(point) < endAngle)
    .sort((first, second) => getAngle(first) - getAngle(second));
  const innerArc = arc.map((point, index) =>
    interpolatePoint(
      [0, 0],
      point,
      scale - thickness * Math.sin((Math.PI * index) / (arc.length - 0.99)) ** 0.6,
    ),
  );
  return [...scalePoints(arc, [0, 0], scale), ...innerArc.reverse()];
}

function drawPolish({ getPrimary, gloss, clarity, isPale }: Material, outline: Point[]): Shape[] {
  const shade = getPrimary(isPale ? -0.7 : -1);
  const shading = createRadialGradient(
    [0.4, 0.33],
    0.72,
    [0.3, shade, 0],
    [0.68, shade, 0.3],
    [0.92, shade, 0.74],
    [1, shade, 0.8],
  );
  const reflection = createLinearGradient(40, [0.25, HIGHLIGHT_COLOR], [0.85, HIGHLIGHT_COLOR, 0]);
  return [
    {
      contours: [outline],
      isSmooth: true,
      fill: shading,
      stroke: getPrimary(-0.6),
      strokeWidth: 0.5,
    },
    {
      ...drawGlow(
        createGlowGradient(getPrimary(0.4)),
        rotatePoints(createEllipse([0, 30], 38, 17), -28),
        0.2 + clarity * 0.5,
      ),
      clip: outline,
    },
    {
      ...drawGlow(HIGHLIGHT_GRADIENT, rotatePoints(createEllipse([0, -24], 36, 19), -32), 0.3),
      clip: outline,
    },
    {
      contours: [createCrescent(outline, [-180, -30], 0.93, 0.42)],
      isSmooth: true,
      fill: reflection,
      opacity: gloss * 0.17,
    },
    {
      contours: [createCrescent(outline, [-164, -88], 0.87, 0.11)],
      isSmooth: true,
      fill: reflection,
      opacity: gloss,
    },
    {
      contours: [createCrescent(outline, [-8, 84], 0.965, 0.04)],
      isSmooth: true,
      fill: getPrimary(0.8),
      opacity: 0.3,
    },
  ];
}

/** Scales and rotates a stone's shapes, then moves them so that the stone is centred on `center`. */
function placeShapes(
  shapes: Shape[],
  outline: Point[],
  placePoints: (points: Point[]) => Point[],
  scale: number,
): Shape[] {
  const clip = placePoints(outline);
  return shapes.map((shape) => ({
    ...shape,
    contours: shape.contours.map(placePoints),
    strokeWidth: shape.strokeWidth && shape.strokeWidth * Math.sqrt(scale),
    clip: shape.clip && clip,
  }));
}

/** Draws a tumbled stone that bears `pattern`, and often a smaller one in front of it. */
export function drawPolishedStones(
  { random, material }: DrawingContext,
  pattern: Shape[],
): Shape[] {
  const side = random.nextSign();
  const placements = [
    { scale: 1, base: [0, 0] as Point, patternAngle: 0 },
    { scale: random.nextFloat(0.32, 0.42), base: [side * 37, 7] as Point, patternAngle: 130 },
  ].slice(0, random.nextItem([1, 2, 2]));

  return placements.flatMap(({ scale, base, patternAngle }) => {
    const outline = createTumbledOutline(random);
    const { center, width, height } = getBounds(outline);
    const offset = movePoint(base, -90, (center[1] + height / 2 - 2) * scale);
    const shapes: Shape[] = [
      { contours: [outline], isSmooth: true, fill: material.getPrimary(0) },
      ...pattern.map((shape) => ({
        ...shape,
        contours: shape.contours.map((contour) => rotatePoints(contour, patternAngle)),
        clip: outline,
      })),
      ...drawPolish(material, outline),
    ];
    return [
      ...drawGroundShadow(base, width * scale * 0.52),
      ...placeShapes(
        shapes,
        outline,
        (points) => translatePoints(scalePoints(points, [0, 0], scale), offset),
        scale,
      ),
    ];
  });
}
