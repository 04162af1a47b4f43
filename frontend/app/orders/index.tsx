import type { ReactNode } from 'react';
import { OrderList } from '@/components/account/orders/OrderList';
import { SignedInScreen } from '@/components/account/SignedInScreen';

export default function OrdersScreen(): ReactNode {
  return (
    <SignedInScreen
      title="Orders"
      promptTitle="Sign in to see your orders"
      promptMessage="Follow everything you’ve ordered, here or on our website."
    >
      <OrderList />
    </SignedInScreen>
  );
}
