import type { Random } from '@/utils/random';
import { createSequence, getCyclicItem } from '@/utils/sequence';
import { closeContour } from '../geometry/contours';
import {
  getBounds,
  getCentroid,
  interpolatePoint,
  scalePoints,
  type Point,
} from '../geometry/point';
import { sliceFace, type Face, type Polyhedron } from '../geometry/polyhedron';
import { getCrossProduct, getDotProduct } from '../geometry/vector';

/** Returns the fine lines on one face of `polyhedron`. */
export type FaceTexture = (random: Random, face: Face, polyhedron: Polyhedron) => Point[][];

function isPrismFace(face: Face, { axis }: Polyhedron): boolean {
  return Math.abs(getDotProduct(face.normal, axis)) < 0.2;
}

export const createCrossStriations: FaceTexture = (random, face, polyhedron) => {
  if (!isPrismFace(face, polyhedron)) return [];
  return createSequence(6, () => {
    const line = sliceFace(face, polyhedron.axis, random.nextFloat(0.08, 0.8));
    return scalePoints(line, random.nextItem(line), random.nextFloat(0.35, 1));
  });
};

export const createLengthStriations: FaceTexture = (random, face, polyhedron) => {
  if (!isPrismFace(face, polyhedron)) return [];
  const direction = getCrossProduct(face.normal, polyhedron.axis);
  return createSequence(5, (fraction) => {
    const line = sliceFace(face, direction, 0.14 + fraction * 0.72 + random.nextOffset(0.08));
    return scalePoints(line, random.nextItem(line), random.nextFloat(0.6, 1));
  });
};

export const createGrowthSteps: FaceTexture = (random, { outline }) => {
  const origin = interpolatePoint(getCentroid(outline), random.nextItem(outline), 0.25);
  if (getBounds(outline).width < 12) return [];
  return [0.84, 0.74, 0.48].map((scale) =>
    closeContour(scalePoints(outline, origin, scale + random.nextOffset(0.04))),
  );
};

export const createCleavageLines: FaceTexture = (random, face, { frontFaces }) =>
  frontFaces
    .filter((otherFace) => otherFace !== face)
    .flatMap((otherFace) =>
      createSequence(3, () => {
        const line = sliceFace(face, otherFace.normal, random.nextFloat(0.08, 0.92));
        return scalePoints(line, random.nextItem(line), random.nextFloat(0.3, 0.9));
      }),
    );

/** Concentric ripples that spread from one corner, as on broken glass. */
export const createConchoidalRipples: FaceTexture = (random, { outline }) => {
  const start = getCyclicItem(outline, 0);
  const corner = getCyclicItem(outline, 1);
  const end = getCyclicItem(outline, 2);
  const control = interpolatePoint(corner, getCentroid(outline), 1.5);
  const arc = createSequence(9, (fraction) =>
    interpolatePoint(
      interpolatePoint(start, control, fraction),
      interpolatePoint(control, end, fraction),
      fraction,
    ),
  );
  return [0.3, 0.5, 0.66, 0.9].map((scale) =>
    scalePoints(arc, corner, scale + random.nextOffset(0.06)),
  );
};
