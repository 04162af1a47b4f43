import type { Random } from '@/utils/random';
import { getCyclicItem } from '@/utils/sequence';
import type { ColorRamp } from '../color';
import { jitterPoint } from '../geometry/contours';
import {
  getAngle,
  getBounds,
  movePoint,
  scalePoints,
  toRadians,
  type Point,
} from '../geometry/point';
import type { Shape } from '../types';

interface Facet {
  outline: Point[];
  tone: number;
}

const FACET_TONES = [-0.65, -0.25, 0.15, 0.65];
const LIGHT_ANGLE = -135;

/** Returns the three visible facets of a small point that leans towards `angle`. */
function createPyramid(base: Point, angle: number, size: number): Facet[] {
  const tip = movePoint(base, angle, size * 1.25);
  const corners = [70, 150, 210, 290].map((turn) => movePoint(base, angle + turn, size));
  return [90, 180, 270].map((turn, index) => {
    const brightness = (1 + Math.cos(toRadians(angle + turn - LIGHT_ANGLE))) / 2;
    return {
      outline: [tip, ...corners.slice(index, index + 2)],
      tone: getCyclicItem(FACET_TONES, Math.round(brightness * (FACET_TONES.length - 1))),
    };
  });
}

/** Lines `cavity` with a ring of inward-facing points at each of `ringScales`. */
export function drawDruse(
  random: Random,
  cavity: Point[],
  getColor: ColorRamp,
  ringScales: number[],
): Shape[] {
  const { center, width } = getBounds(cavity);
  return ringScales.flatMap((ringScale) => {
    const stride = ringScale > 0.6 ? 2 : 3;
    const facets = scalePoints(cavity, center, ringScale)
      .filter((_, index) => index % stride === 0)
      .flatMap((position) => {
        const size = width * (0.045 + ringScale * 0.05) * random.nextFloat(0.7, 1.25);
        const base = jitterPoint(random, position, size * 0.3);
        return createPyramid(base, getAngle(base, center) + random.nextOffset(32), size);
      });
    const depthTone = (ringScale - 0.85) * 0.6;
    return FACET_TONES.map((tone) => ({
      contours: facets.filter((facet) => facet.tone === tone).map((facet) => facet.outline),
      fill: getColor(tone + depthTone),
      stroke: getColor(tone + 0.35),
      strokeWidth: 0.2,
      clip: cavity,
    }));
  });
}
