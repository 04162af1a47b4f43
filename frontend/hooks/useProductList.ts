import { skipToken } from '@reduxjs/toolkit/query';
import { listPageItems } from '@/api/cursorPaging';
import type { Product } from '@/api/generated/endpoints';
import { useListProductsInfiniteQuery } from '@/api/shopApi';
import { selectIsOffline } from '@/store/lifecycleSlice';
import { selectUnfilteredProducts } from '@/store/shop/productSelectors';
import { getPagingState, type PagingState } from '@/utils/pagingState';
import { filterProducts, type ProductQuery } from '@/utils/productFilters';
import { useAppSelector } from './useAppStore';

export interface ProductList extends PagingState {
  /** Undefined while there is nothing to show. */
  products: Product[] | undefined;
  refreshProducts: () => unknown;
}

/**
 * Until the server has answered `query`, returns its matches in the cached unfiltered list.
 * A null `query` matches nothing.
 */
export function useProductList(query: ProductQuery | null): ProductList {
  const isOffline = useAppSelector(selectIsOffline);
  const unfilteredProducts = useAppSelector(selectUnfilteredProducts);
  // Not `data`, which keeps the previous account's products after the cache is reset.
  const productsQuery = useListProductsInfiniteQuery(query ?? skipToken);
  const { currentData, refetch } = productsQuery;

  function getProducts(): Product[] | undefined {
    if (!query) return [];
    if (currentData) return listPageItems(currentData);
    const matches = unfilteredProducts && filterProducts(unfilteredProducts, query, new Date());
    // The cached list may be partial, so online only the server can say that nothing matches.
    return isOffline || matches?.length ? matches : undefined;
  }

  return {
    products: getProducts(),
    ...getPagingState(productsQuery),
    refreshProducts: () => query && refetch(),
  };
}
