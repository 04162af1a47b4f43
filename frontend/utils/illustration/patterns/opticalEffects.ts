import type { Random } from '@/utils/random';
import { createSequence } from '@/utils/sequence';
import { createEllipse, createNoise, createRing } from '../geometry/contours';
import { movePoint, rotatePoints, type Point } from '../geometry/point';
import { createGlowGradient, createLinearGradient } from '../gradients';
import { drawGlow, HIGHLIGHT_GRADIENT } from '../parts/lighting';
import type { DrawingContext, Shape } from '../types';
import { createPatches, drawMottling } from './grains';
import { curvePoints, scatterPoints } from './surface';

const SPECTRAL_COLORS = ['#3D7BFF', '#2FD8A4', '#FF7AB0', '#FFC247', '#4FD8FF'];

function createStreaks(random: Random, count: number, angle: number, maxLength: number): Point[][] {
  return scatterPoints(random, count).map((center) => {
    const halfLength = random.nextFloat(0.15, 0.5) * maxLength;
    return curvePoints(
      [-halfLength, 0, halfLength].map((distance) => movePoint(center, angle, distance)),
    );
  });
}

/** A broad flash of the second colour, crossed by twinning lines. */
export function drawSchiller(context: DrawingContext): Shape[] {
  const { random, material } = context;
  const angle = random.nextOffset(40);
  const flash = createGlowGradient(material.getSecondary(0));
  const core = createGlowGradient(material.getSecondary(0.45));
  return [
    ...drawMottling(context),
    drawGlow(flash, rotatePoints(createEllipse([0, 2], 68, 40), angle), 1),
    drawGlow(core, rotatePoints(createEllipse([random.nextOffset(10), 2], 38, 17), angle), 0.9),
    {
      contours: createStreaks(random, 50, angle + 65, 36),
      stroke: core,
      strokeWidth: 1.6,
      opacity: 0.55,
    },
    {
      contours: createStreaks(random, 40, angle + 65, 60),
      isSmooth: true,
      stroke: material.getPrimary(-0.2),
      strokeWidth: 0.4,
      opacity: 0.5,
    },
  ];
}

/** Bright bands that run across parallel fibres. */
export function drawChatoyancy({ random, material }: DrawingContext): Shape[] {
  const { getPrimary, getSecondary } = material;
  const angle = random.nextOffset(40);
  const getWave = createNoise(random, [2, 7]);
  const createBand = (level: number, halfWidth: number): Point[] => {
    const createEdge = (offset: number): Point[] =>
      createSequence(40, (fraction) => [
        fraction * 130 - 65,
        level + offset * random.nextFloat(0.7, 1.3) + getWave(fraction * 130 + level) * 4,
      ]);
    return curvePoints(
      rotatePoints([...createEdge(-halfWidth), ...createEdge(halfWidth).reverse()], angle),
    );
  };
  const drawBands = (levels: number[], fill: string): Shape[] =>
    [7, 4.5, 2].map((halfWidth) => ({
      contours: levels.map((level) => createBand(level, halfWidth)),
      fill,
      opacity: 0.45,
    }));
  return [
    ...drawBands([-16, 11, 36], getPrimary(-0.6)),
    ...drawBands([-29, -3, 23], getSecondary(0.1)),
    drawGlow(
      createGlowGradient(getSecondary(0.6)),
      rotatePoints(createEllipse([0, -4], 52, 9), angle),
      0.8,
    ),
    ...[getPrimary(0.7), getPrimary(-0.8)].map((stroke) => ({
      contours: createStreaks(random, 80, angle + 90, 30),
      stroke,
      strokeWidth: 0.3,
      opacity: 0.3,
    })),
  ];
}

export function drawCatsEye({ random, material }: DrawingContext): Shape[] {
  const angle = random.nextOffset(20);
  const createRay = (halfWidth: number): Point[] =>
    rotatePoints(createEllipse([0, 0], halfWidth, 62), angle);
  return [
    drawGlow(createGlowGradient(material.getSecondary(0.2)), createRay(24), 0.75),
    {
      contours: createStreaks(random, 70, angle, 40),
      stroke: material.getPrimary(-0.3),
      strokeWidth: 0.25,
      opacity: 0.3,
    },
    drawGlow(HIGHLIGHT_GRADIENT, createRay(4.5), 1),
  ];
}

export function drawAsterism({ random, material }: DrawingContext, rayCount: number): Shape[] {
  const phase = random.nextFloat(0, 60);
  const createStar = (waist: number): Point[] =>
    createRing(rayCount * 2, (angle, index) =>
      movePoint([0, 0], phase + angle, index % 2 === 0 ? 50 : waist),
    );
  return [
    drawGlow(createGlowGradient(material.getSecondary(0)), createEllipse([0, 0], 36), 0.6),
    { contours: [createStar(5)], fill: HIGHLIGHT_GRADIENT, opacity: 0.3 },
    { contours: [createStar(1.8)], fill: HIGHLIGHT_GRADIENT },
  ];
}

export function drawPlayOfColor({ random, material }: DrawingContext): Shape[] {
  return [...SPECTRAL_COLORS, material.getSecondary(0)].map((color) => ({
    contours: createPatches(random, 16, 11),
    fill: createLinearGradient(
      random.nextFloat(0, 360),
      [0.15, color, 0.05],
      [0.5, color, 0.75],
      [0.85, color, 0.1],
    ),
  }));
}
