import type { ArtworkLayer } from '@/types/artwork';
import {
  createCrystalLayers,
  createFillLayer,
  createSunburstPath,
  createWreathLayers,
  transformLayers,
} from '@/utils/enamelShapes';
import { createEllipsePath, createStarPath } from '@/utils/svgPaths';
import { FACETS, GOLD } from './palette';

export const CARD_BACK_VIEW_BOX = '-100 -140 200 280';

const QUADRANT_LAYERS = [
  { d: 'M0-131H76A15 15 0 0 0 91-116V0', strokeWidth: 0.9 },
  { d: 'M0-127H73A19 19 0 0 0 87-113V0', strokeWidth: 0.4, opacity: 0.7 },
  createFillLayer('M17-114A8 8 0 1 1 17-100A7.4 7.4 0 0 0 17-114Z', GOLD.base),
  createFillLayer(
    createStarPath(87, -127, 5) +
      createStarPath(39, -107, 4) +
      createStarPath(65, -84, 7) +
      createEllipsePath(49, -107, 1) +
      createEllipsePath(76, -66, 1) +
      createEllipsePath(48, -90, 0.7),
    GOLD.base,
  ),
];

export const CARD_BACK_LAYERS: ArtworkLayer[] = [
  ...['1 1', '-1 1', '1 -1', '-1 -1'].flatMap((scale) =>
    transformLayers(`scale(${scale})`, QUADRANT_LAYERS),
  ),
  createFillLayer(createEllipsePath(0, -107, 8.5) + createEllipsePath(0, 107, 8.5), GOLD.base),
  { d: createSunburstPath(96, 69, 83, 73, 77, 73), strokeWidth: 0.5, opacity: 0.8 },
  createFillLayer(createEllipsePath(0, 0, 65), '#000000', 0.2),
  { d: createEllipsePath(0, 0, 65), strokeWidth: 0.9 },
  ...transformLayers('scale(1.55)', createWreathLayers(GOLD.shade)),
  ...transformLayers('translate(0 -8) scale(1.3)', createCrystalLayers(FACETS.gold)),
];
