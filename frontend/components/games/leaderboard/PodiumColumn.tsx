import { clsx } from 'clsx';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LeaderboardEntry } from '@/api/generated/endpoints';
import { Avatar } from '@/components/games/friends/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/utils/counts';
import { formatRank } from '@/utils/leaderboard';

const FIRST_RANK_HEIGHT = 104;
const HEIGHT_STEP = 20;
const MAX_FONT_SCALE = 1.3;

interface PodiumColumnProps {
  entry: LeaderboardEntry;
  isOwnEntry: boolean;
}

export function PodiumColumn({ entry, isOwnEntry }: PodiumColumnProps): ReactNode {
  const { displayName, rank, points } = entry;
  const isLeader = rank === 1 && points > 0;

  return (
    <View className="max-w-28 flex-1 items-center gap-1">
      {isLeader && <Icon icon={Crown} color="accent" fill="accent" />}
      <Avatar displayName={displayName} isHighlighted={isLeader} isLarge />
      <Text
        variant="captionStrong"
        color="onHero"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={1}
        className="max-w-full"
      >
        {isOwnEntry ? 'You' : displayName}
      </Text>
      <View
        className={clsx(
          'items-center justify-center self-stretch rounded-t-card',
          isLeader ? 'bg-accent' : 'bg-white/10',
        )}
        style={{ minHeight: FIRST_RANK_HEIGHT - (rank - 1) * HEIGHT_STEP }}
      >
        <Text variant="heading" color={isLeader ? 'onAccent' : 'onHero'}>
          {points > 0 ? formatRank(rank) : '–'}
        </Text>
        <Text
          variant="caption"
          color={isLeader ? 'onAccent' : 'onHeroMuted'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="text-center"
        >
          {formatCount(points, 'point')}
        </Text>
      </View>
    </View>
  );
}
