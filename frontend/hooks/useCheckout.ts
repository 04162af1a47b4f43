import { useRouter } from 'expo-router';
import { useState } from 'react';
import type { Basket } from '@/api/generated/endpoints';
import { openPaymentPage, startCheckout } from '@/store/shop/checkoutThunks';
import { useAppDispatch } from './useAppStore';

interface CheckoutControl {
  checkOutBasket: (basket: Basket) => Promise<void>;
  isStarting: boolean;
}

export function useCheckout(): CheckoutControl {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const [isStarting, setIsStarting] = useState(false);

  async function checkOutBasket({ priceChecksum }: Basket): Promise<void> {
    setIsStarting(true);
    const checkout = await dispatch(startCheckout(priceChecksum));
    setIsStarting(false);
    if (!checkout) return;
    // The result screen opens beneath the browser, so every way back into the app arrives at it.
    router.navigate({ pathname: '/checkout-result', params: { orderId: checkout.orderId } });
    await dispatch(openPaymentPage(checkout.checkoutUrl));
  }

  return { checkOutBasket, isStarting };
}
