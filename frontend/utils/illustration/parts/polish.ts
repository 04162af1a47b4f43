import { createSequence, getCyclicItem } from '@/utils/sequence';
import { createEllipse } from '../geometry/contours';
import {
  getAngle,
  interpolatePoint,
  rotatePoints,
  scalePoints,
  type Point,
} from '../geometry/point';
import { createGlowGradient, createLinearGradient, createRadialGradient } from '../gradients';
import type { Material } from '../material';
import type { Paint, Shape } from '../types';
import { drawGlow, HIGHLIGHT_COLOR, HIGHLIGHT_GRADIENT } from './lighting';

/** A highlight that follows an outline. `scale` and `thickness` are fractions of its radius. */
interface Crescent {
  startAngle: number;
  endAngle: number;
  scale: number;
  thickness: number;
}

const SOFT_REFLECTION: Crescent = { startAngle: -180, endAngle: -30, scale: 0.93, thickness: 0.42 };
const GLINT: Crescent = { startAngle: -164, endAngle: -88, scale: 0.87, thickness: 0.11 };
const RIM_LIGHT: Crescent = { startAngle: -8, endAngle: 84, scale: 0.965, thickness: 0.04 };

const REFLECTION_GRADIENT = createLinearGradient(
  40,
  [0.25, HIGHLIGHT_COLOR],
  [0.85, HIGHLIGHT_COLOR, 0],
);

function drawCrescent(outline: Point[], crescent: Crescent, fill: Paint, opacity: number): Shape {
  const { startAngle, endAngle, scale, thickness } = crescent;
  const arc = outline
    .map((point) => ({ point, angle: getAngle([0, 0], point) }))
    .filter(({ angle }) => angle > startAngle && angle < endAngle)
    .sort((first, second) => first.angle - second.angle)
    .map(({ point }) => point);
  const innerArc = createSequence(arc.length, (fraction, index) =>
    interpolatePoint(
      [0, 0],
      getCyclicItem(arc, index),
      scale - thickness * 2 * Math.sqrt(fraction * (1 - fraction)),
    ),
  );
  const contour = [...scalePoints(arc, [0, 0], scale), ...innerArc.reverse()];
  return { contours: [contour], isSmooth: true, fill, opacity };
}

/** Shades a tumbled crystal, whose `outline` is centred on the origin, so that it looks rounded. */
export function drawPolish(
  { getPrimary, gloss, clarity, isPale }: Material,
  outline: Point[],
): Shape[] {
  const shade = getPrimary(isPale ? -0.65 : -1);
  const shading = createRadialGradient(
    [0.4, 0.33],
    0.72,
    [0.3, shade, 0],
    [0.68, shade, 0.28],
    [0.96, shade, 0.76],
  );
  const glows = [
    drawGlow(
      createGlowGradient(getPrimary(0.45)),
      rotatePoints(createEllipse([0, 30], 38, 17), -28),
      0.2 + clarity * 0.5,
    ),
    drawGlow(HIGHLIGHT_GRADIENT, rotatePoints(createEllipse([0, -24], 36, 19), -32), 0.3),
  ];
  return [
    {
      contours: [outline],
      isSmooth: true,
      fill: shading,
      stroke: getPrimary(-0.6),
      strokeWidth: 0.5,
    },
    ...glows.map((glow) => ({ ...glow, clip: outline })),
    drawCrescent(outline, SOFT_REFLECTION, REFLECTION_GRADIENT, gloss * 0.17),
    drawCrescent(outline, GLINT, REFLECTION_GRADIENT, gloss),
    drawCrescent(outline, RIM_LIGHT, getPrimary(0.8), 0.3),
  ];
}
