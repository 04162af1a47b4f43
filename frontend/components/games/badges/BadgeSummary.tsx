import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HeroCard } from '@/components/ui/HeroCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { Badge } from '@/types/badge';
import { formatEarnedCount, isBadgeEarned, sortBadgesByProgress } from '@/utils/badges';
import { BadgeRow } from './BadgeRow';

interface BadgeSummaryProps {
  badges: Badge[];
}

/** The number of badges earned, and the one that is nearest to its target. */
export function BadgeSummary({ badges }: BadgeSummaryProps): ReactNode {
  const nearestBadge = sortBadgesByProgress(badges).find((badge) => !isBadgeEarned(badge));
  return (
    <>
      <HeroCard className="pr-24">
        <Text variant="overline" color="accent">
          Collector badges
        </Text>
        <Text variant="heading" color="onHero">
          {formatEarnedCount(badges)}
        </Text>
        <View className="mt-3">
          <ProgressBar
            label="Badges earned"
            progress={badges.filter(isBadgeEarned).length / badges.length}
            color="accent"
          />
        </View>
      </HeroCard>
      {nearestBadge && <SectionHeader title="Up next" />}
      {nearestBadge && <BadgeRow badge={nearestBadge} />}
    </>
  );
}
