import { getBounds, type Point } from './geometry/point';
import { formatContour, type PointFormatter } from './pathData';
import type { Gradient, Paint, Shape } from './types';

/** The side of the square view box. It is large so that coordinates can be integers. */
export const VIEW_BOX_SIZE = 4000;
/** The fraction of the view box that the longer side of a specimen occupies. */
const SPECIMEN_FRACTION = 0.75;

interface ScenePath {
  data: string;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth: number;
  opacity: number;
  /** An index into `Scene.clipPaths`. */
  clipIndex?: number;
}

export interface Scene {
  paths: ScenePath[];
  /** Each gradient that `paths` use, once. */
  gradients: Gradient[];
  clipPaths: string[];
}

/** Scales and centres `allShapes` to fit the view box, and converts them to SVG path data. */
export function createScene(allShapes: Shape[]): Scene {
  const shapes = allShapes.filter((shape) => shape.contours.length > 0 && shape.opacity !== 0);
  const framedShapes = shapes.filter((shape) => !shape.canOverflow && !shape.clip);
  const { center, width, height } = getBounds(
    framedShapes.flatMap((shape) => shape.contours.flat()),
  );
  const scale = (VIEW_BOX_SIZE * SPECIMEN_FRACTION) / Math.max(width, height);
  const offsetX = VIEW_BOX_SIZE / 2 - center[0] * scale;
  const offsetY = VIEW_BOX_SIZE / 2 - center[1] * scale;
  const formatPoint: PointFormatter = (point) =>
    `${Math.round(point[0] * scale + offsetX)} ${Math.round(point[1] * scale + offsetY)}`;

  const clips = [...new Set(shapes.map((shape) => shape.clip))].filter(
    (clip) => clip !== undefined,
  );
  const paints = new Set(shapes.flatMap((shape) => [shape.fill, shape.stroke]));
  const formatClip = (clip: Point[]): string =>
    formatContour(clip, { isClosed: true, isSmooth: true }, formatPoint);

  return {
    gradients: [...paints].filter((paint) => typeof paint === 'object'),
    clipPaths: clips.map(formatClip),
    paths: shapes.map(
      ({ contours, isSmooth = false, fill, stroke, strokeWidth = 0, opacity = 1, clip }) => ({
        data: contours
          .map((contour) =>
            formatContour(contour, { isClosed: fill !== undefined, isSmooth }, formatPoint),
          )
          .join(''),
        fill,
        stroke,
        strokeWidth: strokeWidth * scale,
        opacity,
        clipIndex: clip && clips.indexOf(clip),
      }),
    ),
  };
}
