import type { ZodiacSign } from '@/api/generated/endpoints';
import { ZODIAC_GLYPH_PATHS } from '@/constants/zodiac';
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

export const GAME_ARTWORK = {
  threeCrystals: {
    background: BACKGROUNDS.amethyst,
    layers: [
      ...transformLayers(
        'translate(-21 8) rotate(-26) scale(0.72)',
        createCrystalLayers(FACETS.rose),
      ),
      ...transformLayers(
        'translate(21 8) rotate(26) scale(0.72)',
        createCrystalLayers(FACETS.aqua),
      ),
      ...createCrystalLayers(FACETS.violet),
      createSparkleLayer([20, -24, 5]),
    ],
  },
  trophy: {
    background: BACKGROUNDS.garnet,
    layers: [
      { d: 'M-17-20H-28C-28-6-22-1-13 1M17-20H28C28-6 22-1 13 1', strokeWidth: 2.6 },
      {
        d: 'M-18-26H18C18-4 13 6 3 10Q2 18 10 21H-10Q-2 18-3 10C-13 6-18-4-18-26Z',
        fill: GOLD.light,
      },
      createFillLayer('M7-26H18C18-4 13 6 3 10Q2 18 10 21H1V9Q8-2 7-26Z', GOLD.shade, 0.7),
      { d: 'M-20-29H20V-26H-20Z', fill: GOLD.shade },
      { d: 'M-14 21H14V29H-14ZM-5 25H5', fill: INK },
      ...transformLayers('translate(0 -12) scale(0.3)', createGemLayers(FACETS.green)),
    ],
  },
  podium: {
    background: BACKGROUNDS.teal,
    layers: [
      { d: 'M-33 10H-11V29H-33Z', fill: GOLD.base },
      { d: 'M11 16H33V29H11Z', fill: GOLD.shade },
      { d: 'M-11 0H11V29H-11Z', fill: IVORY },
      {
        ...createFillLayer(createPolygonPath(10, 6.5, 2.8), GOLD.shade),
        transform: 'translate(0 13)',
      },
      ...transformLayers('translate(0 -18) scale(0.5)', createGemLayers(FACETS.rose)),
      ...transformLayers('translate(-23 -2) scale(0.31)', createGemLayers(FACETS.violet)),
      ...transformLayers('translate(23 5) scale(0.28)', createGemLayers(FACETS.green)),
    ],
  },
} satisfies Record<string, EnamelArtwork>;

export function createSignArtwork(sign: ZodiacSign): EnamelArtwork {
  return {
    background: BACKGROUNDS.midnight,
    layers: [
      { d: createEllipsePath(0, 0, 23), fill: INK },
      { d: createSunburstPath(48, 26, 34, 28, 30, 28), strokeWidth: 0.7 },
      {
        d: ZODIAC_GLYPH_PATHS[sign],
        stroke: GOLD.light,
        strokeWidth: 1.5,
        transform: 'scale(1.25) translate(-12 -12)',
      },
    ],
  };
}
