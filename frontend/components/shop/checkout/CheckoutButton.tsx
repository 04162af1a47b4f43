import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { Basket } from '@/api/generated/endpoints';
import { Button } from '@/components/ui/Button';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCheckout } from '@/hooks/useCheckout';
import { selectIsOffline } from '@/store/lifecycleSlice';
import { selectHasPendingEdits } from '@/store/shop/basketEditsSlice';
import { formatMoney } from '@/utils/money';

interface CheckoutButtonProps {
  basket: Basket;
}

export function CheckoutButton({ basket }: CheckoutButtonProps): ReactNode {
  const isOffline = useAppSelector(selectIsOffline);
  const hasPendingEdits = useAppSelector(selectHasPendingEdits);
  const { checkOutBasket, isStarting } = useCheckout();
  const label = basket.pendingOrder?.matchesBasket
    ? 'Continue to payment'
    : `Checkout · ${formatMoney(basket.totalMinor)}`;
  return (
    <Button
      label={label}
      icon={Lock}
      isDisabled={isOffline || basket.checkoutBlocker !== null}
      isLoading={isStarting || hasPendingEdits}
      onPress={() => checkOutBasket(basket)}
    />
  );
}
