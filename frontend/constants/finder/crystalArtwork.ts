import type { Habit } from '@/api/generated/endpoints';
import type { IllustratedCrystal } from '@/utils/illustration/types';

/** `id` seeds the drawing and selects its variant; it need not exist in the catalogue. */
function createSpecimen(
  id: string,
  habit: Habit,
  primary: string,
  secondary: string,
): IllustratedCrystal {
  return { id, habit, lustre: 'vitreous', illustrationColours: { primary, secondary } };
}

/** The pictures for the answers that choose a colour or a shape. */
export const CRYSTAL_ARTWORK = {
  purple: createSpecimen('purple', 'cluster', '#8656BA', '#D5C2EC'),
  blue: createSpecimen('blue', 'prismatic', '#4A8FD6', '#BFE0F2'),
  green: createSpecimen('green', 'octahedral', '#3FA372', '#BFE6CF'),
  pink: createSpecimen('pink', 'rhombohedral', '#E0708F', '#F7CFDA'),
  gold: createSpecimen('gold', 'point', '#E9A534', '#F8E2A4'),
  black: createSpecimen('snowflake', 'granular', '#26262A', '#E9E9E4'),
  faceted: createSpecimen('faceted', 'cluster', '#8FC3DE', '#EAF5FA'),
  smooth: createSpecimen('smooth', 'massive', '#E9A3B4', '#F8DDE3'),
  banded: createSpecimen('agate', 'banded', '#C0623A', '#F6E6D2'),
  speckled: createSpecimen('ocean-jasper', 'granular', '#4E8A68', '#F0DDB8'),
};
