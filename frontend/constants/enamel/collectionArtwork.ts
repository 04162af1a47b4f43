import type { EnamelArtwork } from '@/types/artwork';
import {
  createCrystalLayers,
  createFillLayer,
  createGemLayers,
  createPolygonPath,
  createSparkleLayer,
  createSunburstPath,
  transformLayers,
} from '@/utils/enamelShapes';
import { createEllipsePath } from '@/utils/svgPaths';
import { BACKGROUNDS, FACETS, GOLD, INK, IVORY } from './palette';

const RAINBOW_COLORS = ['#DC5F63', '#F0A052', '#F6DB7C', '#6FC092', '#5C9FDB', '#A27BD6'];
const CLOUD_PATH = 'M8 20A5 5 0 0 1 8 10A7 7 0 0 1 21 7A6 6 0 0 1 30 11A4.5 4.5 0 0 1 29 20Z';
const BELL_JAR_PATH = 'M-21 22V-7A21 21 0 0 1 21-7V22Z';

export const COLLECTION_ARTWORK = {
  crystalPoint: {
    background: BACKGROUNDS.amethyst,
    layers: [
      { d: createSunburstPath(20, 21, 34, 28), strokeWidth: 0.7, opacity: 0.7 },
      ...transformLayers('rotate(14) scale(1.08)', createCrystalLayers(FACETS.violet)),
      createSparkleLayer([-10, -18, 7]),
    ],
  },
  magpie: {
    background: BACKGROUNDS.teal,
    layers: [
      { d: 'M-19 26Q0 20 22 25M-5 12-6 23M2 12 2 22.5' },
      { d: 'M8 1 34 13Q34 18 29 19L5 10Z', fill: '#2F9C86' },
      {
        d: 'M-19-20C-17-29-4-29-2-19C0-11 10-7 14 7C4 17-17 14-18-3Q-18-10-19-15L-27-17Z',
        fill: INK,
      },
      { d: 'M-17 0Q-11-4-6-2L8 11C-3 15-14 11-17 0Z', fill: IVORY },
      { d: 'M-8-9C0-15 12-5 20 9C6 9-10 3-8-9Z', fill: '#3B6FC4' },
      { d: 'M-8-9C-2-13 4-10 9-5Q-2-2-8-9Z', fill: IVORY },
      { d: 'M0 0Q7 4 14 6', strokeWidth: 0.6 },
      createFillLayer(createEllipsePath(-13, -20, 1.3), IVORY),
      ...transformLayers('translate(-27 -11) scale(0.22)', createGemLayers(FACETS.rose)),
      createSparkleLayer([17, -20, 5], [26, -8, 2.5]),
    ],
  },
  bellJar: {
    background: BACKGROUNDS.emerald,
    layers: [
      createFillLayer(BELL_JAR_PATH, IVORY, 0.14),
      ...transformLayers(
        'translate(-9 11) rotate(-24) scale(0.48)',
        createCrystalLayers(FACETS.rose),
      ),
      ...transformLayers(
        'translate(9 12) rotate(26) scale(0.45)',
        createCrystalLayers(FACETS.aqua),
      ),
      ...transformLayers('translate(0 4) scale(0.7)', createCrystalLayers(FACETS.violet)),
      { d: BELL_JAR_PATH },
      { d: 'M-17-3V-7A17 17 0 0 1-7-22', stroke: IVORY, opacity: 0.7 },
      { d: createEllipsePath(0, -31.5, 3.2), fill: GOLD.base },
      { d: 'M-23 21H23V24H25V27H-25V24H-23Z', fill: GOLD.shade },
    ],
  },
  rainbow: {
    background: BACKGROUNDS.sapphire,
    layers: [
      ...RAINBOW_COLORS.map((fill, index) => {
        const outerRadius = 32 - index * 4;
        const innerRadius = outerRadius - 4;
        const d = `M${-outerRadius} 12V5A1 1 0 0 1 ${outerRadius} 5V12H${innerRadius}V5A1 1 0 0 0 ${-innerRadius} 5V12Z`;
        return { d, fill, strokeWidth: 0.6 };
      }),
      { d: CLOUD_PATH, fill: IVORY },
      { d: CLOUD_PATH, fill: IVORY, transform: 'scale(-1 1)' },
      createSparkleLayer([0, 30, 5], [0, -35, 3]),
    ],
  },
  camera: {
    background: BACKGROUNDS.garnet,
    layers: [
      { d: 'M-12-14-8-22H8L12-14ZM-24-14V-18H-17V-14Z', fill: GOLD.shade },
      {
        d: 'M-25-14H25Q29-14 29-10V17Q29 21 25 21H-25Q-29 21-29 17V-10Q-29-14-25-14Z',
        fill: IVORY,
      },
      { d: 'M-29-5H29V15H-29Z', fill: '#27654E' },
      createFillLayer('M18-11H25V-8H18Z', GOLD.shade),
      { d: createEllipsePath(0, 4, 15), fill: INK, stroke: GOLD.shade, strokeWidth: 3 },
      ...transformLayers('translate(0 4) scale(0.32)', createGemLayers(FACETS.aqua)),
      createSparkleLayer([22, -22, 6], [0, 32, 3]),
    ],
  },
  shootingStar: {
    background: BACKGROUNDS.midnight,
    layers: [
      { d: 'M3-17Q-20-9-31 12Q-18 1 6-8Z', fill: FACETS.violet[2], strokeWidth: 0.7 },
      { d: 'M6-11Q-17 0-24 24Q-9 6 11-4Z', fill: FACETS.rose[1], strokeWidth: 0.7 },
      { d: 'M8-5Q-7 10-8 31Q1 12 15-2Z', fill: FACETS.aqua[2], strokeWidth: 0.7 },
      ...transformLayers('translate(11 -11) rotate(12)', [
        { d: createPolygonPath(10, 19, 8.5), fill: GOLD.light },
        ...[0, 72, 144, 216, 288].map((angle) => ({
          ...createFillLayer('M0 0V-19L5-6.9Z', GOLD.shade),
          transform: `rotate(${angle})`,
        })),
      ]),
      createSparkleLayer([21, 18, 5], [-15, -23, 3], [8, 27, 2]),
    ],
  },
} satisfies Record<string, EnamelArtwork>;
