import { createSequence } from '@/utils/sequence';
import { createEllipse, jitterPoint } from '../geometry/contours';
import { movePoint, rotatePoints, translatePoints, type Point } from '../geometry/point';
import { createRadialGradient } from '../gradients';
import type { Material } from '../material';
import { drawHostRock } from '../parts/hostRock';
import { drawGroundShadow, HIGHLIGHT_COLOR } from '../parts/lighting';
import type { DrawingContext, Gradient, Shape } from '../types';

interface Globule {
  center: Point;
  radius: number;
}

/** From back to front. */
const ROWS = [
  { y: -46, halfSpan: 11, count: 2, radius: 15 },
  { y: -31, halfSpan: 25, count: 3, radius: 15.5 },
  { y: -24, halfSpan: 34, count: 4, radius: 8 },
  { y: -12, halfSpan: 31, count: 4, radius: 13.5 },
  { y: -1, halfSpan: 33, count: 6, radius: 8 },
  { y: 6, halfSpan: 20, count: 4, radius: 5 },
];

function createGlobuleGradient({ getPrimary, getSecondary, contrast }: Material): Gradient {
  return createRadialGradient(
    [0.37, 0.3],
    0.72,
    [0, getSecondary(0.3)],
    [0.36, getPrimary(0.1)],
    [0.8, getPrimary(-contrast * 0.9)],
    [1, getPrimary(-0.1)],
  );
}

function drawGlobules(material: Material, globules: Globule[], fill: Gradient): Shape[] {
  const highlights = globules.map(({ center, radius }) =>
    translatePoints(
      rotatePoints(createEllipse([0, -radius * 0.58], radius * 0.24, radius * 0.11), -35),
      center,
    ),
  );
  return [
    ...globules.map(({ center, radius }) => ({
      contours: [createEllipse(center, radius, radius * 0.96)],
      isSmooth: true,
      fill,
      stroke: material.getPrimary(-0.6),
      strokeWidth: 0.3,
    })),
    { contours: highlights, isSmooth: true, fill: HIGHLIGHT_COLOR, opacity: material.gloss * 0.75 },
  ];
}

function drawLooseSpheres({ material }: DrawingContext): Shape[] {
  const fill = createGlobuleGradient(material);
  const spheres: Globule[] = [
    { center: [26, -22], radius: 19 },
    { center: [-10, -27], radius: 31 },
    { center: [20, 0], radius: 12 },
  ];
  return spheres.flatMap((sphere) => [
    ...drawGroundShadow(movePoint(sphere.center, 90, sphere.radius * 0.92), sphere.radius * 0.9),
    ...drawGlobules(material, [sphere], fill),
  ]);
}

export function drawBotryoidal(context: DrawingContext): Shape[] {
  const { random, material, variant } = context;
  if (variant === 'spheres') return drawLooseSpheres(context);

  const fill = createGlobuleGradient(material);
  const lean = random.nextOffset(0.25);
  const rows = ROWS.flatMap(({ y, halfSpan, count, radius }) => {
    const globules = createSequence(count, (fraction) => ({
      center: jitterPoint(
        random,
        [(fraction * 2 - 1) * halfSpan + y * lean, y + Math.sin(fraction * Math.PI) * 3],
        3,
      ),
      radius: radius * random.nextFloat(0.78, 1.22),
    }));
    return drawGlobules(material, globules, fill);
  });
  return [...drawHostRock(context, 44), ...rows];
}
