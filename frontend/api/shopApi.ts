import type { ProductQuery } from '@/utils/productFilters';
import { baseApi } from './baseApi';
import { CURSOR_PAGING, type Cursor } from './cursorPaging';
import {
  generatedApi,
  type ListOrdersApiResponse,
  type ListPointsEntriesApiResponse,
  type ListPrizesApiResponse,
  type ListProductsApiResponse,
} from './generated/endpoints';

/** Everything that placing, paying for or cancelling an order can change. */
export const SHOP_TAGS = [
  'Product',
  'Basket',
  'Order',
  'Prize',
  'PointsEntry',
  'LiveBasket',
  'Customer',
] as const;

/** Send basket and checkout mutations through the thunks in `store/shop`, which order them. */
export const shopApi = generatedApi.enhanceEndpoints({
  addTagTypes: SHOP_TAGS,
  endpoints: {
    getProduct: { providesTags: ['Product'] },
    getLatestDelivery: { providesTags: ['Product'] },
    getBasket: { providesTags: ['Basket'] },
    getOrder: { providesTags: ['Order'] },
    listLiveBaskets: { providesTags: ['LiveBasket'] },
    // A refusal shows that the stock on screen is out of date.
    addBasketLine: { invalidatesTags: (_basket, error) => (error?.status ? ['Product'] : []) },
    removeBasketLine: {
      invalidatesTags: (basket) => (basket ? ['Prize', 'LiveBasket', 'Product'] : []),
    },
    addPrizeToBasket: { invalidatesTags: ['Prize'] },
    redeemLiveReservationCode: { invalidatesTags: ['Basket', 'LiveBasket'] },
    startCheckout: { invalidatesTags: (checkout) => (checkout ? SHOP_TAGS : ['Basket']) },
  },
});

// Injected into baseApi, because generatedApi's type has these names as single-page queries.
export const pagedShopApi = baseApi.enhanceEndpoints({ addTagTypes: SHOP_TAGS }).injectEndpoints({
  overrideExisting: true,
  endpoints: (build) => ({
    listProducts: build.infiniteQuery<ListProductsApiResponse, ProductQuery, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/products',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Product'],
    }),
    listOrders: build.infiniteQuery<ListOrdersApiResponse, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/orders', params: { cursor: pageParam } }),
      providesTags: ['Order'],
    }),
    listPrizes: build.infiniteQuery<ListPrizesApiResponse, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/prizes', params: { cursor: pageParam } }),
      providesTags: ['Prize'],
    }),
    listPointsEntries: build.infiniteQuery<ListPointsEntriesApiResponse, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/me/points', params: { cursor: pageParam } }),
      providesTags: ['PointsEntry'],
    }),
  }),
});

export const {
  useGetProductQuery,
  useGetLatestDeliveryQuery,
  useGetBasketQuery,
  useListLiveBasketsQuery,
} = shopApi;

export const {
  useListProductsInfiniteQuery,
  useListOrdersInfiniteQuery,
  useListPrizesInfiniteQuery,
  useListPointsEntriesInfiniteQuery,
} = pagedShopApi;
