import { createSequence, getCyclicItem } from '@/utils/sequence';
import { movePoint, getBounds, type Point } from '../geometry/point';
import { createLinearGradient } from '../gradients';
import { drawGroundShadow, HIGHLIGHT_COLOR } from '../parts/lighting';
import type { DrawingContext, Shape } from '../types';
import { drawAbalone } from './abalone';

const OUTER_RADIUS = 56;
/** The factor by which the radius shrinks in one turn of the spiral. */
const WHORL_RATIO = 0.47;
const TURN_COUNT = 4;

function drawSpiralShell({ random, material }: DrawingContext): Shape[] {
  const { getPrimary, getSecondary, gloss } = material;
  const apertureAngle = random.nextFloat(0, 35);
  const chamberAngle = random.nextItem([15, 18, 20]);
  /** `angle` runs inwards from the aperture; `across` runs from 0 at the inner wall to 1. */
  const getPoint = (angle: number, across: number): Point => {
    const radius = OUTER_RADIUS * WHORL_RATIO ** (angle / 360);
    return movePoint(
      [0, 0],
      apertureAngle + angle,
      radius * (WHORL_RATIO + across * (1 - WHORL_RATIO)),
    );
  };
  const createSeptum = (angle: number): Point[] =>
    createSequence(8, (across) =>
      getPoint(angle + Math.sin(across * Math.PI) * 10 - across * 6, across),
    );
  const createSpiral = (across: number): Point[] =>
    createSequence(140, (fraction) =>
      getPoint(fraction * 360 * TURN_COUNT + Math.sin(across * Math.PI) * 10 - across * 6, across),
    );
  const createStrip = (from: number, to: number): Point[] => [
    ...createSpiral(from),
    ...createSpiral(to).reverse(),
  ];

  const septa = createSequence((360 * TURN_COUNT) / chamberAngle, (_, index) =>
    createSeptum(index * chamberAngle),
  );
  const chambers = septa.slice(1).map((septum, index) => ({
    outline: [...getCyclicItem(septa, index), ...[...septum].reverse()],
    colorIndex: random.nextItem([0, 1, 2, 3]),
  }));
  const { center, height } = getBounds(createSpiral(1));
  const chamberColors = [getPrimary(0.2), getPrimary(-0.12), getSecondary(0), getSecondary(-0.2)];
  const gleam = createLinearGradient(50, [0.1, HIGHLIGHT_COLOR, 0.5], [0.9, HIGHLIGHT_COLOR, 0.05]);
  return [
    ...drawGroundShadow([center[0], center[1] + height / 2 - 1], 40),
    { contours: [createSpiral(1)], fill: getPrimary(-0.3) },
    ...chamberColors.map((fill, colorIndex) => ({
      contours: chambers
        .filter((chamber) => chamber.colorIndex === colorIndex)
        .map((chamber) => chamber.outline),
      fill,
    })),
    { contours: septa, isSmooth: true, stroke: getPrimary(-0.8), strokeWidth: 1.1, opacity: 0.6 },
    { contours: septa, isSmooth: true, stroke: getSecondary(0.7), strokeWidth: 0.45 },
    ...[0.08, 0.17, 0.28].map((width) => ({
      contours: [createStrip(0, width), createStrip(1 - width * 0.7, 1)],
      fill: getPrimary(-1),
      opacity: 0.18,
    })),
    ...[0.18, 0.06].map((halfWidth) => ({
      contours: [createStrip(0.58 - halfWidth, 0.58 + halfWidth)],
      fill: gleam,
      opacity: gloss * 0.7,
    })),
    { contours: [createSpiral(1)], isSmooth: true, stroke: getPrimary(-0.8), strokeWidth: 1.2 },
  ];
}

export function drawShell(context: DrawingContext): Shape[] {
  return context.variant === 'nacre' ? drawAbalone(context) : drawSpiralShell(context);
}
