import { createSequence } from '@/utils/sequence';
import { movePoint, scalePoints, type Point } from '../geometry/point';
import { createLinearGradient } from '../gradients';
import { drawGroundShadow, HIGHLIGHT_COLOR } from '../parts/lighting';
import type { DrawingContext, Shape } from '../types';

/** From back to front. */
const BUNDLES = [
  { x: 0, baseY: 0, halfWidth: 10, height: 88 },
  { x: 15, baseY: 1, halfWidth: 8, height: 74 },
  { x: -14, baseY: 2, halfWidth: 9, height: 72 },
  { x: 26, baseY: 3, halfWidth: 6, height: 48 },
  { x: -25, baseY: 4, halfWidth: 6, height: 52 },
  { x: 4, baseY: 6, halfWidth: 11, height: 56 },
  { x: -12, baseY: 7, halfWidth: 7, height: 34 },
];

/** Draws stepped bundles of silky fibres, each with a splintered top. */
export function drawFibreBundles({ random, material }: DrawingContext): Shape[] {
  const { getPrimary, getSecondary } = material;
  const direction = -90 + random.nextSign() * random.nextFloat(10, 18);
  const body = createLinearGradient(
    90,
    [0, getPrimary(0.2)],
    [0.2, getSecondary(-0.15)],
    [0.4, getPrimary(1)],
    [0.62, getSecondary(-0.2)],
    [0.8, getPrimary(0.3)],
    [1, getPrimary(-0.4)],
  );

  const bundles = BUNDLES.flatMap(({ x, baseY, halfWidth, height }): Shape[] => {
    const length = height * random.nextFloat(0.9, 1.08);
    const slope = x > 0 ? -14 : 14;
    const fibres = createSequence(halfWidth * 2, (fraction, index): [Point, Point] => {
      const foot: Point = [x + (fraction * 2 - 1) * halfWidth, baseY + random.nextOffset(0.5)];
      const splinterLength = (index % 2) * random.nextFloat(0, 5);
      return [foot, movePoint(foot, direction, length + slope * (fraction - 0.5) + splinterLength)];
    });
    const outline = [...fibres.map(([foot]) => foot), ...fibres.map(([, tip]) => tip).reverse()];
    const createStreaks = (): Point[][] =>
      fibres.map((fibre) => scalePoints(fibre, random.nextItem(fibre), random.nextFloat(0.3, 1)));
    return [
      { contours: [outline], fill: body, stroke: getPrimary(-0.7), strokeWidth: 0.4 },
      { contours: createStreaks(), stroke: HIGHLIGHT_COLOR, strokeWidth: 0.6, opacity: 0.6 },
      { contours: createStreaks(), stroke: getPrimary(-0.7), strokeWidth: 0.2, opacity: 0.5 },
    ];
  });
  return [...drawGroundShadow([0, 5], 42), ...bundles];
}
