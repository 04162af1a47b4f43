import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LeaderboardEntry } from '@/api/generated/endpoints';
import { Avatar } from '@/components/games/friends/Avatar';
import { Text } from '@/components/ui/Text';
import { formatCount, formatInteger } from '@/utils/counts';
import { formatRank } from '@/utils/leaderboard';

interface LeaderboardRowProps {
  entry: LeaderboardEntry;
  isOwnEntry: boolean;
}

export function LeaderboardRow({ entry, isOwnEntry }: LeaderboardRowProps): ReactNode {
  const { displayName, rank, points } = entry;
  const name = isOwnEntry ? 'You' : displayName;

  return (
    <View
      accessible
      role="group"
      aria-label={`${formatRank(rank)}, ${name}, ${formatCount(points, 'point')}`}
      className={clsx(
        'flex-row items-center gap-3 px-3.5 py-2.5',
        isOwnEntry && 'bg-accent-surface',
      )}
    >
      <Text
        variant="bodyStrong"
        color="accentForeground"
        hasTabularFigures
        className="min-w-6 text-center"
      >
        {rank}
      </Text>
      <Avatar displayName={displayName} isHighlighted={isOwnEntry} />
      <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
        {name}
      </Text>
      <Text variant="row" hasTabularFigures>
        {formatInteger(points)}
      </Text>
    </View>
  );
}
