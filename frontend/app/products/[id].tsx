import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MissingProductState } from '@/components/shop/detail/MissingProductState';
import { ProductDetail } from '@/components/shop/detail/ProductDetail';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useProduct } from '@/hooks/useProduct';

export default function ProductScreen(): ReactNode {
  const { id, liveSessionId } = useLocalSearchParams<{ id: string; liveSessionId?: string }>();
  const { product, isUnavailable, error, refetch } = useProduct(id);

  if (!product) {
    return (
      <Screen>
        <NavigationBar title="Shop" />
        <ScrollContent>
          <MissingProductState
            productId={id}
            isUnavailable={isUnavailable}
            error={error}
            onRetry={refetch}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen isFullBleed>
      <ProductDetail product={product} liveSessionId={liveSessionId} onRefresh={refetch} />
    </Screen>
  );
}
