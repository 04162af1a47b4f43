import type { Random } from '@/utils/random';
import { createSequence } from '@/utils/sequence';
import {
  closeContour,
  createNoise,
  createRing,
  createSpeck,
  jitterPoint,
  roughenLine,
} from '../geometry/contours';
import {
  getBounds,
  interpolatePoint,
  movePoint,
  scalePoints,
  translatePoints,
  type Point,
} from '../geometry/point';
import { createLinearGradient, createRadialGradient } from '../gradients';
import { drawDruse } from '../parts/druse';
import { getRockColor } from '../parts/hostRock';
import { drawGroundShadow, drawSparkle, HIGHLIGHT_COLOR } from '../parts/lighting';
import { createBands, drawLaminae } from '../patterns/bands';
import type { DrawingContext, Shape } from '../types';

/** Returns the outline of the layer at `scale`, where 1 is the rim of the cut face. */
type LayerFactory = (scale: number) => Point[];

const POLISH_GRADIENT = createLinearGradient(
  45,
  [0, HIGHLIGHT_COLOR, 0.05],
  [0.33, HIGHLIGHT_COLOR, 0.26],
  [0.34, HIGHLIGHT_COLOR, 0],
  [1, HIGHLIGHT_COLOR, 0],
);

function createLayerFactory(random: Random): LayerFactory {
  const getRimNoise = createNoise(random, [2, 3, 5]);
  const getCoreNoise = createNoise(random, [3, 5, 8, 13]);
  const core = jitterPoint(random, [0, 0], 9);
  const spokes = createRing(36, (angle) => ({
    angle,
    rim: 46 + getRimNoise(angle) * 6,
    ripple: getCoreNoise(angle),
  }));
  return (scale) =>
    spokes.map(({ angle, rim, ripple }) => {
      const radius = rim * scale * (1 + ripple * (1 - scale) * 0.42);
      const [x, y] = movePoint(interpolatePoint(core, [0, 0], scale), angle, radius);
      return [x, y * 0.92];
    });
}

function drawRind(random: Random, rim: Point[]): Shape[] {
  const face = roughenLine(random, closeContour(scalePoints(rim, [0, 0], 1.06)), 1, 1);
  const back = roughenLine(random, translatePoints(face, [8, 2.5]), 0.8, 1);
  const { center, height } = getBounds(back);
  const specks = createSequence(150, () =>
    createSpeck(
      random,
      interpolatePoint(center, random.nextItem(back), random.nextFloat(0.82, 0.98)),
    ),
  );
  return [
    ...drawGroundShadow([center[0] - 3, center[1] + height / 2 - 2], 42),
    {
      contours: [back],
      fill: createLinearGradient(80, [0, getRockColor(-0.15)], [1, getRockColor(-0.95)]),
    },
    { contours: specks, stroke: getRockColor(-1), strokeWidth: 0.8, opacity: 0.5 },
    {
      contours: [face],
      fill: createLinearGradient(45, [0, getRockColor(0.15)], [1, getRockColor(-0.3)]),
      stroke: getRockColor(-0.6),
      strokeWidth: 0.5,
    },
  ];
}

export function drawAgateNodule(context: DrawingContext): Shape[] {
  const { random, material } = context;
  const createLayer = createLayerFactory(random);
  const createBandEdge = (position: number): Point[] => createLayer(1 - position * 0.82);
  const core = createLayer(0.17);
  return [
    ...drawRind(random, createLayer(1)),
    ...createBands(context).map(({ position, color }) => ({
      contours: [createBandEdge(position)],
      isSmooth: true,
      fill: color,
    })),
    ...drawLaminae(context, createBandEdge).map((shape) => ({ ...shape, fill: 'none' })),
    { contours: [core], isSmooth: true, fill: material.getSecondary(0.3) },
    ...drawDruse(random, core, material.getSecondary, [0.9]),
    { contours: [createLayer(1)], isSmooth: true, fill: POLISH_GRADIENT },
  ];
}

export function drawGeode({ random, material }: DrawingContext): Shape[] {
  const { getPrimary, getSecondary } = material;
  const createLayer = createLayerFactory(random);
  const cavity = createLayer(0.82);
  const liningColors = [
    getSecondary(-0.45),
    getSecondary(0.6),
    getSecondary(-0.15),
    getSecondary(0.9),
  ];
  const shade = getPrimary(-1);
  return [
    ...drawRind(random, createLayer(1)),
    ...liningColors.map((fill, index) => ({
      contours: [createLayer(1 - index * 0.035)],
      isSmooth: true,
      fill,
    })),
    { contours: [cavity], isSmooth: true, fill: getPrimary(-0.75) },
    ...drawDruse(random, cavity, getPrimary, [0.16, 0.32, 0.48, 0.64, 0.81, 0.98]),
    {
      contours: [cavity],
      isSmooth: true,
      fill: createRadialGradient([0.58, 0.6], 0.66, [0.6, shade, 0], [1, shade, 0.55]),
      stroke: getSecondary(0.5),
      strokeWidth: 0.9,
    },
    ...drawSparkle(interpolatePoint([0, 0], random.nextItem(cavity), 0.62), 4.5),
  ];
}
