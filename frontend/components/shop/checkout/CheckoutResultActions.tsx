import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { Order } from '@/api/generated/endpoints';
import { BrowseShopButton } from '@/components/shop/BrowseShopButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { useBasketQuery } from '@/hooks/useBasket';
import { CheckoutButton } from './CheckoutButton';

interface CheckoutResultActionsProps {
  order: Order;
}

export function CheckoutResultActions({ order }: CheckoutResultActionsProps): ReactNode {
  const router = useRouter();
  const { basket } = useBasketQuery();

  if (order.paidAt !== null) {
    return (
      <ActionBar>
        <BrowseShopButton />
        <Button
          label="View order"
          variant="secondary"
          onPress={() => router.navigate({ pathname: '/orders/[id]', params: { id: order.id } })}
        />
      </ActionBar>
    );
  }

  // Checking out a changed basket would replace the order instead of resuming it.
  const canResume =
    order.status === 'pending' &&
    basket?.pendingOrder?.id === order.id &&
    basket.pendingOrder.matchesBasket;

  return (
    <ActionBar>
      {canResume && <CheckoutButton basket={basket} />}
      <Button
        label="Back to basket"
        variant={canResume ? 'secondary' : 'primary'}
        onPress={() => router.dismissTo('/basket')}
      />
    </ActionBar>
  );
}
