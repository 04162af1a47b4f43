import { movePoint, type Point } from '../geometry/point';
import { createLinearGradient } from '../gradients';
import { drawGroundShadow, HIGHLIGHT_COLOR } from '../parts/lighting';
import { createSequence } from '../sequence';
import type { DrawingContext, Shape } from '../types';

/** From back to front. */
const BUNDLES = [
  { x: 0, baseY: 0, halfWidth: 12, height: 98 },
  { x: 14, baseY: 2, halfWidth: 10, height: 72 },
  { x: -14, baseY: 3, halfWidth: 11, height: 60 },
  { x: 24, baseY: 5, halfWidth: 7, height: 36 },
  { x: 3, baseY: 8, halfWidth: 12, height: 40 },
  { x: -20, baseY: 8, halfWidth: 8, height: 23 },
];

/** Draws stepped bundles of silky fibres, each with a splintered top. */
export function drawFibrousTower({ random, material }: DrawingContext): Shape[] {
  const { getPrimary, getSecondary } = material;
  const mirror = random.nextSign();
  const body = createLinearGradient(
    0,
    [0, getSecondary(0)],
    [0.28, getPrimary(0.7)],
    [0.7, getSecondary(-0.1)],
    [1, getPrimary(-0.55)],
  );
  const sheen = createLinearGradient(
    84,
    [0.1, HIGHLIGHT_COLOR, 0],
    [0.3, HIGHLIGHT_COLOR, 0.9],
    [0.5, HIGHLIGHT_COLOR, 0],
  );

  const bundles = BUNDLES.flatMap(({ x, baseY, halfWidth, height }): Shape[] => {
    const [length, slope] = [
      height * random.nextFloat(0.88, 1.08),
      random.nextSign() * random.nextFloat(6, 14),
    ];
    const fibres = createSequence(15, (fraction): Point[] => {
      const foot: Point = [
        x * mirror + (fraction * 2 - 1) * halfWidth,
        baseY + Math.sin(fraction * Math.PI) * 2.5,
      ];
      return [foot, movePoint(foot, -90, length + slope * fraction + random.nextOffset(2.6))];
    });
    const outline = [...fibres.map(([foot]) => foot), ...fibres.map(([, tip]) => tip).reverse()];
    const grooves = fibres.map(([, tip]) => [
      tip,
      movePoint(tip, 90, length * random.nextFloat(0.25, 0.85)),
    ]);
    return [
      { contours: [outline], fill: body, stroke: getPrimary(-0.65), strokeWidth: 0.45 },
      { contours: grooves, stroke: getPrimary(-0.7), strokeWidth: 0.25, opacity: 0.55 },
      { contours: [outline], fill: sheen },
    ];
  });
  return [...drawGroundShadow([0, 8], 40), ...bundles];
}
