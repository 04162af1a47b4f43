import { createColorRamp } from '../color';
import {
  closeContour,
  createBlob,
  createEllipse,
  createRing,
  createSpeck,
  roughenLine,
  samplePoint,
} from '../geometry/contours';
import { interpolatePoint, movePoint, translatePoints, type Point } from '../geometry/point';
import { createLinearGradient } from '../gradients';
import { createSequence } from '../sequence';
import type { DrawingContext, Shape } from '../types';
import { drawGroundShadow, drawShadow } from './lighting';

export const getRockColor = createColorRamp('#B3A898');
const getDarkRockColor = createColorRamp('#8A8177');

const CORNER_COUNT = 18;
/** The ratio of depth to width of a horizontal circle as the camera sees it. */
const FORESHORTENING = 0.32;

/** Draws a slab of matrix whose top surface is centred on the origin. */
export function drawHostRock({ random, material }: DrawingContext, radius: number): Shape[] {
  const getColor = material.isPale ? getDarkRockColor : getRockColor;
  const topCorners = createRing(CORNER_COUNT, (angle): Point => {
    const [x, y] = movePoint([0, 0], angle, radius * random.nextFloat(0.86, 1.04));
    return [x, y * FORESHORTENING + random.nextOffset(1.8)];
  });
  const frontCorners = topCorners.slice(0, CORNER_COUNT / 2 + 1);
  const createLedge = (scale: number, depth: number): Point[] =>
    frontCorners.map(([x, y]) => [
      x * scale + random.nextOffset(2.2),
      y * 0.8 + depth + random.nextOffset(1.8),
    ]);
  const [middleCorners, footCorners] = [createLedge(1.13, 7), createLedge(1.1, 13)];
  const createFacets = (upper: Point[], lower: Point[], parity: number): Point[][] =>
    upper
      .slice(1)
      .map((corner, index) => [
        upper[index],
        corner,
        lower[index + 1],
        interpolatePoint(lower[index], lower[index + 1], random.nextFloat(0, 0.8)),
      ])
      .filter((_, index) => index % 2 === parity)
      .map((facet) => roughenLine(random, closeContour(facet), 0.7, 1));

  const top = roughenLine(random, closeContour(topCorners), 1.3);
  const side = roughenLine(
    random,
    [
      frontCorners[0],
      middleCorners[0],
      ...footCorners,
      ...middleCorners.slice(-1),
      ...frontCorners.slice(-1),
    ],
    1.1,
  );
  const createSpecks = (): Point[][] =>
    createSequence(60, (_, index) =>
      createSpeck(random, samplePoint(random, index % 2 ? top : side, [0, 4])),
    );
  const grains = createSequence(22, () =>
    createBlob(random, samplePoint(random, top, [0, 0]), random.nextFloat(0.8, 2.4), 5),
  );

  return [
    ...drawGroundShadow([0, 13 + radius * 0.17], radius * 1.35),
    { contours: [side], fill: createLinearGradient(20, [0, getColor(-0.1)], [1, getColor(-0.8)]) },
    { contours: createFacets(frontCorners, middleCorners, 0), fill: getColor(0.3), opacity: 0.4 },
    { contours: createFacets(middleCorners, footCorners, 1), fill: getColor(-1), opacity: 0.4 },
    { contours: [top], fill: createLinearGradient(10, [0, getColor(0.5)], [1, getColor(-0.2)]) },
    { contours: grains.map((grain) => translatePoints(grain, [0.6, 0.7])), fill: getColor(-0.55) },
    { contours: grains, fill: getColor(0.45) },
    { contours: createSpecks(), stroke: getColor(-1), strokeWidth: 0.45, opacity: 0.55 },
    { contours: createSpecks(), stroke: getColor(0.9), strokeWidth: 0.45, opacity: 0.6 },
    drawShadow(createEllipse([3, 1], radius * 0.92, radius * FORESHORTENING * 0.95), 0.6),
  ];
}
