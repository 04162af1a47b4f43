import type { EnamelArtwork } from '@/types/artwork';
import {
  createCrystalLayers,
  createFillLayer,
  createGemLayers,
  createSparkleLayer,
  transformLayers,
} from '@/utils/enamelShapes';
import { createEllipsePath } from '@/utils/svgPaths';
import { BACKGROUNDS, FACETS, GOLD, INK, IVORY } from './palette';

const BOOK_PAGE_LAYERS = [
  { d: 'M0 4H31V26H5Q3 29 0 29Z', fill: '#8E3049' },
  { d: 'M0 4Q12-4 27 0V22Q12 18 0 25Z', fill: IVORY },
  {
    d: 'M0 4V25M5 7Q13 3 22 5M5 12Q13 8 22 10M5 17Q11 14 17 14',
    stroke: GOLD.shade,
    strokeWidth: 0.9,
  },
];

export const GUIDE_ARTWORK = {
  magnifier: {
    background: BACKGROUNDS.teal,
    layers: [
      { d: 'M10 10 16 16', strokeWidth: 4 },
      { d: 'M13 18 18 13 29 24A3.5 3.5 0 0 1 24 29Z', fill: '#8E3049' },
      { d: createEllipsePath(-5, -5, 22), fill: INK, strokeWidth: 3.5 },
      { d: createEllipsePath(-5, -5, 20), stroke: GOLD.dark, strokeWidth: 0.8 },
      ...transformLayers('translate(-5 -5) scale(0.48)', createGemLayers(FACETS.rose)),
      { d: 'M-20-13A17 17 0 0 1-8-22', stroke: IVORY, opacity: 0.6 },
      createSparkleLayer([26, -18, 5], [-20, 26, 3]),
    ],
  },
  book: {
    background: BACKGROUNDS.emerald,
    layers: [
      ...BOOK_PAGE_LAYERS,
      ...transformLayers('scale(-1 1)', BOOK_PAGE_LAYERS),
      { d: 'M-12-18H-22M12-18H22M-11-25-17-29M11-25 17-29M-11-11-17-8M11-11 17-8' },
      ...transformLayers('translate(0 -18) scale(0.55)', createCrystalLayers(FACETS.aqua)),
    ],
  },
  octahedron: {
    background: BACKGROUNDS.midnight,
    layers: [
      { d: `${createEllipsePath(0, 0, 35)}M0-39V39M-39 0H39`, strokeWidth: 0.5, opacity: 0.7 },
      { d: 'M0-30-27 1-7 9Z', fill: FACETS.green[0] },
      { d: 'M0-30 27-1-7 9ZM0 30-27 1-7 9Z', fill: FACETS.green[1] },
      { d: 'M0 30 27-1-7 9Z', fill: FACETS.green[2] },
      { d: 'M0-30 7-8 0 30M-27 1 7-8 27-1', stroke: IVORY, strokeWidth: 0.6, opacity: 0.6 },
      createFillLayer(
        createEllipsePath(0, -30, 2) +
          createEllipsePath(0, 30, 2) +
          createEllipsePath(-27, 1, 2) +
          createEllipsePath(27, -1, 2) +
          createEllipsePath(-7, 9, 2),
        IVORY,
      ),
    ],
  },
} satisfies Record<string, EnamelArtwork>;
