import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGetCustomerQuery } from '@/api/accountApi';
import { useListPointsEntriesInfiniteQuery } from '@/api/shopApi';
import { PagedList } from '@/components/account/PagedList';
import { BrowseShopButton } from '@/components/shop/BrowseShopButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroCard } from '@/components/ui/HeroCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { PointsBalance } from './PointsBalance';
import { PointsEntryRow } from './PointsEntryRow';

export function PointsHistory(): ReactNode {
  const { currentData: customer, refetch: refetchCustomer } = useGetCustomerQuery();
  const entriesQuery = useListPointsEntriesInfiniteQuery();
  const hasEntries = Boolean(entriesQuery.currentData?.pages[0]?.items.length);
  return (
    <PagedList
      query={entriesQuery}
      renderItem={(entry, position) => <PointsEntryRow entry={entry} {...position} />}
      onRefresh={refetchCustomer}
      errorTitle="We couldn’t load your points history"
      header={
        <View className="gap-3 pb-3">
          {customer && (
            <HeroCard className="gap-2">
              <PointsBalance pointsBalance={customer.pointsBalance} />
              <Text variant="caption" color="onHeroMuted" className="pr-16">
                Every point is 1p off. Choose how many to spend in your basket.
              </Text>
            </HeroCard>
          )}
          {hasEntries && <SectionHeader title="History" />}
        </View>
      }
      emptyState={
        <EmptyState
          icon={Sparkles}
          title="No points yet"
          message="Points that you earn and spend will be listed here."
        >
          <BrowseShopButton />
        </EmptyState>
      }
    />
  );
}
