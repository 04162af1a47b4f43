import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OrderDetail } from '@/components/account/orders/OrderDetail';
import { SignedInScreen } from '@/components/account/SignedInScreen';

export default function OrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInScreen
      title="Your order"
      promptTitle="Sign in to see this order"
      promptMessage="Your orders are saved with your website account."
    >
      <OrderDetail orderId={id} />
    </SignedInScreen>
  );
}
