import { drawTumbledCrystals } from '../parts/tumbledCrystals';
import { drawLayers } from '../patterns/bands';
import {
  drawClouds,
  drawGlitter,
  drawOrbicules,
  drawSpherulites,
  drawSpots,
} from '../patterns/grains';
import {
  drawAsterism,
  drawCatsEye,
  drawChatoyancy,
  drawPlayOfColor,
  drawSchiller,
} from '../patterns/opticalEffects';
import { drawDendrites, drawVeins } from '../patterns/veins';
import type { DrawingContext, DrawShapes, Shape } from '../types';
import type { Variant } from '../variants';
import { drawAgateNodule } from './nodules';
import { drawFibreBundles } from './fibreBundles';

const PATTERN_DRAW_FUNCTIONS: Partial<Record<Variant, DrawShapes>> = {
  fourRayStar: (context) => drawAsterism(context, 4),
  sixRayStar: (context) => drawAsterism(context, 6),
  catsEye: drawCatsEye,
  chatoyancy: drawChatoyancy,
  dendrites: drawDendrites,
  glitter: drawGlitter,
  orbicules: drawOrbicules,
  playOfColor: drawPlayOfColor,
  schiller: drawSchiller,
  spherulites: drawSpherulites,
};

function drawTumbled(context: DrawingContext, drawDefaultPattern: DrawShapes): Shape[] {
  const drawPattern =
    (context.variant && PATTERN_DRAW_FUNCTIONS[context.variant]) ?? drawDefaultPattern;
  return drawTumbledCrystals(context, drawPattern(context));
}

export function drawMassive(context: DrawingContext): Shape[] {
  return drawTumbled(context, drawClouds);
}

export function drawGranular(context: DrawingContext): Shape[] {
  return drawTumbled(context, drawSpots);
}

export function drawVeined(context: DrawingContext): Shape[] {
  return drawTumbled(context, drawVeins);
}

export function drawBanded(context: DrawingContext): Shape[] {
  return context.variant === 'nodule' ? drawAgateNodule(context) : drawTumbled(context, drawLayers);
}

export function drawFibrous(context: DrawingContext): Shape[] {
  return context.material.isPale ? drawFibreBundles(context) : drawTumbled(context, drawChatoyancy);
}
