import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import type { RootState } from '@/store/types';
import type { CollectionItem } from '@/types/collection';

const adapter = createEntityAdapter<CollectionItem>();

/** Mirrors the collection_items table, tombstones included. */
export const collectionSlice = createSlice({
  name: 'collection',
  initialState: adapter.getInitialState(),
  reducers: { collectionItemsStored: adapter.setMany },
});

export const { collectionItemsStored } = collectionSlice.actions;

const selectors = adapter.getSelectors((state: RootState) => state.collection);

export const selectCollectionItemsWithTombstones = selectors.selectAll;

export const selectCollectionItems = createSelector(
  [selectCollectionItemsWithTombstones],
  (items): CollectionItem[] => items.filter((item) => item.deletedAt === null),
);

export function selectCollectionItemById(state: RootState, id: string): CollectionItem | undefined {
  const item: CollectionItem | undefined = selectors.selectById(state, id);
  return item?.deletedAt === null ? item : undefined;
}

export const selectOwnedCrystalIds = createSelector(
  [selectCollectionItems],
  (items): ReadonlySet<string> => new Set(items.flatMap((item) => item.crystalId ?? [])),
);
