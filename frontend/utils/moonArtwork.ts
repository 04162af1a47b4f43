import { createRing } from './illustration/geometry/contours';
import { movePoint, type Point } from './illustration/geometry/point';
import { formatContour } from './illustration/pathData';
import { createRandom } from './random';
import { createSequence } from './sequence';
import { createEllipsePath, formatPoint } from './svgPaths';

// Coordinates are in a 100 × 100 square that the Moon's disc fills, as seen from Britain.

type EllipseParameters = [x: number, y: number, radiusX: number, radiusY: number];

export const MOON_COLORS = {
  highlight: '#FFF9E8',
  surface: '#EFE1BE',
  limb: '#D2BC8E',
  mare: '#857F68',
  shadow: '#04171A',
  iconShadow: '#34493F',
};

/** The maria (dark plains) of the near side, at their approximate positions. */
const MARE_ELLIPSES: EllipseParameters[] = [
  [38, 23, 14, 11],
  [63, 26, 9, 9],
  [74, 42, 11, 10],
  [90, 34, 4.5, 6.5],
  [87, 56, 6, 10],
  [77, 63, 4.5, 5.5],
  [37, 68, 10, 8],
  [21, 70, 5.5, 6],
  [13, 44, 10, 17],
  [20, 28, 8, 10],
  [29, 55, 10, 9],
  [47, 8, 16, 2.5],
  [52, 38, 6, 5],
  [41, 43, 7, 6],
];

const TYCHO_CENTER: Point = [43, 84];
const COPERNICUS_CENTER: Point = [32, 41];

const random = createRandom('moon');

/** Returns the path of an ellipse whose outline is displaced at random. */
function createIrregularPath([x, y, radiusX, radiusY]: EllipseParameters, scale: number): string {
  const points = createRing(18, (angle): Point => {
    const [offsetX, offsetY] = movePoint([0, 0], angle, scale * random.nextFloat(0.78, 1.22));
    return [x + offsetX * radiusX, y + offsetY * radiusY];
  });
  return formatContour(points, { isClosed: true, isSmooth: true }, formatPoint);
}

function createCraterPath(fraction: number): string {
  const [x, y] = movePoint(
    [50, 50],
    random.nextFloat(0, 360),
    47 * Math.sqrt(random.nextFloat(0, 1)),
  );
  // Most craters are small, and the largest are in the southern highlands.
  return createEllipsePath(x, y, 0.35 + fraction ** 3 * (y / 32));
}

function createRaysPath(center: Point, maxLength: number): string {
  const points = createRing(30, (angle, index) =>
    movePoint(
      center,
      angle + random.nextOffset(7),
      maxLength * (index % 2 ? 0.12 : random.nextFloat(0.35, 1)),
    ),
  );
  return formatContour(points, { isClosed: true, isSmooth: false }, formatPoint);
}

export const MARIA_PATH = MARE_ELLIPSES.map((ellipse) => createEllipsePath(...ellipse)).join('');

/** The maria at increasing sizes. Stacked at low opacity, they have soft, mottled edges. */
export const MARIA_LAYER_PATHS = createSequence(9, (fraction) =>
  MARE_ELLIPSES.map((ellipse) => createIrregularPath(ellipse, 0.75 + 0.6 * fraction)).join(''),
);

export const CRATERS_PATH = createSequence(90, createCraterPath).join('');
export const CRATER_RAYS_PATH =
  createRaysPath(TYCHO_CENTER, 34) + createRaysPath(COPERNICUS_CENTER, 11);

/**
 * Returns the path of the unlit part of the disc: on the left while the Moon waxes, and on the right
 * while it wanes. A positive `inset` moves the terminator into the shadow, to draw a soft edge.
 */
export function createShadowPath(phaseFraction: number, inset = 0): string {
  const phaseAngle = 2 * Math.PI * phaseFraction;
  const isWaxing = phaseFraction < 0.5;
  // Positive when the shadow covers more than half of the disc.
  const terminatorOffset = 50 * Math.cos(phaseAngle) - inset * Math.sin(phaseAngle) ** 2;
  const isCrescent = terminatorOffset > 0;
  const limbSweepFlag = isWaxing ? 0 : 1;
  const terminatorSweepFlag = isCrescent ? limbSweepFlag : 1 - limbSweepFlag;
  return (
    `M50 0A50 50 0 0 ${limbSweepFlag} 50 100` +
    `A${Math.abs(terminatorOffset).toFixed(2)} 50 0 0 ${terminatorSweepFlag} 50 0Z`
  );
}
