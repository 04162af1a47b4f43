import type { ReactNode } from 'react';
import { SignedInScreen } from '@/components/account/SignedInScreen';
import { BasketContent } from '@/components/shop/basket/BasketContent';
import { MissingBasketState } from '@/components/shop/basket/MissingBasketState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useBasketQuery } from '@/hooks/useBasket';

export default function BasketScreen(): ReactNode {
  const { basket, error, refetch } = useBasketQuery();
  return (
    <SignedInScreen
      title="Your basket"
      promptTitle="Sign in to see your basket"
      promptMessage="It’s saved with your website account, along with your points and gifts."
    >
      {basket ? (
        <BasketContent basket={basket} onRefresh={refetch} />
      ) : (
        <ScrollContent>
          <MissingBasketState error={error} onRetry={refetch} />
        </ScrollContent>
      )}
    </SignedInScreen>
  );
}
