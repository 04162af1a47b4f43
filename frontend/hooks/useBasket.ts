import type { Basket } from '@/api/generated/endpoints';
import { useGetBasketQuery } from '@/api/shopApi';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { useAppSelector } from './useAppStore';

interface BasketQuery {
  /** Undefined for a guest. */
  basket: Basket | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Returns the cached basket and revalidates it on mount. */
export function useBasketQuery(): BasketQuery {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { currentData, error, refetch } = useGetBasketQuery(undefined, { skip: !isSignedIn });
  return { basket: currentData, error, refetch };
}

/** Returns the cached basket. It fetches only if there is none, so every card of a list may use it. */
export function useBasket(): Basket | undefined {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { basket } = useGetBasketQuery(undefined, {
    skip: !isSignedIn,
    refetchOnMountOrArgChange: false,
    selectFromResult: ({ currentData }) => ({ basket: currentData }),
  });
  return basket;
}
