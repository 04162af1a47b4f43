import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LeaderboardEntry } from '@/api/generated/endpoints';
import { StarField } from '@/components/games/artwork/StarField';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { describeOwnRank } from '@/utils/leaderboard';
import { PodiumColumn } from './PodiumColumn';

/** The indexes of the entries on the podium, from left to right. */
const PODIUM_INDEXES = [1, 0, 2];

interface PodiumHeroProps {
  entries: LeaderboardEntry[];
  ownEntry: LeaderboardEntry;
}

export function PodiumHero({ entries, ownEntry }: PodiumHeroProps): ReactNode {
  const podiumEntries = PODIUM_INDEXES.flatMap((index) => entries[index] ?? []);

  return (
    <HeroCard hasMotif={false} className="gap-3">
      {/* Hidden from screen readers, because the list below repeats it in rank order. */}
      <View
        aria-hidden
        className="flex-row items-end justify-center gap-1.5 border-b border-accent"
      >
        <View className="absolute inset-x-0 top-0 h-20">
          <StarField />
        </View>
        {podiumEntries.map((entry) => (
          <PodiumColumn key={entry.customerId} entry={entry} isOwnEntry={entry === ownEntry} />
        ))}
      </View>
      <Text variant="row" color="onHero" className="text-center">
        {describeOwnRank(ownEntry, entries)}
      </Text>
    </HeroCard>
  );
}
