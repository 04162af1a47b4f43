import type { Basket } from '@/api/generated/endpoints';
import { useGetBasketQuery } from '@/api/shopApi';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { useAppSelector } from './useAppStore';

/** Returns the cached basket, or undefined for a guest. Mounting fetches only if none is cached. */
export function useBasket(): Basket | undefined {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { basket } = useGetBasketQuery(undefined, {
    skip: !isSignedIn,
    refetchOnMountOrArgChange: false,
    selectFromResult: ({ currentData }) => ({ basket: currentData }),
  });
  return basket;
}
