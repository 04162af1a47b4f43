import type { Random } from '@/utils/random';
import { createRing } from './contours';
import { toRadians } from './point';
import type { Plane } from './polyhedron';

/** `azimuth` turns the normal about the vertical axis and `elevation` raises it, in degrees. */
function createPlane(azimuth: number, elevation: number, distance: number): Plane {
  const horizontal = Math.cos(toRadians(elevation));
  const normal = {
    x: Math.sin(toRadians(azimuth)) * horizontal,
    y: Math.sin(toRadians(elevation)),
    z: Math.cos(toRadians(azimuth)) * horizontal,
  };
  return { normal, distance };
}

/** Returns a sloping plane through the point at `radius` from the axis and at `height`. */
function createSlope(azimuth: number, elevation: number, radius: number, height: number): Plane {
  const radians = toRadians(elevation);
  return createPlane(azimuth, elevation, radius * Math.cos(radians) + height * Math.sin(radians));
}

/** A tapering hexagonal prism whose termination alternates large and small faces, like quartz. */
export function createPointForm(random: Random, radius: number, length: number): Plane[] {
  return createRing(6, (azimuth, index) => [
    createSlope(azimuth, -1.2, radius * random.nextFloat(0.9, 1.05), length * 0.7),
    createSlope(azimuth, 35, radius * ((index % 2) * 0.16 + random.nextFloat(0, 0.12)), length),
  ]).flat();
}

/** A column with a flat, bevelled top. */
export function createColumnForm(random: Random, radius: number, length: number): Plane[] {
  const sides = createRing(6, (azimuth) => [
    createPlane(azimuth, 0, radius * random.nextFloat(0.92, 1.05)),
    createSlope(azimuth, 48, radius * random.nextFloat(0.58, 0.8), length),
  ]);
  return [...sides.flat(), createPlane(0, 90, length)];
}

/** A flattened prism with bevelled edges and a slanted tip. */
export function createBladeForm(random: Random, halfWidth: number, length: number): Plane[] {
  return [
    ...createRing(2, (azimuth) => createPlane(azimuth, 0, halfWidth * 0.3)),
    ...[50, 130, 230, 310].map((azimuth) => createSlope(azimuth, -0.4, halfWidth * 0.56, length)),
    createSlope(85, random.nextFloat(22, 55), 0, length),
    createSlope(-80, random.nextFloat(40, 70), halfWidth * 0.6, length),
  ];
}

/** A bevelled plate whose broad faces are perpendicular to the vertical axis. */
export function createPlateForm(
  random: Random,
  sideCount: number,
  radius: number,
  halfThickness: number,
): Plane[] {
  const sides = createRing(sideCount, (azimuth) => {
    const distance = radius * random.nextFloat(0.88, 1.05);
    return [
      createPlane(azimuth, 0, distance),
      createSlope(azimuth, 55, distance, halfThickness * 0.2),
    ];
  });
  return [...sides.flat(), createPlane(0, 90, halfThickness), createPlane(0, -90, halfThickness)];
}

export function createCubeForm(inradius: number): Plane[] {
  return [
    ...createRing(4, (azimuth) => createPlane(azimuth, 0, inradius)),
    createPlane(0, 90, inradius),
    createPlane(0, -90, inradius),
  ];
}

export function createOctahedronForm(inradius: number): Plane[] {
  return [35.26, -35.26].flatMap((elevation) =>
    createRing(4, (azimuth) => createPlane(azimuth + 45, elevation, inradius)),
  );
}

export function createDodecahedronForm(inradius: number): Plane[] {
  return createRing(4, (azimuth) => [
    createPlane(azimuth, 45, inradius),
    createPlane(azimuth + 45, 0, inradius),
    createPlane(azimuth, -45, inradius),
  ]).flat();
}

/** The 24 faces that bevel the edges of a rhombic dodecahedron in garnet. */
export function createTrapezohedronForm(inradius: number): Plane[] {
  return [1, -1].flatMap((sign) =>
    createRing(4, (azimuth) => [
      createPlane(azimuth + 45, sign * 54.74, inradius),
      createPlane(azimuth + 26.57, sign * 24.09, inradius),
      createPlane(azimuth - 26.57, sign * 24.09, inradius),
    ]).flat(),
  );
}

/** A cleavage rhomb, like calcite's, that rests on one face. */
export function createRhombohedronForm(inradius: number): Plane[] {
  const faceAngles = [
    { azimuth: 0, elevation: 90, scale: 1 },
    { azimuth: 0, elevation: 12, scale: 0.85 },
    { azimuth: 102, elevation: -20, scale: 1.15 },
  ];
  return faceAngles.flatMap(({ azimuth, elevation, scale }) => [
    createPlane(azimuth, elevation, inradius * scale),
    createPlane(azimuth + 180, -elevation, inradius * scale),
  ]);
}

/** An irregular broken block. */
export function createFragmentForm(random: Random, inradius: number): Plane[] {
  const slenderness = random.nextFloat(0.82, 1.12);
  const tiers = [
    { elevation: -32, faceCount: 5, scale: 1 },
    { elevation: 12, faceCount: 5, scale: 0.9 / slenderness },
    { elevation: 42, faceCount: 4, scale: 1.14 },
    { elevation: 68, faceCount: 2, scale: 1.08 * slenderness },
  ];
  return tiers.flatMap(({ elevation, faceCount, scale }) => {
    const phase = random.nextFloat(0, 360);
    return createRing(faceCount, (azimuth) =>
      createPlane(
        phase + azimuth + random.nextOffset(18),
        elevation + random.nextOffset(15),
        inradius * (scale + random.nextOffset(0.1)),
      ),
    );
  });
}
