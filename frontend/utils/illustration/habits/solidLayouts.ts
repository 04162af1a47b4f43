import type { Placement } from '../geometry/polyhedron';

export interface Solid extends Placement {
  size: number;
}

// Each layout lists its solids from back to front.
export const CUBE_LAYOUTS: Solid[][] = [
  [
    { size: 14, x: 22, y: 30, z: -16, yaw: 25, pitch: 14, roll: 28 },
    { size: 22, x: -6, y: 21, yaw: 36, pitch: 10, roll: -9 },
    { size: 11, x: 25, y: 8, z: 16, yaw: 55, pitch: 8, roll: 12 },
    { size: 7, x: -24, y: 5, z: 26, yaw: 25, pitch: 12, roll: -16 },
  ],
  [
    { size: 13, x: -8, y: 46, z: -14, yaw: 50, pitch: 20, roll: -24 },
    { size: 12, x: -27, y: 11, z: -4, yaw: 30, roll: -18 },
    { size: 21, x: 7, y: 19, yaw: 54, pitch: 8, roll: 7 },
    { size: 9, x: -12, y: 6, z: 28, yaw: 34, pitch: 10, roll: -8 },
  ],
];

export const OCTAHEDRON_LAYOUTS: Solid[][] = [
  [
    { size: 11, x: 27, y: 11, z: -4, yaw: 20, roll: 28 },
    { size: 25, x: -3, y: 31, yaw: 18, roll: -10 },
    { size: 7.5, x: -22, y: 6, z: 22, yaw: 25, roll: -20 },
  ],
  [
    { size: 25, x: -4, y: 28, yaw: 24, pitch: 6, roll: 14 },
    { size: 11, x: 22, y: 10, z: 20, yaw: 20, roll: 24 },
  ],
];

export const DODECAHEDRON_LAYOUTS: Solid[][] = [
  [
    { size: 29, x: -5, y: 25, yaw: 28, pitch: 4, roll: -12 },
    { size: 11, x: 26, y: 7, z: 20, yaw: 10, roll: 24 },
  ],
  [
    { size: 15, x: 26, y: 12, z: -6, yaw: 30, roll: 20 },
    { size: 28, x: -7, y: 24, z: 4, yaw: 12, pitch: 14, roll: 10 },
  ],
];

export const RHOMBOHEDRON_LAYOUTS: Solid[][] = [
  [
    { size: 26, x: -4, y: 26.5, yaw: -28 },
    { size: 9, x: 30, y: 9.5, z: 36, yaw: -42 },
  ],
  [
    { size: 26, x: 4, y: 26.5, yaw: -36 },
    { size: 10, x: -26, y: 10.5, z: 38, yaw: -24 },
  ],
];

export const FRAGMENT_LAYOUTS: Solid[][] = [
  [
    { size: 30, x: -4, y: 24, roll: 14 },
    { size: 9, x: 32, y: 6, z: 32, roll: 30 },
  ],
  [
    { size: 30, y: 25, roll: -20 },
    { size: 10, x: -29, y: 6, z: 32, roll: -50 },
    { size: 5, x: 30, y: 3, z: 36, roll: 60 },
  ],
];

export const PLATE_LAYOUTS: Solid[][] = [
  [
    { size: 31, x: 10, y: 27, z: -12, yaw: 24, pitch: 20, roll: -58 },
    { size: 27, x: -15, y: 21, z: 0, yaw: 24, pitch: 22, roll: 52 },
    { size: 19, x: 19, y: 11, z: 14, yaw: 30, pitch: 14, roll: -28 },
    { size: 12, x: -10, y: 6, z: 26, yaw: 15, pitch: 16, roll: 26 },
  ],
  [
    { size: 33, x: -9, y: 29, z: -10, yaw: 25, pitch: 22, roll: -68 },
    { size: 29, x: 9, y: 21, z: 2, yaw: 25, pitch: 16, roll: -46 },
    { size: 20, x: 17, y: 9, z: 16, yaw: 30, pitch: 10, roll: -22 },
    { size: 11, x: -23, y: 7, z: 20, yaw: 20, pitch: 20, roll: 38 },
  ],
  [
    { size: 31, y: 7, yaw: 22, pitch: 4, roll: -4 },
    { size: 29, x: -3, y: 19, yaw: 22, pitch: 7, roll: -10 },
    { size: 26, x: 1, y: 32, yaw: 22, pitch: 10, roll: -15 },
    { size: 18, x: -5, y: 42, yaw: 22, pitch: 12, roll: -19 },
  ],
];
