import type { Random } from '@/utils/random';
import { createBladeForm, createColumnForm, createPointForm } from '../geometry/crystalForms';
import { createPolyhedron, type Plane, type Polyhedron } from '../geometry/polyhedron';
import { drawFacetedCrystals } from '../parts/facetedCrystals';
import { createCrossStriations, createLengthStriations } from '../parts/faceTextures';
import { drawHostRock } from '../parts/hostRock';
import { drawFootprintShadow } from '../parts/lighting';
import type { DrawingContext, Shape } from '../types';

interface Prism {
  x: number;
  z: number;
  roll: number;
  radius: number;
  length: number;
}

// Each layout lists its prisms from back to front.
const POINT_LAYOUTS: Prism[][] = [
  [
    { x: 12, z: -6, roll: 24, radius: 10, length: 60 },
    { x: -4, z: 0, roll: -4, radius: 18, length: 102 },
    { x: -14, z: 18, roll: -30, radius: 6.5, length: 32 },
  ],
  [
    { x: -5, z: 0, roll: -7, radius: 19, length: 100 },
    { x: 13, z: 16, roll: 22, radius: 9, length: 48 },
  ],
  [
    { x: -2, z: 0, roll: 6, radius: 20, length: 100 },
    { x: -18, z: 12, roll: -20, radius: 8, length: 46 },
    { x: 14, z: 20, roll: 36, radius: 6, length: 28 },
  ],
];

const CLUSTER_LAYOUTS: Prism[][] = [
  [
    { x: -20, z: -8, roll: -42, radius: 8, length: 46 },
    { x: 12, z: -10, roll: 22, radius: 10, length: 66 },
    { x: -11, z: -6, roll: -21, radius: 10, length: 62 },
    { x: 20, z: 2, roll: 46, radius: 8, length: 42 },
    { x: 0, z: 2, roll: 2, radius: 13, length: 80 },
    { x: -17, z: 16, roll: -36, radius: 7.5, length: 34 },
    { x: 12, z: 18, roll: 22, radius: 8, length: 36 },
    { x: -3, z: 26, roll: -10, radius: 6.5, length: 24 },
  ],
  [
    { x: -4, z: -14, roll: -6, radius: 10, length: 64 },
    { x: 22, z: -4, roll: 48, radius: 8, length: 40 },
    { x: 6, z: -4, roll: 19, radius: 13.5, length: 78 },
    { x: -14, z: 2, roll: -29, radius: 12, length: 58 },
    { x: -24, z: 14, roll: -55, radius: 6, length: 27 },
    { x: 0, z: 16, roll: -4, radius: 9.5, length: 42 },
    { x: 16, z: 20, roll: 36, radius: 7, length: 29 },
    { x: -11, z: 26, roll: -26, radius: 5.5, length: 20 },
  ],
];

const COLUMN_LAYOUTS: Prism[][] = [
  [
    { x: 12, z: -6, roll: 24, radius: 9, length: 54 },
    { x: -5, z: 0, roll: -7, radius: 14.5, length: 78 },
    { x: -14, z: 18, roll: -34, radius: 5.5, length: 25 },
  ],
  [
    { x: -16, z: -6, roll: 2, radius: 9, length: 56 },
    { x: 0, z: 0, roll: 9, radius: 13.5, length: 80 },
    { x: 15, z: 14, roll: 16, radius: 8, length: 36 },
  ],
  [
    { x: -4, z: -10, roll: -27, radius: 9, length: 60 },
    { x: -3, z: 2, roll: 17, radius: 15.5, length: 74 },
    { x: 16, z: 16, roll: 48, radius: 5.5, length: 26 },
  ],
];

const BLADE_LAYOUTS: Prism[][] = [
  [
    { x: -12, z: -10, roll: -42, radius: 9, length: 56 },
    { x: 12, z: -8, roll: 39, radius: 9, length: 60 },
    { x: -6, z: -4, roll: -21, radius: 11, length: 74 },
    { x: 7, z: 0, roll: 19, radius: 11, length: 74 },
    { x: 0, z: 6, roll: -2, radius: 12, length: 84 },
    { x: -8, z: 14, roll: -25, radius: 8, length: 42 },
    { x: 6, z: 18, roll: 15, radius: 8.5, length: 38 },
  ],
  [
    { x: -14, z: -10, roll: -22, radius: 10, length: 58 },
    { x: -12, z: -6, roll: 2, radius: 11, length: 76 },
    { x: 8, z: -2, roll: 31, radius: 10, length: 70 },
    { x: -3, z: 5, roll: 17, radius: 13, length: 88 },
    { x: 10, z: 14, roll: 47, radius: 8, length: 44 },
    { x: -10, z: 18, roll: -9, radius: 9, length: 40 },
  ],
];

/** Picks one of `layouts`, mirrors it at random and varies each prism. */
function createPrisms(
  random: Random,
  layouts: Prism[][],
  createForm: (random: Random, radius: number, length: number) => Plane[],
): Polyhedron[] {
  const mirror = random.nextSign();
  const radiusScale = random.nextFloat(0.92, 1.14);
  return random.nextItem(layouts).map(({ x, z, roll, radius, length }) =>
    createPolyhedron(
      createForm(random, radius * radiusScale, length * random.nextFloat(0.9, 1.06)),
      {
        x: x * mirror,
        z,
        yaw: random.nextOffset(20),
        pitch: 3 + z * 0.5,
        roll: roll * mirror + random.nextOffset(4),
      },
    ),
  );
}

export function drawPoint(context: DrawingContext): Shape[] {
  const prisms = createPrisms(context.random, POINT_LAYOUTS, createPointForm);
  return [
    ...prisms.flatMap(drawFootprintShadow),
    ...drawFacetedCrystals(context, prisms, createCrossStriations),
  ];
}

export function drawCluster(context: DrawingContext): Shape[] {
  const prisms = createPrisms(context.random, CLUSTER_LAYOUTS, createPointForm);
  return [
    ...drawHostRock(context, 42),
    ...drawFacetedCrystals(context, prisms, createCrossStriations),
  ];
}

export function drawPrismatic(context: DrawingContext): Shape[] {
  const prisms = createPrisms(context.random, COLUMN_LAYOUTS, createColumnForm);
  return [
    ...drawHostRock(context, 36),
    ...drawFacetedCrystals(context, prisms, createLengthStriations),
  ];
}

export function drawBladed(context: DrawingContext): Shape[] {
  const prisms = createPrisms(context.random, BLADE_LAYOUTS, createBladeForm);
  return [
    ...drawHostRock(context, 33),
    ...drawFacetedCrystals(context, prisms, createLengthStriations),
  ];
}
