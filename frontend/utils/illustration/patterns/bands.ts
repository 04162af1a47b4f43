import type { Random } from '@/utils/random';
import { createSequence } from '@/utils/sequence';
import { createNoise } from '../geometry/contours';
import { rotatePoints, type Point } from '../geometry/point';
import type { DrawingContext, Shape } from '../types';
import { curvePoints } from './surface';

interface Band {
  /** Where the band starts, from 0 for the first to nearly 1 for the last. */
  position: number;
  color: string;
}

const BAND_COUNT = 13;
const HALF_SPAN = 66;

/** Alternates broad bands of the body colour with narrower ones of the second colour. */
export function createBands({ random, material }: DrawingContext): Band[] {
  let totalWidth = 0;
  const bands = createSequence(BAND_COUNT, (_, index) => {
    const isPrimary = index % 3 !== 1;
    const position = totalWidth;
    totalWidth += (0.14 + random.nextFloat(0, 1) ** 2) * (isPrimary ? 1 : 0.75);
    const tone = random.nextOffset(0.13) - (index % 3 === 2 ? 0.24 : 0);
    return { position, color: isPrimary ? material.getPrimary(tone) : material.getSecondary(tone) };
  });
  return bands.map(({ position, color }) => ({ position: position / totalWidth, color }));
}

/** Draws the hairlines and soft zones that run parallel to the bands. */
export function drawLaminae(
  { random, material }: DrawingContext,
  createLine: (position: number) => Point[],
): Shape[] {
  const styles = [
    { count: 4, stroke: material.getSecondary(0), strokeWidth: 3.2, opacity: 0.22 },
    { count: 9, stroke: material.getSecondary(0.4), strokeWidth: 0.4, opacity: 0.6 },
    { count: 9, stroke: material.getPrimary(-0.5), strokeWidth: 0.45, opacity: 0.4 },
  ];
  return styles.map(({ count, ...style }) => ({
    contours: createSequence(count, (fraction) =>
      createLine(fraction * 0.85 + random.nextFloat(0, 0.15)),
    ),
    isSmooth: true,
    ...style,
  }));
}

/** Returns the height of the folds at `x`: zigzags for chevrons, otherwise rounded scallops. */
function createFoldProfile(random: Random, hasChevrons: boolean): (x: number) => number {
  const phase = random.nextFloat(0, Math.PI);
  const wavelength = random.nextFloat(11, 18);
  const scallopHeight = random.nextFloat(0, 13);
  return (x) => {
    const arch = Math.abs(Math.sin(phase + x / wavelength));
    return hasChevrons ? 11 - Math.asin(arch) * 15 : (0.6 - arch) * scallopHeight;
  };
}

export function drawLayers(context: DrawingContext): Shape[] {
  const { random, variant } = context;
  const angle = random.nextOffset(35);
  const getFold = createFoldProfile(random, variant === 'chevrons');
  const getSwell = createNoise(random, [2, 5]);
  const placePoints = (points: Point[]): Point[] => curvePoints(rotatePoints(points, angle));
  const createLine = (position: number): Point[] =>
    placePoints(
      createSequence(30, (fraction) => {
        const x = (fraction * 2 - 1) * HALF_SPAN;
        return [x, position * 76 - 38 + getFold(x) + getSwell(x + position * 90) * 6];
      }),
    );
  const farCorners = rotatePoints(
    [
      [90, 90],
      [-90, 90],
    ],
    angle,
  );
  return [
    ...createBands(context).map(({ position, color }) => ({
      contours: [[...createLine(position), ...farCorners]],
      isSmooth: true,
      fill: color,
    })),
    ...drawLaminae(context, createLine),
  ];
}
