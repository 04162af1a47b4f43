import type { FinderQuestion } from '@/types/crystalFinder';
import { CRYSTAL_ARTWORK } from './crystalArtwork';
import { LANDSCAPE_ARTWORK } from './landscapeArtwork';
import { LOCATION_ARTWORK } from './locationArtwork';
import { THEME_ARTWORK } from './themeArtwork';

export const FINDER_QUESTIONS: FinderQuestion[] = [
  {
    prompt: 'What would you like more of?',
    answers: [
      { label: 'Calm', artwork: THEME_ARTWORK.waterLily, tagWeights: { calm: 10 } },
      { label: 'Love', artwork: THEME_ARTWORK.heart, tagWeights: { love: 10 } },
      { label: 'Courage', artwork: THEME_ARTWORK.flame, tagWeights: { courage: 10 } },
      { label: 'Luck', artwork: THEME_ARTWORK.clover, tagWeights: { luck: 10 } },
      { label: 'Clarity', artwork: THEME_ARTWORK.prism, tagWeights: { clarity: 10 } },
      { label: 'Protection', artwork: THEME_ARTWORK.shield, tagWeights: { protection: 10 } },
    ],
  },
  {
    prompt: 'Which colours catch your eye?',
    answers: [
      { label: 'Purples', artwork: CRYSTAL_ARTWORK.purple, tagWeights: { purple: 10 } },
      { label: 'Blues', artwork: CRYSTAL_ARTWORK.blue, tagWeights: { blue: 10 } },
      { label: 'Greens', artwork: CRYSTAL_ARTWORK.green, tagWeights: { green: 10 } },
      { label: 'Pinks and reds', artwork: CRYSTAL_ARTWORK.pink, tagWeights: { pinkOrRed: 10 } },
      { label: 'Golds and ambers', artwork: CRYSTAL_ARTWORK.gold, tagWeights: { golden: 10 } },
      { label: 'Black and white', artwork: CRYSTAL_ARTWORK.black, tagWeights: { monochrome: 10 } },
    ],
  },
  {
    prompt: 'Where would you spend a free day?',
    answers: [
      {
        label: 'In the woods',
        artwork: LANDSCAPE_ARTWORK.forest,
        tagWeights: { grounding: 4, green: 1 },
      },
      {
        label: 'Beside the sea',
        artwork: LANDSCAPE_ARTWORK.sea,
        tagWeights: { communication: 4, blue: 1 },
      },
      {
        label: 'Up a mountain',
        artwork: LANDSCAPE_ARTWORK.mountain,
        tagWeights: { change: 4, clarity: 1 },
      },
      {
        label: 'In a meadow',
        artwork: LANDSCAPE_ARTWORK.meadow,
        tagWeights: { joy: 4, golden: 1 },
      },
    ],
  },
  {
    prompt: 'Which would you pick up first?',
    answers: [
      { label: 'Sparkling points', artwork: CRYSTAL_ARTWORK.faceted, tagWeights: { faceted: 4 } },
      { label: 'A smooth pebble', artwork: CRYSTAL_ARTWORK.smooth, tagWeights: { smooth: 4 } },
      { label: 'Bands and swirls', artwork: CRYSTAL_ARTWORK.banded, tagWeights: { banded: 4 } },
      { label: 'Flecks and veins', artwork: CRYSTAL_ARTWORK.speckled, tagWeights: { speckled: 4 } },
    ],
  },
  {
    prompt: 'Where will your crystal live?',
    answers: [
      // These two weights exceed all others combined: an unsuitable crystal would be damaged.
      { label: 'In my pocket', artwork: LOCATION_ARTWORK.pocket, tagWeights: { durable: 100 } },
      {
        label: 'In the sunshine',
        artwork: LOCATION_ARTWORK.windowsill,
        tagWeights: { lightfast: 100 },
      },
      {
        label: 'By my bed',
        artwork: LOCATION_ARTWORK.bedside,
        tagWeights: { intuition: 3, calm: 1 },
      },
      {
        label: 'On my desk',
        artwork: LOCATION_ARTWORK.desk,
        tagWeights: { creativity: 3, clarity: 1 },
      },
    ],
  },
];
