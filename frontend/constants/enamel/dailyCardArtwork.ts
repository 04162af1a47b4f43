import type { EnamelArtwork } from '@/types/artwork';
import {
  createCrystalLayers,
  createFillLayer,
  createMoonPhaseLayers,
  createRingPoints,
  createSparkleLayer,
  createSunburstPath,
  transformLayers,
} from '@/utils/enamelShapes';
import { createEllipsePath, createStarPath } from '@/utils/svgPaths';
import { BACKGROUNDS, FACETS, GOLD, INK, IVORY } from './palette';

const CARD_PATH = 'M-13-25H13Q16-25 16-22V22Q16 25 13 25H-13Q-16 25-16 22V-22Q-16-25-13-25Z';
const CARD_BORDER_PATH = 'M-13-22H13V22H-13Z';

export const DAILY_CARD_ARTWORK = {
  sunrise: {
    background: BACKGROUNDS.amber,
    layers: [
      { d: createSunburstPath(24, 19, 34, 27) },
      { d: createEllipsePath(0, 0, 15), fill: '#FBD98A' },
      createFillLayer(createEllipsePath(0, 0, 10), IVORY, 0.6),
      { d: 'M-34 15Q-10 16 8 7T37 2A37 37 0 0 1-34 15Z', fill: '#4F9A72' },
      { d: 'M-37 3Q-24-1-8 11T30 21.5A37 37 0 0 1-37 3Z', fill: '#27654E' },
      { d: 'M-26 14Q-18 14-10 20M-19 22Q-8 24 0 29', opacity: 0.6, strokeWidth: 0.8 },
    ],
  },
  flame: {
    background: BACKGROUNDS.garnet,
    layers: [
      {
        d: 'M0-33C4-20 14-16 15-5Q19-8 19-13C31 5 23 30 0 30S-29 8-19-7Q-18-1-14 1C-16-14-2-19 0-33Z',
        fill: '#E9803C',
      },
      {
        d: 'M1-14C4-4 14 2 14 15S6 30 0 30-15 25-14 11Q-11 14-8 13C-10 2-1-3 1-14Z',
        fill: '#F8BE55',
      },
      createFillLayer('M0 8C3 14 7 17 7 22S3 30 0 30-7 27-7 22-2 14 0 8Z', IVORY),
      createSparkleLayer([-19, -20, 4], [17, -25, 3]),
    ],
  },
  moonPhases: {
    background: BACKGROUNDS.midnight,
    layers: [
      { d: createEllipsePath(0, 0, 29) + createSunburstPath(16, 12, 15, 18), strokeWidth: 0.6 },
      ...createRingPoints(8, 29).flatMap(([x, y], index) =>
        transformLayers(
          `translate(${x.toFixed(2)} ${y.toFixed(2)})`,
          createMoonPhaseLayers(((index + 4) % 8) / 8, 7.5),
        ),
      ),
      createSparkleLayer([0, 0, 11]),
    ],
  },
  deck: {
    background: BACKGROUNDS.emerald,
    layers: [
      ...[-24, 24].flatMap((angle) =>
        transformLayers(`rotate(${angle} 0 30) scale(0.9)`, [
          { d: CARD_PATH, fill: '#17352D' },
          { d: CARD_BORDER_PATH + createStarPath(0, 0, 11), strokeWidth: 0.6 },
        ]),
      ),
      { d: CARD_PATH, fill: IVORY },
      { d: CARD_BORDER_PATH, stroke: GOLD.shade, strokeWidth: 0.6 },
      ...transformLayers('scale(0.62)', createCrystalLayers(FACETS.violet)),
    ],
  },
  quill: {
    background: BACKGROUNDS.amethyst,
    layers: [
      { d: 'M-6 5C-9-12 6-27 26-28Q25-19 20-13L13-12 17-9Q13-3 8-1L2-2 4 1Q0 4-6 5Z', fill: IVORY },
      createFillLayer(
        'M-6 5Q6-15 26-28Q25-19 20-13L13-12 17-9Q13-3 8-1L2-2 4 1Q0 4-6 5Z',
        GOLD.base,
      ),
      {
        d: 'M-10 14Q1-10 21-24M0-4-1-12M6-11 6-19M12-17 13-23',
        stroke: GOLD.shade,
        strokeWidth: 0.9,
      },
      { d: 'M-15 14H-5V16Q3 18 3 25Q3 29-1 29H-19Q-23 29-23 25Q-23 18-15 16Z', fill: INK },
      { d: 'M-16 11H-4V14H-16Z', fill: GOLD.shade },
      { d: 'M-19 25Q-19 21-15 20M8 27Q13 17 14 22T19 22 26 19' },
      createSparkleLayer([-21, -12, 5], [-12, -25, 3], [25, 4, 3]),
    ],
  },
  fullMoon: {
    background: BACKGROUNDS.sapphire,
    layers: [
      createFillLayer(createEllipsePath(0, -9, 26), IVORY, 0.1),
      { d: createEllipsePath(0, -9, 20), fill: GOLD.light },
      createFillLayer(
        createEllipsePath(-7, -16, 5) +
          createEllipsePath(8, -10, 3.5) +
          createEllipsePath(-3, 1, 4, 3) +
          createEllipsePath(5, -21, 2),
        GOLD.shade,
        0.45,
      ),
      { d: 'M-33 17H33A37 37 0 0 1-33 17Z', fill: '#14305F' },
      {
        d: 'M-16 21.5H3M8 21.5H17M-11 26H-6M-1 26H12M-6 30.5H6',
        stroke: GOLD.light,
        strokeWidth: 1.5,
      },
      createSparkleLayer([-30, -4, 4], [29, -14, 3], [29, 6, 2]),
    ],
  },
} satisfies Record<string, EnamelArtwork>;
