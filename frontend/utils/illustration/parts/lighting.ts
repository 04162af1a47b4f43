import { createEllipse, createRing } from '../geometry/contours';
import { getBounds, movePoint, type Point } from '../geometry/point';
import type { Polyhedron } from '../geometry/polyhedron';
import { createUnitVector, getDotProduct, type Vector } from '../geometry/vector';
import { createGlowGradient } from '../gradients';
import type { Gradient, Shape } from '../types';

export const HIGHLIGHT_COLOR = '#FFFFFF';
const SHADOW_COLOR = '#0B0F0E';

const LIGHT_DIRECTION = createUnitVector(-0.66, 0.62, 0.42);
const SHADOW_GRADIENT = createGlowGradient(SHADOW_COLOR);
export const HIGHLIGHT_GRADIENT = createGlowGradient(HIGHLIGHT_COLOR);

/** Returns the tone, from -1 to 1, of a surface lit from the upper left. */
export function getSurfaceTone(normal: Vector): number {
  return Math.max(-1, getDotProduct(normal, LIGHT_DIRECTION) * 1.4 - 0.4);
}

export function drawGlow(fill: Gradient, outline: Point[], opacity: number): Shape {
  return { contours: [outline], isSmooth: true, fill, opacity, canOverflow: true };
}

export function drawShadow(outline: Point[], opacity: number): Shape {
  return drawGlow(SHADOW_GRADIENT, outline, opacity);
}

/** Draws the cast shadow and the contact shadow of an object that rests at `base`. */
export function drawGroundShadow(base: Point, radius: number): Shape[] {
  return [
    drawShadow(createEllipse(movePoint(base, 0, radius * 0.2), radius * 1.45, radius * 0.34), 0.3),
    drawShadow(createEllipse(base, radius * 1.02, radius * 0.17), 0.6),
  ];
}

/** Draws the shadow around the face on which `polyhedron` rests. */
export function drawFootprintShadow({ backFaces }: Polyhedron): Shape[] {
  const footprint = backFaces.reduce((lowest, face) =>
    face.normal.y < lowest.normal.y ? face : lowest,
  );
  const { center, width, height } = getBounds(footprint.outline);
  return drawGroundShadow(movePoint(center, 90, height * 0.3), width * 0.85);
}

/** Returns the outline of a four-pointed star. */
export function createSparkle(center: Point, radius: number): Point[] {
  return createRing(8, (angle, index) =>
    movePoint(center, angle, index % 2 === 0 ? radius : radius * 0.15),
  );
}

export function drawSparkle(center: Point, radius: number): Shape[] {
  return [
    drawGlow(HIGHLIGHT_GRADIENT, createEllipse(center, radius * 0.8), 0.6),
    { contours: [createSparkle(center, radius)], fill: HIGHLIGHT_COLOR, canOverflow: true },
  ];
}
