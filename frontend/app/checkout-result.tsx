import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { CheckoutResult } from '@/components/shop/checkout/CheckoutResult';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsSignedIn } from '@/store/account/sessionSlice';

/** The website's return link names only the order. Its status always comes from the server. */
export default function CheckoutResultScreen(): ReactNode {
  const { orderId } = useLocalSearchParams<{ orderId?: string }>();
  const isSignedIn = useAppSelector(selectIsSignedIn);

  if (!orderId) return <Redirect href="/basket" />;

  return (
    <Screen>
      <NavigationBar title="Checkout" />
      {isSignedIn ? (
        <CheckoutResult orderId={orderId} />
      ) : (
        <ScrollContent>
          <SignInPrompt
            title="Sign in to see your order"
            message="Your order and your basket are saved with your account."
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
