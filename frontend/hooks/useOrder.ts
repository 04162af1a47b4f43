import { useEffect, useRef } from 'react';
import type { Order } from '@/api/generated/endpoints';
import { shopApi } from '@/api/shopApi';
import { playSuccessHaptic } from '@/services/haptics';
import { refreshShopData } from '@/store/shop/checkoutThunks';
import { useAppDispatch } from './useAppStore';

const POLL_INTERVAL_MS = 3000;

const { useQueryState, useQuerySubscription } = shopApi.endpoints.getOrder;

interface OrderQuery {
  order: Order | undefined;
  error: unknown;
  refetch: () => unknown;
}

/**
 * Polls a pending order, because the website's webhook can arrive after the user has returned.
 * Once it is paid or cancelled, the basket, points and prizes are refreshed.
 */
export function useOrder(id: string): OrderQuery {
  const dispatch = useAppDispatch();
  const { currentData: order, error } = useQueryState({ id });
  const status = order?.status;
  const previousStatusRef = useRef(status);
  const { refetch } = useQuerySubscription(
    { id },
    {
      pollingInterval: status === 'pending' ? POLL_INTERVAL_MS : 0,
      skipPollingIfUnfocused: true,
    },
  );

  useEffect(() => {
    const hasSettled = previousStatusRef.current === 'pending' && status !== 'pending';
    previousStatusRef.current = status;
    if (!hasSettled) return;
    if (status === 'paid') playSuccessHaptic();
    dispatch(refreshShopData());
  }, [dispatch, status]);

  return { order, error, refetch };
}
