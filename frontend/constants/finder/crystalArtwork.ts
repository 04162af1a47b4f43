import { createSpecimen } from '@/utils/illustration/specimen';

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
