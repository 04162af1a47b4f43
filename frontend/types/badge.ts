import type { EnamelArtwork } from './artwork';
import type { GameActivity } from './gameActivity';

export type BadgeCategory = 'dailyCard' | 'guide' | 'collection' | 'quiz';

export interface BadgeDefinition {
  /** Stored on the device, so it must never change. */
  id: string;
  category: BadgeCategory;
  name: string;
  /** What to do, as an instruction. */
  criteria: string;
  /** What was done, for the share card. */
  shareCaption: string;
  targetCount: number;
  /** Returns one ISO date or timestamp for each unit of progress, in any order. */
  listProgressTimes: (activity: GameActivity) => string[];
  artwork: EnamelArtwork;
}

export interface EarnedBadge {
  id: string;
  /** A YYYY-MM-DD local date. */
  earnedOn: string;
  /** False until its celebration has been shown. */
  isSeen: boolean;
}

export interface Badge extends BadgeDefinition {
  /** At most `targetCount`. */
  progressCount: number;
  earnedOn: string | null;
}
