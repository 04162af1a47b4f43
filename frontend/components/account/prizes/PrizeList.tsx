import { useRouter } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useListPrizesInfiniteQuery } from '@/api/shopApi';
import { PagedList } from '@/components/account/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { PrizeCard } from './PrizeCard';

export function PrizeList(): ReactNode {
  const router = useRouter();
  const prizesQuery = useListPrizesInfiniteQuery();
  return (
    <PagedList
      query={prizesQuery}
      renderItem={(prize) => <PrizeCard prize={prize} />}
      errorTitle="We couldn’t load your prizes"
      header={
        <HeroCard className="mb-3 gap-1">
          <Text variant="overline" color="accent">
            Our treat
          </Text>
          <Text variant="section" color="onHero" className="pr-16">
            Free with your next order
          </Text>
          <Text variant="caption" color="onHeroMuted" className="pr-16">
            Add a gift to your basket, and we’ll wrap it with whatever you buy.
          </Text>
        </HeroCard>
      }
      emptyState={
        <EmptyState
          icon={Gift}
          title="No prizes yet"
          message="Draw your daily card seven days in a row, or win the weekly quiz."
        >
          <Button label="Draw today’s card" onPress={() => router.navigate('/games/daily-card')} />
        </EmptyState>
      }
    />
  );
}
