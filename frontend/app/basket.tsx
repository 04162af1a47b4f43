import type { ReactNode } from 'react';
import { BasketContent } from '@/components/shop/basket/BasketContent';
import { MissingBasketState } from '@/components/shop/basket/MissingBasketState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useBasketQuery } from '@/hooks/useBasket';

export default function BasketScreen(): ReactNode {
  const { basket, error, refetch } = useBasketQuery();
  return (
    <Screen>
      <NavigationBar title="Your basket" />
      {basket ? (
        <BasketContent basket={basket} onRefresh={refetch} />
      ) : (
        <ScrollContent>
          <MissingBasketState error={error} onRetry={refetch} />
        </ScrollContent>
      )}
    </Screen>
  );
}
