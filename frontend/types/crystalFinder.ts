import type { FinderTag } from '@/utils/finderTags';
import type { IllustratedCrystal } from '@/utils/illustration/types';
import type { LayeredArtwork } from './artwork';

export interface FinderAnswer {
  label: string;
  artwork: LayeredArtwork | IllustratedCrystal;
  /** What the answer adds to the score of a crystal that has each tag. */
  tagWeights: Partial<Record<FinderTag, number>>;
}

export interface FinderQuestion {
  prompt: string;
  answers: FinderAnswer[];
}
