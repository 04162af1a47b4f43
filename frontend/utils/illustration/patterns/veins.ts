import type { Random } from '@/utils/random';
import { createSequence } from '@/utils/sequence';
import { roughenLine } from '../geometry/contours';
import { movePoint, type Point } from '../geometry/point';
import type { DrawingContext, Shape } from '../types';
import { createPatches, drawMottling, drawSpecks } from './grains';
import { curvePoints, PATTERN_RADIUS, scatterPoints } from './surface';

/** Returns a ribbon of uneven width along `line`. */
function thickenLine(random: Random, line: Point[], maxWidth: number): Point[] {
  const farEdge = line.map((point) =>
    movePoint(point, 50, 0.25 + maxWidth * random.nextFloat(0, 1) ** 3),
  );
  return [...line, ...farEdge.reverse()];
}

export function drawVeins(context: DrawingContext): Shape[] {
  const { random, material } = context;
  const phase = random.nextFloat(0, 360);
  const veins = createSequence(5, (fraction) => {
    const angle = phase + fraction * 290;
    const ends = [angle, angle + random.nextFloat(115, 175)].map((direction) =>
      movePoint([0, 0], direction, PATTERN_RADIUS),
    );
    return curvePoints(roughenLine(random, roughenLine(random, ends, 17), 4.5, 3));
  });
  const hairlines = createSequence(34, () => {
    const start = random.nextItem(random.nextItem(veins));
    const end = movePoint(start, random.nextFloat(0, 360), random.nextFloat(10, 28));
    return roughenLine(random, [start, end], 5, 3);
  });
  const color = material.getSecondary(0);
  return [
    ...drawMottling(context),
    { contours: veins, stroke: color, strokeWidth: 5, opacity: 0.13 },
    { contours: hairlines, stroke: color, strokeWidth: 0.4, opacity: 0.6 },
    {
      contours: veins.map((vein) => thickenLine(random, vein, 2.4)),
      fill: color,
      stroke: color,
      strokeWidth: 0.45,
      opacity: 0.9,
    },
    drawSpecks(random, 30, color, 0.7),
  ];
}

/** Returns a crooked stem with shorter sprigs along both sides, `depth` levels deep. */
function createFrond(
  random: Random,
  start: Point,
  angle: number,
  length: number,
  depth: number,
): Point[][] {
  const stem = roughenLine(
    random,
    [start, movePoint(start, angle, length)],
    length * 0.13,
    depth + 1,
  );
  if (depth === 0) return [stem];
  const sprigs = stem.slice(1).flatMap((point, index) => {
    const direction = angle + (index % 2 === 0 ? 1 : -1) * random.nextFloat(25, 65);
    return createFrond(random, point, direction, length * random.nextFloat(0.2, 0.42), depth - 1);
  });
  return [stem, ...sprigs];
}

export function drawDendrites({ random, material }: DrawingContext): Shape[] {
  const createFronds = (): Point[][] =>
    scatterPoints(random, 6).flatMap(([x, y]) =>
      createFrond(
        random,
        [x * 0.8, y * 0.6 + 18],
        -90 + x + random.nextOffset(35),
        random.nextFloat(24, 40),
        2,
      ),
    );
  const color = material.getSecondary(0);
  return [
    { contours: createPatches(random, 8, 18), isSmooth: true, fill: color, opacity: 0.12 },
    { contours: createFronds(), stroke: color, strokeWidth: 2.2, opacity: 0.24 },
    { contours: createFronds(), stroke: color, strokeWidth: 0.85, opacity: 0.92 },
  ];
}
