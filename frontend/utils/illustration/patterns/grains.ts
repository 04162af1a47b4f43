import type { Random } from '@/utils/random';
import { createSequence } from '@/utils/sequence';
import {
  closeContour,
  createBlob,
  createEllipse,
  createRing,
  createSpeck,
  jitterPoint,
  roughenLine,
} from '../geometry/contours';
import { movePoint, rotatePoints, type Point } from '../geometry/point';
import { createGlowGradient, createLinearGradient } from '../gradients';
import { createSparkle, drawGlow } from '../parts/lighting';
import type { DrawingContext, Shape } from '../types';
import { curvePoints, scatterPoints } from './surface';

export function createPatches(random: Random, count: number, maxRadius: number): Point[][] {
  return scatterPoints(random, count).map((center) => {
    const radius = maxRadius * random.nextFloat(0.5, 1) ** 2;
    const blob = closeContour(createBlob(random, center, radius, 6));
    return curvePoints(roughenLine(random, blob, radius * 0.3, radius > 6 ? 2 : 1));
  });
}

export function drawSpecks(random: Random, count: number, color: string, diameter: number): Shape {
  const contours = curvePoints(scatterPoints(random, count)).map((position) =>
    createSpeck(random, position),
  );
  return { contours, stroke: color, strokeWidth: diameter, opacity: 0.6 };
}

/** Soft, uneven colour that underlies most other patterns. */
export function drawMottling({ random, material }: DrawingContext): Shape[] {
  return [
    {
      contours: createPatches(random, 7, 24),
      isSmooth: true,
      fill: material.getPrimary(-0.4),
      opacity: 0.17,
    },
    {
      contours: createPatches(random, 7, 22),
      isSmooth: true,
      fill: material.getPrimary(0.4),
      opacity: 0.17,
    },
  ];
}

export function drawClouds({ random, material }: DrawingContext): Shape[] {
  const { getSecondary, getPrimary } = material;
  const cloud = createGlowGradient(getSecondary(0));
  const angle = random.nextOffset(50);
  const createWisps = (): Point[][] =>
    createPatches(random, 5, 22).map((patch) =>
      rotatePoints(
        patch.map(([x, y]) => [x * 1.7, y * 0.7]),
        angle,
      ),
    );
  const wisp = createLinearGradient(angle, [0.2, getSecondary(0), 0], [0.8, getSecondary(0), 0.4]);
  return [
    ...scatterPoints(random, 3).map(([x, y]) =>
      drawGlow(
        cloud,
        rotatePoints(createEllipse([x * 0.6, y * 0.6], 44, random.nextFloat(10, 22)), angle),
        0.55,
      ),
    ),
    { contours: createWisps(), isSmooth: true, fill: wisp },
    { contours: createWisps(), isSmooth: true, fill: getPrimary(-0.4), opacity: 0.13 },
    { ...drawSpecks(random, 50, getSecondary(0.2), 0.45), opacity: 0.4 },
  ];
}

export function drawSpots(context: DrawingContext): Shape[] {
  const { random, material } = context;
  const spots = createPatches(random, 38, random.nextFloat(3.5, 6));
  const satellites = createSequence(130, () =>
    createSpeck(random, jitterPoint(random, random.nextItem(random.nextItem(spots)), 6)),
  );
  return [
    ...drawMottling(context),
    { ...drawSpecks(random, 110, material.getPrimary(-0.45), 1.5), opacity: 0.3 },
    { contours: spots, stroke: material.getSecondary(0), strokeWidth: 2.2, opacity: 0.16 },
    { contours: spots, fill: material.getSecondary(0), opacity: 0.88 },
    { contours: satellites, stroke: material.getSecondary(0.1), strokeWidth: 0.9, opacity: 0.8 },
    drawSpecks(random, 110, material.getPrimary(0.5), 0.45),
  ];
}

export function drawGlitter(context: DrawingContext): Shape[] {
  const { random, material } = context;
  const sparkles = scatterPoints(random, 16).map((center) =>
    createSparkle(center, random.nextFloat(1.2, 3)),
  );
  return [
    ...drawMottling(context),
    drawSpecks(random, 220, material.getSecondary(0.1), 0.6),
    drawSpecks(random, 90, material.getSecondary(0.5), 1),
    { contours: sparkles, fill: material.getSecondary(0.9) },
  ];
}

export function drawOrbicules(context: DrawingContext): Shape[] {
  const { getPrimary, getSecondary } = context.material;
  const orbs = scatterPoints(context.random, 46).map((center) => ({
    center,
    radius: context.random.nextFloat(3, 8.5),
  }));
  const rings = [
    { scale: 1.25, fill: getPrimary(-0.3) },
    { scale: 1, fill: getPrimary(0.4) },
    { scale: 0.7, fill: getSecondary(0) },
    { scale: 0.3, fill: getPrimary(-0.35) },
  ];
  return [
    ...drawMottling(context),
    ...rings.map(({ scale, fill }) => ({
      contours: orbs.map(({ center, radius }) =>
        curvePoints(createEllipse(center, radius * scale)),
      ),
      isSmooth: true,
      fill,
      opacity: 0.75,
    })),
  ];
}

export function drawSpherulites({ random, material }: DrawingContext): Shape[] {
  const lobes = scatterPoints(random, 28).flatMap((center) => {
    const radius = random.nextFloat(3, 9.5);
    return createRing(8, (angle) => {
      const direction = angle + random.nextOffset(14);
      const length = radius * random.nextFloat(0.5, 1.1);
      const tips = [-24, -8, 8, 24].map((spread) =>
        movePoint(center, direction + spread, length * random.nextFloat(0.65, 1.1)),
      );
      return curvePoints([movePoint(center, direction, 0.5), ...tips]);
    });
  });
  return [
    { contours: lobes, fill: material.getSecondary(0), opacity: 0.9 },
    drawSpecks(random, 60, material.getSecondary(0), 0.8),
  ];
}
