import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import type { RootState } from '@/store/types';
import type { WishlistItem } from '@/types/collection';

const adapter = createEntityAdapter({
  selectId: (item: WishlistItem) => item.crystalId,
  sortComparer: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
});

/** Mirrors the wishlist_items table, tombstones included. */
export const wishlistSlice = createSlice({
  name: 'wishlist',
  initialState: adapter.getInitialState(),
  reducers: { wishlistItemsStored: adapter.setMany },
});

export const { wishlistItemsStored } = wishlistSlice.actions;

export const { selectAll: selectWishlistItemsWithTombstones } = adapter.getSelectors(
  (state: RootState) => state.wishlist,
);

/** Selects the most recently added first. */
export const selectWishlistItems = createSelector(
  [selectWishlistItemsWithTombstones],
  (items): WishlistItem[] => items.filter((item) => item.deletedAt === null),
);

export const selectWishedCrystalIds = createSelector([selectWishlistItems], (items): string[] =>
  items.map((item) => item.crystalId),
);

export const selectStockAlertCrystalIds = createSelector([selectWishlistItems], (items): string[] =>
  items.filter((item) => item.notifyOnStock).map((item) => item.crystalId),
);

export function selectIsCrystalWished(state: RootState, crystalId: string): boolean {
  return selectWishedCrystalIds(state).includes(crystalId);
}
