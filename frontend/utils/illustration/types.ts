import type { Crystal } from '@/api/generated/endpoints';
import type { Random } from '@/utils/random';
import type { Point } from './geometry/point';
import type { Material } from './material';
import type { Variant } from './variants';

export type IllustratedCrystal = Pick<Crystal, 'id' | 'habit' | 'lustre' | 'illustrationColours'>;

export type GradientStop = [offset: number, color: string, opacity?: number];

/** Coordinates are fractions of the bounding box of the shape that the gradient paints. */
export type Gradient =
  | { type: 'linear'; start: Point; end: Point; stops: GradientStop[] }
  | { type: 'radial'; center: Point; radius: number; stops: GradientStop[] };

/** A hex colour, `'none'` or a gradient. */
export type Paint = string | Gradient;

/** One SVG path. Its contours are closed if `fill` is set, even to `'none'`. */
export interface Shape {
  contours: Point[][];
  /** Treats the points as spline control points instead of corners. */
  isSmooth?: boolean;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
  opacity?: number;
  /** Control points of the closed spline that clips the shape. */
  clip?: Point[];
  /** Excludes a shadow or glow from the bounds that are fitted to the frame. */
  canOverflow?: boolean;
}

export interface DrawingContext {
  random: Random;
  material: Material;
  variant: Variant | undefined;
}

/** Returns shapes in painting order. */
export type DrawShapes = (context: DrawingContext) => Shape[];
