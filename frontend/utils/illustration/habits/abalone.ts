import { createSequence, getCyclicItem } from '@/utils/sequence';
import { createEllipse, createNoise, createRing } from '../geometry/contours';
import {
  getBounds,
  interpolatePoint,
  movePoint,
  rotatePoints,
  scalePoints,
  translatePoints,
  type Point,
} from '../geometry/point';
import { createLinearGradient, createRadialGradient } from '../gradients';
import { getRockColor } from '../parts/hostRock';
import { drawGlow, drawGroundShadow, HIGHLIGHT_GRADIENT } from '../parts/lighting';
import type { DrawingContext, Shape } from '../types';

const APEX: Point = [-24, 17];
const RIM = rotatePoints(
  createRing(48, (angle) => {
    const [x, y] = movePoint([0, 0], angle, 50);
    return [x, y * (0.7 + x * 0.0016)];
  }),
  -24,
);
const RESPIRATORY_HOLES = [29, 32, 35, 38, 41].map((rimIndex, index) =>
  createEllipse(interpolatePoint([0, 0], getCyclicItem(RIM, rimIndex), 0.8), 1.4 + index * 0.3),
);

/** Draws the iridescent inside of an ear-shaped shell. */
export function drawAbalone({ random, material }: DrawingContext): Shape[] {
  const { getPrimary, getSecondary } = material;
  const [getSwell, getRipple] = [createNoise(random, [4, 7]), createNoise(random, [9, 14])];
  const growthLines = createSequence(17, (fraction) =>
    RIM.map((point, index) => {
      const angle = (index * 360) / RIM.length;
      const waviness =
        getSwell(angle + fraction * 70) * 0.08 + getRipple(angle - fraction * 50) * 0.05;
      return interpolatePoint(APEX, point, (1.05 - fraction * 0.96) * (1 + waviness));
    }),
  );
  const nacreGradients = [0.05, 0.38, -0.1, 0.22].map((tone, index) =>
    createLinearGradient(
      index * 50,
      [0, getSecondary(tone)],
      [0.3, getPrimary(tone + 0.2)],
      [0.55, getPrimary(tone)],
      [0.75, getSecondary(tone + 0.1)],
      [1, getPrimary(tone + 0.15)],
    ),
  );
  const shade = getPrimary(-1);
  return [
    ...drawGroundShadow([-6, getBounds(RIM).height / 2 + 2], 42),
    {
      contours: [translatePoints(scalePoints(RIM, [0, 0], 1.03), [1.5, 3])],
      isSmooth: true,
      fill: getRockColor(-0.5),
    },
    { contours: [RIM], isSmooth: true, fill: getPrimary(0) },
    ...growthLines.map((line, index) => ({
      contours: [line],
      isSmooth: true,
      fill: getCyclicItem(nacreGradients, index),
      stroke: getPrimary(-0.6),
      strokeWidth: random.nextFloat(0.1, 0.55),
      clip: RIM,
    })),
    drawGlow(HIGHLIGHT_GRADIENT, rotatePoints(createEllipse([6, 14], 36, 13), -28), 0.55),
    {
      contours: [RIM],
      isSmooth: true,
      fill: createRadialGradient([0.58, 0.62], 0.66, [0.5, shade, 0], [1, shade, 0.7]),
      stroke: createLinearGradient(45, [0, getPrimary(0.95)], [1, getSecondary(0.65)]),
      strokeWidth: 2.2,
    },
    {
      contours: RESPIRATORY_HOLES,
      isSmooth: true,
      fill: shade,
      stroke: getPrimary(0.8),
      strokeWidth: 0.7,
    },
  ];
}
