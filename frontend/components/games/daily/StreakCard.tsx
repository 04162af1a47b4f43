import type { ReactNode } from 'react';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { useDailyCard } from '@/hooks/useDailyCard';
import { formatPrizeProgress, formatStreakTitle } from '@/utils/streakFormatting';
import { StreakRow } from './StreakRow';

export function StreakCard(): ReactNode {
  const { today, streak } = useDailyCard();
  return (
    <HeroCard hasMotif={false}>
      <Text role="heading" variant="section" color="onHero">
        {formatStreakTitle(streak)}
      </Text>
      <Text variant="caption" color="onHeroMuted" className="mb-3.5">
        {formatPrizeProgress(streak, today)}
      </Text>
      <StreakRow />
    </HeroCard>
  );
}
