import type { Random } from '@/utils/random';
import { createSequence } from '@/utils/sequence';
import { createColorRamp, type ColorRamp } from '../color';
import {
  closeContour,
  createBlob,
  createEllipse,
  createRing,
  createSpeck,
  jitterPoint,
  roughenLine,
  samplePoint,
} from '../geometry/contours';
import { getCentroid, movePoint, translatePoints, type Point } from '../geometry/point';
import { createLinearGradient } from '../gradients';
import type { DrawingContext, Shape } from '../types';
import { drawGroundShadow, drawShadow } from './lighting';

export const getRockColor = createColorRamp('#B3A898');
const getDarkRockColor = createColorRamp('#8A8177');

const CORNER_COUNT = 18;
/** The ratio of depth to width of a horizontal circle as the camera sees it. */
const FORESHORTENING = 0.32;

/** Returns every second facet between two rows of corners, starting with index `parity`. */
function createFacets(random: Random, upper: Point[], lower: Point[], parity: number): Point[][] {
  return createSequence(upper.length - 1, (_, index) => [
    ...upper.slice(index, index + 2),
    ...lower.slice(index, index + 2).reverse(),
  ])
    .filter((_, index) => index % 2 === parity)
    .map((facet) =>
      roughenLine(random, closeContour(facet.slice(0, random.nextItem([3, 4]))), 0.7, 1),
    );
}

function drawStippling(random: Random, outline: Point[], getColor: ColorRamp): Shape[] {
  const center = getCentroid(outline);
  return [-1, 0.9].map((tone) => ({
    contours: createSequence(40, () => createSpeck(random, samplePoint(random, outline, center))),
    stroke: getColor(tone),
    strokeWidth: 0.45,
    opacity: 0.55,
  }));
}

function drawSide(random: Random, frontCorners: Point[], getColor: ColorRamp): Shape[] {
  const createRow = (scale: number, depth: number): Point[] =>
    frontCorners.map(([x, y]) => jitterPoint(random, [x * scale, y * 0.8 + depth], 2));
  const [middle, foot] = [createRow(1.13, 7), createRow(1.1, 13)];
  const corners = [
    ...frontCorners.slice(0, 1),
    ...middle.slice(0, 1),
    ...foot,
    ...middle.slice(-1),
    ...frontCorners.slice(-1),
  ];
  const outline = roughenLine(random, corners, 1.1);
  return [
    {
      contours: [outline],
      fill: createLinearGradient(20, [0, getColor(-0.1)], [1, getColor(-0.7)]),
    },
    { contours: createFacets(random, frontCorners, middle, 0), fill: getColor(0.3), opacity: 0.4 },
    { contours: createFacets(random, middle, foot, 1), fill: getColor(-1), opacity: 0.35 },
    ...drawStippling(random, outline, getColor),
  ];
}

function drawTop(random: Random, corners: Point[], getColor: ColorRamp): Shape[] {
  const outline = roughenLine(random, closeContour(corners), 1.3);
  const grains = createSequence(22, () =>
    createBlob(random, samplePoint(random, outline, [0, 0]), random.nextFloat(0.8, 2.4), 5),
  );
  return [
    {
      contours: [outline],
      fill: createLinearGradient(10, [0, getColor(0.6)], [1, getColor(-0.2)]),
    },
    { contours: grains.map((grain) => translatePoints(grain, [0.6, 0.7])), fill: getColor(-0.5) },
    { contours: grains, fill: getColor(0.5) },
  ];
}

/** Draws a slab of matrix whose top surface is centred on the origin. */
export function drawHostRock({ random, material }: DrawingContext, radius: number): Shape[] {
  const getColor = material.isPale ? getDarkRockColor : getRockColor;
  const corners = createRing(CORNER_COUNT, (angle): Point => {
    const [x, y] = movePoint([0, 0], angle, radius * random.nextFloat(0.86, 1.04));
    return [x, y * FORESHORTENING + random.nextOffset(1.8)];
  });
  return [
    ...drawGroundShadow([0, 13 + radius * 0.17], radius * 1.35),
    ...drawSide(random, corners.slice(0, CORNER_COUNT / 2 + 1), getColor),
    ...drawTop(random, corners, getColor),
    drawShadow(createEllipse([3, 1], radius * 0.92, radius * FORESHORTENING * 0.95), 0.6),
  ];
}
