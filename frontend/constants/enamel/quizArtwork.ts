import type { EnamelArtwork } from '@/types/artwork';
import {
  createCrystalLayers,
  createFillLayer,
  createGemLayers,
  createPolygonPath,
  createSparkleLayer,
  createSunburstPath,
  createWreathLayers,
  transformLayers,
} from '@/utils/enamelShapes';
import { createEllipsePath } from '@/utils/svgPaths';
import { BACKGROUNDS, FACETS, GOLD, INK, IVORY } from './palette';

const COMPASS_POINT_LAYERS = [
  { d: 'M0 0V-33L-6-6Z', fill: IVORY, strokeWidth: 0.5 },
  { d: 'M0 0V-33L6-6Z', fill: GOLD.shade, strokeWidth: 0.5 },
];

export const QUIZ_ARTWORK = {
  lightBulb: {
    background: BACKGROUNDS.sapphire,
    layers: [
      {
        d: 'M0-31V-36M-16-25-20-29M16-25 20-29M-23-9H-30M23-9H30M-19 5-24 9M19 5 24 9',
        strokeWidth: 1.5,
      },
      { d: 'M-8 17C-8 7-18 3-18-9A18 18 0 0 1 18-9C18 3 8 7 8 17Z', fill: '#FBD98A' },
      createFillLayer(createEllipsePath(0, -9, 13), IVORY, 0.7),
      { d: 'M0 2V17', stroke: GOLD.dark },
      ...transformLayers('translate(0 -8) scale(0.42)', createCrystalLayers(FACETS.violet)),
      { d: 'M-8 17H8V26L3 31H-3L-8 26ZM-8 21.5H8M-8 26H8', fill: GOLD.dark },
    ],
  },
  compass: {
    background: BACKGROUNDS.teal,
    layers: [
      { d: createEllipsePath(0, 0, 26), fill: INK },
      { d: createSunburstPath(48, 23, 26) + createEllipsePath(0, 0, 23), strokeWidth: 0.5 },
      ...[45, 135, 225, 315].flatMap((angle) =>
        transformLayers(`rotate(${angle}) scale(0.66)`, COMPASS_POINT_LAYERS),
      ),
      ...[0, 90, 180, 270].flatMap((angle) =>
        transformLayers(`rotate(${angle})`, COMPASS_POINT_LAYERS),
      ),
      { d: createEllipsePath(0, 0, 3.5), fill: '#C8455F' },
    ],
  },
  brilliant: {
    background: BACKGROUNDS.midnight,
    layers: [
      ...transformLayers('translate(0 2)', createGemLayers(FACETS.aqua)),
      { d: 'M0-25V-33M-11-24-15-30M11-24 15-30' },
      createSparkleLayer([-17, -17, 7], [22, 17, 4]),
    ],
  },
  eye: {
    background: BACKGROUNDS.amethyst,
    layers: [
      { d: createSunburstPath(16, 23, 32, 27) },
      { d: 'M-33 0Q0-34 33 0Q0 34-33 0Z', fill: IVORY, strokeWidth: 1.6 },
      { d: createPolygonPath(8, 15), fill: FACETS.green[2], stroke: GOLD.shade },
      {
        d: createPolygonPath(16, 15, 8),
        fill: FACETS.green[1],
        stroke: GOLD.light,
        strokeWidth: 0.5,
      },
      createFillLayer(createEllipsePath(0, 0, 6), INK),
      createSparkleLayer([3.5, -3.5, 4.5]),
    ],
  },
  summit: {
    background: BACKGROUNDS.amber,
    layers: [
      { d: createEllipsePath(-19, -15, 8), fill: '#FBD98A' },
      { d: 'M-32 22-17-3-2 22ZM4 22 19 1 32 22Z', fill: '#27654E' },
      { d: 'M-23 25 1-16 25 25Z', fill: '#4F9A72' },
      createFillLayer('M1-16 25 25H6L-1 10 3 2Z', INK, 0.35),
      { d: 'M1-16 10.5 0 5-2 2 3-3-3-8.5 0Z', fill: IVORY },
      { d: 'M1-16V-34H17L13-29.5 17-25H1', fill: '#C8455F' },
    ],
  },
  crown: {
    background: BACKGROUNDS.emerald,
    layers: [
      ...transformLayers('scale(0.95)', createWreathLayers(GOLD.base)),
      { d: 'M-13 7-16-10-7-2 0-15 7-2 16-10 13 7Z', fill: GOLD.light },
      createFillLayer('M0-15 7-2 16-10 13 7H0Z', GOLD.shade, 0.6),
      { d: 'M-13 7H13V11H-13Z', fill: GOLD.dark },
      createFillLayer('M0-4 3 0 0 4-3 0Z', '#C8455F'),
      createSparkleLayer([0, -25, 6]),
    ],
  },
} satisfies Record<string, EnamelArtwork>;
