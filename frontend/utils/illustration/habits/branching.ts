import type { Random } from '@/utils/random';
import { createSequence } from '@/utils/sequence';
import { jitterPoint, roughenLine } from '../geometry/contours';
import { interpolatePoint, movePoint, translatePoints, type Point } from '../geometry/point';
import { drawHostRock } from '../parts/hostRock';
import type { DrawingContext, Shape } from '../types';

const MAX_DEPTH = 4;

/** Ever narrower and lighter strokes, shifted towards the light, make a branch look round. */
const STROKE_PASSES = [
  { widthScale: 1, tone: -0.9 },
  { widthScale: 0.8, tone: -0.3 },
  { widthScale: 0.52, tone: 0.15 },
  { widthScale: 0.16, tone: 0.9 },
];

interface Branch {
  line: Point[];
  /** The number of forks between this branch and its furthest tip. */
  depth: number;
}

interface Stem {
  start: Point;
  angle: number;
  length: number;
  depth: number;
}

/** Returns a stem and, recursively, the two shorter branches that it forks into. */
function createBranches(random: Random, { start, angle, length, depth }: Stem): Branch[] {
  const end = movePoint(start, angle, length * random.nextFloat(0.7, 1.25));
  const bend = jitterPoint(random, interpolatePoint(start, end, 0.5), length * 0.17);
  const forkSigns = depth === 0 ? [] : [-1, 1];
  return [
    { line: [start, bend, end], depth },
    ...forkSigns.flatMap((sign) =>
      createBranches(random, {
        start: end,
        angle: angle + sign * random.nextFloat(14, 38),
        length: length * 0.82,
        depth: Math.max(0, depth - random.nextItem([1, 1, 1, 2])),
      }),
    ),
  ];
}

function getBranchLines(branches: Branch[], depth: number): Point[][] {
  return branches.filter((branch) => branch.depth === depth).map((branch) => branch.line);
}

export function drawBranching(context: DrawingContext): Shape[] {
  const { random, material } = context;
  const smoothBranches = [-1, 1, 0].flatMap((side) =>
    createBranches(random, {
      start: [side * 5, 2],
      angle: -90 + side * 38 + random.nextOffset(7),
      length: side === 0 ? 22 : 16,
      depth: MAX_DEPTH - Math.abs(side),
    }),
  );
  const branches = material.isMetallic
    ? smoothBranches.map(({ line, depth }) => ({ line: roughenLine(random, line, 3), depth }))
    : smoothBranches;
  const strokes = STROKE_PASSES.flatMap(({ widthScale, tone }) =>
    createSequence(MAX_DEPTH + 1, (_, depth): Shape => {
      const width = 4 + depth * 1.3;
      const shift = (widthScale - 1) * width * 0.24;
      return {
        contours: getBranchLines(branches, depth).map((line) =>
          translatePoints(line, [shift, shift * 0.6]),
        ),
        isSmooth: !material.isMetallic,
        stroke: material.getPrimary(tone * material.contrast),
        strokeWidth: width * widthScale,
      };
    }),
  );
  return [...drawHostRock(context, 28), ...strokes];
}
