import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignedInScreen } from '@/components/account/SignedInScreen';
import { CheckoutResult } from '@/components/shop/checkout/CheckoutResult';

/** The website's return link names only the order. Its status always comes from the server. */
export default function CheckoutResultScreen(): ReactNode {
  const { orderId } = useLocalSearchParams<{ orderId?: string }>();

  if (!orderId) return <Redirect href="/basket" />;

  return (
    <SignedInScreen
      title="Checkout"
      promptTitle="Sign in to see your order"
      promptMessage="Your order and your basket are saved with your account."
    >
      <CheckoutResult orderId={orderId} />
    </SignedInScreen>
  );
}
