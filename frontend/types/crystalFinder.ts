import type { FinderTag } from '@/utils/finderTags';
import type { IllustratedCrystal } from '@/utils/illustration/types';

/** The props of one SVG path in a 160 × 120 view box. */
export interface ArtworkLayer {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
}

export interface LayeredArtwork {
  background: [topColor: string, bottomColor: string];
  layers: ArtworkLayer[];
}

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
