import { useGetCustomerQuery } from '@/api/accountApi';
import { listPageItems } from '@/api/cursorPaging';
import type { Customer, LiveBasket, Order, Prize } from '@/api/generated/endpoints';
import {
  useListLiveBasketsQuery,
  useListOrdersInfiniteQuery,
  useListPrizesInfiniteQuery,
} from '@/api/shopApi';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { useAppSelector } from './useAppStore';

/** Every list is empty for a guest. `orders` and `prizes` hold the pages loaded so far. */
interface AccountOverview {
  customer: Customer | undefined;
  liveBaskets: LiveBasket[];
  orders: Order[];
  prizes: Prize[];
  hasError: boolean;
  refreshOverview: () => Promise<unknown>;
}

export function useAccountOverview(): AccountOverview {
  const options = { skip: !useAppSelector(selectIsSignedIn) };
  const customerQuery = useGetCustomerQuery(undefined, options);
  const liveBasketsQuery = useListLiveBasketsQuery(undefined, options);
  const ordersQuery = useListOrdersInfiniteQuery(undefined, options);
  const prizesQuery = useListPrizesInfiniteQuery(undefined, options);
  const queries = [customerQuery, liveBasketsQuery, ordersQuery, prizesQuery];

  return {
    customer: customerQuery.currentData,
    liveBaskets: liveBasketsQuery.currentData?.items ?? [],
    orders: ordersQuery.currentData ? listPageItems(ordersQuery.currentData) : [],
    prizes: prizesQuery.currentData ? listPageItems(prizesQuery.currentData) : [],
    hasError: queries.some((query) => query.isError),
    refreshOverview: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
