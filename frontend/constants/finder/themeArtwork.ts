import type { LayeredArtwork } from '@/types/artwork';
import { createEllipsePath, createStarPath } from '@/utils/svgPaths';

const PETAL_PATH = 'M80 84C62 70 66 46 80 32C94 46 98 70 80 84Z';
const HEART_PATH =
  'M80 42C72 24 47 28 47 50C47 68 68 80 80 93C92 80 113 68 113 50C113 28 88 24 80 42Z';
const CLOVER_LEAF_PATH =
  'M80 56C72 48 63 42 63 33C63 22 77 20 80 29C83 20 97 22 97 33C97 42 88 48 80 56Z';
const CLOVER_HALF_LEAF_PATH = 'M80 56V29C83 20 97 22 97 33C97 42 88 48 80 56Z';

const BACKDROP_LAYERS = [
  { d: createEllipsePath(80, 60, 66), fill: '#FFFFFF', opacity: 0.08 },
  { d: createEllipsePath(80, 60, 48), fill: '#FFFFFF', opacity: 0.12 },
  {
    d: createStarPath(32, 28, 6) + createStarPath(130, 38, 4) + createStarPath(122, 20, 3),
    fill: '#FFF9E8',
  },
];

/** The pictures for the answers that choose a folklore theme. */
export const THEME_ARTWORK = {
  waterLily: {
    background: ['#BBD8DA', '#8DB9BE'],
    layers: [
      ...BACKDROP_LAYERS,
      { d: 'M0 78H160V120H0Z', fill: '#5E969E' },
      {
        d: createEllipsePath(80, 90, 58, 10) + createEllipsePath(80, 93, 76, 17),
        stroke: '#CFE6E6',
        opacity: 0.5,
      },
      { d: createEllipsePath(80, 87, 40, 7), fill: '#356F62' },
      ...[-72, 72].map((angle) => ({
        d: PETAL_PATH,
        fill: '#E3BFCB',
        transform: `rotate(${angle} 80 82)`,
      })),
      ...[-36, 36].map((angle) => ({
        d: PETAL_PATH,
        fill: '#F4DDE1',
        transform: `rotate(${angle} 80 82)`,
      })),
      { d: PETAL_PATH, fill: '#FFF7F2' },
    ],
  },
  heart: {
    background: ['#F3CFCF', '#DE9FAA'],
    layers: [
      ...BACKDROP_LAYERS,
      { d: HEART_PATH, fill: '#C2566F' },
      { d: 'M80 42C88 24 113 28 113 50C113 68 92 80 80 93Z', fill: '#A94260' },
      { d: 'M80 52 67 42 57 52 80 77 103 52 93 42Z', fill: '#E2869A' },
      { d: 'M80 52 67 42 57 52 80 77Z', fill: '#EFA6B3' },
      {
        d: 'M67 42 64 32M57 52 47 52M93 42 96 32M103 52H113M80 77V92M68 64 60 74M92 64 100 74',
        stroke: '#F7CBD1',
        opacity: 0.6,
      },
      { d: createStarPath(66, 43, 8), fill: '#FFFFFF' },
    ],
  },
  flame: {
    background: ['#5A2A2C', '#A24A32'],
    layers: [
      ...BACKDROP_LAYERS,
      { d: 'M56 100 104 90M56 90 104 100', stroke: '#40211E', strokeWidth: 7 },
      {
        d: 'M80 92C52 92 48 66 62 48C63 55 66 58 69 59C66 42 74 28 86 19C84 36 98 42 98 57C101 55 103 52 103 48C114 68 106 92 80 92Z',
        fill: '#EE8A3C',
      },
      {
        d: 'M80 92C62 92 62 74 68 66C70 70 72 71 75 71C74 60 78 52 83 47C84 60 97 66 96 78C95 87 89 92 80 92Z',
        fill: '#F7C05C',
      },
      { d: 'M80 92C69 91 73 78 81 70C83 78 92 90 80 92Z', fill: '#FFF2CC' },
    ],
  },
  clover: {
    background: ['#DCE6B8', '#A6C48C'],
    layers: [
      ...BACKDROP_LAYERS,
      { d: 'M80 56C79 78 80 92 92 103', stroke: '#2C6444', strokeWidth: 3.5 },
      ...[45, 135, 225, 315].flatMap((angle) => [
        { d: CLOVER_LEAF_PATH, fill: '#4C9562', transform: `rotate(${angle} 80 57)` },
        { d: CLOVER_HALF_LEAF_PATH, fill: '#33774E', transform: `rotate(${angle} 80 57)` },
      ]),
      { d: createStarPath(80, 57, 9), fill: '#E9F2CC' },
    ],
  },
  prism: {
    background: ['#22344F', '#3F5C7E'],
    layers: [
      ...BACKDROP_LAYERS,
      { d: 'M0 74 66 56V59L0 79Z', fill: '#FFFFFF', opacity: 0.9 },
      ...['#E58078', '#F0B268', '#F2DF8A', '#86C79A', '#7DB2E6', '#AB92DC'].map((fill, index) => ({
        d: `M90 55 160 ${56 + index * 6}v6.4Z`,
        fill,
      })),
      { d: 'M80 26 114 88H46Z', fill: '#B5CFE4' },
      { d: 'M80 26V67L46 88Z', fill: '#EAF4FA' },
      { d: 'M80 67 114 88H46Z', fill: '#8BACCB' },
      { d: createStarPath(80, 27, 9), fill: '#FFFFFF' },
    ],
  },
  shield: {
    background: ['#5B4B7E', '#372E56'],
    layers: [
      ...BACKDROP_LAYERS,
      {
        d: 'M80 23C89 30 99 33 110 33C112 64 104 86 80 99C56 86 48 64 50 33C61 33 71 30 80 23Z',
        fill: '#EBDAB0',
      },
      { d: 'M80 23C89 30 99 33 110 33C112 64 104 86 80 99Z', fill: '#C9B07C' },
      {
        d: 'M80 31C87 36 95 38 104 39C104 63 98 80 80 91C62 80 56 63 56 39C65 38 73 36 80 31Z',
        fill: '#2E2749',
      },
      { d: createStarPath(80, 59, 14), fill: '#C9B07C', transform: 'rotate(45 80 59)' },
      { d: createStarPath(80, 59, 21), fill: '#FFF2CC' },
    ],
  },
} satisfies Record<string, LayeredArtwork>;
