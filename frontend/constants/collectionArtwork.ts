import type { Habit } from '@/api/generated/endpoints';
import type { IllustratedCrystal } from '@/utils/illustration/types';

/** From left to right. */
export type CrystalTriple = [IllustratedCrystal, IllustratedCrystal, IllustratedCrystal];

function defineIllustration(
  id: string,
  habit: Habit,
  primary: string,
  secondary: string,
): IllustratedCrystal {
  return { id, habit, lustre: 'vitreous', illustrationColours: { primary, secondary } };
}

/** Drawn for an item that has neither photos nor a guide entry. */
export const UNLINKED_ITEM_ILLUSTRATION = defineIllustration(
  'unlinked-item',
  'point',
  '#C9B68E',
  '#F1E9D6',
);

export const EMPTY_COLLECTION_ARTWORK: CrystalTriple = [
  defineIllustration('blue-agate', 'banded', '#5B8DC4', '#DCE9F6'),
  defineIllustration('amethyst', 'cluster', '#8656BA', '#D5C2EC'),
  defineIllustration('rose-quartz', 'massive', '#E79BB4', '#F8DCE4'),
];

export const EMPTY_WISHLIST_ARTWORK: CrystalTriple = [
  defineIllustration('citrine', 'point', '#E0A93B', '#F7E3B0'),
  defineIllustration('fluorite', 'cubic', '#45A58C', '#BFE5D8'),
  defineIllustration('rhodochrosite', 'banded', '#DD5C82', '#F9D7DF'),
];
