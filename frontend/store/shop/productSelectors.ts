import { createSelector } from '@reduxjs/toolkit';
import type { InfiniteData } from '@reduxjs/toolkit/query';
import { listPageItems, type Cursor } from '@/api/cursorPaging';
import type { ListProductsApiResponse, Product } from '@/api/generated/endpoints';
import { pagedShopApi } from '@/api/shopApi';
import type { RootState } from '@/store/types';
import type { ProductQuery } from '@/utils/productFilters';

function selectProductPages(
  state: RootState,
  query: ProductQuery = {},
): InfiniteData<ListProductsApiResponse, Cursor> | undefined {
  // RootState has the type of baseApi's state, which lacks the tag types that features add.
  const api = state.api as ReturnType<typeof pagedShopApi.reducer>;
  return pagedShopApi.endpoints.listProducts.select(query)({ api }).data;
}

export const selectUnfilteredProducts = createSelector(
  [(state: RootState) => selectProductPages(state)],
  (data): Product[] | undefined => data && listPageItems(data),
);

/** Finds a product in any cached list. */
export function selectListedProduct(state: RootState, productId: string): Product | undefined {
  return pagedShopApi.util
    .selectCachedArgsForQuery(state, 'listProducts')
    .flatMap((query) => selectProductPages(state, query)?.pages ?? [])
    .flatMap((page) => page.items)
    .find((product) => product.id === productId);
}
