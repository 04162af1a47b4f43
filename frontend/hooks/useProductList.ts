import { skipToken } from '@reduxjs/toolkit/query';
import { listPageItems } from '@/api/cursorPaging';
import type { Product } from '@/api/generated/endpoints';
import { useListProductsInfiniteQuery } from '@/api/shopApi';
import { selectIsOffline } from '@/store/lifecycleSlice';
import { selectUnfilteredProducts } from '@/store/shop/productSelectors';
import { filterProducts, type ProductQuery } from '@/utils/productFilters';
import { useAppSelector } from './useAppStore';

export interface ProductList {
  /** Undefined while there is nothing to show. */
  products: Product[] | undefined;
  error: unknown;
  hasNextPage: boolean;
  loadNextPage: () => void;
  refreshProducts: () => unknown;
}

/** A null `query` matches nothing. Offline, an uncached query filters the cached unfiltered list. */
export function useProductList(query: ProductQuery | null): ProductList {
  const isOffline = useAppSelector(selectIsOffline);
  const unfilteredProducts = useAppSelector(selectUnfilteredProducts);
  const { data, currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useListProductsInfiniteQuery(query ?? skipToken);

  function getProducts(): Product[] | undefined {
    if (!query) return [];
    if (currentData) return listPageItems(currentData);
    if (isOffline)
      return unfilteredProducts && filterProducts(unfilteredProducts, query, new Date());
    // The previous query's results stay on screen while the user types.
    return data && !error ? listPageItems(data) : undefined;
  }

  return {
    products: getProducts(),
    error: isFetching ? undefined : error,
    hasNextPage,
    loadNextPage: () => {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
    refreshProducts: () => query && refetch(),
  };
}
