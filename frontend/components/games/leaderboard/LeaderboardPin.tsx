import type { ReactNode } from 'react';
import { EnamelPin } from '@/components/games/artwork/EnamelPin';
import { GAME_ARTWORK } from '@/constants/enamel/gameArtwork';
import { createScallopPath } from '@/utils/enamelShapes';

/** Fills its parent with the leaderboard's artwork. */
export function LeaderboardPin(): ReactNode {
  return <EnamelPin artwork={GAME_ARTWORK.podium} framePath={createScallopPath(16, 51)} />;
}
