import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BasketButton } from '@/components/shop/BasketButton';
import { NoStockState } from '@/components/shop/list/NoStockState';
import { ProductGrid } from '@/components/shop/list/ProductGrid';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { useCrystal } from '@/hooks/useCrystal';

type ProductListParams = { crystalId?: string; deliveryName?: string; inStock?: string };

/** The products of one crystal or one delivery. */
export default function ProductListScreen(): ReactNode {
  const { crystalId, deliveryName, inStock } = useLocalSearchParams<ProductListParams>();
  const crystal = useCrystal(crystalId ?? null);
  const inStockOnly = inStock === 'true';

  return (
    <Screen>
      <NavigationBar title={crystal?.name ?? deliveryName ?? 'Shop'} actions={<BasketButton />} />
      <ProductGrid
        query={{ crystalId, deliveryName, inStockOnly }}
        emptyState={<NoStockState crystal={crystal} />}
        endState={<NoStockState crystal={crystal} isListEnd />}
      />
    </Screen>
  );
}
