import { useRef } from 'react';
import type { Product } from '@/api/generated/endpoints';
import { playSuccessHaptic } from '@/services/haptics';
import { showSuccessToast } from '@/services/toast';
import { selectPendingAdditionCount } from '@/store/shop/basketEditsSlice';
import { addProductToBasket } from '@/store/shop/basketThunks';
import { trackUsageEvent } from '@/store/usageEvents';
import { getProductAvailability, type ProductAvailability } from '@/utils/basket';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useBasket } from './useBasket';
import { useRequireSignIn } from './useRequireSignIn';

export interface AddToBasketControl extends ProductAvailability {
  /** Adds one unit. A guest signs in first. The outcome appears in a toast. */
  addToBasket: () => Promise<void>;
  isAdding: boolean;
}

export function useAddToBasket(product: Product, liveSessionId?: string): AddToBasketControl {
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const basket = useBasket();
  const pendingQty = useAppSelector((state) => selectPendingAdditionCount(state, product.id));
  // A guest's double tap must not add two units after sign-in.
  const isAwaitingSignInRef = useRef(false);

  async function addToBasket(): Promise<void> {
    if (isAwaitingSignInRef.current) return;
    isAwaitingSignInRef.current = true;
    const isSignedIn = await requireSignIn();
    isAwaitingSignInRef.current = false;
    if (!isSignedIn) return;

    const newBasket = await dispatch(addProductToBasket({ productId: product.id, liveSessionId }));
    if (!newBasket) return;
    playSuccessHaptic();
    showSuccessToast(`${product.title} is in your basket`);
    dispatch(trackUsageEvent('basket_line_added'));
  }

  return {
    ...getProductAvailability(product, basket?.lines ?? [], pendingQty),
    addToBasket,
    isAdding: pendingQty > 0,
  };
}
