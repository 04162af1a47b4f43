import Gem from 'lucide-react-native/icons/gem';
import type { ReactNode } from 'react';
import { useGetLastLiveSessionQuery } from '@/api/liveApi';
import { FeaturedProductGrid } from '@/components/live/FeaturedProductGrid';
import { BasketButton } from '@/components/shop/BasketButton';
import { BrowseShopButton } from '@/components/shop/BrowseShopButton';
import { ProductGridSkeleton } from '@/components/shop/list/ProductGridSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function FeaturedProductsScreen(): ReactNode {
  const { currentData: session, error, refetch } = useGetLastLiveSessionQuery();

  function renderFallback(): ReactNode {
    if (session === undefined && error) {
      return <ErrorState title="We couldn’t load these pieces" error={error} onRetry={refetch} />;
    }
    if (session === undefined) return <ProductGridSkeleton cardCount={6} />;
    return (
      <EmptyState
        icon={Gem}
        title="No featured pieces yet"
        message="The pieces we show in a live sale appear here once it ends."
      >
        <BrowseShopButton />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <NavigationBar title="Featured" actions={<BasketButton />} />
      <OfflineBanner detail="Showing saved pieces." className="mx-gutter mb-3" />
      {session?.featuredProducts.length ? (
        <FeaturedProductGrid session={session} onRefresh={refetch} />
      ) : (
        <ScrollContent>{renderFallback()}</ScrollContent>
      )}
    </Screen>
  );
}
