import type { ReactNode } from 'react';
import { EnamelPin } from '@/components/games/artwork/EnamelPin';
import { HUB_ARTWORK } from '@/constants/enamel/hubArtwork';
import { createScallopPath } from '@/utils/enamelShapes';

/** Fills its parent with the leaderboard's artwork. */
export function LeaderboardPin(): ReactNode {
  return <EnamelPin artwork={HUB_ARTWORK.podium} framePath={createScallopPath(16, 51)} />;
}
