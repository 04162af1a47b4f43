import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { PendingOrderNotice } from '@/components/shop/basket/PendingOrderNotice';
import { CheckoutButton } from '@/components/shop/checkout/CheckoutButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { useBasketQuery } from '@/hooks/useBasket';

interface ResumeCheckoutBarProps {
  orderId: string;
}

/** Checkout acts on the basket, so it resumes the order only while the two match. */
export function ResumeCheckoutBar({ orderId }: ResumeCheckoutBarProps): ReactNode {
  const router = useRouter();
  const { basket } = useBasketQuery();
  const pendingOrder = basket?.pendingOrder?.id === orderId ? basket.pendingOrder : null;

  if (basket && pendingOrder?.matchesBasket) {
    return (
      <ActionBar>
        <CheckoutButton basket={basket} />
      </ActionBar>
    );
  }

  return (
    <ActionBar>
      {pendingOrder && <PendingOrderNotice order={pendingOrder} />}
      <Button label="View basket" onPress={() => router.navigate('/basket')} />
    </ActionBar>
  );
}
