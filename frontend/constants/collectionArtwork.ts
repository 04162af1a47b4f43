import { createSpecimen } from '@/utils/illustration/specimen';
import type { IllustratedCrystal } from '@/utils/illustration/types';

/** From left to right. */
export type CrystalTriple = [IllustratedCrystal, IllustratedCrystal, IllustratedCrystal];

/** Drawn for an item that has neither photos nor a guide entry. */
export const UNLINKED_ITEM_ILLUSTRATION = createSpecimen(
  'unlinked-item',
  'point',
  '#C9B68E',
  '#F1E9D6',
);

export const EMPTY_COLLECTION_ARTWORK: CrystalTriple = [
  createSpecimen('blue-agate', 'banded', '#5B8DC4', '#DCE9F6'),
  createSpecimen('amethyst', 'cluster', '#8656BA', '#D5C2EC'),
  createSpecimen('rose-quartz', 'massive', '#E79BB4', '#F8DCE4'),
];

export const EMPTY_WISHLIST_ARTWORK: CrystalTriple = [
  createSpecimen('citrine', 'point', '#E0A93B', '#F7E3B0'),
  createSpecimen('fluorite', 'cubic', '#45A58C', '#BFE5D8'),
  createSpecimen('rhodochrosite', 'banded', '#DD5C82', '#F9D7DF'),
];
