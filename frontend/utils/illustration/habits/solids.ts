import type { Random } from '@/utils/random';
import {
  createCubeForm,
  createDodecahedronForm,
  createFragmentForm,
  createOctahedronForm,
  createPlateForm,
  createRhombohedronForm,
  createTrapezohedronForm,
} from '../geometry/crystalForms';
import { createPolyhedron, type Plane, type Polyhedron } from '../geometry/polyhedron';
import { drawFacetedCrystals } from '../parts/facetedCrystals';
import {
  createCleavageLines,
  createConchoidalRipples,
  createGrowthSteps,
  createLengthStriations,
} from '../parts/faceTextures';
import { drawHostRock } from '../parts/hostRock';
import { distortShape } from '../parts/distortion';
import { drawFootprintShadow } from '../parts/lighting';
import type { DrawingContext, Shape } from '../types';
import {
  CUBE_LAYOUTS,
  DODECAHEDRON_LAYOUTS,
  FRAGMENT_LAYOUTS,
  OCTAHEDRON_LAYOUTS,
  PLATE_LAYOUTS,
  RHOMBOHEDRON_LAYOUTS,
  type Solid,
} from './solidLayouts';

/** Picks one of `layouts`, mirrors it at random and varies each solid. */
function createSolids(
  random: Random,
  layouts: Solid[][],
  createForm: (size: number) => Plane[],
): Polyhedron[] {
  const mirror = random.nextSign();
  return random.nextItem(layouts).map(({ size, x = 0, yaw = 0, roll = 0, ...placement }) =>
    createPolyhedron(createForm(size), {
      ...placement,
      x: x * mirror,
      yaw: yaw + random.nextOffset(9),
      roll: roll * mirror * random.nextFloat(0.6, 1.3),
    }),
  );
}

export function drawCubic(context: DrawingContext): Shape[] {
  const cubes = createSolids(context.random, CUBE_LAYOUTS, (size) => [
    ...createCubeForm(size),
    ...createOctahedronForm(size * context.random.nextFloat(1.58, 1.8)),
  ]);
  const texture = context.material.isMetallic ? createLengthStriations : createGrowthSteps;
  // Internal reflections at full strength would obscure the three visible faces of a cube.
  const material = { ...context.material, clarity: context.material.clarity / 2 };
  return [
    ...drawHostRock(context, 45),
    ...drawFacetedCrystals({ ...context, material }, cubes, texture),
  ];
}

export function drawOctahedral(context: DrawingContext): Shape[] {
  const octahedra = createSolids(context.random, OCTAHEDRON_LAYOUTS, (size) => [
    ...createOctahedronForm(size),
    ...createDodecahedronForm(size * 1.19),
  ]);
  return [
    ...drawHostRock(context, 39),
    ...drawFacetedCrystals(context, octahedra, createGrowthSteps),
  ];
}

export function drawDodecahedral(context: DrawingContext): Shape[] {
  const bevelRatio = context.random.nextFloat(1.04, 1.1);
  const dodecahedra = createSolids(context.random, DODECAHEDRON_LAYOUTS, (size) => [
    ...createDodecahedronForm(size),
    ...createTrapezohedronForm(size * bevelRatio),
  ]);
  return [
    ...drawHostRock(context, 42),
    ...drawFacetedCrystals(context, dodecahedra, createGrowthSteps),
  ];
}

export function drawRhombohedral(context: DrawingContext): Shape[] {
  const rhombohedra = createSolids(context.random, RHOMBOHEDRON_LAYOUTS, createRhombohedronForm);
  return [
    ...rhombohedra.flatMap(drawFootprintShadow),
    ...drawFacetedCrystals(context, rhombohedra, createCleavageLines),
  ];
}

export function drawFragment(context: DrawingContext): Shape[] {
  const fragments = createSolids(context.random, FRAGMENT_LAYOUTS, (size) =>
    createFragmentForm(context.random, size),
  );
  return [
    ...fragments.flatMap(drawFootprintShadow),
    ...drawFacetedCrystals(context, fragments, createConchoidalRipples).map(distortShape),
  ];
}

export function drawTabular(context: DrawingContext): Shape[] {
  const { random } = context;
  const sideCount = random.nextItem([4, 6]);
  const plates = createSolids(random, PLATE_LAYOUTS, (size) =>
    createPlateForm(random, sideCount, size, 2 + size * 0.1),
  );
  return [...drawHostRock(context, 41), ...drawFacetedCrystals(context, plates, createGrowthSteps)];
}
