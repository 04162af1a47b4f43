import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LastLiveSession } from '@/api/generated/endpoints';
import { ProductCard } from '@/components/shop/ProductCard';
import { CARD_GAP, SCREEN_PADDING } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { SessionSummary } from './SessionSummary';

interface FeaturedProductGridProps {
  session: LastLiveSession;
  onRefresh: () => unknown;
}

export function FeaturedProductGrid({ session, onRefresh }: FeaturedProductGridProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const paddingBottom = useBottomPadding();
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <FlashList
      data={session.featuredProducts}
      renderItem={({ item }) => (
        <View className="grow px-1.5 pb-3">
          <ProductCard product={item} liveSessionId={session.id} />
        </View>
      )}
      keyExtractor={(product) => product.id}
      numColumns={isTextLarge ? 1 : 2}
      ListHeaderComponent={
        <View className="px-1.5 pb-4">
          <SessionSummary session={session} />
        </View>
      }
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING - CARD_GAP / 2, paddingBottom }}
      {...refreshProps}
    />
  );
}
