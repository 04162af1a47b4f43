import { createSequence, getCyclicItem } from '@/utils/sequence';
import { samplePoint } from '../geometry/contours';
import { getBounds, getCentroid, scalePoints, type Point } from '../geometry/point';
import { projectVertex, type Face, type Polyhedron } from '../geometry/polyhedron';
import type { DrawingContext, Shape } from '../types';
import { createFacetPaints, type FacetPaints } from './facetPaints';
import type { FaceTexture } from './faceTextures';
import { drawSparkle, getSurfaceTone } from './lighting';

/** Crystals whose width plus height is below this omit their interior and texture. */
const MIN_DETAILED_SIZE = 58;
const MIN_SPARKLE_GLOSS = 0.9;

function getOutlines(faces: Face[]): Point[][] {
  return faces.map((face) => face.outline);
}

function getSize(points: Point[]): number {
  const { width, height } = getBounds(points);
  return width + height;
}

/** Draws one shape for each tone, so faces that are lit alike share a path. */
function drawFaces({ frontFaces }: Polyhedron, paints: FacetPaints): Shape[] {
  const getToneIndex = (face: Face): number =>
    Math.round(((getSurfaceTone(face.normal) + 1) / 2) * (paints.faces.length - 1));
  return paints.faces.map((fill, toneIndex) => ({
    contours: getOutlines(frontFaces.filter((face) => getToneIndex(face) === toneIndex)),
    fill,
  }));
}

function drawInterior(
  { random, material, variant }: DrawingContext,
  { frontFaces, backFaces }: Polyhedron,
  paints: FacetPaints,
): Shape[] {
  const outlines = getOutlines(frontFaces);
  const sampleFace = (outline: Point[]): Point =>
    samplePoint(random, outline, getCentroid(outline));
  const createShards = (): Point[][] =>
    outlines.map((outline) => [
      random.nextItem(outline),
      random.nextItem(outline),
      sampleFace(outline),
    ]);
  const needles = createSequence(variant === 'needleInclusions' ? 26 : 0, () => [
    sampleFace(random.nextItem(outlines)),
    sampleFace(random.nextItem(outlines)),
  ]);
  const darkFaces = backFaces.filter((_, index) => index % 3 === 0);
  const lightFaces = backFaces.filter((_, index) => index % 3 === 1);
  const opacity = material.clarity;
  return [
    { contours: outlines, fill: paints.innerGlow, opacity },
    {
      contours: [...getOutlines(darkFaces), ...createShards()],
      fill: paints.darkReflection,
      opacity,
    },
    {
      contours: [...getOutlines(lightFaces), ...createShards()],
      fill: paints.lightReflection,
      opacity,
    },
    { contours: needles, stroke: material.getSecondary(-0.1), strokeWidth: 0.55 },
  ];
}

/** Returns a wedge of reflected light in the upper left corner of a face. */
function createGlare({ outline }: Face): Point[] {
  const diagonalOffsets = outline.map(([x, y]) => x + y);
  const cornerIndex = diagonalOffsets.indexOf(Math.min(...diagonalOffsets));
  const insetOutline = scalePoints(outline, getCentroid(outline), 0.93);
  const wedge = [-1, 0, 1].map((offset) => getCyclicItem(insetOutline, cornerIndex + offset));
  return scalePoints(wedge, getCyclicItem(insetOutline, cornerIndex), 0.85);
}

function drawPolyhedron(
  context: DrawingContext,
  polyhedron: Polyhedron,
  paints: FacetPaints,
  createTexture: FaceTexture,
): Shape[] {
  const { random, material, variant } = context;
  const { frontFaces } = polyhedron;
  const outlines = getOutlines(frontFaces);
  const litFaces = frontFaces.filter((face) => getSurfaceTone(face.normal) > -0.15);
  const drawDetails = (): Shape[] => [
    ...drawInterior(context, polyhedron, paints),
    {
      contours: frontFaces.flatMap((face) => createTexture(random, face, polyhedron)),
      stroke: material.getPrimary(material.isMetallic ? -0.9 : 0.85),
      strokeWidth: 0.28,
      opacity: 0.36,
    },
    { contours: litFaces.map(createGlare), fill: paints.glare, opacity: material.gloss * 0.7 },
  ];
  return [
    {
      contours: outlines,
      fill: material.getPrimary(0),
      stroke: material.getPrimary(-0.75),
      strokeWidth: 0.9,
    },
    ...drawFaces(polyhedron, paints),
    ...(getSize(outlines.flat()) >= MIN_DETAILED_SIZE ? drawDetails() : []),
    {
      contours: outlines,
      fill: variant === 'needleInclusions' ? 'none' : paints.colorZone,
      stroke: paints.edge,
      strokeWidth: 0.36,
      opacity: 0.8,
    },
  ];
}

/** Returns the high, near corner that catches the light. */
function findSparklePosition(polyhedra: Polyhedron[]): Point {
  const vertices = polyhedra.flatMap(({ frontFaces }) =>
    frontFaces.flatMap((face) => face.vertices),
  );
  const scores = vertices.map(({ x, y, z }) => y + z * 1.2 - x * 0.3);
  return projectVertex(getCyclicItem(vertices, scores.indexOf(Math.max(...scores))));
}

/** Draws `polyhedra` in order, so list them from back to front. */
export function drawFacetedCrystals(
  context: DrawingContext,
  polyhedra: Polyhedron[],
  createTexture: FaceTexture,
): Shape[] {
  const paints = createFacetPaints(context.material);
  const hasSparkle = context.material.gloss >= MIN_SPARKLE_GLOSS;
  return [
    ...polyhedra.flatMap((polyhedron) =>
      drawPolyhedron(context, polyhedron, paints, createTexture),
    ),
    ...(hasSparkle ? drawSparkle(findSparklePosition(polyhedra), 3.6) : []),
  ];
}
