import { useEffect } from 'react';
import type { Order } from '@/api/generated/endpoints';
import { shopApi } from '@/api/shopApi';
import { playSuccessHaptic } from '@/services/haptics';
import { refreshShopData } from '@/store/shop/checkoutThunks';
import { useAppDispatch } from './useAppStore';

const POLLING_INTERVAL_MS = 3000;

const { useQueryState, useQuerySubscription } = shopApi.endpoints.getOrder;

interface CheckoutOrder {
  order: Order | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Polls a pending order, because the website's webhook can arrive after the user has returned. */
export function useCheckoutOrder(id: string): CheckoutOrder {
  const dispatch = useAppDispatch();
  const { currentData: order, error } = useQueryState({ id });
  const status = order?.status;
  const { refetch } = useQuerySubscription(
    { id },
    {
      pollingInterval: status === 'pending' ? POLLING_INTERVAL_MS : 0,
      skipPollingIfUnfocused: true,
    },
  );

  useEffect(() => {
    if (status === undefined || status === 'pending') return;
    if (status === 'paid') playSuccessHaptic();
    dispatch(refreshShopData());
  }, [dispatch, status]);

  return { order, error, refetch };
}
