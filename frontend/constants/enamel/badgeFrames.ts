import type { BadgeCategory } from '@/types/badge';
import { createPolygonPath, createScallopPath } from '@/utils/enamelShapes';

/** The outline of each category's badges, within 58 units of the origin. */
export const BADGE_FRAME_PATHS: Record<BadgeCategory, string> = {
  dailyCard: createScallopPath(16, 51),
  guide: 'M-26-52H26L52-26V26L26 52H-26L-52 26V-26Z',
  collection: createPolygonPath(6, 57),
  quiz: 'M0-56Q22-44 49-44V4C49 31 27 48 0 57C-27 48-49 31-49 4V-44Q-22-44 0-56Z',
};
