import { createSequence } from '@/utils/sequence';
import type { ColorRamp } from '../color';
import { createEllipse } from '../geometry/contours';
import { rotatePoints, translatePoints, type Point } from '../geometry/point';
import { createLinearGradient } from '../gradients';
import { drawGroundShadow } from '../parts/lighting';
import type { DrawingContext, Shape } from '../types';

// The right half of each symmetrical outline, from top to bottom. A repeated point is a corner.
// prettier-ignore
const HALF_OUTLINES = {
  toothCrown: [[0, -60], [9, -46], [19, -18], [27, 8], [40, 22], [40, 22], [18, 18], [0, 2]],
  toothRoot: [[0, -4], [34, 12], [45, 28], [40, 44], [26, 44], [12, 28]],
  trilobiteHead: [[14, -48], [31, -36], [36, -16], [37, 6], [37, 6], [29, -20], [20, -21]],
  trilobiteSegment: [[8, -3], [24, -3], [30, 2], [30, 8], [30, 8], [23, 3], [8, 3]],
  cone: [[0, -66], [6, -46], [11, -10], [13, 48], [13, 48], [7, 52]],
} satisfies Record<string, Point[]>;

function mirrorOutline(half: Point[], widthScale = 1): Point[] {
  const right = half.map(([x, y]): Point => [x * widthScale, y]);
  return [...right, ...right.map(([x, y]): Point => [-x, y]).reverse()];
}

/** Draws `contours` as one rounded form lit from the left. */
function drawRelief(getColor: ColorRamp, ...contours: Point[][]): Shape {
  const fill = createLinearGradient(
    8,
    [0, getColor(0)],
    [0.36, getColor(0.55)],
    [0.56, getColor(-0.05)],
    [1, getColor(-0.5)],
  );
  return { contours, isSmooth: true, fill, stroke: getColor(-0.85), strokeWidth: 0.6 };
}

export function drawSharkTooth({ random, material }: DrawingContext): Shape[] {
  const enamelLines = createSequence(11, (fraction): Point[] => {
    const x = fraction * 44 - 22;
    return [
      [x, 5 + Math.abs(x) * 0.5],
      [x * 0.5, Math.abs(x) - random.nextFloat(25, 48)],
    ];
  });
  return [
    ...drawGroundShadow([0, 42], 48),
    drawRelief(material.getSecondary, mirrorOutline(HALF_OUTLINES.toothRoot)),
    drawRelief(material.getPrimary, mirrorOutline(HALF_OUTLINES.toothCrown)),
    { contours: enamelLines, stroke: material.getPrimary(0.9), strokeWidth: 0.3, opacity: 0.45 },
  ];
}

export function drawTrilobite({ material }: DrawingContext): Shape[] {
  const { getPrimary, getSecondary } = material;
  const rows = createSequence(11, (fraction) => ({
    y: fraction * 55 - 19,
    widthScale: 1 - 0.6 * fraction ** 2.4,
  }));
  const segments = rows.map(({ y, widthScale }) =>
    translatePoints(mirrorOutline(HALF_OUTLINES.trilobiteSegment, widthScale), [0, y]),
  );
  return [
    ...drawGroundShadow([0, 45], 32),
    drawRelief(getPrimary, createEllipse([0, 37], 12, 9)),
    drawRelief(getPrimary, ...segments),
    drawRelief(getPrimary, mirrorOutline(HALF_OUTLINES.trilobiteHead)),
    drawRelief(
      getPrimary,
      createEllipse([0, -33], 10, 11.5),
      ...rows.map(({ y, widthScale }) => createEllipse([0, y], 9 * widthScale, 2.9)),
    ),
    drawRelief(getSecondary, ...[-18, 18].map((x) => createEllipse([x, -31], 2.6, 4))),
  ];
}

/** Draws the tapering, chambered shell of a belemnite or an orthocone. */
export function drawConicalShell({ material }: DrawingContext): Shape[] {
  const { getPrimary, getSecondary } = material;
  const tiltPoints = (points: Point[]): Point[] => rotatePoints(points, 52);
  const septa = createSequence(9, (fraction) => {
    const [halfWidth, y] = [10.2 + fraction * 2.2, fraction * 52 - 10];
    return tiltPoints([
      [-halfWidth, y],
      [0, y + 5],
      [halfWidth, y],
    ]);
  });
  // Ever narrower and lighter copies shade the cone across its tilted axis.
  const shadingLayers = createSequence(10, (fraction) => ({
    contours: [tiltPoints(mirrorOutline(HALF_OUTLINES.cone, 1 - fraction * 0.88))],
    isSmooth: true,
    fill: getPrimary(fraction - 0.5),
  }));
  return [
    ...drawGroundShadow([-14, 40], 44),
    ...shadingLayers,
    { contours: septa, isSmooth: true, stroke: getSecondary(0.2), strokeWidth: 0.8 },
  ];
}
