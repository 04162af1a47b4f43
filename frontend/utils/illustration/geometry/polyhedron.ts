import { getCyclicItem } from '@/utils/sequence';
import type { Point } from './point';
import {
  combineVectors,
  createUnitVector,
  getCrossProduct,
  getDotProduct,
  rotateVector,
  type Rotation,
  type Vector,
} from './vector';

/** Bounds a convex solid, which lies on the side opposite to the unit vector `normal`. */
export interface Plane {
  normal: Vector;
  distance: number;
}

export interface Face {
  normal: Vector;
  vertices: Vector[];
  /** `vertices` projected on to the page. */
  outline: Point[];
}

export interface Polyhedron {
  frontFaces: Face[];
  backFaces: Face[];
  /** The direction of the form's vertical axis. */
  axis: Vector;
}

export type Placement = Rotation & Partial<Vector>;

const CAMERA_ROTATION: Rotation = { pitch: 18 };
const GROUND_PLANE: Plane = { normal: { x: 0, y: -1, z: 0 }, distance: 0 };
const UNBOUNDED_FACE_RADIUS = 400;
/** Parallel to no face normal, so its cross product with one is never zero. */
const SKEW_DIRECTION = createUnitVector(0.137, 0.719, 0.353);

export function projectVertex({ x, y }: Vector): Point {
  return [x, -y];
}

/** Returns the point where the segment from `start` to `end` crosses `plane`, if it does. */
function findIntersection(start: Vector, end: Vector, plane: Plane): Vector | undefined {
  const startHeight = getDotProduct(start, plane.normal) - plane.distance;
  const endHeight = getDotProduct(end, plane.normal) - plane.distance;
  if (startHeight > 0 === endHeight > 0) return undefined;
  const fraction = startHeight / (startHeight - endHeight);
  return combineVectors(start, 1 - fraction, end, fraction);
}

/** Keeps the part of a convex polygon that is inside `plane` (Sutherland-Hodgman). */
function clipPolygon(vertices: Vector[], plane: Plane): Vector[] {
  const isInside = (vertex: Vector): boolean =>
    getDotProduct(vertex, plane.normal) <= plane.distance;
  if (vertices.every(isInside)) return vertices;

  const clippedVertices: Vector[] = [];
  vertices.forEach((vertex, index) => {
    const intersection = findIntersection(vertex, getCyclicItem(vertices, index + 1), plane);
    if (isInside(vertex)) clippedVertices.push(vertex);
    if (intersection) clippedVertices.push(intersection);
  });
  return clippedVertices;
}

/** Starts from an oversized square on `plane` and trims it with every other plane. */
function createFace(plane: Plane, planes: Plane[]): Face {
  const { normal, distance } = plane;
  const { x, y, z } = getCrossProduct(normal, SKEW_DIRECTION);
  const tangent = createUnitVector(x, y, z);
  const bitangent = getCrossProduct(normal, tangent);
  const square = [UNBOUNDED_FACE_RADIUS, -UNBOUNDED_FACE_RADIUS].flatMap((radius) => [
    combineVectors(normal, distance, tangent, radius),
    combineVectors(normal, distance, bitangent, radius),
  ]);
  const vertices = planes.filter((other) => other !== plane).reduce(clipPolygon, square);
  return { normal, vertices, outline: vertices.map(projectVertex) };
}

/** Places the convex solid bounded by `form`, cuts it at ground level and projects its faces. */
export function createPolyhedron(form: Plane[], placement: Placement): Polyhedron {
  const { x = 0, y = 0, z = 0 } = placement;
  const placedPlanes = form.map((plane) => {
    const normal = rotateVector(plane.normal, placement);
    return { normal, distance: plane.distance + getDotProduct(normal, { x, y, z }) };
  });
  const viewPlanes = [...placedPlanes, GROUND_PLANE].map(({ normal, distance }) => ({
    normal: rotateVector(normal, CAMERA_ROTATION),
    distance,
  }));
  const faces = viewPlanes
    .map((plane) => createFace(plane, viewPlanes))
    .filter((face) => face.vertices.length >= 3);
  return {
    frontFaces: faces.filter((face) => face.normal.z > 0),
    backFaces: faces.filter((face) => face.normal.z <= 0),
    axis: rotateVector(rotateVector({ x: 0, y: 1, z: 0 }, placement), CAMERA_ROTATION),
  };
}

/** Returns the projected line across `face` at `fraction` of its extent along `direction`. */
export function sliceFace({ vertices }: Face, direction: Vector, fraction: number): Point[] {
  const heights = vertices.map((vertex) => getDotProduct(vertex, direction));
  const distance = Math.min(...heights) * (1 - fraction) + Math.max(...heights) * fraction;
  const plane = { normal: direction, distance };
  return vertices
    .flatMap(
      (vertex, index) => findIntersection(vertex, getCyclicItem(vertices, index + 1), plane) ?? [],
    )
    .map(projectVertex);
}
