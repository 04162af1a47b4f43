import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { accountApi, useGetCustomerQuery } from '@/api/accountApi';
import { listPageItems } from '@/api/cursorPaging';
import { useListFriendsQuery } from '@/api/friendsApi';
import type { Customer, Friend, LiveBasket, Order, Prize } from '@/api/generated/endpoints';
import {
  useListLiveBasketsQuery,
  useListOrdersInfiniteQuery,
  useListPrizesInfiniteQuery,
} from '@/api/shopApi';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Every list is empty for a guest. `orders` and `prizes` contain the pages loaded so far. */
interface AccountOverview {
  customer: Customer | undefined;
  liveBaskets: LiveBasket[];
  orders: Order[];
  prizes: Prize[];
  friends: Friend[];
  hasError: boolean;
  refreshOverview: () => Promise<unknown>;
}

export function useAccountOverview(): AccountOverview {
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const options = { skip: !isSignedIn };
  const customerQuery = useGetCustomerQuery(undefined, options);
  const liveBasketsQuery = useListLiveBasketsQuery(undefined, options);
  const ordersQuery = useListOrdersInfiniteQuery(undefined, options);
  const prizesQuery = useListPrizesInfiniteQuery(undefined, options);
  const friendsQuery = useListFriendsQuery(undefined, options);
  const queries = [customerQuery, liveBasketsQuery, ordersQuery, prizesQuery, friendsQuery];

  // The tab stays mounted, and staff can record a reservation or adjust points at any time.
  useFocusEffect(
    useCallback(() => {
      if (!isSignedIn) return;
      dispatch(accountApi.util.prefetch('getCustomer', undefined, { force: true }));
      dispatch(accountApi.util.prefetch('getBasket', undefined, { force: true }));
      dispatch(accountApi.util.prefetch('listLiveBaskets', undefined, { force: true }));
    }, [dispatch, isSignedIn]),
  );

  return {
    customer: customerQuery.currentData,
    liveBaskets: liveBasketsQuery.currentData?.items ?? [],
    orders: ordersQuery.currentData ? listPageItems(ordersQuery.currentData) : [],
    prizes: prizesQuery.currentData ? listPageItems(prizesQuery.currentData) : [],
    friends: friendsQuery.currentData?.items ?? [],
    hasError: queries.some((query) => query.isError),
    refreshOverview: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
