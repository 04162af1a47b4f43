import { toRadians } from './point';

/** A position or direction in space: `x` points right, `y` up and `z` towards the viewer. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** Rotations in degrees, applied in this order. */
export interface Rotation {
  /** About the vertical axis. */
  yaw?: number;
  /** Tips the top towards the viewer. */
  pitch?: number;
  /** Tips the top to the right. */
  roll?: number;
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function getCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** Returns the linear combination `a * weightA + b * weightB`. */
export function combineVectors(a: Vector, weightA: number, b: Vector, weightB: number): Vector {
  return {
    x: a.x * weightA + b.x * weightB,
    y: a.y * weightA + b.y * weightB,
    z: a.z * weightA + b.z * weightB,
  };
}

export function createUnitVector(x: number, y: number, z: number): Vector {
  const length = Math.hypot(x, y, z);
  return { x: x / length, y: y / length, z: z / length };
}

function rotatePair(first: number, second: number, angle: number): [number, number] {
  const cos = Math.cos(toRadians(angle));
  const sin = Math.sin(toRadians(angle));
  return [first * cos - second * sin, first * sin + second * cos];
}

export function rotateVector(vector: Vector, { yaw = 0, pitch = 0, roll = 0 }: Rotation): Vector {
  let { x, y, z } = vector;
  [z, x] = rotatePair(z, x, yaw);
  [y, z] = rotatePair(y, z, pitch);
  [y, x] = rotatePair(y, x, roll);
  return { x, y, z };
}
