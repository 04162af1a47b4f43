import { createSequence } from '@/utils/sequence';
import { createRing, jitterPoint } from '../geometry/contours';
import { interpolatePoint, rotatePoints, translatePoints, type Point } from '../geometry/point';
import { createRadialGradient } from '../gradients';
import { drawHostRock } from '../parts/hostRock';
import type { DrawingContext, Shape } from '../types';

/** From the outermost to the innermost. */
const WHORLS = [
  { petalCount: 7, radius: 45 },
  { petalCount: 6, radius: 35 },
  { petalCount: 5, radius: 25 },
  { petalCount: 4, radius: 16 },
  { petalCount: 3, radius: 8 },
];

export function drawRosette(context: DrawingContext): Shape[] {
  const { random, material } = context;
  const { getPrimary, getSecondary, contrast } = material;
  const lean = random.nextOffset(0.16);
  const fill = createRadialGradient(
    [0.53, 0.55],
    0.56,
    [0.45, getPrimary(-contrast - 0.3)],
    [0.74, getPrimary(-0.08)],
    [1, getPrimary(0.45)],
  );

  const whorls = WHORLS.flatMap(({ petalCount, radius }): Shape[] => {
    const center: Point = [(45 - radius) * lean, -37 + radius * 0.2];
    const phase = random.nextFloat(0, 360);
    const rims = createRing(petalCount, (angle) => {
      const reach = radius * random.nextFloat(0.9, 1.1);
      const twist = random.nextFloat(0.04, 0.2);
      const arc = createSequence(11, (fraction): Point => {
        const across = fraction * 2 - 1;
        const point: Point = [
          reach * (1 - 0.3 * across ** 2 + twist * across),
          (across * radius * 3.7) / petalCount,
        ];
        return jitterPoint(random, point, 0.55);
      });
      const rim = rotatePoints(arc, phase + angle + random.nextOffset(8));
      return translatePoints(
        rim.map(([x, y]) => [x, y * 0.84]),
        center,
      );
    });
    return [0, 1].flatMap((parity): Shape[] => {
      const layerRims = rims.filter((_, index) => index % 2 === parity);
      const ribs = layerRims
        .flat()
        .map((point) => [point, interpolatePoint(point, center, random.nextFloat(0.08, 0.3))]);
      return [
        {
          contours: layerRims.map((rim) => [center, ...rim]),
          fill,
          stroke: getPrimary(-0.6),
          strokeWidth: 0.4,
        },
        { contours: ribs, stroke: getPrimary(-0.7), strokeWidth: 0.25, opacity: 0.45 },
        {
          contours: layerRims.map((rim) => translatePoints(rim, [0.15, 0.35])),
          stroke: getPrimary(-0.65),
          strokeWidth: 2.1,
        },
        { contours: layerRims, stroke: getSecondary(0.4), strokeWidth: 1.1 },
      ];
    });
  });
  return [...drawHostRock(context, 36), ...whorls];
}
