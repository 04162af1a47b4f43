import { createSequence } from '@/utils/sequence';
import { createEllipse } from '../geometry/contours';
import { movePoint, type Point } from '../geometry/point';
import { createGlowGradient, createRadialGradient } from '../gradients';
import { drawHostRock } from '../parts/hostRock';
import { drawGlow } from '../parts/lighting';
import type { DrawingContext, Shape } from '../types';

/** From back to front. Nearer needles point at the viewer, so they look shorter and wider. */
const NEEDLE_LAYERS = [
  { count: 46, lengthScale: 0.94, halfWidth: 1.1, tone: -0.42 },
  { count: 28, lengthScale: 1, halfWidth: 1.4, tone: -0.1 },
  { count: 20, lengthScale: 0.68, halfWidth: 1.5, tone: 0.08 },
  { count: 13, lengthScale: 0.38, halfWidth: 1.5, tone: 0.24 },
];

function drawSpray(
  { random, material }: DrawingContext,
  origin: Point,
  direction: number,
  radius: number,
): Shape[] {
  const { getPrimary, getSecondary } = material;
  const spread = random.nextFloat(105, 140);
  const layers = NEEDLE_LAYERS.flatMap(({ count, lengthScale, halfWidth, tone }): Shape[] => {
    const needles = createSequence(Math.round((count * (radius + 20)) / 85), (fraction) => {
      const deviation = (fraction - 0.5) * spread + random.nextOffset(3);
      const angle = direction + deviation;
      const length =
        radius * lengthScale * random.nextFloat(0.74, 1.05) * (1 - (deviation / 135) ** 2);
      const shoulder = movePoint(origin, angle, length * 0.86);
      return [
        origin,
        movePoint(shoulder, angle - 90, halfWidth),
        movePoint(origin, angle, length),
        movePoint(shoulder, angle + 90, halfWidth),
      ];
    });
    const litSide = createRadialGradient(
      [0.5, 1],
      1,
      [0.1, getSecondary(tone)],
      [0.55, getPrimary(tone + 0.2)],
      [1, getPrimary(tone + 0.65)],
    );
    return [
      {
        contours: needles,
        fill: getPrimary(tone - 0.15),
        stroke: getPrimary(tone - 0.6),
        strokeWidth: 0.25,
      },
      { contours: needles.map((needle) => needle.slice(0, 3)), fill: litSide },
    ];
  });
  return [
    ...layers,
    drawGlow(createGlowGradient(getPrimary(-0.7)), createEllipse(origin, radius * 0.13), 0.7),
  ];
}

export function drawAcicular(context: DrawingContext): Shape[] {
  const side = context.random.nextSign();
  return [
    ...drawHostRock(context, 36),
    ...drawSpray(context, [-4 * side, 1], -90 - side * context.random.nextFloat(0, 10), 68),
    ...drawSpray(context, [17 * side, 6], -90 + side * 28, 30),
  ];
}
