import { GOLD, INK, IVORY, type FacetColors } from '@/constants/enamel/palette';
import type { ArtworkLayer } from '@/types/artwork';
import { createRing } from './illustration/geometry/contours';
import { movePoint, type Point } from './illustration/geometry/point';
import { createShadowPath } from './moonArtwork';
import { createSequence, getCyclicItem } from './sequence';
import { createEllipsePath, createStarPath, formatPoint } from './svgPaths';

const ORIGIN: Point = [0, 0];

/** Returns `count` points around the origin, clockwise from the top, cycling through `radii`. */
export function createRingPoints(count: number, ...radii: number[]): Point[] {
  return createRing(count, (angle, index) =>
    movePoint(ORIGIN, angle - 90, getCyclicItem(radii, index)),
  );
}

export function createPolygonPath(vertexCount: number, ...radii: number[]): string {
  const points = createRingPoints(vertexCount, ...radii).map(formatPoint);
  return `M${points.join('L')}Z`;
}

export function createScallopPath(lobeCount: number, radius: number): string {
  const lobeRadius = (1.2 * Math.PI * radius) / lobeCount;
  const points = createRingPoints(lobeCount, radius).map(formatPoint);
  return `M${[...points, points[0]].join(`A${lobeRadius} ${lobeRadius} 0 0 1 `)}Z`;
}

export function createSunburstPath(
  rayCount: number,
  innerRadius: number,
  ...outerRadii: number[]
): string {
  const endPoints = createRingPoints(rayCount, ...outerRadii).map(formatPoint);
  return createRingPoints(rayCount, innerRadius)
    .map((startPoint, index) => `M${formatPoint(startPoint)}L${endPoints[index]}`)
    .join('');
}

function createLeafPath(base: Point, angle: number, length: number): string {
  const [left, tip, right] = [
    movePoint(base, angle - 38, length * 0.5),
    movePoint(base, angle, length),
    movePoint(base, angle + 38, length * 0.5),
  ].map(formatPoint);
  return `M${formatPoint(base)}Q${left} ${tip}Q${right} ${formatPoint(base)}Z`;
}

/** A filled shape with no outline. */
export function createFillLayer(d: string, fill: string, opacity = 1): ArtworkLayer {
  return { d, fill, opacity, stroke: 'none' };
}

export function createSparkleLayer(...stars: Parameters<typeof createStarPath>[]): ArtworkLayer {
  return createFillLayer(stars.map((star) => createStarPath(...star)).join(''), IVORY);
}

export function transformLayers(transform: string, layers: ArtworkLayer[]): ArtworkLayer[] {
  return layers.map((layer) => ({
    ...layer,
    transform: `${transform} ${layer.transform ?? ''}`.trim(),
  }));
}

/** Two fern fronds that rise along a circle of radius 30. */
export function createWreathLayers(color: string): ArtworkLayer[] {
  const leavesPath = createSequence(13, (fraction) => {
    const angle = 102 + 138 * fraction ** 0.88;
    const base = movePoint(ORIGIN, angle, 30);
    const length = 10 - 7 * fraction;
    return createLeafPath(base, angle + 42, length) + createLeafPath(base, angle + 145, length);
  }).join('');
  const frond = [
    { d: 'M7 33Q1 30-6.2 29.3A30 30 0 0 1-12.7-27.2', stroke: color, strokeWidth: 0.7 },
    createFillLayer(leavesPath, color),
  ];
  return [...frond, ...transformLayers('scale(-1 1)', frond)];
}

/** A double-pointed crystal, 26 units wide and 60 tall. */
export function createCrystalLayers([light, base, dark]: FacetColors): ArtworkLayer[] {
  return [
    createFillLayer('M0-30 13-14V19L0 30-13 19V-14Z', base),
    createFillLayer('M0-30 5-10H-6V21L-13 19V-14Z', light),
    createFillLayer('M5-10 13-14V19L0 30-6 21H5Z', dark),
    createFillLayer('M-6 8 5-4V2L-6 14Z', light, 0.45),
    {
      d: 'M0-30 13-14V19L0 30-13 19V-14ZM0-30-6-10V21L0 30 5 21V-10ZM-13-14-6-10H5L13-14M-13 19-6 21H5L13 19',
      stroke: GOLD.light,
      strokeWidth: 0.8,
    },
  ];
}

/** A brilliant-cut gem from the side, 60 units wide. */
export function createGemLayers([light, base, dark]: FacetColors): ArtworkLayer[] {
  return [
    createFillLayer('M-17-20H17L30-5 0 29-30-5Z', base),
    createFillLayer('M-17-20-12-5H-30ZM0-20 12-5H-12ZM-12-5H0V29Z', light),
    createFillLayer('M17-20 30-5 0 29 12-5Z', dark),
    {
      d: 'M-17-20H17L30-5 0 29-30-5ZM-30-5H30M-17-20-12-5 0 29 12-5 17-20M-12-5 0-20 12-5',
      stroke: GOLD.light,
    },
  ];
}

export function createMoonPhaseLayers(phaseFraction: number, radius: number): ArtworkLayer[] {
  const discPath = createEllipsePath(0, 0, radius);
  return [
    createFillLayer(discPath, GOLD.light),
    ...transformLayers(`scale(${radius / 50}) translate(-50 -50)`, [
      { d: createShadowPath(phaseFraction), fill: INK, strokeWidth: 3 },
    ]),
    { d: discPath, strokeWidth: 0.7 },
  ];
}

/** Replaces every stroke with `strokeColor` and every fill with `fillColor`. */
export function convertToLineArt(
  layers: ArtworkLayer[],
  strokeColor: string,
  fillColor: string,
): ArtworkLayer[] {
  return layers.map((layer) => ({
    ...layer,
    fill: layer.fill ? fillColor : 'none',
    stroke: strokeColor,
    strokeWidth: layer.stroke === 'none' ? 0.5 : layer.strokeWidth,
  }));
}

/** Returns `count` equal arcs with gaps between them, clockwise from the top. */
export function createRingSegmentPaths(count: number, radius: number): string[] {
  const stepAngle = 360 / count;
  const gapAngle = 9;
  return createRing(count, (angle) => {
    const startAngle = angle - 90 + gapAngle / 2;
    const start = formatPoint(movePoint(ORIGIN, startAngle, radius));
    const end = formatPoint(movePoint(ORIGIN, startAngle + stepAngle - gapAngle, radius));
    const largeArcFlag = count === 1 ? 1 : 0;
    return `M${start}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`;
  });
}
