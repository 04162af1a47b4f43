import type { ReactNode } from 'react';
import type { Leaderboard, LeaderboardEntry } from '@/api/generated/endpoints';
import { ResultShareCard } from '@/components/games/share/ResultShareCard';
import { formatCount } from '@/utils/counts';
import { formatWeekdayDate } from '@/utils/dateFormatting';
import { formatSharedRank } from '@/utils/leaderboard';
import { parseLocalDate } from '@/utils/localDate';
import { LeaderboardPin } from './LeaderboardPin';

interface LeaderboardShareCardProps {
  leaderboard: Leaderboard;
  ownEntry: LeaderboardEntry;
}

/** It shows no friend's name or points, because the image leaves the app. */
export function LeaderboardShareCard({
  leaderboard,
  ownEntry,
}: LeaderboardShareCardProps): ReactNode {
  const { items, week } = leaderboard;
  const hasFriends = items.length > 1;
  const pointsLabel = formatCount(ownEntry.points, 'point');
  const weekLabel = `the week of ${formatWeekdayDate(parseLocalDate(week.firstDate))}`;

  return (
    <ResultShareCard
      artwork={<LeaderboardPin />}
      overline={hasFriends ? 'Among my friends' : 'My week of crystals'}
      figure={hasFriends ? formatSharedRank(ownEntry, items) : pointsLabel}
      caption={`${hasFriends ? pointsLabel : 'Earned'} in ${weekLabel}.\nCare to join in?`}
    />
  );
}
